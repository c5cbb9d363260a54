import {formatInstant} from '../../../domain/localization/format';
import {getUserLocale, type Locale} from '../../../domain/localization/locale';
import {formatEndReason} from '../../../domain/ride/rideProgress';
import {isLockOpen} from '../../../domain/ride/rideState';
import {isFreeCancellation} from '../../../domain/ride/rideTimeline';
import {
  getTimeoutDeadline,
  isPausedWhileIdle,
} from '../../../domain/ride/rideTimeouts';
import type {EndReason, Ride} from '../../../domain/schemas/ride';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import type {Transaction} from '../core/transaction';
import {getUserRef} from '../data/users';
import {queueNotificationWithMail} from '../notifications/queueNotification';

const UNPROMPTED_END_REASONS: EndReason[] = [
  'idle',
  'inactivity_timeout',
  'pause_timeout',
  'operator',
];

type RideChange =
  | {kind: 'ended'; endReason: EndReason}
  | {kind: 'lateUnlock' | 'pauseWarning' | 'inactivityWarning' | 'idlePause'};

/** Notifies the rider of a state change that they did not cause. */
export async function notifyRider(
  transaction: Transaction,
  dependencies: Dependencies,
  previousRide: Ride,
  ride: Ride,
): Promise<void> {
  const change = getUnpromptedChange(ride);
  if (!change || change.kind === getUnpromptedChange(previousRide)?.kind) {
    return;
  }
  const user = (
    await transaction.get(getUserRef(dependencies.firestore, ride.userId))
  ).data();
  if (!user) {
    return;
  }
  const locale = getUserLocale(user);
  queueNotificationWithMail(
    transaction,
    dependencies,
    user,
    {
      id: deriveDocumentId('rideChange', ride.id, `${ride.revision}`),
      category: 'ride',
      title: locale.t(`messages.ride.${change.kind}.title`),
      body: formatChangeBody(locale, ride, change),
      target: {kind: 'ride'},
    },
    {linkLabel: locale.t('messages.ride.link')},
  );
}

function getUnpromptedChange(ride: Ride): RideChange | null {
  const {state, endReason} = ride;
  if (endReason !== null) {
    return UNPROMPTED_END_REASONS.includes(endReason)
      ? {kind: 'ended', endReason}
      : null;
  }
  if (state === 'failed') {
    return isLockOpen(ride) && !isFreeCancellation(ride)
      ? {kind: 'lateUnlock'}
      : null;
  }
  if (ride.hasTimeoutWarning) {
    return {kind: state === 'paused' ? 'pauseWarning' : 'inactivityWarning'};
  }
  return isPausedWhileIdle(ride) ? {kind: 'idlePause'} : null;
}

function formatChangeBody(
  locale: Locale,
  ride: Ride,
  change: RideChange,
): string {
  const {bikeCode, timezone} = ride;
  switch (change.kind) {
    case 'ended':
      return formatEndReason(locale, change.endReason);
    case 'pauseWarning':
      return locale.t('messages.ride.pauseWarning.body', {
        bikeCode,
        endTime: formatInstant(
          locale,
          getTimeoutDeadline(ride),
          'time',
          timezone,
        ),
      });
    default:
      return locale.t(`messages.ride.${change.kind}.body`, {bikeCode});
  }
}
