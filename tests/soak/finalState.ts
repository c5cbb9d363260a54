import {getBookingsRef} from '../../functions/src/data/bookings';
import {getOutgoingMailRef} from '../../functions/src/data/mail';
import {getReceiptsRef} from '../../functions/src/data/payments';
import {getRidesRef} from '../../functions/src/data/rides';
import {getUsersRef} from '../../functions/src/data/users';
import {readDocuments} from '../support/server/readDocuments';
import type {RideRecord, SoakContext} from './soakContext';

export type FinalState = Awaited<ReturnType<typeof loadFinalState>>;

export async function loadFinalState({server}: SoakContext) {
  const {firestore, cardProcessor} = server;
  return {
    ...cardProcessor.getReport(),
    users: await readDocuments(getUsersRef(firestore)),
    rides: await readDocuments(getRidesRef(firestore)),
    bookings: await readDocuments(getBookingsRef(firestore)),
    receipts: await readDocuments(getReceiptsRef(firestore)),
    outgoingMail: await readDocuments(getOutgoingMailRef(firestore)),
  };
}

/** The ride's entries in its lock's own log. */
export function getLockLog({server}: SoakContext, {id, bleId}: RideRecord) {
  return server.lockGateway
    .getLock(bleId)
    .getLog()
    .filter(entry => entry.rideId === id);
}
