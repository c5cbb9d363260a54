import type {Geofence} from '../../../../domain/schemas/fleet';
import type {Snapshot, SourceName} from './mapFeedSlice';

/**
 * Characters of JSON for each part of the map cache. redux-persist serializes
 * twice, which adds up to a fifth, so the stored row stays under 1 MB.
 */
export const MAX_JSON_LENGTHS: Record<SourceName, number> = {
  regionSummaries: 100_000,
  operators: 15_000,
  summaries: 20_000,
  fleets: 130_000,
  pricing: 30_000,
  bikes: 340_000,
  parkingAreas: 100_000,
  zones: 90_000,
};

const MAX_BOUNDARY_POINT_COUNT = 500;

export interface StoredSnapshot<
  Source extends SourceName = SourceName,
> extends Snapshot<Source> {
  jsonLength: number;
}

export function createStoredSnapshot({
  key,
  documents,
}: Snapshot): StoredSnapshot {
  const snapshot = {
    key,
    documents: documents.map(document =>
      'boundary' in document
        ? {...document, boundary: downsampleBoundary(document.boundary)}
        : document,
    ),
    jsonLength: Number.MAX_SAFE_INTEGER,
  };
  return {...snapshot, jsonLength: JSON.stringify(snapshot).length};
}

/** Keeps `snapshots` in order, and skips each one that would exceed `maxJsonLength`. */
export function takeWithinJsonLength(
  snapshots: StoredSnapshot[],
  maxJsonLength: number,
): StoredSnapshot[] {
  let remainingLength = maxJsonLength;
  return snapshots.filter(({jsonLength}) => {
    const isWithinLimit = jsonLength <= remainingLength;
    remainingLength -= isWithinLimit ? jsonLength : 0;
    return isWithinLimit;
  });
}

/** Keeps every nth point. The result is only for drawing, never for a geofence check. */
function downsampleBoundary({polygons}: Geofence): Geofence {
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
