import bikePhoto from '../../../dev/fakes/photos/bike.json';
import {getReceiptRef} from '../../../functions/src/data/payments';
import {getRideRef} from '../../../functions/src/data/rides';
import {uploadPhoto} from '../../../functions/src/photos/uploadPhoto';
import {createLocationShare} from '../../../functions/src/rides/locationShares/createLocationShare';
import {reserveBike} from '../../../functions/src/rides/reservations/reserveBike';
import {buildReceipt} from '../../support/builders/payment';
import {buildRide} from '../../support/builders/ride';
import type {DocumentIds} from '../../support/builders/validRequests';
import type {TestBackend} from '../../support/server/backend';
import {
  bookBikes,
  buildBikeList,
  getInviteId,
} from '../../support/server/bookings';
import {publishCoupon, seedCard} from '../../support/server/payments';
import {seedFleet, seedFleetAccess, seedUser} from '../../support/server/seed';
import {seedEndedRide, sendTicket} from '../../support/server/supportRequests';

/** Gives the users `owner` and `caller` one document of each kind, and returns their ids. */
export async function seedOwnershipFixture(backend: TestBackend) {
  await seedUser(backend, {id: 'viewer'});
  await seedUser(backend, {id: 'invitee'});
  await publishCoupon(backend, {percentOff: 10});
  return {
    ownerIds: await seedUserDocuments(backend, 'owner'),
    callerIds: await seedUserDocuments(backend, 'caller'),
  };
}

async function seedUserDocuments(
  backend: TestBackend,
  userId: string,
): Promise<DocumentIds> {
  const {dependencies, firestore} = backend;
  const ids = {
    fleetId: `${userId}-fleet`,
    bikeId: `${userId}-bike`,
    openRideId: `${userId}-open-ride`,
    endedRideId: `${userId}-ended-ride`,
    receiptId: `${userId}-receipt`,
    frontPhotoId: `${userId}-id_front`,
    selfiePhotoId: `${userId}-id_selfie`,
    problemPhotoId: `${userId}-problem`,
  };
  const {fleetId} = ids;
  await seedUser(backend, {id: userId});
  await seedFleet(backend, {
    fleet: {id: fleetId, private: true},
    pricing: {reservationMinutes: 5},
    bikes: [{id: ids.bikeId}, ...buildBikeList(5)],
  });
  await Promise.all([
    ...[userId, 'viewer', 'invitee'].map(memberId =>
      seedFleetAccess(backend, memberId, fleetId),
    ),
    ...(['id_front', 'id_selfie', 'problem'] as const).map(kind =>
      uploadPhoto(dependencies, userId, {
        ...bikePhoto,
        photoId: `${userId}-${kind}`,
        kind,
      }),
    ),
    // Written without its openRides document, so that the user can start another ride.
    getRideRef(firestore, ids.openRideId).set(
      buildRide({id: ids.openRideId, userId, fleetId}),
    ),
    seedEndedRide(backend, {id: ids.endedRideId, userId, fleetId}),
    getReceiptRef(firestore, ids.receiptId).set(
      buildReceipt({id: ids.receiptId, userId}),
    ),
  ]);

  const paymentMethodId = await seedCard(backend, userId);
  const bookingId = await bookBikes(
    backend,
    {
      fleetId,
      quantity: 3,
      period: {kind: 'full_day', startDate: '2027-05-10'},
      riderEmails: ['invitee@example.com'],
    },
    userId,
  );
  const {shareId} = await createLocationShare(dependencies, userId, {
    requestId: 'seed',
    rideId: ids.openRideId,
    email: 'invitee@example.com',
  });
  const {reservation} = await reserveBike(dependencies, userId, {
    requestId: 'seed',
    fleetId,
    bikeId: 'bike-00001',
  });
  return {
    ...ids,
    reservationId: reservation.id,
    paymentMethodId,
    bookingId,
    shareId,
    inviteId: getInviteId(bookingId),
    ticketId: await sendTicket(backend, {requestId: 'seed'}, userId),
  };
}

/** Every document as JSON, by path. Rate limits are omitted, because refusals count against some. */
export async function dumpDatabase({
  addresses,
}: TestBackend): Promise<Record<string, string>> {
  // The Admin SDK has no query over all collections, and listing each one takes seconds.
  const response = await fetch(
    `${addresses.firestoreUrl}/v1/projects/${addresses.projectId}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: {Authorization: 'Bearer owner'},
      body: JSON.stringify({structuredQuery: {from: [{allDescendants: true}]}}),
    },
  );
  const results: {document: {name: string}}[] = await response.json();
  return Object.fromEntries(
    results
      .filter(({document}) => !document.name.includes('/rateLimits/'))
      .map(({document}) => [document.name, JSON.stringify(document)]),
  );
}
