import type {EndLocation} from '../../../domain/geo/geofence';
import {formatInstant} from '../../../domain/localization/format';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import {getRideBikeState} from '../../../domain/ride/rideBikeState';
import {isForbiddenLocation} from '../../../domain/ride/rideEnd';
import {formatEndReason} from '../../../domain/ride/rideProgress';
import {isLockOpen, isRideOpen} from '../../../domain/ride/rideState';
import {isFreeCancellation} from '../../../domain/ride/rideTimeline';
import {
  getTimeoutDeadline,
  isPausedWhileIdle,
} from '../../../domain/ride/rideTimeouts';
import type {MailMessage} from '../../../domain/schemas/mail';
import type {EndReason, Ride} from '../../../domain/schemas/ride';
import {MINUTE_MS} from '../../../domain/time';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import type {Transaction} from '../core/transaction';
import {loadOperatorEmail} from '../data/fleets';
import {getUserRef} from '../data/users';
import {queueMail} from '../mail/outbox';
import {queueNotificationWithMail} from '../notifications/queueNotification';

/** A shorter outage of a lock needs no mail. */
const MIN_OUTAGE_MS = 10 * MINUTE_MS;

const UNPROMPTED_END_REASONS: EndReason[] = [
  'idle',
  'inactivity_timeout',
  'pause_timeout',
  'operator',
];

const ISSUE_TEXTS = {
  lock_open: {
    heading: 'Lock left open',
    paragraph:
      'The ride is over, but its lock has not closed. Please secure the bike.',
  },
  lock_unreachable: {
    heading: 'Lock unreachable',
    paragraph:
      'The ride is over, but its lock cannot be reached. The bike stays reserved until the lock answers or you release the bike.',
  },
  no_end_position: {
    heading: 'Position unknown',
    paragraph:
      'The ride ended without a position from the lock or the phone. Please find the bike, which is off the map until it has a position.',
  },
  forbidden_location: {
    heading: 'Left where rides may not end',
    paragraph:
      'The bike is outside the boundary or in a no-parking zone. Please move it.',
  },
  no_end_photo: {
    heading: 'No end photo',
    paragraph: 'The rider could not take the photo that this fleet requires.',
  },
};

type OperatorIssue = keyof typeof ISSUE_TEXTS;

/** Sends one mail for each new issue of a closed ride, and returns the ride with its `mailedIssues`. */
export async function mailOperator(
  transaction: Transaction,
  dependencies: Dependencies,
  ride: Ride,
  location: EndLocation | null,
): Promise<Ride> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const issues = getIssues(ride, location, getCurrentTimeMs()).filter(
    issue => !ride.mailedIssues.includes(issue),
  );
  const email =
    issues.length > 0 && (await loadOperatorEmail(firestore, ride.operator.id));
  if (!email) {
    return ride;
  }
  for (const issue of issues) {
    queueMail(transaction, dependencies, {
      id: deriveDocumentId('rideIssue', ride.id, issue),
      userId: ride.userId,
      message: createIssueMessage(email, ride, issue),
    });
  }
  return {...ride, mailedIssues: [...ride.mailedIssues, ...issues]};
}

/** Notifies the rider of a state change that they did not cause. */
export async function notifyRider(
  transaction: Transaction,
  dependencies: Dependencies,
  previousRide: Ride,
  ride: Ride,
): Promise<void> {
  const text = getRiderText(ride);
  if (!text || text.title === getRiderText(previousRide)?.title) {
    return;
  }
  const user = (
    await transaction.get(getUserRef(dependencies.firestore, ride.userId))
  ).data();
  if (user) {
    const id = deriveDocumentId('rideChange', ride.id, `${ride.revision}`);
    queueNotificationWithMail(
      transaction,
      dependencies,
      user,
      {id, category: 'ride', ...text, target: {kind: 'ride'}},
      {linkLabel: 'Open your ride'},
    );
  }
}

function getIssues(
  ride: Ride,
  location: EndLocation | null,
  nowMs: number,
): OperatorIssue[] {
  if (isRideOpen(ride)) {
    return [];
  }
  const issues: OperatorIssue[] = [];
  const outageMs = nowMs - (ride.lockReadAt ?? ride.createdAt);
  if (isLockOpen(ride)) {
    issues.push('lock_open');
  } else if (!ride.isLockReleased && outageMs >= MIN_OUTAGE_MS) {
    issues.push('lock_unreachable');
  } else if (ride.isLockReleased && getRideBikeState(ride).geohash === null) {
    issues.push('no_end_position');
  }
  if (isForbiddenLocation(location?.kind)) {
    issues.push('forbidden_location');
  }
  const hasPhoneReported = ride.confirmedFeeCents !== null;
  if (ride.requiresPhotos && hasPhoneReported && ride.endPhotoUrl === null) {
    issues.push('no_end_photo');
  }
  return issues;
}

/** Omits the rider's name and address. */
function createIssueMessage(
  to: string,
  ride: Ride,
  issue: OperatorIssue,
): MailMessage {
  const {heading, paragraph} = ISSUE_TEXTS[issue];
  const endPosition = ride.endPosition ?? ride.lockPosition;
  const position = endPosition ?? ride.startPosition;
  return {
    to,
    subject: `Bike ${ride.bikeCode}: ${heading}`,
    heading,
    paragraphs: [paragraph],
    rows: [
      {label: 'Bike', value: ride.bikeCode},
      {label: 'Fleet', value: ride.fleetName},
      {label: 'Ride', value: ride.id},
      {
        label: endPosition ? 'End position' : 'Start position',
        value: position
          ? `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`
          : 'Unknown',
      },
    ],
  };
}

function getRiderText(ride: Ride): {title: string; body: string} | null {
  const {state, bikeCode, endReason} = ride;
  if (endReason !== null) {
    return UNPROMPTED_END_REASONS.includes(endReason)
      ? {
          title: 'Your ride has ended',
          body: formatEndReason(DEFAULT_LOCALE, endReason),
        }
      : null;
  }
  if (state === 'failed') {
    return isLockOpen(ride) && !isFreeCancellation(ride)
      ? {
          title: 'Your bike is unlocked',
          body: `The lock of bike ${bikeCode} opened after all. The meter runs until it closes.`,
        }
      : null;
  }
  if (ride.hasTimeoutWarning && state === 'paused') {
    const endTime = formatInstant(
      DEFAULT_LOCALE,
      getTimeoutDeadline(ride),
      'time',
      ride.timezone,
    );
    return {
      title: 'Your paused ride ends soon',
      body: `Bike ${bikeCode} is still paused. Resume or end your ride before ${endTime}, or we’ll end it for you. Paused time is free.`,
    };
  }
  if (ride.hasTimeoutWarning) {
    return {
      title: 'Still riding?',
      body: `The meter of bike ${bikeCode} is still running. If you’ve finished, open Anyspoke and end your ride.`,
    };
  }
  return isPausedWhileIdle(ride)
    ? {
        title: 'We paused your ride',
        body: `Bike ${bikeCode} hadn’t moved for 30 minutes, so we locked it. Paused time is free. Resume or end your ride, or we’ll end it in 24 hours.`,
      }
    : null;
}
