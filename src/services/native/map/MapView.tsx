import {useIsFocused} from '@react-navigation/native';
import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';
import GoogleMap, {
  type MapPressEvent,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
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

interface Camera {
  bounds: Bounds;
  /** True from `showBounds` until the map reports its next region. */
  isPending: boolean;
}

interface MountedMapProps extends Omit<MapViewProps, 'ref' | 'initialBounds'> {
  camera: Camera;
  onCameraChange(camera: Camera): void;
}

/**
 * On Android the navigator detaches a screen that loses focus. When it is attached
 * again, react-native-maps' MapView.onAttachedToWindow creates a second renderer
 * without destroying the first, and restores no markers if the map was not ready.
 * So the native map is mounted only during focus, and `camera` outlives it.
 */
export function MapView({ref, initialBounds, ...props}: MapViewProps) {
  const isFocused = useIsFocused();
  const [camera, setCamera] = useState({
    bounds: initialBounds,
    isPending: false,
  });

  useImperativeHandle(ref, () => ({
    showBounds: bounds => setCamera({bounds, isPending: true}),
  }));

  if (Platform.OS === 'android' && !isFocused) {
    return null;
  }
  return <MountedMap {...props} camera={camera} onCameraChange={setCamera} />;
}

function MountedMap({
  camera,
  markers,
  areas,
  showsUserLocation,
  style,
  onCameraChange,
  onBoundsChange,
  onGesture,
  onMarkerPress,
  onPress,
}: MountedMapProps) {
  const mapRef = useRef<GoogleMap>(null);
  const [initialRegion] = useState(convertBoundsToRegion(camera.bounds));
  const [isReady, setIsReady] = useState(false);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  // The native map drops a camera command that arrives before it is ready.
  useEffect(() => {
    if (isReady && camera.isPending) {
      mapRef.current?.animateToRegion(convertBoundsToRegion(camera.bounds));
    }
  }, [camera, isReady]);

  function handleMapReady(): void {
    setIsReady(true);
    // onRegionChangeComplete is not guaranteed for the initial region.
    mapRef.current?.getMapBoundaries().then(
      boundingBox => onBoundsChange?.(convertBoundingBoxToBounds(boundingBox)),
      error => console.warn('getMapBoundaries failed', error),
    );
  }

  function handleRegionChange(region: Region): void {
    const bounds = convertRegionToBounds(region);
    onBoundsChange?.(bounds);
    if (isReady) {
      onCameraChange({bounds, isPending: false});
    }
  }

  function handlePress({
    nativeEvent: {action, coordinate},
  }: MapPressEvent): void {
    // The press event of a marker bubbles to the map.
    if (action !== 'marker-press') {
      onPress?.({lat: coordinate.latitude, lng: coordinate.longitude});
    }
  }

  return (
    <GoogleMap
      ref={mapRef}
      style={style}
      provider={PROVIDER_GOOGLE}
      customMapStyle={MAP_STYLE}
      loadingBackgroundColor={mapColors.ground}
      initialRegion={initialRegion}
      showsUserLocation={showsUserLocation}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      onMapReady={handleMapReady}
      onRegionChangeStart={(_region, {isGesture}) => isGesture && onGesture?.()}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
      // One handler on the map keeps callbacks out of the memoized markers' props.
      onMarkerPress={({nativeEvent}) => onMarkerPress?.(nativeEvent.id)}>
      {areas.map(({id, kind, geofence}) => (
        <AreaPolygons key={`${kind}:${id}`} kind={kind} geofence={geofence} />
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
