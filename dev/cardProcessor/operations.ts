import {createHash} from 'node:crypto';
import {z} from 'zod';
import {sumCents} from '../../domain/billing/money';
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
}

const customerSchema = z.object({customerId: z.string().min(1)});
const tokenSchema = customerSchema.extend({token: z.string().min(1)});
const amountSchema = z.number().int().positive();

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

export function verifyMethod(
  state: ProcessorState,
  {body}: ApiRequest,
): ProcessorResponse<'verifications'> {
  const result = authorizeCard(state, tokenSchema.parse(body), 'verify');
  return 'status' in result ? result : {status: 'approved'};
}

export function createCharge(
  state: ProcessorState,
  {body, idempotencyKey}: ApiRequest,
): ProcessorResponse<'charges'> {
  const {token, ...charge} = tokenSchema
    .extend({amountCents: amountSchema, currency: z.string().length(3)})
    .parse(body);
  const result = authorizeCard(state, {...charge, token}, 'charge');
  if ('status' in result) {
    return result;
  }
  const id = createProcessorId('charge');
  state.charges.push({
    ...charge,
    id,
    idempotencyKey,
    last4: result.number.slice(-4),
  });
  return {status: 'approved', chargeId: id};
}

export function createRefund(
  {charges, refunds}: ProcessorState,
  {body}: ApiRequest,
): ProcessorResponse<'refunds'> {
  const {chargeId, amountCents} = z
    .object({chargeId: z.string(), amountCents: amountSchema})
    .parse(body);
  const charge = charges.find(({id}) => id === chargeId);
  const refundedCents = sumCents(
    refunds
      .filter(refund => refund.chargeId === chargeId)
      .map(refund => refund.amountCents),
  );
  if (!charge || refundedCents + amountCents > charge.amountCents) {
    return createDecline('The refund exceeds what remains of the charge.');
  }
  refunds.push({chargeId, amountCents, customerId: charge.customerId});
  return {status: 'approved'};
}

/** Returns the card, or a decline. */
function authorizeCard(
  state: ProcessorState,
  request: z.infer<typeof tokenSchema>,
  operation: 'verify' | 'charge',
) {
  const card = findCard(state.cardsByReusableToken, request);
  if (!card) {
    return createDecline('It is no longer on file. Add it again.');
  }
  return card.declines?.operations.includes(operation)
    ? createDecline(card.declines.reason)
    : card;
}

function findCard(
  cardsByToken: Map<string, CustomerCard>,
  {customerId, token}: z.infer<typeof tokenSchema>,
): TestCard | undefined {
  const entry = cardsByToken.get(token);
  return entry?.customerId === customerId ? entry.card : undefined;
}
