import {useMemo, useRef} from 'react';
import type {Bounds} from '../../../domain/schemas/common';
import {
  type BikeCluster,
  type ClusterPoint,
  createBikeClusters,
} from './bikeClusters';
import type {MapBike} from './mapBikes';

/**
 * Supercluster groups points greedily in input order, so inserting or removing
 * one can regroup its neighbours. Here a bike that arrives is appended, and one
 * that leaves keeps its point until the view changes: each affects one cluster.
 */
export function useBikeClusters(
  bikes: MapBike[],
  viewBounds: Bounds | null,
): BikeCluster[] {
  const previousRef = useRef({
    viewBounds,
    points: new Map<string, ClusterPoint>(),
  });

  return useMemo(() => {
    const previous = previousRef.current;
    const bikesByKey = new Map(bikes.map(bike => [getPointKey(bike), bike]));
    const points = new Map<string, ClusterPoint>();
    for (const [key, {position}] of previous.points) {
      if (previous.viewBounds === viewBounds || bikesByKey.has(key)) {
        points.set(key, {position, bike: null});
      }
    }
    for (const [key, bike] of bikesByKey) {
      points.set(key, {position: bike.position, bike});
    }
    previousRef.current = {viewBounds, points};
    return viewBounds && bikes.length > 0
      ? createBikeClusters([...points.values()], viewBounds)
      : [];
  }, [bikes, viewBounds]);
}

function getPointKey({id, position}: MapBike): string {
  return `${id}@${position.lat},${position.lng}`;
}
