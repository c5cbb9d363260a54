import * as logger from 'firebase-functions/logger';
import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {centsSchema} from '../../../domain/schemas/common';
import {
  cardSummarySchema,
  type ChargeDetails,
  type PaymentMethodKind,
} from '../../../domain/schemas/payment';

const PROCESSOR_TIMEOUT_MS = 8000;

const approvalSchema = z.object({status: z.literal('approved')});
const declineSchema = z.object({
  status: z.literal('declined'),
  declineReason: z.string(),
});
const pendingSchema = z.object({status: z.literal('pending')});
const notFoundSchema = z.object({status: z.literal('not_found')});
const pageUrlSchema = z.url({protocol: /^https?$/});

const chargeSchema = z.union([
  approvalSchema.extend({chargeId: z.string()}),
  declineSchema,
  pendingSchema,
  z.object({status: z.literal('requires_authentication'), url: pageUrlSchema}),
]);
const refundSchema = z.union([
  approvalSchema,
  declineSchema,
  pendingSchema,
  z.object({status: z.literal('failed')}),
]);

const responseSchemas = {
  'card-sessions': approvalSchema.extend({url: pageUrlSchema}),
  'payment-methods': z.union([
    approvalSchema.extend({card: cardSummarySchema, fingerprint: z.string()}),
    declineSchema,
    z.object({status: z.literal('invalid_token')}),
  ]),
  'payment-method-deletions': approvalSchema,
  verifications: z.union([approvalSchema, declineSchema]),
  charges: chargeSchema,
  'charge-lookups': chargeSchema.or(notFoundSchema),
  'authentication-cancellations': chargeSchema.or(notFoundSchema),
  refunds: refundSchema,
  'refund-lookups': refundSchema.or(
    notFoundSchema.extend({refundedCents: centsSchema}),
  ),
};

export type ProcessorEndpoint = keyof typeof responseSchemas;
export type ProcessorResponse<Endpoint extends ProcessorEndpoint> = z.infer<
  (typeof responseSchemas)[Endpoint]
>;

/** This request, or an earlier one with its key, may or may not have been applied. */
export interface UnknownOutcome {
  status: 'unknown';
  /** Set when repeating the request with the same key can never succeed. */
  permanentError?: 'invalid_request' | 'replayed_error';
}

interface CustomerToken {
  customerId: string;
  token: string;
}

interface ChargeKey {
  customerId: string;
  reference: string;
}

interface CardProcessorSettings {
  CARD_PROCESSOR_URL: string;
  CARD_PROCESSOR_KEY: string;
}

export type CardProcessor = ReturnType<typeof createCardProcessor>;

/** Implements docs/card-processor.md. No method rejects. */
export function createCardProcessor(
  {CARD_PROCESSOR_URL, CARD_PROCESSOR_KEY}: CardProcessorSettings,
  timeoutMs = PROCESSOR_TIMEOUT_MS,
) {
  async function sendRequest<Endpoint extends ProcessorEndpoint>(
    endpoint: Endpoint,
    body: object,
    idempotencyKey: string = randomUUID(),
  ): Promise<ProcessorResponse<Endpoint> | UnknownOutcome> {
    const description = `Card processor request ${endpoint} with idempotencyKey ${idempotencyKey}`;
    try {
      const response = await fetch(`${CARD_PROCESSOR_URL}/v1/${endpoint}`, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${CARD_PROCESSOR_KEY}`,
          'Content-Type': 'application/json',
          'Idempotency-Key': idempotencyKey,
        },
        body: JSON.stringify(body),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) {
        logger.warn(`${description} returned status ${response.status}`);
        return {status: 'unknown', permanentError: getPermanentError(response)};
      }
      // TypeScript does not relate the schema's output to the type parameter.
      return responseSchemas[endpoint].parse(
        await response.json(),
      ) as ProcessorResponse<Endpoint>;
    } catch (error) {
      logger.warn(`${description} failed: ${error}`);
      return {status: 'unknown'};
    }
  }

  /** For a request that moves no money: a key that replays an error is replaced at once. */
  async function sendSetupRequest<Endpoint extends ProcessorEndpoint>(
    endpoint: Endpoint,
    body: object,
    idempotencyKey: string,
  ) {
    const response = await sendRequest(endpoint, body, idempotencyKey);
    return 'permanentError' in response &&
      response.permanentError === 'replayed_error'
      ? sendRequest(endpoint, body)
      : response;
  }

  return {
    createCardSession: (
      idempotencyKey: string,
      request: {customerId: string; returnUrl: string},
    ) => sendSetupRequest('card-sessions', request, idempotencyKey),

    saveToken: (
      idempotencyKey: string,
      request: CustomerToken & {kind: PaymentMethodKind},
    ) => sendSetupRequest('payment-methods', request, idempotencyKey),

    deleteToken: (request: CustomerToken) =>
      sendRequest('payment-method-deletions', request),

    verifyMethod: (request: CustomerToken) =>
      sendRequest('verifications', request),

    createCharge: (
      idempotencyKey: string,
      request: CustomerToken &
        Partial<ChargeDetails> & {amountCents: number; currency: string},
    ) => sendRequest('charges', request, idempotencyKey),

    findCharge: (request: ChargeKey) => sendRequest('charge-lookups', request),

    /** Like `findCharge`, but first declines a charge that still awaits authentication. */
    cancelAuthentication: (request: ChargeKey) =>
      sendRequest('authentication-cancellations', request),

    createRefund: (
      idempotencyKey: string,
      request: {chargeId: string; amountCents: number; reference?: string},
    ) => sendRequest('refunds', request, idempotencyKey),

    findRefund: (request: {chargeId: string; reference: string}) =>
      sendRequest('refund-lookups', request),
  };
}

/** Other statuses, such as 401, 403, 409 and 429, can be transient, so the request is repeated. */
function getPermanentError({
  status,
  headers,
}: Response): UnknownOutcome['permanentError'] {
  if (status === 400 || status === 422) {
    return 'invalid_request';
  }
  return status >= 500 && headers.get('Idempotent-Replayed') === 'true'
    ? 'replayed_error'
    : undefined;
}
