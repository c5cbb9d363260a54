import Supercluster, {type PointFeature} from 'supercluster';
import {getBoundsDiagonalMeters} from '../../../domain/bounds';
import {expandBounds} from '../../../domain/geofence';
import type {Bounds, Position} from '../../../domain/schemas/common';
import type {MapBike} from './mapBikes';
import {sortById} from './sortById';

const MAX_CLUSTER_COUNT = 200;
const MAX_ZOOM = 22;
// In points.
const CLUSTER_RADIUS = 48;
const TILE_WIDTH = 256;
const NOMINAL_VIEW_WIDTH = 390;
/** Keeps a pin mounted while part of it is in view. */
const VIEW_MARGIN_RATIO = 0.05;

/** One or more bikes that share a marker. */
export interface BikeCluster {
  /** The id of its first bike. */
  id: string;
  position: Position;
  bikes: [MapBike, ...MapBike[]];
}

/** The clusters in `viewBounds`; never more than `MAX_CLUSTER_COUNT`. */
export function createBikeClusters(
  bikes: MapBike[],
  viewBounds: Bounds,
  zoom = getZoom(viewBounds),
): BikeCluster[] {
  const index = new Supercluster<MapBike>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: CLUSTER_RADIUS,
    extent: TILE_WIDTH,
  }).load(sortById(bikes).map(createFeature));

  const {south, west, north, east} = expandBounds(
    viewBounds,
    getBoundsDiagonalMeters(viewBounds) * VIEW_MARGIN_RATIO,
  );
  const features = index.getClusters([west, south, east, north], zoom);
  if (features.length > MAX_CLUSTER_COUNT) {
    return createBikeClusters(bikes, viewBounds, zoom - 1);
  }

  return features.flatMap(({geometry, properties}): BikeCluster[] => {
    const [firstBike, ...otherBikes] =
      'cluster' in properties
        ? sortById(
            index
              .getLeaves(properties.cluster_id, Infinity)
              .map(leaf => leaf.properties),
          )
        : [properties];
    const [lng = 0, lat = 0] = geometry.coordinates;
    return firstBike
      ? [
          {
            id: firstBike.id,
            position: {lat, lng},
            bikes: [firstBike, ...otherBikes],
          },
        ]
      : [];
  });
}

function getZoom({west, east}: Bounds): number {
  const worldWidth = (NOMINAL_VIEW_WIDTH * 360) / (east - west);
  return Math.min(Math.round(Math.log2(worldWidth / TILE_WIDTH)), MAX_ZOOM);
}

function createFeature(bike: MapBike): PointFeature<MapBike> {
  const {lat, lng} = bike.position;
  return {
    type: 'Feature',
    geometry: {type: 'Point', coordinates: [lng, lat]},
    properties: bike,
  };
}
