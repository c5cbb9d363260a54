import {chunk, range} from 'es-toolkit';
import {loadRequiredDocument} from '../../../functions/src/core/firestore';
import {getPaymentsRef} from '../../../functions/src/data/payments';
import {getRideRef} from '../../../functions/src/data/rides';
import type {TestBackend} from './backend';
import {finishPendingPayments} from './payments';
import {endRide, startActiveRide} from './rides';

const RIDES_PER_BATCH = 250;

/** Completes one ride on the default bike, and copies it and its payment. `userId` must have a card. */
export async function seedPaidRides(
  backend: TestBackend,
  userId: string,
  rideCount: number,
): Promise<void> {
  const {firestore} = backend;
  const {id: rideId} = await endRide(
    backend,
    await startActiveRide(backend, userId),
  );
  await finishPendingPayments(backend);
  const ride = await loadRequiredDocument(getRideRef(firestore, rideId));
  const payment = await loadRequiredDocument(
    getPaymentsRef(firestore).doc(rideId),
  );

  const ids = range(1, rideCount).map(index => `${rideId}-${index}`);
  for (const batchIds of chunk(ids, RIDES_PER_BATCH)) {
    const batch = firestore.batch();
    for (const id of batchIds) {
      batch.set(getRideRef(firestore, id), {...ride, id});
      batch.set(getPaymentsRef(firestore).doc(id), {...payment, id});
    }
    await batch.commit();
  }
}
