import type {Geofence} from '../../../../domain/schemas/fleet';

/**
 * Characters of JSON for each part of the map cache. redux-persist serializes
 * twice, which adds up to a fifth, so the stored row stays under 1 MB.
 */
export const MAX_JSON_LENGTHS = {
  fleets: 200_000,
  bikes: 400_000,
  parkingAreas: 100_000,
  pricing: 20_000,
};

const MAX_BOUNDARY_POINT_COUNT = 500;

/** Keeps items in order, and skips each one that would exceed `maxJsonLength`. */
export function takeItemsWithinJsonLength<Item extends {jsonLength: number}>(
  items: Item[],
  maxJsonLength: number,
): Item[] {
  let remainingLength = maxJsonLength;
  return items.filter(({jsonLength}) => {
    const isWithinLimit = jsonLength <= remainingLength;
    remainingLength -= isWithinLimit ? jsonLength : 0;
    return isWithinLimit;
  });
}

export function addJsonLength<Item extends object>(item: Item) {
  const placeholder = {...item, jsonLength: Number.MAX_SAFE_INTEGER};
  return {...item, jsonLength: JSON.stringify(placeholder).length};
}

/** Keeps every nth point. The result is only for drawing, never for a geofence check. */
export function downsampleBoundary({polygons}: Geofence): Geofence {
  const pointCount = polygons
    .flatMap(({rings}) => rings)
    .reduce((count, {points}) => count + points.length, 0);
  const stride = Math.ceil(pointCount / MAX_BOUNDARY_POINT_COUNT);

  return {
    polygons: polygons.flatMap(({rings}) => {
      const [outline, ...holes] = rings.map(({points}) => ({
        points: points.filter((_, index) => index % stride === 0),
      }));
      return outline && hasArea(outline)
        ? [{rings: [outline, ...holes.filter(hasArea)]}]
        : [];
    }),
  };
}

function hasArea({points}: {points: unknown[]}): boolean {
  return points.length >= 3;
}
