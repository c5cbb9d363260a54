import {createHash} from 'node:crypto';
import {z} from 'zod';
import {paymentMethodKindSchema} from '../../domain/schemas/payment';
import type {ProcessorResponse} from '../../functions/src/clients/cardProcessor';
import {PLATFORM_PAY_TEST_TOKEN} from '../fakes/fakePlatformPay';
import {
  createProcessorId,
  type CustomerCard,
  type ProcessorState,
} from './processorState';
import {
  PLATFORM_PAY_CARD,
  TEST_CARD_EXPIRY_YEAR,
  type TestCard,
} from './testCards';

export interface ApiRequest {
  body: unknown;
  idempotencyKey: string;
  /** The scheme, host and port at which the processor was reached. */
  origin: string;
  nowMs: number;
}

const customerSchema = z.object({customerId: z.string().min(1)});
export const tokenSchema = customerSchema.extend({token: z.string().min(1)});

export function createDecline(declineReason: string) {
  return {status: 'declined' as const, declineReason};
}

export function createSession(
  state: ProcessorState,
  {body, origin}: ApiRequest,
): ProcessorResponse<'card-sessions'> {
  const session = customerSchema.extend({returnUrl: z.url()}).parse(body);
  const sessionId = createProcessorId('session');
  state.sessionsById.set(sessionId, session);
  return {status: 'approved', url: `${origin}/card-entry/${sessionId}`};
}

export function saveToken(
  state: ProcessorState,
  {body}: ApiRequest,
): ProcessorResponse<'payment-methods'> {
  const request = tokenSchema
    .extend({kind: paymentMethodKindSchema})
    .parse(body);
  const {customerId, kind} = request;
  const card =
    kind !== 'card' && request.token === PLATFORM_PAY_TEST_TOKEN
      ? PLATFORM_PAY_CARD
      : findCard(state.cardsByEntryToken, request);
  if (!card) {
    return {status: 'invalid_token'};
  }
  if (card.declines?.operations.includes('save')) {
    return createDecline(card.declines.reason);
  }
  const token = createProcessorId('method');
  state.cardsByReusableToken.set(token, {customerId, card});
  return {
    status: 'approved',
    fingerprint: createHash('sha256')
      .update(customerId + card.number)
      .digest('hex'),
    card: {
      token,
      brand: card.brand,
      last4: card.number.slice(-4),
      expiryMonth: 12,
      expiryYear: TEST_CARD_EXPIRY_YEAR,
    },
  };
}

export function deleteToken(
  {cardsByReusableToken}: ProcessorState,
  {body}: ApiRequest,
): ProcessorResponse<'payment-method-deletions'> {
  const request = tokenSchema.parse(body);
  if (findCard(cardsByReusableToken, request)) {
    cardsByReusableToken.delete(request.token);
  }
  return {status: 'approved'};
}

export function verifyMethod(
  {cardsByReusableToken}: ProcessorState,
  {body}: ApiRequest,
): ProcessorResponse<'verifications'> {
  const card = findCard(cardsByReusableToken, tokenSchema.parse(body));
  return findDecline(card, 'verify') ?? {status: 'approved'};
}

export function findDecline(
  card: TestCard | undefined,
  operation: 'verify' | 'charge',
) {
  if (!card) {
    return createDecline('It is no longer on file. Add it again.');
  }
  return card.declines?.operations.includes(operation)
    ? createDecline(card.declines.reason)
    : null;
}

export function findCard(
  cardsByToken: Map<string, CustomerCard>,
  {customerId, token}: z.infer<typeof tokenSchema>,
): TestCard | undefined {
  const entry = cardsByToken.get(token);
  return entry?.customerId === customerId ? entry.card : undefined;
}
