import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {parseCardEntryToken} from '../../domain/billing/paymentMethod';
import {
  type CardProcessor,
  createCardProcessor,
} from '../../functions/src/clients/cardProcessor';
import {
  type CardProcessorTarget,
  loadCardProcessorTarget,
} from './cardProcessorTarget';

const RETURN_URL = 'https://links.example/card-entry';
const customerId = randomUUID();

let target: CardProcessorTarget;
let processor: CardProcessor;

beforeAll(async () => {
  target = await loadCardProcessorTarget();
  processor = connectProcessor(target.apiKey);
});
afterAll(() => target.stop?.());

function connectProcessor(apiKey: string) {
  return createCardProcessor({
    CARD_PROCESSOR_URL: target.url,
    CARD_PROCESSOR_KEY: apiKey,
  });
}

async function completeCardPage(cardNumber = target.approvedCardNumber) {
  const session = await processor.createCardSession(randomUUID(), {
    customerId,
    returnUrl: RETURN_URL,
  });
  assert(session.status === 'approved');
  const redirectUrl = await target.submitCardForm(session.url, cardNumber);
  const token = parseCardEntryToken(redirectUrl);
  assert(token, `No token parameter in ${redirectUrl}`);
  return {redirectUrl, token};
}

async function saveCard(cardNumber?: string) {
  const {token} = await completeCardPage(cardNumber);
  const response = await processor.saveToken(randomUUID(), {
    customerId,
    kind: 'card',
    token,
  });
  assert(response.status === 'approved');
  return response;
}

/** Like the server, uses one value as the idempotency key and the reference. */
function chargeToken(token: string, overrides = {}, reference = randomUUID()) {
  return processor.createCharge(reference, {
    customerId,
    token,
    amountCents: 1000,
    currency: 'USD',
    reference,
    operator: {id: 'operator-1', name: 'Test Operator'},
    description: 'Contract test',
    returnUrl: null,
    ...overrides,
  });
}

/** Charges 1000 and returns the `chargeId`. */
async function createApprovedCharge(cardNumber?: string) {
  const charge = await chargeToken((await saveCard(cardNumber)).card.token);
  assert(charge.status === 'approved');
  return charge.chargeId;
}

async function refundCharge(
  chargeId: string,
  amountCents: number,
  reference = randomUUID(),
) {
  return (
    await processor.createRefund(reference, {chargeId, amountCents, reference})
  ).status;
}

it('does not approve a request with a wrong API key', async () => {
  const response = await connectProcessor('wrong-key').createCardSession(
    randomUUID(),
    {customerId, returnUrl: RETURN_URL},
  );

  expect(response).toEqual({status: 'unknown'});
});

describe('saving', () => {
  it('redirects from the card page to returnUrl', async () => {
    const {redirectUrl} = await completeCardPage();

    expect(redirectUrl.split('?')[0]).toBe(RETURN_URL);
  });

  it('discloses only the last four digits of the card number', async () => {
    const digits = target.approvedCardNumber.replace(/\D/g, '');
    const {redirectUrl} = await completeCardPage();
    const response = await saveCard();

    expect(response.card.last4).toBe(digits.slice(-4));
    expect(redirectUrl + JSON.stringify(response)).not.toContain(digits);
  });

  it('gives the same fingerprint to the same card only', async () => {
    const {fingerprint} = await saveCard();

    expect((await saveCard()).fingerprint).toBe(fingerprint);
    expect((await saveCard(target.declinedCardNumber)).fingerprint).not.toBe(
      fingerprint,
    );
  });

  it("rejects another customer's token", async () => {
    const {token} = await completeCardPage();

    expect(
      await processor.saveToken(randomUUID(), {
        customerId: randomUUID(),
        kind: 'card',
        token,
      }),
    ).toEqual({status: 'invalid_token'});
  });

  it('exchanges a Google Pay token for one that can be charged repeatedly', async () => {
    const response = await processor.saveToken(randomUUID(), {
      customerId,
      kind: 'google_pay',
      token: target.googlePayToken,
    });
    assert(response.status === 'approved');
    await chargeToken(response.card.token);

    expect((await chargeToken(response.card.token)).status).toBe('approved');
  });
});

describe('verifying', () => {
  it('approves a saved card', async () => {
    const {token} = (await saveCard()).card;

    expect(await processor.verifyMethod({customerId, token})).toEqual({
      status: 'approved',
    });
  });

  it('declines an unknown token', async () => {
    const response = await processor.verifyMethod({
      customerId,
      token: 'unknown',
    });

    expect(response.status).toBe('declined');
  });
});

