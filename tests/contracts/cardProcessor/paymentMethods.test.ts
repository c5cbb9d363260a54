import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {
  chargeToken,
  completeCardPage,
  connectProcessor,
  RETURN_URL,
  saveCard,
  setUpContract,
} from './contract';

const contract = setUpContract();
const {customerId} = contract;

it('does not approve a request with a wrong API key', async () => {
  const response = await connectProcessor({
    ...contract.target,
    apiKey: 'wrong-key',
  }).createCardSession(randomUUID(), {customerId, returnUrl: RETURN_URL});

  expect(response).toEqual({status: 'unknown'});
});

describe('saving', () => {
  it('redirects from the card page to returnUrl', async () => {
    const {redirectUrl} = await completeCardPage(contract);

    expect(redirectUrl.split('?')[0]).toBe(RETURN_URL);
  });

  it('discloses only the last four digits of the card number', async () => {
    const digits = contract.target.approvedCardNumber.replace(/\D/g, '');
    const {redirectUrl} = await completeCardPage(contract);
    const response = await saveCard(contract);

    expect(response.card.last4).toBe(digits.slice(-4));
    expect(redirectUrl + JSON.stringify(response)).not.toContain(digits);
  });

  it('gives the same fingerprint to the same card only', async () => {
    const {fingerprint} = await saveCard(contract);

    expect((await saveCard(contract)).fingerprint).toBe(fingerprint);
    expect(
      (await saveCard(contract, contract.target.declinedCardNumber))
        .fingerprint,
    ).not.toBe(fingerprint);
  });

  it("rejects another customer's token", async () => {
    const {token} = await completeCardPage(contract);

    expect(
      await contract.processor.saveToken(randomUUID(), {
        customerId: randomUUID(),
        kind: 'card',
        token,
      }),
    ).toEqual({status: 'invalid_token'});
  });

  it('exchanges a Google Pay token for one that can be charged repeatedly', async () => {
    const response = await contract.processor.saveToken(randomUUID(), {
      customerId,
      kind: 'google_pay',
      token: contract.target.googlePayToken,
    });
    assert(response.status === 'approved');
    await chargeToken(contract, response.card.token);

    expect((await chargeToken(contract, response.card.token)).status).toBe(
      'approved',
    );
  });
});

describe('verifying', () => {
  it('approves a saved card', async () => {
    const {token} = (await saveCard(contract)).card;

    expect(await contract.processor.verifyMethod({customerId, token})).toEqual({
      status: 'approved',
    });
  });

  it('declines an unknown token', async () => {
    const response = await contract.processor.verifyMethod({
      customerId,
      token: 'unknown',
    });

    expect(response.status).toBe('declined');
  });
});

describe('deleting', () => {
  it('declines a charge on a deleted token', async () => {
    const {token} = (await saveCard(contract)).card;

    await contract.processor.deleteToken({customerId, token});

    expect((await chargeToken(contract, token)).status).toBe('declined');
  });

  it('approves a repeated deletion', async () => {
    const {token} = (await saveCard(contract)).card;
    await contract.processor.deleteToken({customerId, token});

    expect(await contract.processor.deleteToken({customerId, token})).toEqual({
      status: 'approved',
    });
  });

  it('keeps a later token of the same card', async () => {
    const {token} = (await saveCard(contract)).card;
    const laterCard = (await saveCard(contract)).card;

    await contract.processor.deleteToken({customerId, token});

    expect((await chargeToken(contract, laterCard.token)).status).toBe(
      'approved',
    );
  });
});
