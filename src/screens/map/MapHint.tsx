import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {sortFleetsByDistance} from '../../../domain/fleet/fleetListing';
import {getBoundsCenter} from '../../../domain/geo/bounds';
import type {Bounds} from '../../../domain/schemas/common';
import type {FleetSummary} from '../../../domain/schemas/fleetSummary';
import {Button, type ButtonAction} from '../../components/controls/Button';
import {Text} from '../../components/layout/Text';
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
  const hint = getHint(props);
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

function getHint({
  feed: {status, hasBikes, fleets, fleetsInView, selectedFleet},
  viewBounds,
  isLoading,
  onShowFleet,
  onOpenFleetList,
}: MapHintProps): {message: string; action?: ButtonAction} | null {
  if (isLoading) {
    return {message: 'Finding bikes…'};
  }
  if (hasBikes || status !== 'ready') {
    return null;
  }
  if (fleetsInView.length > 0) {
    return {message: 'No bikes here. Try moving the map.'};
  }
  if (selectedFleet) {
    return {
      message: 'This fleet isn’t here',
      action: {label: 'Show it', onPress: () => onShowFleet(selectedFleet)},
    };
  }
  const nearestFleet =
    viewBounds && sortFleetsByDistance(fleets, getBoundsCenter(viewBounds))[0];
  return {
    message: 'No fleets here',
    action: nearestFleet
      ? {label: 'Show nearest', onPress: () => onShowFleet(nearestFleet)}
      : {label: 'Choose a fleet', onPress: onOpenFleetList},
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
