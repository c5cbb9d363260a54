import {memo} from 'react';
import {mapColors} from '../../../../src/constants/theme';
import type {MapArea} from '../../../../src/services/mapView';
import {projectPosition} from './viewport';

interface AreaPolygonProps {
  area: MapArea;
}

const AREA_COLORS = {
  boundary: {fill: mapColors.boundaryFill, stroke: mapColors.boundaryStroke},
  parking: {fill: mapColors.parkingFill, stroke: mapColors.parkingStroke},
};

export const AreaPolygon = memo(({area}: AreaPolygonProps) => {
  const pathData = area.geofence.polygons
    .flatMap(({rings}) => rings)
    .map(({points}) => points.map(projectPosition).map(({x, y}) => `${x} ${y}`))
    .map(vertices => `M${vertices.join('L')}Z`)
    .join('');
  return (
    <path
      data-testid={`map-area-${area.kind}-${area.id}`}
      d={pathData}
      fillRule="evenodd"
      strokeWidth={2}
      strokeLinejoin="round"
      vectorEffect="non-scaling-stroke"
      {...AREA_COLORS[area.kind]}
    />
  );
});
