import {randomUUID} from 'node:crypto';
import type {TestCard} from './testCards';

export interface Charge {
  id: string;
  idempotencyKey: string;
  customerId: string;
  amountCents: number;
  currency: string;
  last4: string;
}

export interface Refund {
  chargeId: string;
  customerId: string;
  amountCents: number;
}

export interface CustomerCard {
  customerId: string;
  card: TestCard;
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
      {body: unknown; result: object}
    >(),
    charges: [] as Charge[],
    refunds: [] as Refund[],
  };
}

export function createProcessorId(prefix: string): string {
  return `${prefix}_${randomUUID()}`;
}
