import TimerOff from 'lucide-react-native/icons/timer-off';
import {StyleSheet, View} from 'react-native';
import {
  formatBikeName,
  formatDistance,
} from '../../../domain/localization/format';
import type {Reservation} from '../../../domain/schemas/reservation';
import {HOUR_MS, MINUTE_MS} from '../../../domain/time';
import {Button} from '../../components/controls/Button';
import {ButtonRow} from '../../components/controls/ButtonRow';
import {TabBarAccessory} from '../../components/controls/TabBarAccessory';
import {Touchable} from '../../components/controls/Touchable';
import {Banner} from '../../components/feedback/Banner';
import {Dialog} from '../../components/feedback/Dialog';
import {BIKE_TYPE_ICONS} from '../../components/illustrations/BikeTypeIcon';
import {IconDisc} from '../../components/illustrations/IconDisc';
import {Card} from '../../components/layout/Card';
import {Text, useHasRoomForIcon} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {useReservation} from '../../hooks/reservations/useReservation';
import {useReservationCard} from '../../hooks/reservations/useReservationCard';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {formatUnlockWarning} from '../map/BikeActions';
import {ReservationCountdown} from './ReservationCountdown';

const EXPIRY_BANNER_DURATION_MS = HOUR_MS;

interface ReservationCardProps {
  reservation: Reservation;
}

function ReservationCard({reservation}: ReservationCardProps) {
  const locale = useLocale();
  const {t} = locale;
  const {isExpired, isRevoked, distanceMeters, step, ...card} =
    useReservationCard(reservation);
  const hasRoomForIcon = useHasRoomForIcon();
  const bikeName = formatBikeName(
    locale,
    reservation.bikeType,
    reservation.bikeCode,
  );

  if (isExpired || isRevoked) {
    const endReason = isRevoked ? 'revoked' : 'expired';
    return (
      <Banner
        tone="warning"
        icon={TimerOff}
        title={t(`map.reservation.${endReason}.title`)}
        message={t(`map.reservation.${endReason}.message`, {bike: bikeName})}
        maxFontSizeMultiplier={1.3}
        onDismiss={card.dismissBanner}
      />
    );
  }

  const isUnlockOffered = step === 'unlock';
  const isFar = step === 'confirm_far';
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint={t('map.reservation.showBikeHint')}
        onPress={card.showBike}
        style={styles.summary}>
        {hasRoomForIcon && (
          <IconDisc icon={BIKE_TYPE_ICONS[reservation.bikeType]} size={40} />
        )}
        <View style={styles.labels}>
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
            {bikeName}
          </Text>
          <Text color="textSecondary" maxFontSizeMultiplier={1.3}>
            {distanceMeters === null
              ? t('map.reservation.active')
              : t('map.reservation.activeWithDistance', {
                  distance: formatDistance(locale, distanceMeters),
                })}
          </Text>
        </View>
        <ReservationCountdown
          expiresAt={reservation.expiresAt}
          variant="title"
        />
      </Touchable>
      <ButtonRow>
        <Button
          variant="secondary"
          size="compact"
          label={t('map.reservation.cancel')}
          accessibilityLabel={t('map.reservation.cancelLabel')}
          isLoading={card.isCancelling}
          onPress={card.cancelReservation}
        />
        <Button
          size="compact"
          label={
            isUnlockOffered
              ? t('common.action.unlock')
              : t('map.reservation.start')
          }
          accessibilityLabel={
            isUnlockOffered
              ? t('map.reservation.unlockLabel')
              : t('map.reservation.startLabel')
          }
          onPress={card.requestStart}
        />
      </ButtonRow>
      {isUnlockOffered && (
        <Button
          variant="link"
          label={t('map.action.takePhotoFirst')}
          style={styles.link}
          onPress={card.openPhotoStep}
        />
      )}
      <Dialog
        isVisible={card.isConfirming}
        icon={BIKE_TYPE_ICONS[reservation.bikeType]}
        title={
          isFar
            ? t('map.confirmation.notAtBike')
            : t('map.confirmation.positionUnknown', {bike: bikeName})
        }
        message={formatUnlockWarning(locale, card.isBooked)}
        confirmLabel={
          isFar
            ? t('map.confirmation.startAnyway')
            : t('map.confirmation.confirmPosition')
        }
        cancelLabel={t('map.confirmation.cancel')}
        onConfirm={card.openPhotoStep}
        onCancel={card.cancelStart}
      />
    </Card>
  );
}

export function ReservationPanel() {
  const reservation = useReservation();
  const nowMs = useCurrentTime(MINUTE_MS);

  return (
    reservation &&
    nowMs < reservation.expiresAt + EXPIRY_BANNER_DURATION_MS && (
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
  link: {marginVertical: -spacing.sm},
});
