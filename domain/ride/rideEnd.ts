// Rule 4 of docs/rides.md: the bike's position decides where a ride may end, and its fee.
import {compact, minBy} from 'es-toolkit';
import {getDistance} from 'geolib';
import {classifyPosition} from '../geo/fleetGeometry';
import type {EndLocation} from '../geo/geofence';
import {
  type Position,
  type PositionFix,
  positionSchema,
} from '../schemas/common';
import type {FleetGeometry} from '../schemas/fleet';
import type {EndDetails, LogEntry, Ride} from '../schemas/ride';
import {SECOND_MS} from '../time';
import {canEndWithFaultWaiver} from './faultWaiver';
import {getClosingSequenceNumber, isLockOpen} from './rideState';

export const MAX_FIX_AGE_MS = 30 * SECOND_MS;
const MAX_FIX_ERROR_METERS = 100;
/** Two usable fixes of one point differ by at most the sum of their errors. */
const MAX_POSITION_MISMATCH_METERS = 2 * MAX_FIX_ERROR_METERS;
const RETURN_RADIUS_METERS = 100;

export const EMPTY_END_DETAILS: EndDetails = {
  position: null,
  isAtBike: false,
  confirmedFeeCents: 0,
  expectsFaultWaiver: false,
  endPhotoId: null,
};

/** The most favourable to the rider first. */
const LOCATION_KINDS: EndLocation['kind'][] = [
  'parking_area',
  'fee_exempt',
  'out_of_area',
  'no_parking_zone',
  'outside_boundary',
];

const END_BLOCKERS = [
  'outside_boundary',
  'no_parking_zone',
  'out_of_area_fee_unconfirmed',
  'fault_waiver_unavailable',
] as const;
export type EndBlocker = (typeof END_BLOCKERS)[number];

export type BikeLocation = EndLocation & {
  position: Position;
  parkingAreaName?: string | null;
};

/** An `end` command that has not been sent yet. */
interface EndProposal {
  endDetails: EndDetails;
  /** From the lock's latest reply. */
  lockPosition: Position | null;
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

/** `reportedPosition` if it is valid, or else the stored position of a closed lock. */
export function getLockPosition(
  ride: Ride,
  reportedPosition: Position | null,
): Position | null {
  return (
    getValidPosition(reportedPosition) ??
    (isLockOpen(ride) ? null : ride.lockPosition)
  );
}

/** Stores the phone's `EndDetails` for the pause or end `entry`. */
export function applyEndDetails(
  ride: Ride,
  entry: Pick<LogEntry, 'action' | 'sequenceNumber'>,
  endDetails: EndDetails | null,
): Ride {
  if (!endDetails) {
    return ride;
  }
  const isEnd = entry.action === 'end';
  const isFixAtBike =
    entry.sequenceNumber === getClosingSequenceNumber(ride) ||
    (isEnd && endDetails.isAtBike && ride.lockPosition === null);
  return {
    ...ride,
    phonePosition:
      ride.phonePosition ?? (isFixAtBike ? endDetails.position : null),
    confirmedFeeCents: isEnd
      ? Math.max(ride.confirmedFeeCents ?? 0, endDetails.confirmedFeeCents)
      : ride.confirmedFeeCents,
  };
}

/** `ride` with the positions and the confirmed fee that it would end with. */
export function applyEndProposal(
  ride: Ride,
  {endDetails, lockPosition}: EndProposal,
): Ride {
  return applyEndDetails(
    {...ride, lockPosition: getLockPosition(ride, lockPosition)},
    {action: 'end', sequenceNumber: ride.sequenceNumber + 1},
    endDetails,
  );
}

/** The positions that the `geometry` of `locateBike` must cover. */
export function getRidePositions(ride: Ride): Position[] {
  return compact([ride.lockPosition, ride.phonePosition, ride.startPosition]);
}

/** The position that decides the end of `ride`, and its class. Null without any position. */
export function locateBike(
  ride: Ride,
  geometry: FleetGeometry,
): BikeLocation | null {
  const {lockPosition, phonePosition} = ride;
  const isMismatch =
    lockPosition &&
    phonePosition &&
    getDistance(lockPosition, phonePosition) > MAX_POSITION_MISMATCH_METERS;
  const locations = compact([lockPosition, !isMismatch && phonePosition]).map(
    position => ({
      ...classifyBikePosition(ride, position, geometry),
      position,
    }),
  );
  const location = minBy(locations, ({kind}) => LOCATION_KINDS.indexOf(kind));
  if (location?.kind !== 'parking_area') {
    return location ?? null;
  }
  const area = geometry.parkingAreas.find(
    ({id}) => id === location.parkingAreaId,
  );
  return {...location, parkingAreaName: area?.name};
}

/** Checked on the End screen, and again before the `end` command on either transport. */
export function getEndBlocker(
  ride: Ride,
  proposal: EndProposal,
  geometry: FleetGeometry | null,
  nowMs: number,
): EndBlocker | null {
  const {expectsFaultWaiver, confirmedFeeCents} = proposal.endDetails;
  // A waived ride may end at any location.
  if (expectsFaultWaiver) {
    return canEndWithFaultWaiver(ride, nowMs)
      ? null
      : 'fault_waiver_unavailable';
  }
  const kind =
    geometry && locateBike(applyEndProposal(ride, proposal), geometry)?.kind;
  if (isForbiddenLocation(kind)) {
    return kind;
  }
  return kind === 'out_of_area' && confirmedFeeCents < ride.outOfAreaFeeCents
    ? 'out_of_area_fee_unconfirmed'
    : null;
}

export function isEndBlocker(reason: string | undefined): reason is EndBlocker {
  return END_BLOCKERS.some(blocker => blocker === reason);
}

export function isForbiddenLocation(
  kind: EndLocation['kind'] | null | undefined,
) {
  return kind === 'outside_boundary' || kind === 'no_parking_zone';
}

/** Sets the parking area and the fee of a ride whose meter has stopped. */
export function applyEndLocation(
  ride: Ride,
  location: BikeLocation | null,
): Ride {
  if (location?.kind === 'parking_area') {
    return {
      ...ride,
      endParkingAreaId: location.parkingAreaId,
      endParkingAreaName: location.parkingAreaName ?? null,
    };
  }
  const isFeeDue =
    location?.kind === 'out_of_area' &&
    ride.endParkingAreaId === null &&
    ride.endReason !== 'stuck_lock' &&
    ride.faultWaiver !== 'granted' &&
    (ride.confirmedFeeCents ?? 0) >= ride.outOfAreaFeeCents;
  return isFeeDue ? {...ride, chargedFeeCents: ride.outOfAreaFeeCents} : ride;
}

/** A receiver without a fix reports latitude and longitude 0. */
function getValidPosition(position: Position | null): Position | null {
  const validPosition = positionSchema.safeParse(position).data ?? null;
  return validPosition?.lat === 0 && validPosition.lng === 0
    ? null
    : validPosition;
}

/** A ride that started at a forbidden location may end near its start position. */
function classifyBikePosition(
  {startPosition}: Ride,
  position: Position,
  geometry: FleetGeometry,
): EndLocation {
  const location = classifyPosition(position, geometry);
  const isReturned =
    location.kind !== 'parking_area' &&
    startPosition !== null &&
    getDistance(startPosition, position) <= RETURN_RADIUS_METERS &&
    isForbiddenLocation(classifyPosition(startPosition, geometry).kind);
  return isReturned ? {kind: 'fee_exempt'} : location;
}
