import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../domain/time';
import {createClockClient} from '../../clock/clockClient';
import type {FakeClock} from '../../fakes/fakeClock';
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
const OFFSET_OPTIONS = {
  '15 min slow': -15 * MINUTE_MS,
  Correct: 0,
  '15 min fast': 15 * MINUTE_MS,
};

const backendClock = createClockClient(addresses.lockGatewayUrl);

export function ClockSection({clock}: ClockSectionProps) {
  return (
    <section>
      <h2>
        Time
        <small>{new Date(clock.getCurrentTimeMs()).toLocaleString()}</small>
      </h2>
      <OptionGroup
        label="Skip"
        options={DURATION_OPTIONS}
        onSelect={backendClock.advanceTime}
      />
      <OptionGroup
        label="Phone"
        options={OFFSET_OPTIONS}
        value={clock.getOffset()}
        onSelect={clock.setOffset}
      />
      <p>Skip moves the server, the locks and the phone together.</p>
    </section>
  );
}
