import {sortBy} from 'es-toolkit';
import Supercluster, {type PointFeature} from 'supercluster';
import {
  expandBounds,
  getBoundsDiagonalMeters,
  getEnclosingBounds,
} from '../../../domain/geo/bounds';
import type {Bounds, Position} from '../../../domain/schemas/common';
import type {MapBike} from './mapBikes';

const MAX_CLUSTER_COUNT = 200;
const MAX_ZOOM = 22;
// In points.
const CLUSTER_RADIUS = 48;
const TILE_WIDTH = 256;
const NOMINAL_VIEW_WIDTH = 390;
/** Keeps a pin mounted while part of it is in view. */
const VIEW_MARGIN_RATIO = 0.05;

interface ClusterPoint {
  position: Position;
  /** Null once the bike has left `position`. */
  bike: MapBike | null;
}

/** One or more bikes that share a marker. */
export interface BikeCluster {
  /** The id of its first bike. */
  id: string;
  bounds: Bounds;
  bikes: [MapBike, ...MapBike[]];
}

/** The clusters in `viewBounds`; never more than `MAX_CLUSTER_COUNT`. */
export function createBikeClusters(
  points: ClusterPoint[],
  viewBounds: Bounds,
  zoom = getZoom(viewBounds),
): BikeCluster[] {
  const index = new Supercluster<ClusterPoint>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: CLUSTER_RADIUS,
    extent: TILE_WIDTH,
  }).load(points.map(createFeature));

  const {south, west, north, east} = expandBounds(
    viewBounds,
    getBoundsDiagonalMeters(viewBounds) * VIEW_MARGIN_RATIO,
  );
  const features = index.getClusters([west, south, east, north], zoom);
  if (features.length > MAX_CLUSTER_COUNT) {
    return createBikeClusters(points, viewBounds, zoom - 1);
  }

  return features.flatMap(
    ({properties}) =>
      createCluster(
        'cluster' in properties
          ? index
              .getLeaves(properties.cluster_id, Infinity)
              .map(leaf => leaf.properties)
          : [properties],
      ) ?? [],
  );
}

function createCluster(points: ClusterPoint[]): BikeCluster | null {
  const bikes = points.flatMap(({bike}) => bike ?? []);
  const [firstBike, ...otherBikes] = sortBy(bikes, ['id']);
  if (!firstBike) {
    return null;
  }
  return {
    id: firstBike.id,
    bounds: getEnclosingBounds(bikes.map(({position}) => position)),
    bikes: [firstBike, ...otherBikes],
  };
}

function getZoom({west, east}: Bounds): number {
  const worldWidth = (NOMINAL_VIEW_WIDTH * 360) / (east - west);
  return Math.min(Math.round(Math.log2(worldWidth / TILE_WIDTH)), MAX_ZOOM);
}

function createFeature(point: ClusterPoint): PointFeature<ClusterPoint> {
  const {lat, lng} = point.position;
  return {
    type: 'Feature',
    geometry: {type: 'Point', coordinates: [lng, lat]},
    properties: point,
  };
}
