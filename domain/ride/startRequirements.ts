import {hasAcceptedSignature} from '../account/user';
import {getBikeStatus} from '../fleet/bikeStatus';
import {getOpeningStatus} from '../fleet/fleetHours';
import type {Bike, Fleet} from '../schemas/fleet';
import type {User} from '../schemas/user';

/** Each value is also the reason of the server's refusal. */
export type StartBlocker =
  | 'bike_unavailable'
  | 'fleet_closed'
  | 'agreement_required'
  | 'id_required'
  | 'balance_outstanding'
  | 'payment_method_required';

export interface StartConditions {
  user: User;
  fleet: Pick<Fleet, 'hours' | 'timezone' | 'requiresId'>;
  bike: Pick<Bike, 'status' | 'reservedUntil'>;
  /** The organizer pays for a booked ride, so its rider needs no payment method. */
  isBooked: boolean;
  /** True when the reservation on `bike` is the user's own. */
  isReservedByUser?: boolean;
  nowMs: number;
}

/** The first unmet requirement. Those that the rider cannot resolve come first. */
export function getStartBlocker({
  user,
  fleet,
  bike,
  isBooked,
  isReservedByUser = false,
  nowMs,
}: StartConditions): StartBlocker | null {
  if (!isReservedByUser && getBikeStatus(bike, nowMs) !== 'available') {
    return 'bike_unavailable';
  }
  if (!getOpeningStatus(fleet, nowMs).isOpen) {
    return 'fleet_closed';
  }
  if (!hasAcceptedSignature(user)) {
    return 'agreement_required';
  }
  if (fleet.requiresId && user.idStatus !== 'verified') {
    return 'id_required';
  }
  if (user.outstandingBalanceCents > 0) {
    return 'balance_outstanding';
  }
  if (!isBooked && user.defaultPaymentMethodId === null) {
    return 'payment_method_required';
  }
  return null;
}

/** A larger `distanceMeters` is beyond visual range, and needs the step `confirm_far`. */
const MAX_START_DISTANCE_METERS = 100;

/** The main button's action: unlock, open the photo step, or ask for confirmation before that step. */
type StartStep = 'unlock' | 'photo' | 'confirm_far' | 'confirm_unknown';

interface StartStepInput {
  /** From the phone to the bike. Null when either position is unknown. */
  distanceMeters: number | null;
  accuracyMeters: number;
  isScanned: boolean;
  isReservedByUser: boolean;
  requiresPhotos: boolean;
}

export function getStartStep({
  distanceMeters,
  accuracyMeters,
  isScanned,
  isReservedByUser,
  requiresPhotos,
}: StartStepInput): StartStep {
  if ((distanceMeters ?? 0) - accuracyMeters > MAX_START_DISTANCE_METERS) {
    return 'confirm_far';
  }
  if (isScanned) {
    return requiresPhotos ? 'photo' : 'unlock';
  }
  if (distanceMeters === null || accuracyMeters > MAX_START_DISTANCE_METERS) {
    return 'confirm_unknown';
  }
  const isAtReservedBike =
    isReservedByUser && distanceMeters <= MAX_START_DISTANCE_METERS;
  return isAtReservedBike && !requiresPhotos ? 'unlock' : 'photo';
}
