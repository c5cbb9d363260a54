import {StyleSheet, View} from 'react-native';
import {isRideUnderway} from '../../../../domain/ride/rideState';
import type {Ride} from '../../../../domain/schemas/ride';
import {Screen} from '../../../components/layout/Screen';
import {useLocale} from '../../../components/useLocale';
import {spacing} from '../../../constants/theme';
import {useParkingGuide} from '../../../hooks/ride/useParkingGuide';
import {useLatestRide} from '../../../hooks/ride/useRide';
import {useRideEndTransition} from '../../../hooks/ride/useRideEndTransition';
import {useRouteParams} from '../../../hooks/useAppNavigation';
import type {ScreenName} from '../../../routes/screenName';
import {MAX_FONT_SCALE} from '../../map/MapBanners';
import {ActiveRideScreen} from '../active/ActiveRideScreen';
import {RideCost} from '../active/RideCost';
import {ParkingSummary} from './ParkingSummary';
import {RideMap} from './RideMap';
import {ZoneBanners} from './ZoneBanners';

export function RideMapScreen() {
  const ride = useLatestRide();
  useRideEndTransition(ride);
  return ride && isRideUnderway(ride) ? (
    <ExpandedMap ride={ride} />
  ) : (
    <ActiveRideScreen />
  );
}

interface ExpandedMapProps {
  ride: Ride;
}

function ExpandedMap({ride}: ExpandedMapProps) {
  const {t} = useLocale();
  const {endLocation} = useRouteParams<ScreenName.RideMap>();
  const guide = useParkingGuide(ride, endLocation);

  return (
    <Screen
      title={t('ride.map.title')}
      isScrollable={false}
      headerRight={
        <View style={styles.cost}>
          <RideCost ride={ride} variant="bodyStrong" color="primary" />
        </View>
      }
      footer={
        <>
          <ZoneBanners />
          <ParkingSummary
            guide={guide}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          />
        </>
      }>
      <RideMap guide={guide} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cost: {paddingRight: spacing.sm},
});
