import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../components/controls/IconButton';
import {mapColors, spacing} from '../../constants/theme';
import {useMapScreen} from '../../hooks/map/useMapScreen';
import {useServices} from '../../hooks/useServices';
import {NotificationsButton} from '../notifications/NotificationsButton';
import {BookingPickupBanner} from '../bookings/BookingPickupBanner';
import {BikeChoiceSheet} from './BikeChoiceSheet';
import {BikeSheet} from './BikeSheet';
import {BikeTypeFilter} from './BikeTypeFilter';
import {FleetChips} from './FleetChips';
import {MapBanners} from './MapBanners';
import {MapHint} from './MapHint';
import {MapScrim} from './MapScrim';

export function MapScreen() {
  const {MapView} = useServices();
  const insets = useSafeAreaInsets();
  const map = useMapScreen();
  const {feed, camera, selection, viewBounds} = map;

  return (
    <View style={styles.screen}>
      {viewBounds && (
        <MapView
          ref={camera.mapRef}
          style={StyleSheet.absoluteFill}
          initialBounds={viewBounds}
          markers={map.markers}
          areas={feed.areas}
          showsUserLocation={camera.showsUserLocation}
          isInteractive
          onBoundsChange={camera.handleBoundsChange}
          onMarkerPress={map.handleMarkerPress}
        />
      )}

      <MapScrim />
      <View style={[styles.top, {paddingTop: insets.top + spacing.xs}]}>
        <FleetChips
          fleets={feed.fleets}
          selectedFleet={feed.selectedFleet}
          viewBounds={viewBounds}
          onSelect={map.selectFleet}
        />
        <View style={styles.filterRow}>
          <BikeTypeFilter value={map.bikeType} onChange={map.selectBikeType} />
          <NotificationsButton />
        </View>
        <BookingPickupBanner />
        <MapBanners
          feed={feed}
          closure={map.closure}
          isLocationDenied={camera.isLocationDenied}
          onEnableLocation={camera.locateRider}
        />
        <MapHint
          feed={feed}
          viewBounds={viewBounds}
          onShowFleet={camera.showFleet}
        />
      </View>

      <View style={styles.buttons}>
        <IconButton
          icon={List}
          label="Nearby bikes"
          variant="floating"
          onPress={map.openNearbyBikes}
        />
        <IconButton
          icon={LocateFixed}
          label="Show my position"
          variant="floating"
          onPress={camera.locateRider}
        />
      </View>

      {map.bikeChoices && (
        <BikeChoiceSheet
          bikes={map.bikeChoices}
          title={`${map.bikeChoices.length} bikes here`}
          subtitle="Match the code on the bike"
          onChoose={map.selectBike}
          onHidden={map.clearBikeChoices}
        />
      )}
      {selection.sheetBikeKey && (
        <BikeSheet
          bikeKey={selection.sheetBikeKey}
          isVisible={selection.isSheetVisible}
          onClose={selection.clearSelection}
          onHidden={selection.handleSheetHidden}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: mapColors.ground},
  top: {pointerEvents: 'box-none'},
  filterRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    pointerEvents: 'box-none',
  },
  buttons: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
