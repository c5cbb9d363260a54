import {useState} from 'react';
import {View} from 'react-native';
import type {MapViewProps} from '../../../src/services/mapView';
import type {FakeMap} from '../fakeMap';
import {useFakeMap} from '../useFakeMap';
import {FakeMapMarker} from './FakeMapMarker';

interface FakeMapViewProps extends MapViewProps {
  map: FakeMap;
}

/** Renders every marker and area, whether or not it is inside the bounds. */
export function FakeMapView({map, ...props}: FakeMapViewProps) {
  const {markers, areas, showsUserLocation, style, onMarkerPress} = props;
  const [bounds, setBounds] = useState(props.initialBounds);
  useFakeMap(map, props, bounds, setBounds);

  return (
    <View testID="map-view" style={style}>
      {areas.map(({id, kind}) => (
        <View key={`${kind}-${id}`} testID={`map-area-${kind}-${id}`} />
      ))}
      {showsUserLocation && <View testID="map-user-location" />}
      {markers.map(marker => (
        <FakeMapMarker
          key={marker.id}
          marker={marker}
          onPress={onMarkerPress}
        />
      ))}
    </View>
  );
}
