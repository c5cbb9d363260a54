import {act, renderAsync, screen} from '@testing-library/react-native';
import {createRef, type PropsWithChildren, type Ref} from 'react';
import {AccessibilityInfo} from 'react-native';
import GoogleMap, {Marker, Polygon} from 'react-native-maps';
import {setPlatform} from '../../../../tests/support/app/nativeSystem';
import type {
  MapMarker,
  MapMarkerAppearance,
  MapViewHandle,
  MapViewProps,
} from '../../mapView';
import {MapView} from './MapView';

const mockMapHandle = {
  animateToRegion: jest.fn(),
  getMapBoundaries: async () => ({
    southWest: {latitude: 9, longitude: 20},
    northEast: {latitude: 13, longitude: 24},
  }),
};

jest.mock('react-native-maps', () => {
  const {useImperativeHandle} = require('react');
  const {View} = require('react-native');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    Marker: jest.fn(({children}: PropsWithChildren) => children),
    Polygon: jest.fn(() => null),
    default: function MockMap({
      ref,
      children,
    }: PropsWithChildren<{ref: Ref<object>}>) {
      useImperativeHandle(ref, () => mockMapHandle);
      return <View>{children}</View>;
    },
  };
});

const BOUNDS = {south: 10, west: 20, north: 12, east: 24};
const REGION = {
  latitude: 11,
  longitude: 22,
  latitudeDelta: 2,
  longitudeDelta: 4,
};
const BIKE: MapMarkerAppearance = {
  kind: 'bike',
  bikeType: 'cargo',
  tone: 'reserved',
  isPrivate: true,
};

function buildMarker(
  id: string,
  appearance: MapMarkerAppearance = BIKE,
): MapMarker {
  return {
    id,
    position: {lat: 11, lng: 22},
    accessibilityLabel: 'Cargo bike, reserved',
    appearance,
  };
}

function buildMap(props: Partial<MapViewProps>) {
  return (
    <MapView
      initialBounds={BOUNDS}
      markers={[]}
      areas={[]}
      showsUserLocation
      isInteractive
      {...props}
    />
  );
}

async function renderMap(props: Partial<MapViewProps> = {}) {
  await renderAsync(buildMap(props));
  return screen.UNSAFE_getByType(GoogleMap).props;
}

function getMarkerRenders() {
  return jest.mocked(Marker).mock.calls.map(([props]) => props);
}

beforeEach(() => jest.clearAllMocks());

describe('camera', () => {
  it('opens a Google map at initialBounds', async () => {
    expect(await renderMap()).toMatchObject({
      provider: 'google',
      initialRegion: REGION,
    });
  });

  it('reports the visible bounds when the map is ready', async () => {
    const onBoundsChange = jest.fn();
    const map = await renderMap({onBoundsChange});

    await act(async () => map.onMapReady());

    expect(onBoundsChange).toHaveBeenCalledWith({
      south: 9,
      west: 20,
      north: 13,
      east: 24,
    });
  });

  it.each([
    ['a pan', REGION, BOUNDS],
    [
      'a pan across the antimeridian',
      {...REGION, longitude: 179, longitudeDelta: -356},
      {...BOUNDS, west: 177, east: 180},
    ],
  ])(
    'reports the bounds after %s',
    async (_description, region, expectedBounds) => {
      const onBoundsChange = jest.fn();
      const map = await renderMap({onBoundsChange});

      map.onRegionChangeComplete(region);

      expect(onBoundsChange).toHaveBeenCalledWith(expectedBounds);
    },
  );

  it('defers showBounds until the map is ready', async () => {
    const ref = createRef<MapViewHandle>();
    const map = await renderMap({ref});

    ref.current?.showBounds(BOUNDS);
    expect(mockMapHandle.animateToRegion).not.toHaveBeenCalled();

    map.onMapReady();
    expect(mockMapHandle.animateToRegion.mock.calls).toEqual([[REGION]]);
  });
});

describe('markers', () => {
  it.each([
    ['ios', 'icon'],
    ['android', 'image'],
  ] as const)('passes the bundled pin on %s as %s', async (os, propName) => {
    setPlatform(os);

    await renderMap({markers: [buildMarker('bike-1')]});

    expect(getMarkerRenders()).toMatchObject([
      {
        coordinate: {latitude: 11, longitude: 22},
        [propName]: {
          testUri: expect.stringContaining('cargo-reserved-private.png'),
        },
      },
    ]);
  });

  it('re-renders only the changed one of 200 markers', async () => {
    const markers = Array.from({length: 199}, (_, index) =>
      buildMarker(`bike-${index}`),
    );
    await renderMap({markers: [...markers, buildMarker('changed')]});
    jest.mocked(Marker).mockClear();

    await screen.rerenderAsync(
      buildMap({
        markers: [...markers, buildMarker('changed')],
        onMarkerPress: jest.fn(),
      }),
    );

    expect(getMarkerRenders()).toMatchObject([{identifier: 'changed'}]);
  });

  it('reports the id of a pressed marker', async () => {
    const onMarkerPress = jest.fn();
    const map = await renderMap({onMarkerPress});

    map.onMarkerPress({nativeEvent: {id: 'bike-1'}});

    expect(onMarkerPress).toHaveBeenCalledWith('bike-1');
  });

  it.each<[string, MapMarkerAppearance]>([
    ['12', {kind: 'cluster', bikeCount: 12, tone: 'available'}],
    ['99+', {kind: 'cluster', bikeCount: 100, tone: 'stale'}],
    [
      'Campus',
      {kind: 'fleet', name: 'Campus', bikeCount: null, isPrivate: true},
    ],
    [
      '40 bikes',
      {kind: 'fleet', name: 'City', bikeCount: 40, isPrivate: false},
    ],
  ])('shows the label %s', async (expectedText, appearance) => {
    await renderMap({markers: [buildMarker('label', appearance)]});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    [true, 'Cargo bike, reserved'],
    [false, undefined],
  ])(
    'with isScreenReaderEnabled=%s sets the title %s',
    async (isEnabled, expectedTitle) => {
      jest
        .mocked(AccessibilityInfo.isScreenReaderEnabled)
        .mockResolvedValueOnce(isEnabled);

      await renderMap({markers: [buildMarker('bike-1')]});

      expect(getMarkerRenders().at(-1)).toHaveProperty('title', expectedTitle);
    },
  );
});

it('draws each polygon of an area with its holes', async () => {
  const outline = {points: [{lat: 1, lng: 2}]};
  const hole = {points: [{lat: 3, lng: 4}]};
  const geofence = {polygons: [{rings: [outline, hole]}, {rings: [outline]}]};

  await renderMap({areas: [{id: 'fleet-1', kind: 'boundary', geofence}]});

  expect(
    screen.UNSAFE_getAllByType(Polygon).map(({props}) => props),
  ).toMatchObject([
    {
      coordinates: [{latitude: 1, longitude: 2}],
      holes: [[{latitude: 3, longitude: 4}]],
    },
    {holes: []},
  ]);
});
