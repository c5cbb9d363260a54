import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/controls/IconButton';
import {useLocale} from '../../../components/useLocale';
import {mapColors, spacing} from '../../../constants/theme';
import type {ParkingGuide} from '../../../hooks/ride/useParkingGuide';
import {useRideMap} from '../../../hooks/ride/useRideMap';
import {useServices} from '../../../hooks/useServices';
import {AreaBanners} from '../../map/AreaBanners';

interface RideMapProps {
  guide: ParkingGuide;
  /** Omit for a map that fills its screen. */
  onExpand?(): void;
}

export function RideMap({guide, onExpand}: RideMapProps) {
  const {t} = useLocale();
  const {MapView} = useServices();
  const {camera, ...map} = useRideMap(guide);
  const {fleetId, fleetName} = guide.ride;

  return (
    <View style={styles.frame} onLayout={camera.handleLayout}>
      {camera.frameBounds && (
        <MapView
          ref={camera.mapRef}
          initialBounds={camera.frameBounds}
          markers={map.markers}
          areas={map.areas}
          showsUserLocation={guide.riderPosition !== null}
          style={StyleSheet.absoluteFill}
          onBoundsChange={camera.setViewBounds}
          onGesture={camera.stopFollowing}
          onMarkerPress={map.handleMarkerPress}
          onPress={map.handleMapPress}
        />
      )}
      <View style={styles.buttons}>
        {onExpand && (
          <IconButton
            variant="floating"
            icon={Maximize2}
            label={t('ride.map.expand')}
            onPress={onExpand}
          />
        )}
        {!camera.isFollowing && (
          <IconButton
            variant="floating"
            icon={LocateFixed}
            label={t('ride.map.recenter')}
            style={styles.recenterButton}
            onPress={camera.startFollowing}
          />
        )}
      </View>
      <View style={styles.banners}>
        <AreaBanners
          areas={map.pressedAreas.slice(0, 1)}
          fleets={[{id: fleetId, name: fleetName}]}
          onDismiss={map.clearPressedAreas}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flexGrow: 1, minHeight: 170, backgroundColor: mapColors.ground},
  buttons: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  recenterButton: {marginTop: 'auto'},
  banners: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    right: spacing.xs,
  },
});
