import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../domain/time';
import type {FakeClock} from '../../fakes/fakeClock';
import {createLockControlClient} from '../../lockGateway/controlClient';
import {addresses} from '../backendAddresses';
import {OptionGroup} from './OptionGroup';

interface ClockSectionProps {
  clock: FakeClock;
}

const DURATION_OPTIONS = {
  '1 min': MINUTE_MS,
  '10 min': 10 * MINUTE_MS,
  '1 hour': HOUR_MS,
  '1 day': DAY_MS,
};

const locks = createLockControlClient(addresses.lockGatewayUrl);

export function ClockSection({clock}: ClockSectionProps) {
  async function advanceRideTime(durationMs: number) {
    await locks.advanceRideTime(durationMs);
    clock.advanceTime(durationMs);
  }

  return (
    <section>
      <h2>
        Phone clock
        <small>{new Date(clock.getCurrentTimeMs()).toLocaleString()}</small>
      </h2>
      <OptionGroup
        label="Advance"
        options={{...DURATION_OPTIONS, Reset: -clock.getOffset()}}
        onSelect={clock.advanceTime}
      />
      <OptionGroup
        label="With lock"
        options={{'+5 min': 5 * MINUTE_MS, '+30 min': 30 * MINUTE_MS}}
        onSelect={advanceRideTime}
      />
      <p>A ride is billed by its lock's clock, not by the phone's.</p>
    </section>
  );
}
