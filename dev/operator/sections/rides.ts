import {z} from 'zod';
import {formatInstant} from '../../../domain/localization/format';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import {isRideOpen} from '../../../domain/ride/rideState';
import type {Ride} from '../../../domain/schemas/ride';
import type {Dependencies} from '../../../functions/src/core/dependencies';
import {
  getOperatorCommandsRef,
  getRidesRef,
} from '../../../functions/src/data/rides';
import type {OperatorForm, OperatorSection} from '../operatorSection';
import {waitUntilApplied} from '../submitAdjustment';
import {simulatedLockSection} from './simulatedLocks';

const MAX_LISTED_RIDE_COUNT = 50;

const fieldsSchema = z.object({
  rideId: z.string(),
  fleetId: z.string(),
  bikeId: z.string(),
});

const unreleasedRideSection: OperatorSection = {
  id: 'rides',
  title: 'Rides with an unreleased lock',

  async loadForms({firestore}) {
    const {docs} = await getRidesRef(firestore)
      .where('isLockReleased', '==', false)
      .limit(MAX_LISTED_RIDE_COUNT)
      .get();
    return docs.map(ride => createForm(ride.data()));
  },

  actions: {
    endRide(dependencies, fields) {
      const {rideId} = fieldsSchema.parse(fields);
      return submitCommand(dependencies, {type: 'end_ride', rideId});
    },
    releaseBike(dependencies, fields) {
      const {fleetId, bikeId} = fieldsSchema.parse(fields);
      return submitCommand(dependencies, {
        type: 'release_bike',
        fleetId,
        bikeId,
      });
    },
  },
};

export const rideSections = [unreleasedRideSection, simulatedLockSection];

async function submitCommand({firestore}: Dependencies, command: object) {
  await waitUntilApplied(await getOperatorCommandsRef(firestore).add(command));
}

function createForm(ride: Ride): OperatorForm {
  const {id: rideId, fleetId, bikeId} = ride;
  const startTime = formatInstant(
    DEFAULT_LOCALE,
    ride.createdAt,
    'dateTime',
    ride.timezone,
  );
  return {
    title: `${ride.fleetName}, bike ${ride.bikeCode}`,
    details: [[startTime, ride.state, ...ride.mailedIssues].join(' · ')],
    fields: Object.entries({rideId, fleetId, bikeId}).map(([name, value]) => ({
      kind: 'hidden',
      name,
      value,
    })),
    buttons: [
      isRideOpen(ride)
        ? {action: 'endRide', label: 'End ride'}
        : {action: 'releaseBike', label: 'Release bike'},
    ],
  };
}
