import type {CallableInput, CallableOutput} from '../../../../domain/callables';
import {getUserLocale} from '../../../../domain/localization/locale';
import {isRideUnderway} from '../../../../domain/ride/rideState';
import {
  type LocationShare,
  MAX_SHARE_VIEWER_COUNT,
} from '../../../../domain/schemas/locationShare';
import type {User} from '../../../../domain/schemas/user';
import type {Dependencies} from '../../core/dependencies';
import {deriveDocumentId, type Writer} from '../../core/firestore';
import {commitRateLimitUse} from '../../core/rateLimit';
import {createRequestError} from '../../core/requestError';
import {runTransaction} from '../../core/transaction';
import {getLocationSharesRef, loadOwnRide} from '../../data/rides';
import {findUserIdByEmail, getUserRef, loadUser} from '../../data/users';
import {queueNotificationWithMail} from '../../notifications/queueNotification';
import {getActiveSharesQuery} from './locationShares';

export async function createLocationShare(
  dependencies: Dependencies,
  userId: string,
  {requestId, rideId, email}: CallableInput<'createLocationShare'>,
): Promise<CallableOutput<'createLocationShare'>> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const shareId = deriveDocumentId('locationShare', userId, requestId);
  const shareRef = getLocationSharesRef(firestore).doc(shareId);
  if ((await shareRef.get()).exists) {
    return {shareId};
  }
  // Refusals count too, because they tell the caller whether an address has an account.
  await commitRateLimitUse(dependencies, 'locationShares', userId);
  const [rider, viewer] = await Promise.all([
    loadUser(firestore, userId),
    findViewer(dependencies, email),
  ]);

  // The ride is read in the transaction, so a share cannot outlive a ride that ends concurrently.
  return runTransaction(firestore, async transaction => {
    const ride = await loadOwnRide(firestore, userId, rideId, transaction);
    const activeShares = await transaction.get(
      getActiveSharesQuery(firestore, rideId),
    );
    if (!isRideUnderway(ride)) {
      throw createRequestError(
        'share_ride_not_underway',
        `Ride ${rideId} has state ${ride.state}`,
      );
    }
    assertValidViewer(viewer, userId, email);
    const existingShare = activeShares.docs.find(
      snapshot => snapshot.data().viewerUserId === viewer.id,
    );
    if (existingShare) {
      return {shareId: existingShare.id};
    }
    if (activeShares.size >= MAX_SHARE_VIEWER_COUNT) {
      throw createRequestError(
        'share_viewer_limit_reached',
        `Ride ${rideId} has ${activeShares.size} active shares`,
      );
    }

    const share: LocationShare = {
      id: shareId,
      userId,
      rideId,
      riderName: rider.name,
      viewerUserId: viewer.id,
      viewerEmail: email,
      active: true,
      lastLat: null,
      lastLng: null,
      updatedAt: getCurrentTimeMs(),
    };
    transaction.create(shareRef, share);
    notifyViewer(transaction, dependencies, viewer, share);
    return {shareId};
  });
}

async function findViewer(
  {firestore}: Dependencies,
  email: string,
): Promise<User | undefined> {
  const viewerUserId = await findUserIdByEmail(firestore, email);
  return viewerUserId
    ? (await getUserRef(firestore, viewerUserId).get()).data()
    : undefined;
}

function assertValidViewer(
  viewer: User | undefined,
  userId: string,
  email: string,
): asserts viewer is User {
  if (!viewer) {
    throw createRequestError(
      'share_viewer_not_found',
      `No user has email ${email}`,
    );
  }
  if (viewer.id === userId) {
    throw createRequestError(
      'share_viewer_is_rider',
      `Email ${email} belongs to userId ${userId}`,
    );
  }
}

function notifyViewer(
  writer: Writer,
  dependencies: Dependencies,
  viewer: User,
  {id, userId, riderName}: LocationShare,
): void {
  const {t} = getUserLocale(viewer);
  queueNotificationWithMail(
    writer,
    dependencies,
    viewer,
    {
      id,
      category: 'ride',
      mentionedUserId: userId,
      title: t('messages.locationShare.title', {riderName}),
      body: t('messages.locationShare.body'),
      target: {kind: 'share', id},
    },
    {linkLabel: t('messages.locationShare.link')},
  );
}
