import Clock from 'lucide-react-native/icons/clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/feedback/Banner';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import type {MapFeed} from '../../hooks/map/useMapFeed';
import type {ClosedFleetBanner} from '../../hooks/map/useMapScreen';

/** Three banners at a larger scale would cover a small phone's map. */
export const MAX_FONT_SCALE = 1.3;

interface MapBannersProps {
  feed: MapFeed;
  closedFleetBanner: ClosedFleetBanner | null;
  isLocationDenied: boolean;
  onEnableLocation(): unknown;
}

export function MapBanners({
  feed,
  closedFleetBanner,
  isLocationDenied,
  onEnableLocation,
}: MapBannersProps) {
  const {t} = useLocale();
  const {status} = feed;

  return (
    <View style={styles.banners}>
      {status === 'offline' && (
        <Banner
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          tone="warning"
          icon={WifiOff}
          message={t('map.feed.offline')}
        />
      )}
      {status === 'error' && (
        <Banner
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          tone="warning"
          message={t('map.feed.error')}
          action={{label: t('common.action.tryAgain'), onPress: feed.retry}}
        />
      )}
      {closedFleetBanner && (
        <Banner
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          icon={Clock}
          {...closedFleetBanner}
        />
      )}
      {isLocationDenied && (
        <Banner
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          icon={MapPinOff}
          message={t('map.location.denied')}
          action={{label: t('map.location.enable'), onPress: onEnableLocation}}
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
