import {faultKindSchema} from '../../../dev/cardProcessor/faults';
import {createRandom} from '../../../dev/seed/createRandom';
import {createCardProcessor} from '../../../functions/src/clients/cardProcessor';
import {
  chargePayment,
  retryDeclinedPayment,
} from '../../../functions/src/payments/chargePayment';
import {refundReceiptInFull} from '../../../functions/src/payments/refundReceipt';
import {sendPendingRefunds} from '../../../functions/src/payments/refunds';
import {buildOperator} from '../../support/builders/fleet';
import {
  expectMoneyInvariants,
  finishPendingPayments,
  seedCard,
  seedCoupon,
  seedWalletCredit,
} from '../../support/payments';
import {seedUser} from '../../support/seed';
import {setUpServer} from '../../support/server';
import {settleOrder} from '../../support/settlement';

const USER_COUNT = 8;
const CHECKOUTS_PER_USER = 3;
const FAULT_PROBABILITY = 0.5;
const REVERSAL_PROBABILITY = 0.3;
const PROCESSOR_TIMEOUT_MS = 500;

const server = setUpServer();

async function seedPayer(userId: string) {
  await seedUser(server, {id: userId});
  await seedCard(server, userId);
  await seedWalletCredit(server, userId, 700);
  await seedCoupon(server, userId, {code: 'TEN', percentOff: 10});
  await seedCoupon(server, userId, {code: 'FIVE', amountOffCents: 500});
}

/** A fault depends on the seed, the key and the request's index, not on the order of arrival. */
function injectFaults(seed: number) {
  const generatorsByKey = new Map<string, () => number>();
  server.cardProcessor.setFaultSelector(({idempotencyKey}) => {
    const getRandom =
      generatorsByKey.get(idempotencyKey) ??
      createRandom(`${seed}:${idempotencyKey}`);
    generatorsByKey.set(idempotencyKey, getRandom);
    const kinds = faultKindSchema.options;
    const kind = kinds[Math.floor(getRandom() * kinds.length)];
    return kind && getRandom() < FAULT_PROBABILITY ? {kind} : null;
  });
}

async function runCheckout(
  userId: string,
  receiptId: string,
  getRandom: () => number,
) {
  const dependencies = {
    ...server.dependencies,
    cardProcessor: createCardProcessor(
      server.dependencies.configuration,
      PROCESSOR_TIMEOUT_MS,
    ),
  };
  const isBooking = getRandom() < 0.5;
  await settleOrder(server, {
    userId,
    receiptId,
    rideId: isBooking ? null : receiptId,
    bookingId: isBooking ? receiptId : null,
    subtotalCents: Math.floor(getRandom() * 3000),
    operator: buildOperator({
      taxRatePct: 8.875,
      allowsStacking: getRandom() < 0.5,
    }),
  });
  await Promise.all([
    chargePayment(dependencies, receiptId),
    getRandom() < REVERSAL_PROBABILITY &&
      refundReceiptInFull(dependencies, receiptId),
  ]);
  await retryDeclinedPayment(dependencies, receiptId);
  await sendPendingRefunds(dependencies, receiptId);
}

it.each([1, 2])(
  'holds the invariants under concurrent checkouts and processor faults, seed %i',
  async seed => {
    const userIds = Array.from(
      {length: USER_COUNT},
      (_, index) => `rider-${index}`,
    );
    for (const userId of userIds) {
      await seedPayer(userId);
    }
    injectFaults(seed);

    await Promise.all(
      userIds.flatMap(userId =>
        Array.from({length: CHECKOUTS_PER_USER}, (_, index) => {
          const receiptId = `${userId}-order-${index}`;
          return runCheckout(
            userId,
            receiptId,
            createRandom(`${seed}:${receiptId}`),
          );
        }),
      ),
    );
    server.cardProcessor.clearFaults();
    await finishPendingPayments(server);

    expect(server.cardProcessor.getReport().refunds).not.toEqual([]);
    await expectMoneyInvariants(server);
  },
);
