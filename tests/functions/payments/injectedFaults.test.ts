import {range} from 'es-toolkit';
import {faultKindSchema} from '../../../dev/cardProcessor/faults';
import {createRandom} from '../../../dev/seed/createRandom';
import {createCardProcessor} from '../../../functions/src/clients/cardProcessor';
import {runTransaction} from '../../../functions/src/core/transaction';
import {
  chargePayment,
  retryDeclinedPayment,
} from '../../../functions/src/payments/chargePayment';
import {reverseSettlement} from '../../../functions/src/payments/reversal';
import {buildOperator} from '../../support/builders/fleet';
import {
  expectMoneyInvariants,
  finishPendingPayments,
  seedCard,
  seedCoupon,
  seedWalletCredit,
} from '../../support/server/payments';
import {retryOnContention} from '../../support/server/retryOnContention';
import {seedUser} from '../../support/server/seed';
import {startServer, type TestServer} from '../../support/server/server';
import {sendPendingRefunds, settleOrder} from '../../support/server/settlement';

const USER_COUNT = 8;
const CHECKOUTS_PER_USER = 3;
const FAULT_PROBABILITY = 0.5;
const REVERSAL_PROBABILITY = 0.3;
const PROCESSOR_TIMEOUT_MS = 500;

async function seedPayer(server: TestServer, userId: string) {
  await seedUser(server, {id: userId});
  await seedCard(server, userId);
  await seedWalletCredit(server, userId, 700);
  await seedCoupon(server, userId, {code: 'TEN', percentOff: 10});
  await seedCoupon(server, userId, {
    code: 'FIVE',
    amountOffCents: 500,
  });
}

/** A fault depends on the seed, the key and the request's index, not on the order of arrival. */
function injectFaults(server: TestServer, seed: number) {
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

function reverseOrder(server: TestServer, receiptId: string) {
  return runTransaction(server.firestore, async transaction => {
    await reverseSettlement(transaction, server.dependencies, receiptId);
  });
}

async function runCheckout(
  server: TestServer,
  seed: number,
  userId: string,
  receiptId: string,
) {
  const getRandom = createRandom(`${seed}:${receiptId}`);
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
    getRandom() < REVERSAL_PROBABILITY && reverseOrder(server, receiptId),
  ]);
  await retryDeclinedPayment(dependencies, receiptId);
  await sendPendingRefunds(dependencies, receiptId);
}

async function runConcurrentCheckouts(server: TestServer, seed: number) {
  const userIds = range(USER_COUNT).map(index => `rider-${index}`);
  for (const userId of userIds) {
    await seedPayer(server, userId);
  }
  injectFaults(server, seed);
  await Promise.all(
    userIds.flatMap(userId =>
      range(CHECKOUTS_PER_USER).map(index =>
        retryOnContention(() =>
          runCheckout(server, seed, userId, `${userId}-order-${index}`),
        ),
      ),
    ),
  );
  server.cardProcessor.clearFaults();
  await finishPendingPayments(server);
}

// The seeds run concurrently, because each mostly waits for the emulator's lock timeouts.
it.concurrent.each([1, 2])(
  'holds the invariants under concurrent checkouts and processor faults, seed %i',
  async seed => {
    const server = await startServer();
    try {
      await runConcurrentCheckouts(server, seed);

      expect(server.cardProcessor.getReport().refunds).not.toEqual([]);
      await expectMoneyInvariants(server);
    } finally {
      await server.stop();
    }
  },
);
