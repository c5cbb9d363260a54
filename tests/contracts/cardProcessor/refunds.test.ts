import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {chargeToken, saveCard, setUpContract} from './contract';

const contract = setUpContract();

/** Charges 1000 and returns the `chargeId`. */
async function createApprovedCharge(cardNumber?: string) {
  const charge = await chargeToken(
    contract,
    (await saveCard(contract, cardNumber)).card.token,
  );
  assert(charge.status === 'approved');
  return charge.chargeId;
}

async function refundCharge(
  chargeId: string,
  amountCents: number,
  reference = randomUUID(),
) {
  return (
    await contract.processor.createRefund(reference, {
      chargeId,
      amountCents,
      reference,
    })
  ).status;
}

it('approves partial refunds up to the charged amount', async () => {
  const chargeId = await createApprovedCharge();

  expect([
    await refundCharge(chargeId, 600),
    await refundCharge(chargeId, 400),
    await refundCharge(chargeId, 1),
  ]).toEqual(['approved', 'approved', 'declined']);
});

it('applies a repeated key once', async () => {
  const chargeId = await createApprovedCharge();
  const key = randomUUID();

  expect([
    await refundCharge(chargeId, 600, key),
    await refundCharge(chargeId, 600, key),
    await refundCharge(chargeId, 400),
  ]).toEqual(['approved', 'approved', 'approved']);
});

it('reports an unused reference as not_found, with the refunded total', async () => {
  const chargeId = await createApprovedCharge();
  await refundCharge(chargeId, 600);

  expect(
    await contract.processor.findRefund({chargeId, reference: randomUUID()}),
  ).toEqual({status: 'not_found', refundedCents: 600});
});

it.each([
  ['pendingRefundCardNumber', 'approved'],
  ['failedRefundCardNumber', 'failed'],
] as const)(
  'reports a refund to %s as pending, and later as %s',
  async (cardName, expectedStatus) => {
    const chargeId = await createApprovedCharge(contract.target[cardName]);
    const reference = randomUUID();
    expect(await refundCharge(chargeId, 600, reference)).toBe('pending');

    await contract.target.waitForRefunds();

    expect(await contract.processor.findRefund({chargeId, reference})).toEqual({
      status: expectedStatus,
    });
  },
);
