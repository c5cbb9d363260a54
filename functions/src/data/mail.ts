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
const storedMailSchema = z.object({
  id: idSchema,
  /** The user whose action caused the message. */
  userId: idSchema,
  message: mailMessageSchema.nullable(),
  /** Release 1.0.0 stored this in place of `message.attachments`. */
  attachedPhotoUrl: z.string().nullish(),
  /** The report that is forwarded once the SMTP server accepts the message. */
  problemReportId: defaultToNull(idSchema),
  attemptCount: z.number().default(0),
  firstAttemptAt: defaultToNull(instantSchema),
  nextAttemptAt: instantSchema.nullable(),
  outcome: defaultToNull(z.enum(['accepted', 'rejected', 'expired'])),
  /** TTL field. */
  deleteAt: z.custom<Timestamp>().nullable(),
});

const outgoingMailSchema = storedMailSchema.transform(
  ({attachedPhotoUrl: photoUrl, message, ...mail}) => ({
    ...mail,
    message:
      message && photoUrl
        ? {...message, attachments: [{filename: 'photo.jpg', photoUrl}]}
        : message,
  }),
);
export type OutgoingMail = z.infer<typeof outgoingMailSchema>;

export function getOutgoingMailRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'outgoingMail', outgoingMailSchema);
}
