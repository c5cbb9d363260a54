import type {EndLocation} from '../../../domain/geo/geofence';
import {getRideBikeState} from '../../../domain/ride/rideBikeState';
import {isForbiddenLocation} from '../../../domain/ride/rideEnd';
import {isLockOpen, isRideOpen} from '../../../domain/ride/rideState';
import type {MailMessage} from '../../../domain/schemas/mail';
import type {Ride} from '../../../domain/schemas/ride';
import {MINUTE_MS} from '../../../domain/time';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import type {Transaction} from '../core/transaction';
import {loadOperatorEmail} from '../data/fleets';
import {queueMail} from '../mail/outbox';

/** The time without a lock reply after which `lock_unreachable` is mailed. */
const MIN_OUTAGE_MS = 10 * MINUTE_MS;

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
