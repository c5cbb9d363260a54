import {createLockControlClient} from '../../lockGateway/controlClient';
import type {LockSettings} from '../../lockGateway/lockSettings';
import {addresses} from '../backendAddresses';
import {OptionGroup} from './OptionGroup';

const MOTION_OPTIONS: Record<string, Partial<LockSettings>> = {
  Ride: {motion: 'ridden'},
  Park: {motion: 'parked'},
  'Keep moving': {motion: 'moving'},
};
const FAULT_OPTIONS: Record<string, Partial<LockSettings>> = {
  Working: {fault: null},
  Jammed: {fault: 'will_not_close'},
  'No motor': {fault: 'closes_by_hand'},
  'No coverage': {fault: 'unreachable'},
};

const locks = createLockControlClient(addresses.lockGatewayUrl);

export function BikeSection() {
  return (
    <section>
      <h2>Bike in a ride</h2>
      <OptionGroup
        label="Motion"
        options={MOTION_OPTIONS}
        onSelect={locks.configureLocksInRide}
      />
      <OptionGroup
        label="Lock"
        options={FAULT_OPTIONS}
        onSelect={locks.configureLocksInRide}
      />
      <OptionGroup
        label="By hand"
        options={{'Close lock': null}}
        onSelect={locks.closeLocksByHand}
      />
      <p>
        An open lock follows the phone until you park it. Park it and skip an
        hour, and the server pauses the ride.
      </p>
    </section>
  );
}
