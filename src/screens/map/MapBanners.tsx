import Clock from 'lucide-react-native/icons/clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {spacing} from '../../constants/theme';
import {formatClosure} from '../../hooks/map/bikeLabels';
import type {MapFeed} from '../../hooks/map/useMapFeed';

interface MapBannersProps {
  feed: MapFeed;
  nowMs: number;
  isLocationDenied: boolean;
  onEnableLocation(): unknown;
}

export function MapBanners({
  feed,
  nowMs,
  isLocationDenied,
  onEnableLocation,
}: MapBannersProps) {
  const {selectedFleet, closedFleets, isZoomedOut, status} = feed;
  // Without a chosen fleet, the banner explains the nearest closed fleet's pins.
  const fleet = selectedFleet ?? (isZoomedOut ? undefined : closedFleets[0]);
  const closure = fleet && formatClosure(fleet, nowMs);

  return (
    <View style={styles.banners}>
      {status === 'offline' && (
        <Banner
          tone="warning"
          icon={WifiOff}
          message="Offline – availability may be stale"
        />
      )}
      {status === 'error' && (
        <Banner
          tone="warning"
          message="Couldn’t refresh – availability may be stale"
          action={{label: 'Try again', onPress: feed.retry}}
        />
      )}
      {fleet && closure ? (
        <Banner
          icon={Clock}
          title={selectedFleet ? undefined : fleet.name}
          message={closure}
        />
      ) : null}
      {isLocationDenied && (
        <Banner
          icon={MapPinOff}
          message="Enable location to see bikes near you."
          action={{label: 'Enable', onPress: onEnableLocation}}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    pointerEvents: 'box-none',
  },
});
