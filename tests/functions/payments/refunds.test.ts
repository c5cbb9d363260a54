import {FieldValue} from 'firebase-admin/firestore';
import type {CardRefund} from '../../../domain/schemas/payment';
import {DAY_MS, HOUR_MS} from '../../../domain/time';
import {loadRequiredDocument} from '../../../functions/src/core/firestore';
import {getCardRefundsRef} from '../../../functions/src/data/payments';
import {loadUser} from '../../../functions/src/data/users';
import {
  refundReceiptInFull,
  refundReceiptInPart,
} from '../../../functions/src/payments/refundReceipt';
import {sendCardRefund} from '../../../functions/src/payments/sendCardRefund';
import {captureLoggedErrors} from '../../support/server/loggedErrors';
import {
  expectMoneyInvariants,
  finishPendingPayments,
  getRefundedAmounts,
  reconcilePaymentsAfter,
  seedCard,
  seedCoupon,
  seedWalletCredit,
  TEST_CARDS,
} from '../../support/server/payments';
import {seedUser} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';
import {
  expectNotificationAndMail,
  readLedgerSummary,
  readReceipt,
  sendPendingRefunds,
  settleAndChargeOrder,
} from '../../support/server/settlement';

const server = setUpServer();

// The order of 400 is paid by a coupon of 50, a wallet of 100 and a card amount of 250.
beforeEach(async () => {
  await seedUser(server);
  await seedCard(server, 'rider');
  await seedCoupon(server, 'rider', {amountOffCents: 50});
  await seedWalletCredit(server, 'rider', 100);
});

function reverseOrder() {
  return refundReceiptInFull(server.dependencies, 'ride-1');
}

function refundAmount(amountCents: number, requestId = 'request-1') {
  return refundReceiptInPart(server.dependencies, {
    requestId,
    receiptId: 'ride-1',
    amountCents,
  });
}

describe('a partial refund', () => {
  beforeEach(() => settleAndChargeOrder(server));

  it('goes to the card first and then to the wallet', async () => {
    await refundAmount(280);

    expect((await readReceipt(server)).refunds).toMatchObject([
      {cardCents: 250, walletCents: 30},
    ]);
  });

  it('is applied once for a repeated request id', async () => {
    await refundAmount(100);
    await refundAmount(100);
    await finishPendingPayments(server);

    expect(getRefundedAmounts(server)).toEqual([100]);
  });

  it.each([
    'lost_reply',
    'late_server_error',
    'server_error',
    'unavailable',
  ] as const)(
    'is sent once when three days pass after the fault %s',
    async kind => {
      server.cardProcessor.setFault({operation: 'refund', kind, count: 1});
      await refundAmount(100);
      await sendPendingRefunds(server.dependencies, 'ride-1');

      await reconcilePaymentsAfter(server, 3 * DAY_MS);
      await reconcilePaymentsAfter(server, HOUR_MS);

      expect(getRefundedAmounts(server)).toEqual([100]);
      await expectMoneyInvariants(server);
    },
  );

  describe('that release 1.0.0 left pending', () => {
    const UNINDEXED_KEY = 'key-that-the-processor-did-not-index';

    async function seedVersion1Refund(amountCents: number, requestId?: string) {
      await refundAmount(amountCents, requestId);
      const {refunds} = await readReceipt(server);
      const refundRef = getCardRefundsRef(server.firestore).doc(
        refunds.at(-1)?.id ?? '',
      );
      await refundRef.update({
        reference: FieldValue.delete(),
        attemptStartedAt: FieldValue.delete(),
      });
      return loadRequiredDocument(refundRef);
    }

    function sendVersion1Request(
      {chargeId, amountCents}: CardRefund,
      idempotencyKey: string,
    ) {
      return server.dependencies.cardProcessor.createRefund(idempotencyKey, {
        chargeId,
        amountCents,
      });
    }

    async function expectRefundsAfterThreeDays(expectedAmounts: number[]) {
      for (const durationMs of [3 * DAY_MS, HOUR_MS, HOUR_MS, HOUR_MS]) {
        await reconcilePaymentsAfter(server, durationMs);
      }

      expect(getRefundedAmounts(server)).toEqual(expectedAmounts);
      await expectMoneyInvariants(server);
    }

    it('is sent if it never arrived', async () => {
      await seedVersion1Refund(100);

      await expectRefundsAfterThreeDays([100]);
    });

    it('is not sent again when the look-up finds it', async () => {
      const refund = await seedVersion1Refund(100);
      await sendVersion1Request(refund, `${refund.id}:1`);

      await expectRefundsAfterThreeDays([100]);
    });

    it('is not sent again when the look-up misses it', async () => {
      await sendVersion1Request(await seedVersion1Refund(100), UNINDEXED_KEY);

      await expectRefundsAfterThreeDays([100]);
    });

    it.each([
      [30, 60, 0, [30, 60]],
      [30, 60, 1, [60, 30]],
      [60, 30, 0, [60, 30]],
      [60, 30, 1, [30, 60]],
      [50, 50, 0, [50, 50]],
      [50, 50, 1, [50, 50]],
    ])(
      'pays %i and %i once each when the look-up misses the one at index %i',
      async (firstCents, secondCents, sentIndex, expectedAmounts) => {
        const refunds = [
          await seedVersion1Refund(firstCents),
          await seedVersion1Refund(secondCents, 'request-2'),
        ];
        await sendVersion1Request(refunds[sentIndex], UNINDEXED_KEY);

        await expectRefundsAfterThreeDays(expectedAmounts);
      },
    );

    it('is not sent again beside an unsent refund of the same amount', async () => {
      await sendVersion1Request(await seedVersion1Refund(50), UNINDEXED_KEY);
      await refundAmount(50, 'request-2');

      await expectRefundsAfterThreeDays([50, 50]);
    });

    it('is not sent again when a newer refund is approved during its look-up', async () => {
      const {dependencies} = server;
      const {findRefund} = dependencies.cardProcessor;
      await sendVersion1Request(await seedVersion1Refund(50), UNINDEXED_KEY);
      jest
        .spyOn(dependencies.cardProcessor, 'findRefund')
        .mockImplementationOnce(async request => {
          const result = await findRefund(request);
          await refundAmount(50, 'request-2');
          const {refunds} = await readReceipt(server);
          await sendCardRefund(dependencies, refunds[1].id);
          return result;
        });

      await expectRefundsAfterThreeDays([50, 50]);
    });
  });

  it('cannot exceed what remains', async () => {
    await refundAmount(300);

    await expect(refundAmount(51, 'request-2')).rejects.toThrow('at most 50');
  });

  it('is deducted from a later reversal', async () => {
    await refundAmount(100);
    await finishPendingPayments(server);

    await reverseOrder();
    await finishPendingPayments(server);

    expect(getRefundedAmounts(server)).toEqual([100, 150]);
    await expectMoneyInvariants(server);
  });
});

