import {screen, waitFor} from '@testing-library/react-native';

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
