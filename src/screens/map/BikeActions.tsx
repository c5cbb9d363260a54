import {StyleSheet, View} from 'react-native';
import {formatDistance} from '../../../domain/localization/format';
import {Button} from '../../components/controls/Button';
import {Banner} from '../../components/feedback/Banner';
import {spacing} from '../../constants/theme';
import {
  type BikeActionsInput,
  useBikeActions,
} from '../../hooks/map/useBikeActions';
import {BikeBookingBanner} from '../bookings/BikeBookingBanner';

interface BikeActionsProps extends BikeActionsInput {
  distanceMeters: number | null;
}

export function BikeActions({distanceMeters, ...input}: BikeActionsProps) {
  const actions = useBikeActions(input);
  const {blocker, booking, reservationRefusal} = actions;

  if (actions.isConfirming && distanceMeters !== null) {
    // "Not yet" takes the position of Start, so a double tap does not confirm.
    return (
      <>
        <Banner
          tone="warning"
          title={`This bike is ${formatDistance(distanceMeters)} away`}
          message={
            booking
              ? 'It unlocks straight away.'
              : 'It unlocks straight away and you pay from then.'
          }
        />
        <Button label="Not yet" onPress={actions.cancelStart} />
        <Button
          label="Start anyway"
          variant="secondary"
          size="compact"
          onPress={actions.confirmStart}
        />
      </>
    );
  }

  return (
    <>
      {blocker && <Banner tone="warning" {...blocker} />}
      {!blocker && <BikeBookingBanner bike={input.bike} />}
      {!blocker && reservationRefusal && (
        <Banner tone="error" {...reservationRefusal} />
      )}
      <View style={styles.buttonRow}>
        {actions.isReserveOffered && (
          <Button
            label="Reserve"
            variant="secondary"
            style={styles.button}
            onPress={actions.reserveBike}
          />
        )}
        <Button
          label="Start ride"
          isDisabled={actions.isStartDisabled}
          style={styles.button}
          onPress={actions.requestStart}
        />
      </View>
      <View style={styles.buttonRow}>
        <Button
          label="Book"
          variant="secondary"
          size="compact"
          style={styles.button}
          onPress={actions.openBooking}
        />
        <Button
          label="Report problem"
          variant="secondary"
          size="compact"
          style={styles.button}
          onPress={actions.openProblemReport}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttonRow: {flexDirection: 'row', gap: spacing.sm},
  button: {flexGrow: 1, flexShrink: 1},
});
