import {memo} from 'react';
import {Polygon} from 'react-native-maps';
import {mapColors} from '../../../constants/theme';
import type {MapArea} from '../../mapView';
import {convertPositionToLatLng} from './coordinates';

type AreaPolygonsProps = Pick<MapArea, 'kind' | 'geofence'>;

const POLYGON_STYLES = {
  boundary: {
    strokeColor: mapColors.boundaryStroke,
    fillColor: mapColors.boundaryFill,
    zIndex: 0,
  },
  parking: {
    strokeColor: mapColors.parkingStroke,
    fillColor: mapColors.parkingFill,
    zIndex: 1,
  },
};

export const AreaPolygons = memo(({kind, geofence}: AreaPolygonsProps) =>
  geofence.polygons.map(({rings}, index) => {
    const [outline, ...holes] = rings.map(({points}) =>
      points.map(convertPositionToLatLng),
    );
    return (
      outline && (
        <Polygon
          // On iOS a mounted polygon ignores a change to its holes that keeps their point counts.
          key={`${index}:${JSON.stringify(holes)}`}
          coordinates={outline}
          holes={holes}
          strokeWidth={2}
          {...POLYGON_STYLES[kind]}
        />
      )
    );
  }),
);
