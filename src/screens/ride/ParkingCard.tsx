import {StyleSheet, View} from 'react-native';
import type {Position} from '../../../domain/schemas/common';
import {ListRow} from '../../components/controls/ListRow';
import {colors, radii} from '../../constants/theme';
import {useParkingStatus} from '../../hooks/ride/useParkingStatus';
import {describeParking} from './describeParking';
import {ParkingMap} from './ParkingMap';

interface ParkingCardProps {
  /** Shown in place of the phone's position. */
  bikePosition?: Position;
}

/** The nearest parking area and its distance. Position updates re-render only this card. */
export function ParkingCard({bikePosition}: ParkingCardProps) {
  const parking = useParkingStatus(bikePosition);
  const {geometry, position, nearest, allowedSpot} = parking;
  const summary = <ListRow {...describeParking(parking)} />;

  if (!geometry || !position) {
    return summary;
  }
  return (
    <View style={styles.card}>
      {summary}
      <ParkingMap
        geometry={geometry}
        center={position}
        distanceMeters={(allowedSpot ?? nearest)?.distanceMeters ?? 0}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
});
