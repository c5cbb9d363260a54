import TimerOff from 'lucide-react-native/icons/timer-off';
import {StyleSheet, View} from 'react-native';
import {
  formatBikeName,
  formatDistance,
} from '../../../domain/localization/format';
import {formatTimer} from '../../../domain/ride/rideProgress';
import type {Reservation} from '../../../domain/schemas/reservation';
import {Button} from '../../components/controls/Button';
import {ButtonRow} from '../../components/controls/ButtonRow';
import {TabBarAccessory} from '../../components/controls/TabBarAccessory';
import {Touchable} from '../../components/controls/Touchable';
import {Banner} from '../../components/feedback/Banner';
import {Dialog} from '../../components/feedback/Dialog';
import {BIKE_TYPE_ICONS} from '../../components/illustrations/BikeTypeIcon';
import {IconDisc} from '../../components/illustrations/IconDisc';
import {Card} from '../../components/layout/Card';
import {Text} from '../../components/layout/Text';
import {TimerText} from '../../components/layout/TimerText';
import {spacing} from '../../constants/theme';
import {useReservation} from '../../hooks/reservations/useReservation';
import {useReservationCard} from '../../hooks/reservations/useReservationCard';

interface ReservationCardProps {
  reservation: Reservation;
}

function ReservationCard({reservation}: ReservationCardProps) {
  const {
    status,
    remainingMs,
    distanceMeters,
    isBooked,
    isConfirming,
    ...actions
  } = useReservationCard(reservation);
  const bikeName = formatBikeName(reservation.bikeType, reservation.bikeCode);

  if (status !== 'active') {
    const isExpired = status === 'expired';
    return (
      <Banner
        tone="warning"
        icon={TimerOff}
        title={isExpired ? 'Reservation expired' : 'Reservation ended'}
        message={`${bikeName} is no longer ${isExpired ? 'held for you' : 'available'}.`}
        maxFontSizeMultiplier={1.3}
        onDismiss={actions.dismissBanner}
      />
    );
  }

  const remainingTime = formatTimer(remainingMs);
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint="Shows the bike on the map"
        onPress={actions.showBike}
        style={styles.summary}>
        <IconDisc icon={BIKE_TYPE_ICONS[reservation.bikeType]} size={40} />
        <View style={styles.labels}>
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
            {bikeName}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}>
            {distanceMeters === null
              ? 'Reserved for you'
              : `Reserved · ${formatDistance(distanceMeters)} away`}
          </Text>
        </View>
        <TimerText
          value={remainingTime}
          variant="title"
          color="primary"
          accessibilityLabel={`${remainingTime} left`}
        />
      </Touchable>
      <ButtonRow>
        <Button
          variant="secondary"
          size="compact"
          label="Cancel"
          accessibilityLabel="Cancel reservation"
          onPress={actions.cancelReservation}
        />
        <Button
          size="compact"
          label="Start"
          accessibilityLabel="Start reserved bike"
          onPress={actions.requestStart}
        />
      </ButtonRow>
      <Dialog
        isVisible={isConfirming}
        icon={BIKE_TYPE_ICONS[reservation.bikeType]}
        title="You’re not at the bike yet"
        message={
          isBooked
            ? 'Once you unlock it, anyone nearby can take it.'
            : 'Once you unlock it, you pay and anyone nearby can take it.'
        }
        confirmLabel="Start anyway"
        cancelLabel="Not yet"
        onConfirm={actions.confirmStart}
        onCancel={actions.cancelStart}
      />
    </Card>
  );
}

export function ReservationPanel() {
  const reservation = useReservation();

  return (
    reservation && (
      <TabBarAccessory>
        <ReservationCard key={reservation.id} reservation={reservation} />
      </TabBarAccessory>
    )
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.sm},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.xs,
  },
  labels: {flex: 1},
});
