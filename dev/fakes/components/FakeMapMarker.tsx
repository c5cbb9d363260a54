import {memo} from 'react';
import {Pressable} from 'react-native';
import type {MapMarker} from '../../../src/services/mapView';

interface FakeMapMarkerProps {
  marker: MapMarker;
  onPress?(markerId: string): void;
}

/** The testID stands in for the image: `map-marker-bike-stale`, `map-marker-cluster`. */
export const FakeMapMarker = memo(({marker, onPress}: FakeMapMarkerProps) => {
  const {appearance} = marker;
  const variant =
    appearance.kind === 'bike' ? `bike-${appearance.tone}` : appearance.kind;
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={marker.accessibilityLabel}
      testID={`map-marker-${variant}`}
      onPress={() => onPress?.(marker.id)}
    />
  );
});
