import {type Firestore, Timestamp} from 'firebase-admin/firestore';
import {z} from 'zod';
import {
  defaultToNull,
  idSchema,
  instantSchema,
} from '../../../domain/schemas/common';
import {mailMessageSchema} from '../../../domain/schemas/mail';
import {getTypedCollection} from '../core/firestore';

/** `message` and `nextAttemptAt` become null when delivery has finished. */
const outgoingMailSchema = z.object({
  id: idSchema,
  /** The user whose action caused the message. */
  userId: idSchema,
  message: mailMessageSchema.nullable(),
  attachedPhotoUrl: defaultToNull(z.string()),
  /** The report that is forwarded once the SMTP server accepts the message. */
  problemReportId: defaultToNull(idSchema),
  attemptCount: z.number().default(0),
  firstAttemptAt: defaultToNull(instantSchema),
  nextAttemptAt: instantSchema.nullable(),
  outcome: defaultToNull(z.enum(['accepted', 'rejected', 'expired'])),
  /** TTL field. */
  deleteAt: z.custom<Timestamp>().nullable(),
});
export type OutgoingMail = z.infer<typeof outgoingMailSchema>;

export function getOutgoingMailRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'outgoingMail', outgoingMailSchema);
}
