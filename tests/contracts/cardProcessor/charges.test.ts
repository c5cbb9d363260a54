import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {chargeToken, RETURN_URL, saveCard, setUpContract} from './contract';

const contract = setUpContract();
const {customerId} = contract;

describe('charging', () => {
  it('returns one charge to concurrent requests with the same key', async () => {
    const {token} = (await saveCard(contract)).card;
    const key = randomUUID();

    const [first, second] = await Promise.all([
      chargeToken(contract, token, {}, key),
      chargeToken(contract, token, {}, key),
    ]);

    // The overlapping request may get status 409.
    const charge = await chargeToken(contract, token, {}, key);
    expect(charge.status).toBe('approved');
    expect([charge, {status: 'unknown'}]).toEqual(
      expect.arrayContaining([first, second]),
    );
  });

  it('makes a new charge for a new key', async () => {
    const {token} = (await saveCard(contract)).card;

    expect(await chargeToken(contract, token)).not.toEqual(
      await chargeToken(contract, token),
    );
  });

  it('does not approve a used key with another amount', async () => {
    const {token} = (await saveCard(contract)).card;
    const key = randomUUID();
    await chargeToken(contract, token, {}, key);

    expect(
      await chargeToken(contract, token, {amountCents: 2000}, key),
    ).toEqual({
      status: 'unknown',
    });
  });

  it('approves the minimum of 50', async () => {
    const {token} = (await saveCard(contract)).card;

    expect((await chargeToken(contract, token, {amountCents: 50})).status).toBe(
      'approved',
    );
  });

  it('rejects 49 as invalid', async () => {
    const {token} = (await saveCard(contract)).card;

    expect(await chargeToken(contract, token, {amountCents: 49})).toMatchObject(
      {
        permanentError: 'invalid_request',
      },
    );
  });

  it('gives a reason for a decline', async () => {
    const {token} = (
      await saveCard(contract, contract.target.declinedCardNumber)
    ).card;

    expect(await chargeToken(contract, token)).toEqual({
      status: 'declined',
      declineReason: expect.stringMatching(/\w/),
    });
  });

  it("declines another customer's token", async () => {
    const {token} = (await saveCard(contract)).card;

    expect(
      (await chargeToken(contract, token, {customerId: randomUUID()})).status,
    ).toBe('declined');
  });
});

describe('looking up a charge', () => {
  it.each(['approvedCardNumber', 'declinedCardNumber'] as const)(
    'returns the result of a charge on %s',
    async cardName => {
      const {token} = (await saveCard(contract, contract.target[cardName]))
        .card;
      const reference = randomUUID();
      const response = await chargeToken(contract, token, {}, reference);

      expect(
        await contract.processor.findCharge({customerId, reference}),
      ).toEqual(response);
    },
  );

  it('reports an unused reference as not_found', async () => {
    expect(
      await contract.processor.findCharge({
        customerId,
        reference: randomUUID(),
      }),
    ).toEqual({status: 'not_found'});
  });

  it('finds a charge without a reference by its idempotency key', async () => {
    const {token} = (await saveCard(contract)).card;
    const key = randomUUID();
    await contract.processor.createCharge(key, {
      customerId,
      token,
      amountCents: 1000,
      currency: 'USD',
    });

    expect(
      (await contract.processor.findCharge({customerId, reference: key}))
        .status,
    ).toBe('approved');
  });
});

describe('3-D Secure', () => {
  async function openChallenge() {
    const {token} = (
      await saveCard(contract, contract.target.threeDSecureCardNumber)
    ).card;
    const reference = randomUUID();
    const response = await chargeToken(
      contract,
      token,
      {returnUrl: RETURN_URL},
      reference,
    );
    assert(response.status === 'requires_authentication');
    return {pageUrl: response.url, chargeKey: {customerId, reference}};
  }

  it('declines a charge without a returnUrl', async () => {
    const {token} = (
      await saveCard(contract, contract.target.threeDSecureCardNumber)
    ).card;

    expect((await chargeToken(contract, token)).status).toBe('declined');
  });

  it('reports an open challenge in a look-up', async () => {
    const {chargeKey} = await openChallenge();

    expect((await contract.processor.findCharge(chargeKey)).status).toBe(
      'requires_authentication',
    );
  });

  it('redirects from the page to returnUrl', async () => {
    const {pageUrl} = await openChallenge();

    const redirectUrl = await contract.target.submitAuthenticationForm(
      pageUrl,
      'confirm',
    );

    expect(redirectUrl.split('?')[0]).toBe(RETURN_URL);
  });

  it.each([
    ['confirm', 'approved'],
    ['reject', 'declined'],
  ] as const)(
    'after the answer %s, reports %s to a cancellation',
    async (answer, expectedStatus) => {
      const {pageUrl, chargeKey} = await openChallenge();

      await contract.target.submitAuthenticationForm(pageUrl, answer);

      expect(
        (await contract.processor.cancelAuthentication(chargeKey)).status,
      ).toBe(expectedStatus);
    },
  );

  it('declines a charge whose open challenge is cancelled', async () => {
    const {chargeKey} = await openChallenge();

    await contract.processor.cancelAuthentication(chargeKey);

    expect((await contract.processor.findCharge(chargeKey)).status).toBe(
      'declined',
    );
  });
});
