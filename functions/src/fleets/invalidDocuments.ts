import {uniq} from 'es-toolkit';
import {
  type DocumentSnapshot,
  type Firestore,
  GrpcStatus,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {z} from 'zod';
import type {MailMessage} from '../../../domain/schemas/mail';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {
  getFleetPricingRef,
  getLenientFleetRef,
  getOperatorRef,
  loadOperatorEmail,
} from '../data/fleets';
import {queueMail} from '../mail/outbox';

const MAX_LISTED_ISSUE_COUNT = 10;
/** `outgoingMail.userId` of a message that holds no user's data. */
const SERVER_USER_ID = 'server';

type Issue = Pick<z.core.$ZodIssue, 'path' | 'message'>;

const alreadyExistsErrorSchema = z.object({
  code: z.literal(GrpcStatus.ALREADY_EXISTS),
});

/** Null when the document is missing or invalid. An invalid one is reported to its operator. */
export async function validateDocument<Model>(
  dependencies: Dependencies,
  snapshot: DocumentSnapshot<Model>,
): Promise<Model | null> {
  try {
    return snapshot.data() ?? null;
  } catch (error) {
    if (!(error instanceof z.ZodError)) {
      throw error;
    }
    await reportInvalidDocument(dependencies, snapshot.ref.path, error.issues);
    return null;
  }
}

/** A trigger. The app hides an invalid operator's fleets, so no request would report it. */
export async function validateOperator(
  dependencies: Dependencies,
  operatorId: string,
): Promise<void> {
  const operatorRef = getOperatorRef(dependencies.firestore, operatorId);
  await validateDocument(dependencies, await operatorRef.get());
}

/** A trigger. The app offers no type whose pricing is invalid, so no request would report it. */
export async function validatePricing(
  dependencies: Dependencies,
  pricingId: string,
  {fleetId = ''}: Record<string, string>,
): Promise<void> {
  const pricingRef = getFleetPricingRef(dependencies.firestore, fleetId).doc(
    pricingId,
  );
  await validateDocument(dependencies, await pricingRef.get());
}

/** Sends one mail for each `path` and set of fields, until the outbox deletes its record. */
export async function reportInvalidDocument(
  dependencies: Dependencies,
  path: string,
  issues: Issue[],
): Promise<void> {
  const {firestore} = dependencies;
  const fieldNames = uniq(issues.map(issue => String(issue.path[0])));
  logger.warn(`Document ${path} has invalid fields: ${fieldNames.join(', ')}`);
  const operatorId = await loadOwnerId(firestore, path);
  const email = operatorId && (await loadOperatorEmail(firestore, operatorId));
  if (!email) {
    return;
  }
  // Unlike a transaction, `create` takes no lock on which concurrent riders would wait.
  const batch = firestore.batch();
  queueMail(
    {set: (reference, data) => batch.create(reference, data)},
    dependencies,
    {
      id: deriveDocumentId('invalidDocument', path, ...fieldNames),
      userId: SERVER_USER_ID,
      message: createMessage(email, path, issues),
    },
  );
  try {
    await batch.commit();
  } catch (error) {
    if (!alreadyExistsErrorSchema.safeParse(error).success) {
      throw error;
    }
  }
}

async function loadOwnerId(firestore: Firestore, path: string) {
  const [collectionId, id = ''] = path.split('/');
  return collectionId === 'fleets'
    ? (await getLenientFleetRef(firestore, id).get()).data()?.operatorId
    : id;
}

function createMessage(to: string, path: string, issues: Issue[]): MailMessage {
  return {
    to,
    subject: `Invalid document: ${path}`,
    heading: 'A document needs correcting',
    paragraphs: [
      `Anyspoke cannot use ${path}. Until you correct the fields below, what it describes is unavailable to riders. Rides under way can still end.`,
    ],
    rows: issues.slice(0, MAX_LISTED_ISSUE_COUNT).map(issue => ({
      label: issue.path.join('.'),
      value: issue.message,
    })),
  };
}
