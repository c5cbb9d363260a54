import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../domain/time';
import type {FakeClock} from '../../fakes/fakeClock';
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

export function ClockSection({clock}: ClockSectionProps) {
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
      <p>Rides are billed by the lock's clock, which this does not change.</p>
    </section>
  );
}
