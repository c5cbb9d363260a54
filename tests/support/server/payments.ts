import {randomUUID} from 'node:crypto';
import type {FaultRule} from '../../../dev/cardProcessor/faults';
import {createSimulatorClient} from '../../../dev/cardProcessor/simulatorClient';
import {TEST_CARDS} from '../../../dev/cardProcessor/testCards';
import {addTestCard} from '../../../dev/seed/addTestCard';
import type {Coupon} from '../../../domain/schemas/coupon';
import {
  getCouponRef,
  getPaymentMethodsRef,
} from '../../../functions/src/data/payments';
import {loadUser} from '../../../functions/src/data/users';
import {MAX_RECONCILIATION_DELAY_MS} from '../../../functions/src/payments/attempts';
import {grantCredit} from '../../../functions/src/payments/grantCredit';
import {reconcilePayments} from '../../../functions/src/payments/reconcilePayments';
import {saveCoupon} from '../../../functions/src/payments/saveCoupon';
import {buildCoupon} from '../builders/payment';
import type {TestBackend} from './backend';
import {readDocuments} from './readDocuments';
import type {TestServer} from './server';

export {TEST_CARDS};
export {expectMoneyInvariants} from './moneyInvariants';

/** Saves the card as the user's default, and returns its payment method id. */
export function seedCard(
  {dependencies}: TestBackend,
  userId: string,
  cardNumber = TEST_CARDS.visa,
): Promise<string> {
  return addTestCard(dependencies, userId, cardNumber);
}

export function readPaymentMethods({firestore}: TestBackend) {
  return readDocuments(getPaymentMethodsRef(firestore, 'rider'));
}

export async function readDefaultMethodId({firestore}: TestBackend) {
  return (await loadUser(firestore, 'rider')).defaultPaymentMethodId;
}

/** The last four digits of each card that the processor has saved. */
export function getProcessorCards({cardProcessor}: TestServer): string[] {
  return cardProcessor.getReport().savedCards.map(card => card.last4);
}

export function getRefundedAmounts({cardProcessor}: TestServer): number[] {
  return cardProcessor.getReport().refunds.map(refund => refund.amountCents);
}

/** Creates a coupon that no user has saved. */
export async function publishCoupon(
  {firestore}: TestBackend,
  overrides: Partial<Coupon>,
): Promise<Coupon> {
  const coupon = buildCoupon(overrides);
  await getCouponRef(firestore, coupon.code).set(coupon);
  return coupon;
}

/** Creates a coupon and saves it for the user. */
export async function seedCoupon(
  backend: TestBackend,
  userId: string,
  overrides: Partial<Coupon>,
): Promise<void> {
  const {code} = await publishCoupon(backend, overrides);
  await saveCoupon(backend.dependencies, userId, {
    requestId: randomUUID(),
    code,
  });
}

export function seedWalletCredit(
  {dependencies}: TestBackend,
  userId: string,
  amountCents: number,
): Promise<void> {
  return grantCredit(dependencies, {
    requestId: randomUUID(),
    userId,
    type: 'promo_credit',
    amountCents,
    description: 'Welcome credit',
    operatorId: null,
  });
}

export function setProcessorFault({addresses}: TestBackend, rule: FaultRule) {
  return createSimulatorClient(addresses.cardProcessorUrl).setFault(rule);
}

/** The charges and refunds that the processor has applied, oldest first. */
export function readProcessorState({addresses}: TestBackend) {
  return createSimulatorClient(addresses.cardProcessorUrl).getReport();
}

/** Sends every pending charge and refund now, as the triggers and the schedule would. */
export async function finishPendingPayments({
  dependencies,
}: TestBackend): Promise<void> {
  // The second pass sends the refunds that charges of the first pass caused.
  for (const passNumber of [1, 2]) {
    await reconcilePayments({
      ...dependencies,
      getCurrentTimeMs: () =>
        dependencies.getCurrentTimeMs() +
        passNumber * MAX_RECONCILIATION_DELAY_MS,
    });
  }
}

/** Advances the clock of the server and the processor, and then runs the job once. */
export function reconcilePaymentsAfter(
  {clock, dependencies}: Pick<TestServer, 'clock' | 'dependencies'>,
  durationMs: number,
): Promise<void> {
  clock.advanceTime(durationMs);
  return reconcilePayments(dependencies);
}