describe('charging', () => {
  it('returns one charge to concurrent requests with the same key', async () => {
    const {token} = (await saveCard()).card;
    const key = randomUUID();

    const [first, second] = await Promise.all([
      chargeToken(token, {}, key),
      chargeToken(token, {}, key),
    ]);

    // The overlapping request may get status 409.
    const charge = await chargeToken(token, {}, key);
    expect(charge.status).toBe('approved');
    expect([charge, {status: 'unknown'}]).toEqual(
      expect.arrayContaining([first, second]),
    );
  });

  it('makes a new charge for a new key', async () => {
    const {token} = (await saveCard()).card;

    expect(await chargeToken(token)).not.toEqual(await chargeToken(token));
  });

  it('does not approve a used key with another amount', async () => {
    const {token} = (await saveCard()).card;
    const key = randomUUID();
    await chargeToken(token, {}, key);

    expect(await chargeToken(token, {amountCents: 2000}, key)).toEqual({
      status: 'unknown',
    });
  });

  it('approves the minimum of 50', async () => {
    const {token} = (await saveCard()).card;

    expect((await chargeToken(token, {amountCents: 50})).status).toBe(
      'approved',
    );
  });

  it('rejects 49 as invalid', async () => {
    const {token} = (await saveCard()).card;

    expect(await chargeToken(token, {amountCents: 49})).toMatchObject({
      permanentError: 'invalid_request',
    });
  });

  it('gives a reason for a decline', async () => {
    const {token} = (await saveCard(target.declinedCardNumber)).card;

    expect(await chargeToken(token)).toEqual({
      status: 'declined',
      declineReason: expect.stringMatching(/\w/),
    });
  });

  it("declines another customer's token", async () => {
    const {token} = (await saveCard()).card;

    expect((await chargeToken(token, {customerId: randomUUID()})).status).toBe(
      'declined',
    );
  });
});

describe('deleting', () => {
  it('declines a charge on a deleted token', async () => {
    const {token} = (await saveCard()).card;

    await processor.deleteToken({customerId, token});

    expect((await chargeToken(token)).status).toBe('declined');
  });

  it('approves a repeated deletion', async () => {
    const {token} = (await saveCard()).card;
    await processor.deleteToken({customerId, token});

    expect(await processor.deleteToken({customerId, token})).toEqual({
      status: 'approved',
    });
  });

  it('keeps a later token of the same card', async () => {
    const {token} = (await saveCard()).card;
    const laterCard = (await saveCard()).card;

    await processor.deleteToken({customerId, token});

    expect((await chargeToken(laterCard.token)).status).toBe('approved');
  });
});

describe('looking up a charge', () => {
  it.each(['approvedCardNumber', 'declinedCardNumber'] as const)(
    'returns the result of a charge on %s',
    async cardName => {
      const {token} = (await saveCard(target[cardName])).card;
      const reference = randomUUID();
      const response = await chargeToken(token, {}, reference);

      expect(await processor.findCharge({customerId, reference})).toEqual(
        response,
      );
    },
  );

  it('reports an unused reference as not_found', async () => {
    expect(
      await processor.findCharge({customerId, reference: randomUUID()}),
    ).toEqual({status: 'not_found'});
  });

  it('finds a charge without a reference by its idempotency key', async () => {
    const {token} = (await saveCard()).card;
    const key = randomUUID();
    await processor.createCharge(key, {
      customerId,
      token,
      amountCents: 1000,
      currency: 'USD',
    });

    expect(
      (await processor.findCharge({customerId, reference: key})).status,
    ).toBe('approved');
  });
});

describe('3-D Secure', () => {
  async function openChallenge() {
    const {token} = (await saveCard(target.threeDSecureCardNumber)).card;
    const reference = randomUUID();
    const response = await chargeToken(
      token,
      {returnUrl: RETURN_URL},
      reference,
    );
    assert(response.status === 'requires_authentication');
    return {pageUrl: response.url, chargeKey: {customerId, reference}};
  }

  it('declines a charge without a returnUrl', async () => {
    const {token} = (await saveCard(target.threeDSecureCardNumber)).card;

    expect((await chargeToken(token)).status).toBe('declined');
  });

  it('reports an open challenge in a look-up', async () => {
    const {chargeKey} = await openChallenge();

    expect((await processor.findCharge(chargeKey)).status).toBe(
      'requires_authentication',
    );
  });

  it('redirects from the page to returnUrl', async () => {
    const {pageUrl} = await openChallenge();

    const redirectUrl = await target.submitAuthenticationForm(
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

      await target.submitAuthenticationForm(pageUrl, answer);

      expect((await processor.cancelAuthentication(chargeKey)).status).toBe(
        expectedStatus,
      );
    },
  );

  it('declines a charge whose open challenge is cancelled', async () => {
    const {chargeKey} = await openChallenge();

    await processor.cancelAuthentication(chargeKey);

    expect((await processor.findCharge(chargeKey)).status).toBe('declined');
  });
});

describe('refunding', () => {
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
      await processor.findRefund({chargeId, reference: randomUUID()}),
    ).toEqual({status: 'not_found', refundedCents: 600});
  });

  it.each([
    ['pendingRefundCardNumber', 'approved'],
    ['failedRefundCardNumber', 'failed'],
  ] as const)(
    'reports a refund to %s as pending, and later as %s',
    async (cardName, expectedStatus) => {
      const chargeId = await createApprovedCharge(target[cardName]);
      const reference = randomUUID();
      expect(await refundCharge(chargeId, 600, reference)).toBe('pending');

      await target.waitForRefunds();

      expect(await processor.findRefund({chargeId, reference})).toEqual({
        status: expectedStatus,
      });
    },
  );
});
