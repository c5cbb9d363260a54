import {
  calculateCheckout,
  type CheckoutInput,
} from '../../../domain/billing/checkout';
import {sumCents} from '../../../domain/billing/money';
import type {Operator} from '../../../domain/schemas/fleet';
import type {Payment} from '../../../domain/schemas/payment';
import {
  type Checkout,
  checkoutSchema,
  type Receipt,
} from '../../../domain/schemas/receipt';
import type {User} from '../../../domain/schemas/user';
import type {Dependencies} from '../core/dependencies';
import type {Transaction} from '../core/transaction';
import {
  getPaymentsRef,
  getReceiptRef,
  getUsableCouponsQuery,
  getUserCouponsRef,
} from '../data/payments';
import {loadUser} from '../data/users';
import {writeReceiptEntry} from './ledger';
import {loadDefaultPaymentMethod} from './paymentMethods';
import {getReconciliationTime} from './reconciliationDelay';

export interface SettlementRequest extends Pick<
  Receipt,
  'userId' | 'rideId' | 'bookingId' | 'trip' | 'lines'
> {
  receiptId: string;
  operator: Operator;
  /** The instant at which coupon expiry is judged: for a ride, its `endedAt`. */
  couponTimeMs: number;
}

/** What a settlement of `subtotalCents` would charge now. Writes nothing. */
export async function quoteCheckout(
  dependencies: Dependencies,
  userId: string,
  order: Pick<CheckoutInput, 'subtotalCents' | 'operator'>,
): Promise<Checkout> {
  const user = await loadUser(dependencies.firestore, userId);
  const nowMs = dependencies.getCurrentTimeMs();
  return loadCheckout(dependencies, user, {...order, nowMs});
}

/** Writes the receipt, consumes coupons and wallet credit, and queues the card payment. Idempotent by `receiptId`. */
export async function writeSettlement(
  transaction: Transaction,
  dependencies: Dependencies,
  request: SettlementRequest,
): Promise<Checkout> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const {receiptId, userId, operator, lines} = request;
  const receiptRef = getReceiptRef(firestore, receiptId);
  const storedReceipt = (await transaction.get(receiptRef)).data();
  if (storedReceipt) {
    return checkoutSchema.parse(storedReceipt);
  }

  const user = await loadUser(firestore, userId, transaction);
  const subtotalCents = sumCents(lines.map(line => line.cents));
  const [checkout, defaultMethod] = await Promise.all([
    loadCheckout(
      dependencies,
      user,
      {subtotalCents, operator, nowMs: request.couponTimeMs},
      transaction,
    ),
    loadDefaultPaymentMethod(firestore, user, transaction),
  ]);
  const needsCard = checkout.cardCents > 0;
  const method = needsCard ? defaultMethod : null;

  const receipt: Receipt = {
    ...checkout,
    id: receiptId,
    userId,
    rideId: request.rideId,
    bookingId: request.bookingId,
    operatorId: operator.id,
    operatorName: operator.name,
    trip: request.trip,
    lines,
    taxLabel: operator.taxLabel,
    taxRatePct: operator.taxRatePct,
    currency: user.currency,
    paymentState: needsCard ? 'pending' : 'paid',
    paymentMethodLabel: method?.label ?? null,
    declineReason: null,
    isOutstanding: false,
    isInHistory: request.rideId !== null || !needsCard,
    refunds: [],
    reversedAt: null,
    emailedAt: null,
    createdAt: getCurrentTimeMs(),
  };

  transaction.create(receiptRef, receipt);
  consumeCouponsAndWallet(transaction, dependencies, receipt);
  if (needsCard) {
    queuePayment(transaction, dependencies, receipt, method);
  }
  return checkout;
}

async function loadCheckout(
  {firestore}: Dependencies,
  {id, walletBalanceCents}: User,
  order: Pick<CheckoutInput, 'subtotalCents' | 'operator' | 'nowMs'>,
  transaction?: Transaction,
): Promise<Checkout> {
  const query = getUsableCouponsQuery(firestore, id, order.nowMs);
  const {docs} = await (transaction?.get(query) ?? query.get());
  const coupons = docs.map(coupon => coupon.data());
  return calculateCheckout({...order, coupons, walletBalanceCents});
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
    amountCents: -receipt.walletCents,
  });
}

function queuePayment(
  transaction: Transaction,
  {firestore}: Dependencies,
  {id, userId, cardCents, currency, createdAt}: Receipt,
  method: Payment['method'],
): void {
  transaction.create(getPaymentsRef(firestore).doc(id), {
    id,
    userId,
    amountCents: cardCents,
    currency,
    state: 'pending',
    attemptNumber: 1,
    attemptStartedAt: createdAt,
    method,
    chargeId: null,
    reconcileAt: getReconciliationTime(createdAt),
    createdAt,
  });
}
