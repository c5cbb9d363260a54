import {screen, waitFor} from '@testing-library/react-native';
import {DEMO_CITY_CENTER} from '../../dev/seed/demoCityCenter';
import {offsetPosition} from '../../domain/geofence';
import type {Position} from '../../domain/schemas/common';

/** Relative to the fake device's initial position. */
export function getPositionEast(eastMeters: number): Position {
  return offsetPosition(DEMO_CITY_CENTER, {eastMeters});
}

export function findPin(bikeCode: string) {
  return screen.findByRole('button', {name: getPinPattern(bikeCode)});
}

export function expectNoPin(bikeCode: string): Promise<void> {
  return waitFor(() =>
    expect(
      screen.queryByRole('button', {name: getPinPattern(bikeCode)}),
    ).not.toBeOnTheScreen(),
  );
}

function getPinPattern(bikeCode: string): RegExp {
  return new RegExp(`bike ${bikeCode},`, 'i');
}
