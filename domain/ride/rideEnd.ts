import {getDistance} from 'geolib';
import type {EndLocation} from '../geo/geofence';
import type {Position, PositionFix} from '../schemas/common';
import type {LockReply} from '../schemas/lock';
import type {EndDetails, ReviewReason} from '../schemas/ride';
import {SECOND_MS} from '../time';

const MAX_FIX_AGE_MS = 30 * SECOND_MS;
const MAX_FIX_ERROR_METERS = 100;
/** Two usable fixes of one point differ by at most the sum of their errors. */
const MAX_POSITION_MISMATCH_METERS = 2 * MAX_FIX_ERROR_METERS;

export type EndBlocker = 'outside_boundary' | 'out_of_area_fee_unconfirmed';

interface FeeTerms {
  outOfAreaFeeCents: number;
  confirmedFeeCents: number;
}

interface EndEvidence extends FeeTerms {
  phonePosition: Position | null;
  lockPosition: Position | null;
  /** The class of `phonePosition ?? lockPosition`; null with neither. */
  location: EndLocation | null;
}

interface EndDecision {
  endParkingAreaId: string | null;
  chargedFeeCents: number;
  reviewReasons: ReviewReason[];
}

/** `nowMs` is by the phone's clock, like the fix. */
export function getUsablePosition(
  fix: PositionFix | null,
  nowMs: number,
): Position | null {
  const isUsable =
    fix !== null &&
    Math.abs(nowMs - fix.measuredAt) <= MAX_FIX_AGE_MS &&
    fix.accuracyMeters <= MAX_FIX_ERROR_METERS;
  return isUsable ? {lat: fix.lat, lng: fix.lng} : null;
}

/** A rider who repeats an `end` after its reply was lost may have walked away from the bike. */
export function omitOutdatedPosition(
  endDetails: EndDetails | null,
  {acknowledgements, lockTimeMs}: LockReply,
): EndDetails | null {
  const hasEndedEarlier = acknowledgements.some(
    entry =>
      entry.action === 'end' && lockTimeMs - entry.lockTimeMs > MAX_FIX_AGE_MS,
  );
  return endDetails && hasEndedEarlier
    ? {...endDetails, position: null}
    : endDetails;
}

/** Checked before the `end` command is sent. */
export function getEndBlocker(
  location: EndLocation | null,
  {outOfAreaFeeCents, confirmedFeeCents}: FeeTerms,
): EndBlocker | null {
  if (location?.kind === 'outside_boundary') {
    return 'outside_boundary';
  }
  const isFeeUnconfirmed =
    location?.kind === 'out_of_area' && confirmedFeeCents < outOfAreaFeeCents;
  return isFeeUnconfirmed ? 'out_of_area_fee_unconfirmed' : null;
}

/** Decided after the meter has stopped, when a blocker can only mark the ride for review. */
export function decideRideEnd(evidence: EndEvidence): EndDecision {
  const {location, phonePosition, lockPosition} = evidence;
  const blocker = getEndBlocker(location, evidence);
  const reviewReasons: ReviewReason[] = [];
  if (location === null) {
    reviewReasons.push('no_end_position');
  }
  if (blocker !== null) {
    reviewReasons.push(blocker);
  }
  if (
    phonePosition &&
    lockPosition &&
    getDistance(phonePosition, lockPosition) > MAX_POSITION_MISMATCH_METERS
  ) {
    reviewReasons.push('position_mismatch');
  }
  const isFeeDue = location?.kind === 'out_of_area' && blocker === null;
  return {
    endParkingAreaId:
      location?.kind === 'parking_area' ? location.parkingAreaId : null,
    chargedFeeCents: isFeeDue ? evidence.outOfAreaFeeCents : 0,
    reviewReasons,
  };
}