describe('a refund that the bank delays', () => {
  const loggedErrors = captureLoggedErrors();

  async function refundCard(cardNumber: string) {
    await seedCard(server, 'rider', cardNumber);
    await settleAndChargeOrder(server);
    await refundAmount(200);
    await sendPendingRefunds(server.dependencies, 'ride-1');
  }

  it('is pending after a day', async () => {
    await refundCard(TEST_CARDS.pendingRefund);

    await reconcilePaymentsAfter(server, DAY_MS);

    expect((await readReceipt(server)).hasPendingRefund).toBe(true);
  });

  it('reaches the card once', async () => {
    await refundCard(TEST_CARDS.pendingRefund);

    await reconcilePaymentsAfter(server, DAY_MS);
    await reconcilePaymentsAfter(server, DAY_MS);

    expect(getRefundedAmounts(server)).toEqual([200]);
    await expectMoneyInvariants(server);
  });

  describe('and that then fails', () => {
    beforeEach(async () => {
      await refundCard(TEST_CARDS.failedRefund);
      await reconcilePaymentsAfter(server, 2 * DAY_MS);
      await reconcilePaymentsAfter(server, DAY_MS);
    });

    it('goes to the wallet', async () => {
      expect(
        (await loadUser(server.firestore, 'rider')).walletBalanceCents,
      ).toBe(200);
      await expectMoneyInvariants(server);
    });

    it('sends a notification and a mail', () =>
      expectNotificationAndMail(
        server,
        'Your refund went to your wallet',
        'Visa •••• 5126 couldn’t receive your refund of $2.00 from Test Fleet, so we added it to your wallet.',
      ));

    it('logs one error', () => {
      expect(loggedErrors).toEqual([expect.stringContaining('"failed"')]);
    });

    it('cannot be refunded again', () =>
      expect(refundAmount(151, 'request-2')).rejects.toThrow('at most 150'));
  });

  it('goes to the wallet after three declines', async () => {
    server.cardProcessor.setFault({operation: 'refund', kind: 'decline'});
    await refundCard(TEST_CARDS.visa);

    await reconcilePaymentsAfter(server, HOUR_MS);
    await reconcilePaymentsAfter(server, HOUR_MS);

    expect(await readLedgerSummary(server)).toContain('refund wallet 200');
    await expectMoneyInvariants(server);
  });
});
