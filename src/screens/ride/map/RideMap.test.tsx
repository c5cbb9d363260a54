import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import type {FakeDevice} from '../../../../dev/fakes/fakeDevice';
import {createRectangle} from '../../../../dev/seed/createGeofence';
import {DEMO_CITY_CENTER} from '../../../../dev/seed/demoCityCenter';
import {
  createBounds,
  getBoundsDistanceMeters,
  offsetPosition,
} from '../../../../domain/geo/bounds';
import type {Zone} from '../../../../domain/schemas/fleet';
import {
  pressButtons,
  renderOfflineRide,
} from '../../../../tests/support/app/offlineRide';
import {buildZone} from '../../../../tests/support/builders/fleet';
import {RIDE_STARTED_AT} from '../../../../tests/support/builders/ride';

jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  onSnapshot: () => jest.fn(),
}));

beforeEach(() => jest.useFakeTimers({now: RIDE_STARTED_AT + 5000}));
afterEach(() => jest.useRealTimers().restoreAllMocks());

const PAUSED_RIDE = {
  state: 'paused' as const,
  sequenceNumber: 2,
  pauses: [{startedAt: RIDE_STARTED_AT + 1000, endedAt: null}],
  lockPosition: getPosition(100),
};

function getPosition(eastMeters: number) {
  return offsetPosition(DEMO_CITY_CENTER, {eastMeters});
}

/** Delivers one fix for each distance east of the centre. */
function moveRider({location}: FakeDevice, ...eastMetersList: number[]) {
  for (const eastMeters of eastMetersList) {
    act(() => location.setPosition(getPosition(eastMeters)));
  }
}

function isInView({map}: FakeDevice, eastMeters: number) {
  return (
    getBoundsDistanceMeters(getPosition(eastMeters), map.getBounds()) === 0
  );
}

/** By default, a zone extends from 400 to 600 m east of the centre. */
function renderWithZones(...overrides: Partial<Zone>[]) {
  const zones = overrides.map((zone, index) =>
    buildZone({
      id: `zone-${index}`,
      polygon: createRectangle(getPosition(500), 200),
      ...zone,
    }),
  );
  return renderOfflineRide({geometry: {zones}});
}

describe('camera', () => {
  it.each([
    ['the nearest parking area', 700, 10],
    ['the nearest valid end position from outside the boundary', 5000, 1995],
  ])('frames the rider with %s', async (_title, riderMeters, targetMeters) => {
    const device = await renderOfflineRide();

    moveRider(device, riderMeters);

    expect(isInView(device, riderMeters)).toBe(true);
    expect(isInView(device, targetMeters)).toBe(true);
  });

  it('does not move for a fix 3 m from the previous one', async () => {
    const device = await renderOfflineRide();
    const bounds = device.map.getBounds();

    moveRider(device, 3);

    expect(device.map.getBounds()).toBe(bounds);
  });

  it('keeps a panned view until Recenter is pressed', async () => {
    const device = await renderOfflineRide();
    act(() => device.map.setBounds(createBounds(getPosition(-900), 100)));

    moveRider(device, 300);
    expect(isInView(device, 300)).toBe(false);

    await pressButtons('Recenter map');
    expect(isInView(device, 300)).toBe(true);
  });

  it('follows the rider on the expanded map', async () => {
    const device = await renderOfflineRide();

    await pressButtons('Expand map');
    moveRider(device, 700);

    expect(screen.getByText('Where to park')).toBeOnTheScreen();
    expect(isInView(device, 700)).toBe(true);
  });
});

describe('parking', () => {
  it('shows the fleet of a pressed parking area', async () => {
    await renderOfflineRide();

    fireEvent.press(screen.getByTestId('map-area-parking-fleet-1/area-1'));

    expect(screen.getByRole('status')).toHaveTextContent(
      'Test SquareTest Fleet parking',
    );
  });

  it('allows a return to a start outside the boundary', async () => {
    const device = await renderOfflineRide({
      ride: {startPosition: getPosition(2060)},
    });

    moveRider(device, 2060);

    expect(screen.getByText('You can park here')).toBeOnTheScreen();
  });

  it('measures from a paused bike, not from its rider', async () => {
    await renderOfflineRide({ride: PAUSED_RIDE});

    expect(screen.getByText('Parking 90 m away')).toBeOnTheScreen();
  });

  it.each([
    ['Active ride', []],
    ['the expanded map', ['Expand map']],
    ['End ride', ['End ride']],
  ])('shows the pin of a paused bike on %s', async (_title, buttonNames) => {
    moveRider(await renderOfflineRide({ride: PAUSED_RIDE}), 360);

    await pressButtons(...buttonNames);

    expect(
      screen.getByLabelText('Your bike, E-bike 04217, 260 m away'),
    ).toBeOnTheScreen();
  });
});

describe('zones', () => {
  describe.each([
    ['no_parking', 'No parking'],
    ['no_riding', 'No riding'],
    ['slow', 'Slow zone, 12 km/h'],
  ] as const)('of kind %s', (kind, expectedRule) => {
    it('have a sign on the map', async () => {
      moveRider(await renderWithZones({kind, speedLimitKph: 12}), 1000);

      expect(screen.getByTestId('map-marker-zone')).toHaveAccessibleName(
        expectedRule,
      );
    });

    it('show a banner on entry', async () => {
      moveRider(await renderWithZones({kind, speedLimitKph: 12}), 500);

      expect(screen.getByText(expectedRule)).toBeOnTheScreen();
    });
  });

  it('keeps the banner and vibrates once while fixes alternate across an edge', async () => {
    const device = await renderWithZones({});

    moveRider(device, 395, 405, 392, 408, 385);

    expect(screen.getByText('No parking')).toBeOnTheScreen();
    expect(device.haptics.getTriggeredKinds()).toEqual(['warning']);
  });

  it.each([
    [932, 'No parkingRide through, but don’t end here.'],
    [568, 'No parking'],
  ])(
    'fits the banner to a window height of %d',
    async (height, expectedText) => {
      jest
        .spyOn(Dimensions, 'get')
        .mockReturnValue({width: 320, height, scale: 2, fontScale: 1});

      moveRider(await renderWithZones({}), 500);

      expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
    },
  );

  it('removes the banner 30 m outside the zone', async () => {
    moveRider(await renderWithZones({}), 500, 370);

    expect(screen.queryByText('No parking')).not.toBeOnTheScreen();
  });

  it.each([
    [1, 'no_parking'],
    [2, 'slow'],
  ] as const)(
    'vibrates %i times for a no_parking zone and an adjacent %s zone',
    async (expectedCount, kind) => {
      const polygon = createRectangle(getPosition(700), 200);
      const device = await renderWithZones({}, {kind, polygon});

      moveRider(device, 500, 610, 700);

      expect(device.haptics.getTriggeredKinds()).toHaveLength(expectedCount);
    },
  );

  it('ignores a fix with an error of 500 m', async () => {
    const {location, haptics} = await renderWithZones({});

    act(() => location.setPosition(getPosition(500), {accuracyMeters: 500}));

    expect(haptics.getTriggeredKinds()).toEqual([]);
  });

  it('ignores zones during a pause', async () => {
    const {haptics} = await renderOfflineRide({
      ride: PAUSED_RIDE,
      geometry: {zones: [buildZone()]},
    });

    expect(haptics.getTriggeredKinds()).toEqual([]);
  });
});
