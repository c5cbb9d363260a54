import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {sortFleetsByDistance} from '../../../domain/fleet/fleetListing';
import {getBoundsCenter} from '../../../domain/geo/bounds';
import type {Locale} from '../../../domain/localization/locale';
import type {Bounds} from '../../../domain/schemas/common';
import type {FleetSummary} from '../../../domain/schemas/fleetSummary';
import {Button, type ButtonAction} from '../../components/controls/Button';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {colors, radii, shadows, spacing} from '../../constants/theme';
import type {MapFeed} from '../../hooks/map/useMapFeed';
import {MAX_FONT_SCALE} from './MapBanners';

interface MapHintProps {
  feed: MapFeed;
  viewBounds: Bounds | null;
  isLoading: boolean;
  onShowFleet(fleet: FleetSummary): void;
  onOpenFleetList(): void;
}

/** Shows that the view is loading, or why it is empty. */
export function MapHint(props: MapHintProps) {
  const locale = useLocale();
  const hint = getHint(locale, props);
  return (
    hint && (
      <View style={styles.hint}>
        {props.isLoading && (
          <ActivityIndicator aria-hidden color={colors.primary} />
        )}
        <Text
          role="status"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.text}>
          {hint.message}
        </Text>
        {hint.action && <Button variant="link" {...hint.action} />}
      </View>
    )
  );
}

function getHint(
  {t}: Locale,
  {
    feed: {status, hasBikes, fleets, fleetsInView, selectedFleet},
    viewBounds,
    isLoading,
    onShowFleet,
    onOpenFleetList,
  }: MapHintProps,
): {message: string; action?: ButtonAction} | null {
  if (isLoading) {
    return {message: t('map.hint.loading')};
  }
  if (hasBikes || status !== 'ready') {
    return null;
  }
  if (fleetsInView.length > 0) {
    return {message: t('map.hint.noBikes')};
  }
  if (selectedFleet) {
    return {
      message: t('map.hint.fleetOutOfView'),
      action: {
        label: t('map.hint.showFleet'),
        onPress: () => onShowFleet(selectedFleet),
      },
    };
  }
  const nearestFleet =
    viewBounds && sortFleetsByDistance(fleets, getBoundsCenter(viewBounds))[0];
  return {
    message: t('map.hint.noFleets'),
    action: nearestFleet
      ? {
          label: t('map.hint.showNearestFleet'),
          onPress: () => onShowFleet(nearestFleet),
        }
      : {label: t('map.hint.chooseFleet'), onPress: onOpenFleetList},
  };
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  text: {flexShrink: 1, paddingVertical: spacing.sm},
});
