import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/controls/Button';
import {FieldError} from '../../../components/forms/FieldError';
import {Text} from '../../../components/layout/Text';
import {useLocale} from '../../../components/useLocale';
import {spacing} from '../../../constants/theme';
import type {BookingAvailability} from '../../../hooks/bookings/useAvailability';
import {useMoneyFormat} from '../../../hooks/useUser';

interface NewBookingFooterProps {
  availability: BookingAvailability;
  isTaxIncluded: boolean;
  onReview(): unknown;
}

export function NewBookingFooter({
  availability,
  isTaxIncluded,
  onReview,
}: NewBookingFooterProps) {
  const {t} = useLocale();
  const formatCents = useMoneyFormat();

  return (
    <>
      {availability.kind === 'incomplete' && (
        <Text color="textSecondary" align="center">
          {availability.message}
        </Text>
      )}
      {availability.kind === 'refused' && (
        <FieldError message={availability.message} />
      )}
      {availability.kind === 'bookable' && (
        <View accessible style={styles.summary}>
          <Text color="textSecondary">{availability.windowLabel}</Text>
          <Text variant="bodyStrong">
            {isTaxIncluded
              ? formatCents(availability.priceCents)
              : t('booking.form.priceBeforeTax', {
                  price: formatCents(availability.priceCents),
                })}
          </Text>
        </View>
      )}
      <Button
        label={t('booking.form.review')}
        isDisabled={availability.kind !== 'bookable'}
        onPress={onReview}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
