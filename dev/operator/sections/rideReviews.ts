import {z} from 'zod';
import {formatInstant, formatMoney} from '../../../domain/localization/format';
import {getRideMeter} from '../../../domain/ride/rideMeter';
import {isHoldingBike, stopMeter} from '../../../domain/ride/rideState';
import {idSchema} from '../../../domain/schemas/common';
import type {ReviewReason, Ride} from '../../../domain/schemas/ride';
import {MINUTE_MS} from '../../../domain/time';
import {loadRequiredDocument} from '../../../functions/src/core/firestore';
import {getRideRef, getRidesRef} from '../../../functions/src/data/rides';
import {sendReleaseCommand} from '../../../functions/src/rides/releaseLock';
import {loadRideLock} from '../../../functions/src/rides/rideLock';
import {settleRide} from '../../../functions/src/rides/settleRide';
import {updateRide} from '../../../functions/src/rides/updateRide';
import type {
  FormField,
  OperatorForm,
  OperatorSection,
} from '../operatorSection';

const MAX_LISTED_RIDE_COUNT = 50;

const REASON_TEXTS: Record<ReviewReason, string> = {
  opened_after_failure: 'The lock opened although the ride was cancelled.',
  pause_timeout: 'The ride stayed paused for 24 hours.',
  unverified_end_time: 'Only the phone recorded when the lock stuck.',
  incomplete_lock_log:
    'The lock signed the end, but its earlier steps cannot be read.',
  no_end_photo: 'The ride ended without the required photo.',
  no_end_position: 'Neither the phone nor the lock had a position.',
  position_mismatch: 'The phone and the lock were far apart.',
  outside_boundary: 'The ride ended outside the fleet boundary.',
  out_of_area_fee_unconfirmed:
    'The ride ended outside a parking area, with no fee confirmed.',
  fault_waiver_refused:
    'The rider expected a faulty-bike waiver that was not granted.',
  lock_used_after_end: 'The lock was used after the ride ended.',
};

const DURATION_FIELD: FormField = {
  kind: 'text',
  name: 'durationMinutes',
  label: 'Corrected length in minutes (optional)',
};

const fieldsSchema = z.object({
  rideId: idSchema,
  durationMinutes: z
    .string()
    .trim()
    .regex(/^\d{0,5}$/, 'Enter whole minutes.')
    .default(''),
});

export const rideReviewSection: OperatorSection = {
  id: 'ride-reviews',
  title: 'Ride reviews',

  async loadForms({firestore, configuration}) {
    const {docs} = await getRidesRef(firestore)
      .where('needsReview', '==', true)
      .limit(MAX_LISTED_RIDE_COUNT)
      .get();
    return docs.map(ride => createForm(ride.data(), configuration.CURRENCY));
  },

  actions: {
    async closeLock(dependencies, fields) {
      const {rideId} = fieldsSchema.parse(fields);
      const ride = await loadRequiredDocument(
        getRideRef(dependencies.firestore, rideId),
      );
      const lock = await loadRideLock(dependencies, ride);
      if (
        isHoldingBike(await sendReleaseCommand(dependencies, ride, lock, 'end'))
      ) {
        throw new Error(`Lock ${ride.bleId} did not confirm that it is closed`);
      }
    },
    async billRide(dependencies, fields) {
      const {rideId, durationMinutes} = fieldsSchema.parse(fields);
      const reviewedRide = await updateRide(dependencies, rideId, ride => ({
        ...stopMeter(
          ride,
          getBilledEndTime(ride, durationMinutes),
          ride.endReason ?? 'cancelled',
        ),
        failureReason: null,
        needsReview: false,
        isSettlementHeld: false,
      }));
      await settleRide(dependencies, reviewedRide);
    },
    async waiveRide(dependencies, fields) {
      const {rideId} = fieldsSchema.parse(fields);
      const reviewedRide = await updateRide(dependencies, rideId, ride => {
        if (!isWaivable(ride)) {
          throw new Error(`Ride ${rideId} is not awaiting a waiver`);
        }
        return {
          ...ride,
          faultWaiver: 'granted',
          needsReview: false,
          isSettlementHeld: false,
        };
      });
      await settleRide(dependencies, reviewedRide);
    },
    async markReviewed(dependencies, fields) {
      const {rideId} = fieldsSchema.parse(fields);
      await updateRide(dependencies, rideId, ride => ({
        ...ride,
        needsReview: false,
      }));
    },
  },
};

function isBillable({isSettlementHeld, state}: Ride): boolean {
  return isSettlementHeld || state === 'failed';
}

function isWaivable({isSettlementHeld, reviewReasons}: Ride): boolean {
  return isSettlementHeld && reviewReasons.includes('fault_waiver_refused');
}

function getBilledEndTime(ride: Ride, durationMinutes: string): number {
  if (!isBillable(ride) || ride.startedAt === null) {
    throw new Error(`Ride ${ride.id} is not awaiting a bill`);
  }
  if (durationMinutes) {
    return ride.startedAt + Number(durationMinutes) * MINUTE_MS;
  }
  if (ride.endedAt === null) {
    throw new Error('Close the lock first, or enter the length in minutes.');
  }
  return ride.endedAt;
}

function createForm(ride: Ride, currency: string): OperatorForm {
  const {billableMinutes, costCents} = getRideMeter(ride, ride.createdAt);
  const startTime = formatInstant(ride.createdAt, 'dateTime', ride.timezone);
  return {
    title: `${ride.fleetName}, bike ${ride.bikeCode}`,
    details: [
      `${startTime} · ${billableMinutes} min · ${formatMoney(costCents, currency)}`,
      ...ride.reviewReasons.map(reason => REASON_TEXTS[reason]),
    ],
    fields: [
      {kind: 'hidden', name: 'rideId', value: ride.id},
      ...(isBillable(ride) ? [DURATION_FIELD] : []),
    ],
    buttons: [
      ...(isHoldingBike(ride)
        ? [{action: 'closeLock', label: 'Close lock'}]
        : []),
      ...(ride.isSettlementHeld
        ? []
        : [{action: 'markReviewed', label: 'Mark reviewed'}]),
      ...(isWaivable(ride) ? [{action: 'waiveRide', label: 'Waive ride'}] : []),
      ...(isBillable(ride) ? [{action: 'billRide', label: 'Bill ride'}] : []),
    ],
  };
}
