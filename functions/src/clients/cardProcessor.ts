import * as logger from 'firebase-functions/logger';
import {z} from 'zod';
import {
  cardSummarySchema,
  type PaymentMethodKind,
} from '../../../domain/schemas/payment';

const PROCESSOR_TIMEOUT_MS = 8000;

const approvalSchema = z.object({status: z.literal('approved')});
const declineSchema = z.object({
  status: z.literal('declined'),
  declineReason: z.string(),
});

const responseSchemas = {
  'card-sessions': approvalSchema.extend({url: z.url()}),
  'payment-methods': z.union([
    approvalSchema.extend({card: cardSummarySchema, fingerprint: z.string()}),
    declineSchema,
    z.object({status: z.literal('invalid_token')}),
  ]),
  verifications: z.union([approvalSchema, declineSchema]),
  charges: z.union([
    approvalSchema.extend({chargeId: z.string()}),
    declineSchema,
  ]),
  refunds: z.union([approvalSchema, declineSchema]),
};

export type ProcessorEndpoint = keyof typeof responseSchemas;
export type ProcessorResponse<Endpoint extends ProcessorEndpoint> = z.infer<
  (typeof responseSchemas)[Endpoint]
>;

/** The request may or may not have been applied: repeat it with the same key. */
interface UnknownOutcome {
  status: 'unknown';
}

interface CustomerToken {
  customerId: string;
  token: string;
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
    idempotencyKey: string,
    body: object,
  ): Promise<ProcessorResponse<Endpoint> | UnknownOutcome> {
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
        throw new Error(`HTTP status ${response.status}`);
      }
      // TypeScript does not relate the schema's output to the type parameter.
      return responseSchemas[endpoint].parse(
        await response.json(),
      ) as ProcessorResponse<Endpoint>;
    } catch (error) {
      logger.warn(
        `Card processor request ${endpoint} with idempotencyKey ${idempotencyKey} failed: ${error}`,
      );
      return {status: 'unknown'};
    }
  }

  return {
    createCardSession: (
      idempotencyKey: string,
      request: {customerId: string; returnUrl: string},
    ) => sendRequest('card-sessions', idempotencyKey, request),

    saveToken: (
      idempotencyKey: string,
      request: CustomerToken & {kind: PaymentMethodKind},
    ) => sendRequest('payment-methods', idempotencyKey, request),

    verifyMethod: (idempotencyKey: string, request: CustomerToken) =>
      sendRequest('verifications', idempotencyKey, request),

    createCharge: (
      idempotencyKey: string,
      request: CustomerToken & {amountCents: number; currency: string},
    ) => sendRequest('charges', idempotencyKey, request),

    createRefund: (
      idempotencyKey: string,
      request: {chargeId: string; amountCents: number},
    ) => sendRequest('refunds', idempotencyKey, request),
  };
}
