import {randomUUID} from 'node:crypto';
import type {ProcessorResponse} from '../../functions/src/clients/cardProcessor';
import type {TestCard} from './testCards';

export interface Charge {
  id: string;
  idempotencyKey: string;
  reference: string;
  customerId: string;
  amountCents: number;
  currency: string;
  last4: string;
  operator?: {id: string; name: string};
  description?: string;
}

export interface Refund {
  chargeId: string;
  reference: string;
  customerId: string;
  amountCents: number;
}

/** A charge in any state. */
export interface ChargeRecord {
  charge: Charge;
  card: TestCard | undefined;
  returnUrl: string | null;
  result: ProcessorResponse<'charges'>;
}

/** A refund that was not declined. It is pending until `settlesAt`. */
export interface RefundRecord {
  refund: Refund;
  finalStatus: 'approved' | 'failed';
  settlesAt: number;
}

export interface CustomerCard {
  customerId: string;
  card: TestCard;
}

export interface HttpResult {
  status: number;
  body: object;
}

export type ProcessorState = ReturnType<typeof createProcessorState>;

export function createProcessorState() {
  return {
    sessionsById: new Map<string, {customerId: string; returnUrl: string}>(),
    /** Issued by the card page; exchanged for a reusable token. */
    cardsByEntryToken: new Map<string, CustomerCard>(),
    cardsByReusableToken: new Map<string, CustomerCard>(),
    requestsByIdempotencyKey: new Map<
      string,
      {body: unknown; result: HttpResult; expiresAt: number}
    >(),
    chargeRecords: [] as ChargeRecord[],
    refundRecords: [] as RefundRecord[],
  };
}

export function createProcessorId(prefix: string): string {
  return `${prefix}_${randomUUID()}`;
}
