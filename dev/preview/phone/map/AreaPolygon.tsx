import {mapAreaStyles} from '../../../../src/constants/theme';
import type {MapArea} from '../../../../src/services/mapView';
import {convertPositionToPixel, type Viewport} from './viewport';

interface AreaPolygonProps {
  area: MapArea;
  viewport: Viewport;
}

export function AreaPolygon({area, viewport}: AreaPolygonProps) {
  const {fillColor, strokeColor, strokeWidth} = mapAreaStyles[area.kind];
  const pathData = area.geofence.polygons
    .flatMap(({rings}) => rings)
    .map(({points}) =>
      points
        .map(point => convertPositionToPixel(viewport, point))
        .map(({x, y}) => `${x} ${y}`),
    )
    .map(vertices => `M${vertices.join('L')}Z`)
    .join('');
  return (
    <path
      data-testid={`map-area-${area.kind}-${area.id}`}
      d={pathData}
      fill={fillColor}
      fillRule="evenodd"
      stroke={strokeColor}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
    />
  );
}
