import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import {StyleSheet, Text, View} from 'react-native';
import type {PinAppearance} from '../../../assets/markers/pinVariant';
import {useLocale} from '../../../components/useLocale';
import {
  colors,
  mapColors,
  radii,
  sizes,
  spacing,
  typography,
} from '../../../constants/theme';
import type {MapMarkerAppearance} from '../../mapView';
import {OwnBikePin, SelectedPin} from './BikePins';
import {ZoneSign} from './ZoneSign';

interface MarkerLabelProps {
  appearance: Exclude<MapMarkerAppearance, PinAppearance>;
}

const MAX_DISPLAYED_COUNT = 99;

/**
 * The map draws this view into a bitmap, which is cropped unless the view has
 * a fixed size and is not collapsed. Its text therefore does not scale.
 */
export function MarkerLabel({appearance}: MarkerLabelProps) {
  const {t} = useLocale();
  if (appearance.kind === 'selectedBike') {
    return <SelectedPin bikeType={appearance.bikeType} />;
  }
  if (appearance.kind === 'ownBike') {
    return <OwnBikePin {...appearance} />;
  }
  if (appearance.kind === 'zone') {
    return <ZoneSign {...appearance} />;
  }
  if (appearance.kind === 'destination') {
    return (
      <View collapsable={false} style={styles.destination}>
        {appearance.isParkingArea ? (
          <Text allowFontScaling={false} style={styles.destinationLetter}>
            P
          </Text>
        ) : (
          <Flag color={colors.onPrimary} size={sizes.iconSmall} />
        )}
      </View>
    );
  }
  if (appearance.kind === 'cluster') {
    const {bikeCount, tone} = appearance;
    return (
      <View
        collapsable={false}
        style={[
          styles.cluster,
          {backgroundColor: mapColors.pin[tone]},
          tone === 'stale' && styles.staleCluster,
        ]}>
        <Text allowFontScaling={false} style={styles.clusterCount}>
          {bikeCount > MAX_DISPLAYED_COUNT
            ? `${MAX_DISPLAYED_COUNT}+`
            : bikeCount}
        </Text>
      </View>
    );
  }
  return (
    <View collapsable={false} style={styles.fleet}>
      <View style={styles.fleetTitle}>
        {appearance.isPrivate && (
          <Lock color={colors.primary} size={sizes.iconSmall} />
        )}
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.fleetName}>
          {appearance.name}
        </Text>
      </View>
      {appearance.bikeCount !== null && (
        <Text allowFontScaling={false} style={styles.fleetCount}>
          {t('common.bikeCount', {count: appearance.bikeCount})}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  destination: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 2,
    borderColor: colors.onPrimary,
    backgroundColor: colors.success,
  },
  destinationLetter: {...typography.heading, color: colors.onPrimary},
  cluster: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.onPrimary,
  },
  staleCluster: {borderStyle: 'dashed'},
  clusterCount: {...typography.rowTitle, color: colors.onPrimary},
  fleet: {
    width: 184,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.background,
  },
  fleetTitle: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
  },
  fleetName: {...typography.bodyStrong, flexShrink: 1, color: colors.text},
  fleetCount: {...typography.captionStrong, color: colors.primary},
});
