import {pick, sumBy} from 'es-toolkit';
import {
  calculateCheckout,
  type CheckoutInput,
} from '../../../domain/billing/checkout';
import {getWalletDebitCents} from '../../../domain/billing/receipt';
import {formatOperatorName} from '../../../domain/localization/format';
import {getUserLocale} from '../../../domain/localization/locale';
import type {Operator} from '../../../domain/schemas/fleet';
import type {Payment} from '../../../domain/schemas/payment';
import {
  type Checkout,
  checkoutSchema,
  deriveReceiptNumber,
  type Receipt,
} from '../../../domain/schemas/receipt';
import type {Dependencies} from '../core/dependencies';
import {consumeRateLimit, isWithinRateLimit} from '../core/rateLimit';
import type {Transaction} from '../core/transaction';
import {
  getPaymentMethodsRef,
  getReceiptRef,
  getUsableCouponsQuery,
  getUserCouponsRef,
} from '../data/payments';
import {loadUser} from '../data/users';
import {type ChargeOptions, writeChargeAttempt} from './chargeAttempt';
import {writeReceiptEntry} from './ledger';
import {copyPaymentMethod} from './paymentMethods';

export interface SettlementRequest
  extends
    ChargeOptions,
    Pick<Receipt, 'userId' | 'rideId' | 'bookingId' | 'trip' | 'lines'> {
  receiptId: string;
  operator: Operator;
  /** The instant at which coupon expiry is evaluated: for a ride, its `endedAt`. */
  couponTimeMs: number;
}

interface Settlement extends Checkout {
  /** The payment that this call has written, for `sendCharge`. Null when no card is needed or the receipt existed. */
  payment: Payment | null;
}

/** The checkout of `order` at the current time. Writes nothing. */
export async function quoteCheckout(
  dependencies: Dependencies,
  userId: string,
  order: Pick<CheckoutInput, 'subtotalCents' | 'operator'>,
): Promise<Checkout> {
  const nowMs = dependencies.getCurrentTimeMs();
  return (await loadCheckout(dependencies, userId, {...order, nowMs})).checkout;
}

/** Writes the receipt, consumes coupons and wallet credit, and queues the card payment. Idempotent by `receiptId`. */
export async function writeSettlement(
  transaction: Transaction,
  dependencies: Dependencies,
  request: SettlementRequest,
): Promise<Settlement> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const {receiptId, userId, operator, lines, isPayerPresent} = request;
  const receiptRef = getReceiptRef(firestore, receiptId);
  const subtotalCents = sumBy(lines, line => line.cents);
  const order = {subtotalCents, operator, nowMs: request.couponTimeMs};
  const [storedReceipt, {user, checkout}, methods] = await Promise.all([
    transaction.get(receiptRef),
    loadCheckout(dependencies, userId, order, transaction),
    // Reading only the default method would need a second round trip, after the user.
    transaction.get(getPaymentMethodsRef(firestore, userId)),
  ]);
  if (storedReceipt.exists) {
    return {...checkoutSchema.parse(storedReceipt.data()), payment: null};
  }

  const defaultMethod = methods.docs.find(
    ({id}) => id === user.defaultPaymentMethodId,
  );
  const needsCard = checkout.cardCents > 0;
  const method = needsCard ? copyPaymentMethod(defaultMethod?.data()) : null;

  const receipt: Receipt = {
    ...checkout,
    id: receiptId,
    number: deriveReceiptNumber(receiptId),
    userId,
    rideId: request.rideId,
    bookingId: request.bookingId,
    operatorId: operator.id,
    operatorName: formatOperatorName(getUserLocale(user), operator),
    seller: pick(operator, ['legalName', 'address', 'taxId']),
    trip: request.trip,
    lines,
    mentionedUserId:
      lines.find(line => 'person' in line)?.person?.userId ?? null,
    taxLabel: operator.taxLabel,
    taxRatePct: operator.taxRatePct,
    currency: user.currency,
    paymentState: needsCard ? 'pending' : 'paid',
    paymentMethodLabel: method?.label ?? null,
    declineReason: null,
    isOutstanding: false,
    isInHistory: request.rideId !== null || !needsCard,
    refunds: [],
    hasPendingRefund: false,
    reversedAt: null,
    emailedAt: null,
    createdAt: getCurrentTimeMs(),
  };

  transaction.create(receiptRef, receipt);
  consumeCouponsAndWallet(transaction, dependencies, receipt);
  if (checkout.waivedCents > 0) {
    await consumeRateLimit(transaction, dependencies, 'waivedCharges', userId);
  }
  const attempt = {attemptNumber: 1, method, isPayerPresent};
  return {
    ...checkout,
    payment: needsCard
      ? writeChargeAttempt(transaction, dependencies, receipt, attempt)
      : null,
  };
}

async function loadCheckout(
  dependencies: Dependencies,
  userId: string,
  order: Pick<CheckoutInput, 'subtotalCents' | 'operator' | 'nowMs'>,
  transaction?: Transaction,
) {
  const {configuration, firestore} = dependencies;
  const couponsQuery = getUsableCouponsQuery(firestore, userId, order.nowMs);
  const [user, coupons, canWaive] = await Promise.all([
    loadUser(firestore, userId, transaction),
    transaction?.get(couponsQuery) ?? couponsQuery.get(),
    isWithinRateLimit(dependencies, 'waivedCharges', userId, transaction),
  ]);
  const checkout = calculateCheckout({
    ...order,
    coupons: coupons.docs.map(coupon => coupon.data()),
    walletBalanceCents: user.walletBalanceCents,
    minimumChargeCents: configuration.MINIMUM_CHARGE_CENTS,
    canWaive,
  });
  return {user, checkout};
}

function consumeCouponsAndWallet(
  transaction: Transaction,
  dependencies: Dependencies,
  receipt: Receipt,
): void {
  const couponsRef = getUserCouponsRef(dependencies.firestore, receipt.userId);
  for (const {code, discountCents} of receipt.appliedCoupons) {
    transaction.update(couponsRef.doc(code), {
      state: 'used',
      receiptId: receipt.id,
    });
    writeReceiptEntry(transaction, dependencies, receipt, {
      type: 'coupon',
      source: 'coupon',
      sourceLabel: code,
      amountCents: discountCents,
    });
  }
  writeReceiptEntry(transaction, dependencies, receipt, {
    type: 'charge',
    source: 'wallet',
    sourceLabel: null,
    amountCents: -getWalletDebitCents(receipt),
  });
}
