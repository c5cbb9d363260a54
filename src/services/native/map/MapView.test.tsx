import {useIsFocused} from '@react-navigation/native';
import {act, renderAsync, screen} from '@testing-library/react-native';
import {createRef, type PropsWithChildren, type Ref} from 'react';
import {AccessibilityInfo, Image, View} from 'react-native';
import GoogleMap, {Marker, Polygon} from 'react-native-maps';
import {setPlatform} from '../../../../tests/support/app/nativeSystem';
import type {
  MapMarker,
  MapMarkerAppearance,
  MapViewHandle,
  MapViewProps,
} from '../../mapView';
import {MapView} from './MapView';

const mockMarkerHandle = {redraw: jest.fn()};
const mockMapHandle = {
  animateToRegion: jest.fn(),
  getMapBoundaries: async () => ({
    southWest: {latitude: 9, longitude: 20},
    northEast: {latitude: 13, longitude: 24},
  }),
};

jest.mock('@react-navigation/native', () => ({useIsFocused: jest.fn()}));

jest.mock('react-native-maps', () => {
  const {useImperativeHandle} = require('react');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    Marker: jest.fn(function MockMarker({
      ref,
      children,
    }: PropsWithChildren<{ref: Ref<object>}>) {
      useImperativeHandle(ref, () => mockMarkerHandle);
      return children;
    }),
    Polygon: jest.fn(() => null),
    default: function MockMap({
      ref,
      children,
    }: PropsWithChildren<{ref: Ref<object>}>) {
      useImperativeHandle(ref, () => mockMapHandle);
      return children;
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
    <View>
      <MapView
        initialBounds={BOUNDS}
        markers={[]}
        areas={[]}
        showsUserLocation
        {...props}
      />
    </View>
  );
}

async function renderMap(props: Partial<MapViewProps> = {}) {
  await renderAsync(buildMap(props));
  return getMapProps();
}

function getMarkerRenders() {
  return jest.mocked(Marker).mock.calls.map(([props]) => props);
}

async function setFocus(isFocused: boolean, props: Partial<MapViewProps> = {}) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  await screen.rerenderAsync(buildMap(props));
}

function getMapProps() {
  return screen.UNSAFE_getByType(GoogleMap).props;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(useIsFocused).mockReturnValue(true);
});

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

  it.each([
    [1, true],
    [0, false],
  ])(
    'calls onGesture %i times when isGesture is %s',
    async (expectedCount, isGesture) => {
      const onGesture = jest.fn();
      const map = await renderMap({onGesture});

      map.onRegionChangeStart(REGION, {isGesture});

      expect(onGesture).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('defers showBounds until the map is ready', async () => {
    const ref = createRef<MapViewHandle>();
    const map = await renderMap({ref});

    await act(async () => ref.current?.showBounds(BOUNDS));
    expect(mockMapHandle.animateToRegion).not.toHaveBeenCalled();

    await act(async () => map.onMapReady());
    expect(mockMapHandle.animateToRegion.mock.calls).toEqual([[REGION]]);
  });
});

describe('without focus', () => {
  it.each([
    ['android', 0],
    ['ios', 1],
  ] as const)(
    'on %s the number of native maps is %i',
    async (os, expectedCount) => {
      setPlatform(os);
      await renderMap();

      await setFocus(false);

      expect(screen.UNSAFE_queryAllByType(GoogleMap)).toHaveLength(
        expectedCount,
      );
    },
  );

  it('keeps the camera for the next mount on Android', async () => {
    setPlatform('android');
    const map = await renderMap();
    await act(async () => map.onMapReady());
    await act(async () =>
      getMapProps().onRegionChangeComplete({...REGION, latitude: 50}),
    );

    await setFocus(false);
    await setFocus(true);

    expect(getMapProps().initialRegion).toEqual({...REGION, latitude: 50});
  });

  it('keeps a showBounds call for the next mount on Android', async () => {
    setPlatform('android');
    const ref = createRef<MapViewHandle>();
    await renderMap({ref});
    await setFocus(false, {ref});

    await act(async () =>
      ref.current?.showBounds({...BOUNDS, south: 49, north: 51}),
    );
    await setFocus(true, {ref});

    expect(getMapProps().initialRegion).toEqual({...REGION, latitude: 50});
  });
});

it.each([
  ['press', [[{lat: 1, lng: 2}]]],
  ['marker-press', []],
])('for the action %s calls onPress with %j', async (action, expectedCalls) => {
  const onPress = jest.fn();
  const map = await renderMap({onPress});

  map.onPress({nativeEvent: {action, coordinate: {latitude: 1, longitude: 2}}});

  expect(onPress.mock.calls).toEqual(expectedCalls);
});

describe('markers', () => {
  it('passes the bundled pin as image on Android', async () => {
    setPlatform('android');

    await renderMap({markers: [buildMarker('bike-1')]});

    expect(getMarkerRenders()).toMatchObject([
      {
        coordinate: {latitude: 11, longitude: 22},
        image: {testUri: expect.stringContaining('cargo-reserved-private.png')},
      },
    ]);
  });

  it.each<[MapMarkerAppearance, string]>([
    [BIKE, 'cargo-reserved-private.png'],
    [{kind: 'rider'}, 'rider.png'],
  ])(
    'draws %j as a fixed-size child view on iOS',
    async (appearance, expectedFileName) => {
      setPlatform('ios');

      await renderMap({markers: [buildMarker('pin', appearance)]});

      expect(getMarkerRenders()[0]?.children).toHaveProperty('props', {
        collapsable: false,
        style: {width: 52, height: 56},
        children: expect.anything(),
      });
      expect(screen.UNSAFE_getByType(Image).props.source.testUri).toContain(
        expectedFileName,
      );
    },
  );

  it('redraws a pin on iOS once its image has loaded', async () => {
    setPlatform('ios');
    await renderMap({markers: [buildMarker('bike-1')]});

    screen.UNSAFE_getByType(Image).props.onLoad();

    expect(mockMarkerHandle.redraw).toHaveBeenCalledTimes(1);
  });

  it('re-renders only the changed one of 200 markers', async () => {
    const buildMarkers = () =>
      Array.from({length: 199}, (_, index) => buildMarker(`bike-${index}`));
    await renderMap({markers: [...buildMarkers(), buildMarker('changed')]});
    jest.mocked(Marker).mockClear();

    await screen.rerenderAsync(
      buildMap({
        markers: [...buildMarkers(), buildMarker('changed', {kind: 'rider'})],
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
    ['15 km/h', {kind: 'zone', zoneKind: 'slow', speedLimitKph: 15}],
    ['Slow', {kind: 'zone', zoneKind: 'slow', speedLimitKph: null}],
    ['Your bike', {kind: 'ownBike', bikeType: 'bike', distanceLabel: null}],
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
