import {StyleSheet, View} from 'react-native';
import type {BikeLocation} from '../../../../domain/ride/rideEnd';
import type {Ride} from '../../../../domain/schemas/ride';
import {colors, radii} from '../../../constants/theme';
import {useParkingGuide} from '../../../hooks/ride/useParkingGuide';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ScreenName} from '../../../routes/screenName';
import {ParkingSummary} from './ParkingSummary';
import {RideMap} from './RideMap';

interface ParkingCardProps {
  ride: Ride;
  /** See `useParkingGuide`. */
  endLocation?: BikeLocation | null;
}

/** The parking status as text and as a map. Position updates re-render only this card. */
export function ParkingCard({ride, endLocation}: ParkingCardProps) {
  const navigation = useAppNavigation();
  const guide = useParkingGuide(ride, endLocation);

  return (
    <View style={[styles.card, guide.location && styles.cardWithMap]}>
      <ParkingSummary guide={guide} />
      {guide.location && (
        <RideMap
          guide={guide}
          onExpand={() =>
            navigation.navigate(ScreenName.RideMap, {
              endLocation: guide.bikePosition && guide.location,
            })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  cardWithMap: {flexGrow: 1},
});
