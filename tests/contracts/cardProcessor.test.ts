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

function chargeToken(
  token: string,
  overrides = {},
  idempotencyKey = randomUUID(),
) {
  return processor.createCharge(idempotencyKey, {
    customerId,
    token,
    amountCents: 1000,
    currency: 'USD',
    ...overrides,
  });
}

/** Charges 1000 and returns a function that refunds that charge. */
async function createRefundableCharge() {
  const charge = await chargeToken((await saveCard()).card.token);
  assert(charge.status === 'approved');
  return async (amountCents: number, idempotencyKey = randomUUID()) =>
    (
      await processor.createRefund(idempotencyKey, {
        chargeId: charge.chargeId,
        amountCents,
      })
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

    expect(
      await processor.verifyMethod(randomUUID(), {customerId, token}),
    ).toEqual({status: 'approved'});
  });

  it('declines an unknown token', async () => {
    const response = await processor.verifyMethod(randomUUID(), {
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

    expect(first.status).toBe('approved');
    expect(second).toEqual(first);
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

  it('approves one cent, which a wallet can leave to the card', async () => {
    const {token} = (await saveCard()).card;

    expect((await chargeToken(token, {amountCents: 1})).status).toBe(
      'approved',
    );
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

describe('refunding', () => {
  it('approves partial refunds up to the charged amount', async () => {
    const refundCharge = await createRefundableCharge();

    expect([
      await refundCharge(600),
      await refundCharge(400),
      await refundCharge(1),
    ]).toEqual(['approved', 'approved', 'declined']);
  });

  it('applies a repeated key once', async () => {
    const refundCharge = await createRefundableCharge();
    const key = randomUUID();

    expect([
      await refundCharge(600, key),
      await refundCharge(600, key),
      await refundCharge(400),
    ]).toEqual(['approved', 'approved', 'approved']);
  });
});
