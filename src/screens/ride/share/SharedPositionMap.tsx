import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useEffect, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  createBounds,
  getBoundsDistanceMeters,
} from '../../../../domain/geo/bounds';
import type {Bounds} from '../../../../domain/schemas/common';
import {IconButton} from '../../../components/controls/IconButton';
import {useLocale} from '../../../components/useLocale';
import {radii, spacing} from '../../../constants/theme';
import {useServices} from '../../../hooks/useServices';
import type {MapMarker, MapViewHandle} from '../../../services/mapView';

const VIEW_RADIUS_METERS = 300;

interface SharedPositionMapProps {
  riderName: string;
  lat: number;
  lng: number;
}

export function SharedPositionMap({
  riderName,
  lat,
  lng,
}: SharedPositionMapProps) {
  const {t} = useLocale();
  const {MapView} = useServices();
  const mapRef = useRef<MapViewHandle>(null);
  const bounds = useMemo(
    () => createBounds({lat, lng}, VIEW_RADIUS_METERS),
    [lat, lng],
  );
  const visibleBoundsRef = useRef(bounds);
  const markers = useMemo<MapMarker[]>(
    () => [
      {
        id: 'rider',
        position: {lat, lng},
        accessibilityLabel: t('ride.sharedRide.markerLabel', {riderName}),
        appearance: {kind: 'rider'},
      },
    ],
    [lat, lng, riderName, t],
  );

  // The camera moves only when the rider leaves the view, which keeps the viewer's zoom.
  useEffect(() => {
    if (getBoundsDistanceMeters({lat, lng}, visibleBoundsRef.current) > 0) {
      mapRef.current?.showBounds(bounds);
    }
  }, [bounds, lat, lng]);

  function recordVisibleBounds(visibleBounds: Bounds) {
    visibleBoundsRef.current = visibleBounds;
  }

  return (
    <View style={styles.frame}>
      <MapView
        ref={mapRef}
        initialBounds={bounds}
        markers={markers}
        areas={[]}
        showsUserLocation={false}
        style={StyleSheet.absoluteFill}
        onBoundsChange={recordVisibleBounds}
      />
      <IconButton
        variant="floating"
        icon={LocateFixed}
        label={t('ride.sharedRide.centerLabel', {riderName})}
        style={styles.centerButton}
        onPress={() => mapRef.current?.showBounds(bounds)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden', borderRadius: radii.lg},
  centerButton: {position: 'absolute', right: spacing.md, bottom: spacing.md},
});
