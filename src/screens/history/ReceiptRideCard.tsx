import {StyleSheet, View} from 'react-native';
import {getRideFacts} from '../../../domain/billing/receiptFacts';
import type {FinishedRide} from '../../../domain/schemas/ride';
import {Card} from '../../components/layout/Card';
import {DetailRow} from '../../components/layout/DetailRow';
import {Text, useIsLargeText} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {RidePhoto} from './RidePhoto';

interface ReceiptRideCardProps {
  ride: FinishedRide;
}

export function ReceiptRideCard({ride}: ReceiptRideCardProps) {
  const locale = useLocale();
  const {t} = locale;
  const {startPhotoUrl, endPhotoUrl} = ride;
  const isLargeText = useIsLargeText();

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {t('history.receipt.rideTitle')}
      </Text>
      {getRideFacts(locale, ride).map((fact, index) => (
        <DetailRow key={index} {...fact} />
      ))}
      {startPhotoUrl || endPhotoUrl ? (
        <View style={[styles.photos, !isLargeText && styles.photoRow]}>
          {startPhotoUrl && (
            <RidePhoto
              label={t('history.photo.start')}
              photoUrl={startPhotoUrl}
            />
          )}
          {endPhotoUrl && (
            <RidePhoto label={t('history.photo.end')} photoUrl={endPhotoUrl} />
          )}
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.md},
  photos: {gap: spacing.sm, marginTop: spacing.xs},
  photoRow: {flexDirection: 'row'},
});
