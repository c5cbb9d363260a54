import {renderHook} from '@testing-library/react-native';
import {DEMO_CITY_CENTER} from '../../../dev/seed/demoCityCenter';
import {createFleetSummary} from '../../../domain/fleet/fleetSummary';
import {
  createBounds,
  getEnclosingBounds,
  offsetPosition,
} from '../../../domain/geo/bounds';
import type {Bounds} from '../../../domain/schemas/common';
import type {Bike} from '../../../domain/schemas/fleet';
import {buildCity} from '../../../tests/support/builders/city';
import {buildBike, buildFleet} from '../../../tests/support/builders/fleet';
import {createMapBikes} from './mapBikes';
import {useBikeClusters} from './useBikeClusters';

/** Bikes within 80 m share a cluster in this view. */
const STREET_VIEW = createBounds(DEMO_CITY_CENTER, 400);

function buildBikeAt(qrCode: string, eastMeters: number) {
  return buildBike({qrCode, ...offsetPosition(DEMO_CITY_CENTER, {eastMeters})});
}

function renderClusters(initialBikes: Bike[], viewBounds: Bounds) {
  const context = {
    fleets: [createFleetSummary(buildFleet())],
    closedFleetIds: [],
    nowMs: 0,
  };
  const {result, rerender} = renderHook(
    (documents: Bike[]) =>
      useBikeClusters(
        createMapBikes([{documents, isStale: false}], context),
        viewBounds,
      ),
    {initialProps: initialBikes},
  );
  return {
    setBikes: rerender,
    getClusterCodes: () =>
      result.current
        .map(({bikes}) => bikes.map(({bike}) => bike.qrCode).join(''))
        .sort(),
  };
}

const bikeA = buildBikeAt('A', 0);
const laterBikes = [
  buildBikeAt('B', 60),
  buildBikeAt('C', 120),
  buildBikeAt('D', 180),
];

it('keeps the other clusters when the first bike of a cluster is removed', () => {
  const {setBikes, getClusterCodes} = renderClusters(
    [bikeA, ...laterBikes],
    STREET_VIEW,
  );

  setBikes(laterBikes);

  expect(getClusterCodes()).toEqual(['B', 'CD']);
});

it('keeps the other clusters when a bike is added', () => {
  const {setBikes, getClusterCodes} = renderClusters(laterBikes, STREET_VIEW);

  setBikes([bikeA, ...laterBikes]);

  expect(getClusterCodes()).toEqual(['ABC', 'D']);
});

it('merges clusters until a tall view has at most 200', () => {
  const tallView = getEnclosingBounds([
    offsetPosition(DEMO_CITY_CENTER, {eastMeters: -450, northMeters: -1500}),
    offsetPosition(DEMO_CITY_CENTER, {eastMeters: 450, northMeters: 1500}),
  ]);

  const {getClusterCodes} = renderClusters(
    buildCity(5000, 3000).bikes,
    tallView,
  );

  expect(getClusterCodes().length).toBeLessThanOrEqual(200);
  expect(getClusterCodes().length).toBeGreaterThan(50);
});
