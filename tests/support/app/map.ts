import {screen, waitFor} from '@testing-library/react-native';
import {getAppStore} from './app';

/** Writes the map cache without waiting for its throttle. */
export function flushAppStorage(): Promise<void> {
  return getAppStore().dispatch((_dispatch, _getState, {flushStorage}) =>
    flushStorage(),
  );
}

export function findPin(bikeCode: string) {
  return screen.findByRole('button', {name: getPinPattern(bikeCode)});
}

export async function waitForStoredBike(bikeCode: string) {
  await findPin(bikeCode);
  await flushAppStorage();
}

export function expectNoPin(bikeCode: string): Promise<void> {
  return waitFor(() =>
    expect(
      screen.queryByRole('button', {name: getPinPattern(bikeCode)}),
    ).not.toBeOnTheScreen(),
  );
}

/** Waits until the map has exactly these markers, in the order of their ids. */
export function expectMarkers(expectedLabels: string[]): Promise<void> {
  return waitFor(() =>
    expect(
      queryMapElements(/^map-marker-/).map(
        ({props}) => props.accessibilityLabel,
      ),
    ).toEqual(expectedLabels),
  );
}

/** Waits until the map has exactly these areas, each given as `<kind>-<id>`. */
export function expectAreas(expectedAreas: string[]): Promise<void> {
  return waitFor(() =>
    expect(
      queryMapElements(/^map-area-/).map(({props}) =>
        props.testID.replace('map-area-', ''),
      ),
    ).toEqual(expectedAreas),
  );
}

// An open sheet hides the map from accessibility queries.
function queryMapElements(testIdPattern: RegExp) {
  return screen.queryAllByTestId(testIdPattern, {includeHiddenElements: true});
}

function getPinPattern(bikeCode: string): RegExp {
  return new RegExp(`bike ${bikeCode},`, 'i');
}
