import {
  type DocumentSnapshot,
  type Firestore,
  GrpcStatus,
} from 'firebase-admin/firestore';
import {z} from 'zod';
import type {Bike, BikeKey} from '../../../domain/schemas/fleet';
import {createRequestError} from '../core/requestError';
import {runTransaction, type Transaction} from '../core/transaction';

const MAX_CLAIM_COUNT = 3;

interface BikeClaim {
  /** The bike as it was when it was found available. */
  bikeSnapshot: DocumentSnapshot<Bike, Bike>;
  /** Null holds the bike until it is released. */
  reservedUntil: number | null;
}

const conflictErrorSchema = z.object({
  code: z.literal([GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS]),
});

/**
 * Reserves the bike and commits the writes of `writeHolder` atomically. Resolves with
 * null when the bike has changed, or a document that `writeHolder` creates exists.
 *
 * The transaction does not read the bike: competing readers would deadlock on the
 * write for seconds, whereas a failed precondition rejects each later claim at once.
 */
export async function claimBike<Holder>(
  firestore: Firestore,
  {bikeSnapshot, reservedUntil}: BikeClaim,
  writeHolder: (transaction: Transaction) => Promise<Holder>,
): Promise<Holder | null> {
  try {
    return await runTransaction(firestore, async transaction => {
      const holder = await writeHolder(transaction);
      transaction.update(
        bikeSnapshot.ref,
        {status: 'reserved', reservedUntil},
        {lastUpdateTime: bikeSnapshot.updateTime},
      );
      return holder;
    });
  } catch (error) {
    if (conflictErrorSchema.safeParse(error).success) {
      return null;
    }
    throw error;
  }
}

/** Repeats a lost claim, so that its checks name the cause or a battery update is ignored. */
export async function retryClaim<Holder>(
  {bikeId}: BikeKey,
  attemptClaim: () => Promise<Holder | null>,
): Promise<Holder> {
  for (let claimCount = 0; claimCount < MAX_CLAIM_COUNT; claimCount += 1) {
    const holder = await attemptClaim();
    if (holder) {
      return holder;
    }
  }
  throw createRequestError(
    'bike_unavailable',
    `Bike ${bikeId} changed during each of ${MAX_CLAIM_COUNT} claims`,
  );
}
