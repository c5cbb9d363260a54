import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {
  type FleetListing,
  sortFleetsByDistance,
} from '../../../domain/fleet/fleetListing';
import {getBoundsCenter} from '../../../domain/geo/bounds';
import type {Bounds} from '../../../domain/schemas/common';
import {Button} from '../../components/controls/Button';
import {Text} from '../../components/layout/Text';
import {colors, radii, shadows, spacing} from '../../constants/theme';
import type {MapFeed} from '../../hooks/map/useMapFeed';

interface MapHintProps {
  feed: MapFeed;
  viewBounds: Bounds | null;
  onShowFleet(fleet: FleetListing): void;
}

/** Says that the view is loading, or why it is empty. */
export function MapHint({feed, viewBounds, onShowFleet}: MapHintProps) {
  const hint = getHint(feed);
  if (hint === null) {
    return null;
  }
  const suggestedFleet =
    viewBounds &&
    feed.status === 'ready' &&
    feed.fleetsInView.length === 0 &&
    (feed.selectedFleet ??
      sortFleetsByDistance(feed.fleets, getBoundsCenter(viewBounds))[0]);

  return (
    <View style={styles.hint}>
      {feed.status === 'loading' && (
        <ActivityIndicator aria-hidden color={colors.primary} />
      )}
      <Text role="status" style={styles.text}>
        {hint}
      </Text>
      {suggestedFleet && (
        <Button
          variant="link"
          label={feed.selectedFleet ? 'Show it' : 'Show nearest'}
          onPress={() => onShowFleet(suggestedFleet)}
        />
      )}
    </View>
  );
}

function getHint({status, markers, fleetsInView, selectedFleet}: MapFeed) {
  if (status === 'loading') {
    return 'Finding bikes…';
  }
  if (markers.length > 0 || status !== 'ready') {
    return null;
  }
  if (fleetsInView.length === 0) {
    return selectedFleet ? 'This fleet isn’t here' : 'No fleets here';
  }
  return 'No bikes here. Try moving the map.';
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  text: {flexShrink: 1, paddingVertical: spacing.sm},
});
