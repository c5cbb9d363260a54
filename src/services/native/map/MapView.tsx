import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import GoogleMap, {PROVIDER_GOOGLE} from 'react-native-maps';
import type {Bounds} from '../../../../domain/schemas/common';
import {mapColors} from '../../../constants/theme';
import type {MapViewProps} from '../../mapView';
import {AreaPolygons} from './AreaPolygons';
import {
  convertBoundingBoxToBounds,
  convertBoundsToRegion,
  convertRegionToBounds,
} from './coordinates';
import {MAP_STYLE} from './mapStyle';
import {MarkerView} from './MarkerView';

export function MapView({
  ref,
  initialBounds,
  markers,
  areas,
  showsUserLocation,
  isInteractive,
  style,
  onBoundsChange,
  onMarkerPress,
}: MapViewProps) {
  const mapRef = useRef<GoogleMap>(null);
  const isReadyRef = useRef(false);
  const pendingBoundsRef = useRef<Bounds | null>(null);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  function showBounds(bounds: Bounds): void {
    // The native map drops a camera command that arrives before it is ready.
    if (isReadyRef.current) {
      mapRef.current?.animateToRegion(convertBoundsToRegion(bounds));
    } else {
      pendingBoundsRef.current = bounds;
    }
  }

  function handleMapReady(): void {
    isReadyRef.current = true;
    // onRegionChangeComplete is not guaranteed for the initial region.
    mapRef.current?.getMapBoundaries().then(
      boundingBox => onBoundsChange?.(convertBoundingBoxToBounds(boundingBox)),
      error => console.warn('getMapBoundaries failed', error),
    );
    if (pendingBoundsRef.current) {
      showBounds(pendingBoundsRef.current);
      pendingBoundsRef.current = null;
    }
  }

  useImperativeHandle(ref, () => ({showBounds}));

  return (
    <GoogleMap
      ref={mapRef}
      style={style}
      provider={PROVIDER_GOOGLE}
      customMapStyle={MAP_STYLE}
      loadingBackgroundColor={mapColors.ground}
      initialRegion={convertBoundsToRegion(initialBounds)}
      showsUserLocation={showsUserLocation}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={region =>
        onBoundsChange?.(convertRegionToBounds(region))
      }
      // One handler on the map keeps callbacks out of the memoized markers' props.
      onMarkerPress={({nativeEvent}) => onMarkerPress?.(nativeEvent.id)}>
      {areas.map(({id, kind, geofence}) => (
        <AreaPolygons key={id} kind={kind} geofence={geofence} />
      ))}
      {markers.map(marker => (
        <MarkerView
          key={marker.id}
          marker={marker}
          isScreenReaderEnabled={isScreenReaderEnabled}
        />
      ))}
    </GoogleMap>
  );
}

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      setIsEnabled,
    );
    return () => subscription.remove();
  }, []);
  return isEnabled;
}
