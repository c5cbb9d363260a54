import {offsetPosition} from '../../../domain/geo/bounds';
import type {FakeLocation} from '../../fakes/fakeLocation';
import {START_POSITION} from '../startPosition';
import {OptionGroup} from './OptionGroup';

interface LocationSectionProps {
  location: FakeLocation;
}

const STEP_METERS = 50;
const STEP_OPTIONS = {
  North: {northMeters: STEP_METERS},
  South: {northMeters: -STEP_METERS},
  West: {eastMeters: -STEP_METERS},
  East: {eastMeters: STEP_METERS},
};
const POSITION_OPTIONS = {'City centre': START_POSITION, 'No fix': null};

export function LocationSection({location}: LocationSectionProps) {
  const position = location.getPosition();
  return (
    <section>
      <h2>
        Rider position
        <small>
          {position
            ? `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`
            : 'No fix'}
        </small>
      </h2>
      <OptionGroup
        label={`Move ${STEP_METERS} m`}
        options={STEP_OPTIONS}
        onSelect={step =>
          location.setPosition(offsetPosition(position ?? START_POSITION, step))
        }
      />
      <OptionGroup
        label="Set"
        options={POSITION_OPTIONS}
        onSelect={location.setPosition}
      />
      <p>Right-click or Alt-click the map to move the rider there.</p>
    </section>
  );
}
