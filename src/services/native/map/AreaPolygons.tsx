import {memo} from 'react';
import {Polygon} from 'react-native-maps';
import {mapAreaStyles} from '../../../constants/theme';
import type {MapArea} from '../../mapView';
import {convertPositionToLatLng} from './coordinates';

type AreaPolygonsProps = Pick<MapArea, 'kind' | 'geofence'>;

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
          {...mapAreaStyles[kind]}
        />
      )
    );
  }),
);
