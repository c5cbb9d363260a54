import {HOUR_MS} from '../../../domain/time';
import {deleteAccount} from '../../../functions/src/account/deleteAccount';
import {applyAdjustment} from '../../../functions/src/payments/applyAdjustment';
import {erasePayments} from '../../../functions/src/payments/erasePayments';
import {refundReceiptInPart} from '../../../functions/src/payments/refundReceipt';
import {readQueuedSubjects} from '../../support/server/bookings';
import {captureLoggedErrors} from '../../support/server/loggedErrors';
import {
  expectMoneyInvariants,
  finishPendingPayments,
  reconcilePaymentsAfter,
  seedCard,
  seedWalletCredit,
} from '../../support/server/payments';
import {seedFleet, seedUser} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';
import {
  readLedgerSummary,
  settleAndChargeOrder,
  settleOrder,
} from '../../support/server/settlement';

const ADJUSTMENT_PATH = 'adjustments/adjustment-1';
const GOODWILL = {
  type: 'goodwill',
  userId: 'rider',
  amountCents: 300,
  description: 'Flat tyre',
};
const PARTIAL_REFUND = {
  type: 'partial_refund',
  receiptId: 'ride-1',
  amountCents: 300,
};
const FULL_REFUND = {type: 'full_refund', receiptId: 'ride-1'};

const server = setUpServer();

beforeEach(async () => {
  await seedUser(server);
  await seedCard(server, 'rider');
});

function runTrigger() {
  return applyAdjustment(server.dependencies, 'adjustment-1');
}

/** Returns the document after its trigger has run. */
async function writeAdjustment(fields: object) {
  await server.firestore.doc(ADJUSTMENT_PATH).create(fields);
  await runTrigger();
  return (await server.firestore.doc(ADJUSTMENT_PATH).get()).data();
}

async function readRefundedAmounts() {
  await finishPendingPayments(server);
  const {refunds} = server.cardProcessor.getReport();
  return refunds.map(refund => refund.amountCents);
}

it('marks a credit as applied', async () => {
  expect(await writeAdjustment(GOODWILL)).toEqual({
    ...GOODWILL,
    state: 'applied',
    rejectionReason: null,
  });
});

it('grants a credit once when the trigger is delivered twice', async () => {
  await server.firestore.doc(ADJUSTMENT_PATH).create(GOODWILL);

  await Promise.all([runTrigger(), runTrigger()]);

  expect(await readLedgerSummary(server)).toEqual(['goodwill wallet 300']);
  await expectMoneyInvariants(server);
});

it.each([
  [PARTIAL_REFUND, 300],
  [FULL_REFUND, 400],
])('refunds %j with %i to the card', async (fields, expectedCents) => {
  await settleAndChargeOrder(server);

  await writeAdjustment(fields);

  expect(await readRefundedAmounts()).toEqual([expectedCents]);
});

it.each([
  [{...GOODWILL, amountCents: -300}, 'amountCents'],
  [{...GOODWILL, amountCents: 2.5}, 'amountCents'],
  [{...GOODWILL, userId: 'unknown'}, 'No user unknown'],
  [FULL_REFUND, 'No receipt ride-1'],
])('rejects %j', async (fields, expectedReason) => {
  expect(await writeAdjustment(fields)).toMatchObject({
    state: 'rejected',
    rejectionReason: expect.stringContaining(expectedReason),
  });
});

it('does not apply a rejected refund when the trigger is delivered again', async () => {
  await writeAdjustment(PARTIAL_REFUND);
  await settleAndChargeOrder(server);

  await runTrigger();

  expect(await readRefundedAmounts()).toEqual([]);
});

it('defers a partial refund until a pending charge has its outcome', async () => {
  await settleOrder(server);

  expect(await writeAdjustment(PARTIAL_REFUND)).toMatchObject({
    state: 'deferred',
  });
  expect(await readRefundedAmounts()).toEqual([300]);
});

it('rejects a full refund of an unpaid booking', async () => {
  await settleOrder(server, {
    receiptId: 'booking-1',
    rideId: null,
    bookingId: 'booking-1',
  });

  expect(
    await writeAdjustment({...FULL_REFUND, receiptId: 'booking-1'}),
  ).toMatchObject({rejectionReason: 'Booking booking-1 is not paid'});
});

describe('after the account is deleted', () => {
  // The wallet paid 100 and the card 300.
  beforeEach(async () => {
    await seedWalletCredit(server, 'rider', 100);
    await settleAndChargeOrder(server);
    await deleteAccount(server.dependencies, 'rider');
    await erasePayments(server.dependencies, 'rider');
  });

  it('refunds the card amount', async () => {
    await writeAdjustment(PARTIAL_REFUND);

    expect(await readRefundedAmounts()).toEqual([300]);
  });

  describe('a refund that the card cannot receive', () => {
    captureLoggedErrors();

    beforeEach(async () => {
      await seedFleet(server);
      server.cardProcessor.setFault({
        operation: 'refund',
        kind: 'decline',
        count: 3,
      });
      await writeAdjustment(PARTIAL_REFUND);
      for (let attemptCount = 0; attemptCount < 3; attemptCount += 1) {
        await reconcilePaymentsAfter(server, HOUR_MS);
      }
    });

    it('is mailed to the operator', async () => {
      expect(
        await readQueuedSubjects(server, 'repairs@operator-1.example'),
      ).toEqual(['Refund failed: receipt ride-1']);
    });

    it('can be issued again', async () => {
      await refundReceiptInPart(server.dependencies, {
        ...PARTIAL_REFUND,
        requestId: 'adjustment-2',
      });

      expect(await readRefundedAmounts()).toEqual([300]);
    });
  });

  it.each([{...PARTIAL_REFUND, amountCents: 301}, FULL_REFUND])(
    'rejects %j, which includes a wallet amount',
    async fields => {
      expect(await writeAdjustment(fields)).toMatchObject({state: 'rejected'});
    },
  );
});
