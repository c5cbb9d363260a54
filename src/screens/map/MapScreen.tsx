import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLocale} from '../../components/useLocale';
import {mapColors, sizes, spacing} from '../../constants/theme';
import {useMapScreen} from '../../hooks/map/useMapScreen';
import {useServices} from '../../hooks/useServices';
import {NotificationsButton} from '../notifications/NotificationsButton';
import {BookingPickupBanner} from '../bookings/BookingPickupBanner';
import {AreaBanners} from './AreaBanners';
import {BikeChoiceSheet} from './BikeChoiceSheet';
import {BikeSheet} from './BikeSheet';
import {BikeTypeFilter} from './BikeTypeFilter';
import {FleetChips} from './FleetChips';
import {MapBanners} from './MapBanners';
import {MapButtons} from './MapButtons';
import {MapHint} from './MapHint';
import {MapScrim} from './MapScrim';

export function MapScreen() {
  const {t} = useLocale();
  const {MapView} = useServices();
  const insets = useSafeAreaInsets();
  const map = useMapScreen();
  const {feed, camera, framing, selection, viewBounds, hasOpenRide} = map;

  return (
    <View style={styles.screen} onLayout={framing.handleMapLayout}>
      {viewBounds && (
        <MapView
          ref={camera.mapRef}
          style={StyleSheet.absoluteFill}
          initialBounds={viewBounds}
          markers={feed.markers}
          areas={feed.outlines.areas}
          showsUserLocation={camera.showsUserLocation}
          onBoundsChange={map.handleBoundsChange}
          onMarkerPress={map.handleMarkerPress}
          onPress={map.handleMapPress}
        />
      )}

      <MapScrim hasFilters={!hasOpenRide && !framing.hidesControls} />
      <View
        style={[
          styles.controls,
          {paddingTop: insets.top + spacing.xs},
          framing.hidesControls && styles.hidden,
        ]}
        onLayout={framing.handleControlsLayout}>
        {!hasOpenRide && (
          <FleetChips
            fleets={feed.fleets}
            selectedFleetId={feed.selectedFleet?.id}
            viewBounds={viewBounds}
            onSelect={map.selectFleet}
            onOpenFleetList={map.openFleetList}
          />
        )}
        <View style={styles.filterRow}>
          <View style={styles.typeFilter}>
            {!hasOpenRide && (
              <BikeTypeFilter
                value={map.bikeType}
                onChange={map.selectBikeType}
              />
            )}
          </View>
          <NotificationsButton />
        </View>
        <BookingPickupBanner />
        <MapBanners
          feed={feed}
          closedFleetBanner={map.closedFleetBanner}
          isLocationDenied={camera.isLocationDenied}
          onEnableLocation={camera.locateRider}
        />
      </View>
      {!hasOpenRide && !selection.isSheetVisible && (
        <MapHint
          feed={feed}
          viewBounds={viewBounds}
          isLoading={feed.status === 'loading' || camera.isAwaitingFirstView}
          onShowFleet={camera.showFleet}
          onOpenFleetList={map.openFleetList}
        />
      )}

      <View style={styles.bottom}>
        <AreaBanners
          areas={map.pressedAreas}
          fleets={feed.fleets}
          onDismiss={map.clearPressedAreas}
        />
        <MapButtons
          showsNearbyButton={!hasOpenRide}
          onOpenNearbyBikes={map.openNearbyBikes}
          onLocate={camera.locateRider}
        />
      </View>

      {map.bikeChoices && (
        <BikeChoiceSheet
          bikes={map.bikeChoices}
          title={t('map.cluster.title', {count: map.bikeChoices.length})}
          subtitle={t('map.cluster.subtitle')}
          onChoose={selection.selectBike}
          onHidden={map.clearBikeChoices}
        />
      )}
      {selection.sheetBikeKey && (
        <BikeSheet
          bikeKey={selection.sheetBikeKey}
          isVisible={selection.isSheetVisible}
          onClose={selection.clearSelection}
          onHidden={selection.handleSheetHidden}
          onHeightChange={framing.setSheetHeight}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: mapColors.ground},
  controls: {pointerEvents: 'box-none'},
  hidden: {opacity: 0},
  filterRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    pointerEvents: 'box-none',
  },
  typeFilter: {flex: 1, flexDirection: 'row', pointerEvents: 'box-none'},
  bottom: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: sizes.tabBarDiscOverhang + spacing.xs,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
