import {useMemo, useState} from 'react';
import type {Bounds, Position} from '../../../domain/schemas/common';
import {type BikeCluster, createBikeClusters} from './bikeClusters';
import type {MapBike} from './mapBikes';

/**
 * Supercluster groups points greedily in input order, so inserting or removing
 * one can regroup its neighbours. Here an added bike is appended, and a removed
 * one keeps its point until `viewBounds` changes: each affects one cluster.
 */
export function useBikeClusters(
  bikes: MapBike[],
  viewBounds: Bounds | null,
): BikeCluster[] {
  const bikesByKey = useMemo(
    () => new Map(bikes.map(bike => [getPointKey(bike), bike])),
    [bikes],
  );
  const [positionsByKey, setPositionsByKey] = useState(
    new Map<string, Position>(),
  );
  const [previousBounds, setPreviousBounds] = useState(viewBounds);

  const isSameView = viewBounds === previousBounds;
  const newBikes = [...bikesByKey].filter(([key]) => !positionsByKey.has(key));
  if (!isSameView || newBikes.length > 0) {
    setPreviousBounds(viewBounds);
    setPositionsByKey(
      new Map([
        ...[...positionsByKey].filter(
          ([key]) => isSameView || bikesByKey.has(key),
        ),
        ...newBikes.map(([key, {position}]) => [key, position] as const),
      ]),
    );
  }

  return useMemo(() => {
    const points = [...positionsByKey].map(([key, position]) => ({
      position,
      bike: bikesByKey.get(key) ?? null,
    }));
    return viewBounds && points.length > 0
      ? createBikeClusters(points, viewBounds)
      : [];
  }, [bikesByKey, positionsByKey, viewBounds]);
}

function getPointKey({id, position}: MapBike): string {
  return `${id}@${position.lat},${position.lng}`;
}
