import {useState} from 'react';
import {Pressable, View} from 'react-native';
import {getBoundsCenter} from '../../../domain/geo/bounds';
import {getGeofenceBounds} from '../../../domain/geo/geofence';
import type {MapMarker, MapViewProps} from '../../../src/services/mapView';
import type {FakeMap} from '../fakeMap';
import {useFakeMap} from '../useFakeMap';

interface FakeMapViewProps extends MapViewProps {
  map: FakeMap;
}

/** Renders every marker and area, whether or not it is inside the bounds. An area is pressed at its centre. */
export function FakeMapView({map, ...props}: FakeMapViewProps) {
  const {markers, areas, showsUserLocation, style, onMarkerPress, onPress} =
    props;
  const [bounds, setBounds] = useState(props.initialBounds);
  useFakeMap(map, props, bounds, setBounds);

  return (
    <View testID="map-view" style={style}>
      {areas.map(({id, kind, geofence}) => (
        <Pressable
          key={`${kind}-${id}`}
          testID={`map-area-${kind}-${id}`}
          onPress={() =>
            onPress?.(getBoundsCenter(getGeofenceBounds(geofence)))
          }
        />
      ))}
      {showsUserLocation && <View testID="map-user-location" />}
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          accessibilityRole="button"
          accessibilityLabel={marker.accessibilityLabel}
          testID={getMarkerTestId(marker)}
          onPress={() => onMarkerPress?.(marker.id)}
        />
      ))}
    </View>
  );
}

/** Identifies the image in tests: `map-marker-bike-stale`, `map-marker-cluster`. */
function getMarkerTestId({appearance}: MapMarker): string {
  return appearance.kind === 'bike'
    ? `map-marker-bike-${appearance.tone}`
    : `map-marker-${appearance.kind}`;
}
