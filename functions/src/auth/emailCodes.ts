import {createHmac} from 'node:crypto';
import type {Firestore, Timestamp} from 'firebase-admin/firestore';
import {z} from 'zod';
import {idSchema, instantSchema} from '../../../domain/schemas/common';
import type {Configuration} from '../core/configuration';
import {deriveDocumentId, getTypedCollection} from '../core/firestore';

/** A code is valid only for the scope that it was sent for. */
export interface CodeScope {
  email: string;
  /** The account that changes its address to `email`, or null for a sign-in. */
  userId: string | null;
}

/** `signInCodes/{hash of the scope}` */
const codeRecordSchema = z.object({
  /** One code, or two after a send that failed and may still have been delivered. */
  codes: z.array(
    z.object({
      hash: z.string(),
      expiresAt: instantSchema,
      redeemedByRequestId: idSchema.nullable(),
    }),
  ),
  /** The request whose mail SMTP accepted. */
  sentByRequestId: idSchema.nullish(),
  failedAttemptCount: z.number().int(),
  /** TTL field. */
  deleteAt: z.custom<Timestamp>(),
});

export function getCodeRecordRef(
  firestore: Firestore,
  {email, userId}: CodeScope,
) {
  return getTypedCollection(firestore, 'signInCodes', codeRecordSchema).doc(
    deriveDocumentId(email, userId ?? ''),
  );
}

/** Keyed, because an unkeyed hash of six digits is reversed by enumeration. */
export function hashCode(
  {SIGN_IN_CODE_SECRET}: Configuration,
  {email, userId}: CodeScope,
  code: string,
): string {
  return createHmac('sha256', SIGN_IN_CODE_SECRET)
    .update(JSON.stringify([email, userId, code]))
    .digest('base64url');
}
