import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {parseCardEntryToken} from '../../../domain/billing/paymentMethod';
import {
  type CardProcessor,
  createCardProcessor,
} from '../../../functions/src/clients/cardProcessor';
import {
  type CardProcessorTarget,
  loadCardProcessorTarget,
} from '../cardProcessorTarget';

export const RETURN_URL = 'https://links.example/card-entry';

interface Contract {
  customerId: string;
  target: CardProcessorTarget;
  processor: CardProcessor;
}

/** One customer for the test file. `target` and `processor` are set before its first test. */
export function setUpContract(): Contract {
  const contract = {customerId: randomUUID()} as Contract;
  beforeAll(async () => {
    contract.target = await loadCardProcessorTarget();
    contract.processor = connectProcessor(contract.target);
  });
  afterAll(() => contract.target.stop?.());
  return contract;
}

export function connectProcessor({url, apiKey}: CardProcessorTarget) {
  return createCardProcessor({
    CARD_PROCESSOR_URL: url,
    CARD_PROCESSOR_KEY: apiKey,
  });
}

export async function completeCardPage(
  {customerId, target, processor}: Contract,
  cardNumber = target.approvedCardNumber,
) {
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

export async function saveCard(contract: Contract, cardNumber?: string) {
  const {customerId, processor} = contract;
  const {token} = await completeCardPage(contract, cardNumber);
  const response = await processor.saveToken(randomUUID(), {
    customerId,
    kind: 'card',
    token,
  });
  assert(response.status === 'approved');
  return response;
}

/** Like the server, uses one value as the idempotency key and the reference. */
export function chargeToken(
  {customerId, processor}: Contract,
  token: string,
  overrides = {},
  reference = randomUUID(),
) {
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
