import {buildRide} from '../../tests/support/builders/ride';
import {applyEndLocation, getUsablePosition} from './rideEnd';

const POSITION = {lat: 48.85, lng: 2.35};

it.each([
  {ageMs: 30_000, accuracyMeters: 100, expected: POSITION},
  {ageMs: 30_001, accuracyMeters: 5, expected: null},
  {ageMs: -30_001, accuracyMeters: 5, expected: null},
  {ageMs: 0, accuracyMeters: 101, expected: null},
])(
  'returns $expected for a fix with ageMs=$ageMs and accuracyMeters=$accuracyMeters',
  ({ageMs, accuracyMeters, expected}) => {
    const fix = {...POSITION, accuracyMeters, measuredAt: 100_000};

    expect(getUsablePosition(fix, 100_000 + ageMs)).toEqual(expected);
  },
);

it.each([
  [0, 0],
  [499, 0],
  [500, 500],
  [900, 500],
])(
  'charges a rider who confirmed %i of a 500 fee %i',
  (confirmedFeeCents, expectedCents) => {
    const decision = applyEndLocation(
      {...buildRide(), endReason: 'locked', confirmedFeeCents},
      {kind: 'out_of_area'},
    );

    expect(decision.chargedFeeCents).toBe(expectedCents);
  },
);
