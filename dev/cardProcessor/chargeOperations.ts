import {sum} from 'es-toolkit';
import {z} from 'zod';
import type {ProcessorResponse} from '../../functions/src/clients/cardProcessor';
import {
  type ApiRequest,
  createDecline,
  findCard,
  findDecline,
  tokenSchema,
} from './methodOperations';
import {
  type ChargeRecord,
  createProcessorId,
  type ProcessorState,
  type RefundRecord,
} from './processorState';
import {PENDING_REFUND_DURATION_MS} from './testCards';

const MIN_CHARGE_CENTS = 50;

/** Release 1.0.0 sent none of the optional fields. Its idempotency key serves as the reference. */
const chargeRequestSchema = tokenSchema.extend({
  amountCents: z.number().int().min(MIN_CHARGE_CENTS),
  currency: z.string().length(3),
  reference: z.string().optional(),
  operator: z.object({id: z.string(), name: z.string()}).optional(),
  description: z.string().optional(),
  returnUrl: z.url().nullable().default(null),
});
const chargeKeySchema = z.object({
  customerId: z.string(),
  reference: z.string(),
});
const refundKeySchema = z.object({chargeId: z.string(), reference: z.string()});
const refundRequestSchema = refundKeySchema
  .partial({reference: true})
  .extend({amountCents: z.number().int().positive()});

export function createCharge(
  state: ProcessorState,
  {body, idempotencyKey, origin}: ApiRequest,
): ProcessorResponse<'charges'> {
  const {token, returnUrl, ...request} = chargeRequestSchema.parse(body);
  const card = findCard(state.cardsByReusableToken, {...request, token});
  const id = createProcessorId('charge');

  let result: ChargeRecord['result'] = findDecline(card, 'charge') ?? {
    status: 'approved',
    chargeId: id,
  };
  if (card?.requiresAuthentication) {
    result = returnUrl
      ? {
          status: 'requires_authentication',
          url: `${origin}/authentication/${id}`,
        }
      : createDecline('Your bank needs you to confirm this payment.');
  }
  const last4 = card?.number.slice(-4) ?? '';
  state.chargeRecords.push({
    charge: {reference: idempotencyKey, ...request, id, idempotencyKey, last4},
    card,
    returnUrl,
    result,
  });
  return result;
}

export function findCharge(
  state: ProcessorState,
  {body}: ApiRequest,
): ProcessorResponse<'charge-lookups'> {
  return findChargeRecord(state, body)?.result ?? {status: 'not_found'};
}

export function cancelAuthentication(
  state: ProcessorState,
  request: ApiRequest,
): ProcessorResponse<'authentication-cancellations'> {
  const record = findChargeRecord(state, request.body);
  if (record?.result.status === 'requires_authentication') {
    record.result = createDecline(
      'The payment wasn’t confirmed with your bank.',
    );
  }
  return findCharge(state, request);
}

export function createRefund(
  {chargeRecords, refundRecords}: ProcessorState,
  {body, idempotencyKey, nowMs}: ApiRequest,
): ProcessorResponse<'refunds'> {
  const request = refundRequestSchema.parse(body);
  const chargeRecord = chargeRecords.find(
    ({charge, result}) =>
      charge.id === request.chargeId && result.status === 'approved',
  );
  const refundedCents = getRefundedCents(
    refundRecords,
    request.chargeId,
    nowMs,
  );
  if (
    !chargeRecord ||
    refundedCents + request.amountCents > chargeRecord.charge.amountCents
  ) {
    return createDecline('The refund exceeds what remains of the charge.');
  }
  const {charge, card} = chargeRecord;
  const record = {
    refund: {
      reference: idempotencyKey,
      ...request,
      customerId: charge.customerId,
    },
    finalStatus: card?.delayedRefundStatus ?? 'approved',
    settlesAt: card?.delayedRefundStatus
      ? nowMs + PENDING_REFUND_DURATION_MS
      : 0,
  };
  refundRecords.push(record);
  return {status: getRefundStatus(record, nowMs)};
}

export function findRefund(
  {refundRecords}: ProcessorState,
  {body, nowMs}: ApiRequest,
): ProcessorResponse<'refund-lookups'> {
  const {chargeId, reference} = refundKeySchema.parse(body);
  const record = refundRecords.find(
    ({refund}) =>
      refund.chargeId === chargeId && refund.reference === reference,
  );
  return record
    ? {status: getRefundStatus(record, nowMs)}
    : {
        status: 'not_found',
        refundedCents: getRefundedCents(refundRecords, chargeId, nowMs),
      };
}

function getRefundedCents(
  refundRecords: RefundRecord[],
  chargeId: string,
  nowMs: number,
): number {
  return sum(
    refundRecords
      .filter(record => record.refund.chargeId === chargeId)
      .filter(record => getRefundStatus(record, nowMs) !== 'failed')
      .map(record => record.refund.amountCents),
  );
}

export function getRefundStatus(
  {finalStatus, settlesAt}: RefundRecord,
  nowMs: number,
) {
  return nowMs < settlesAt ? 'pending' : finalStatus;
}

function findChargeRecord({chargeRecords}: ProcessorState, body: unknown) {
  const {customerId, reference} = chargeKeySchema.parse(body);
  return chargeRecords.find(
    ({charge}) =>
      charge.customerId === customerId && charge.reference === reference,
  );
}
