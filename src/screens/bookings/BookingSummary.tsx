import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  formatBookedBikes,
  formatBookingLength,
  formatBookingWindow,
} from '../../../domain/booking/bookingFormat';
import {formatOperatorName} from '../../../domain/localization/format';
import {moment} from '../../../domain/moment';
import type {BookingTerms} from '../../../domain/schemas/booking';
import {Badge, type BadgeProps} from '../../components/feedback/Badge';
import {BIKE_TYPE_ICONS} from '../../components/illustrations/BikeTypeIcon';
import {IconDisc} from '../../components/illustrations/IconDisc';
import {Card} from '../../components/layout/Card';
import {DetailRow} from '../../components/layout/DetailRow';
import {Divider} from '../../components/layout/Divider';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';

interface BookingSummaryProps {
  terms: BookingTerms;
  badge?: BadgeProps;
  organizerName?: string;
  /** Rendered below the window. */
  children?: ReactNode;
}

export function BookingSummary({
  terms,
  badge,
  organizerName,
  children,
}: BookingSummaryProps) {
  const locale = useLocale();
  const {t} = locale;
  const length = formatBookingLength(locale, terms);
  const isPhoneInFleetTime =
    moment(terms.windowStart).utcOffset() ===
    moment.tz(terms.windowStart, terms.timezone).utcOffset();

  return (
    <Card>
      {badge && (
        <View style={styles.header}>
          <IconDisc icon={BIKE_TYPE_ICONS[terms.bikeType]} />
          <Badge {...badge} />
        </View>
      )}
      <View>
        <Text role="heading" variant="heading">
          {formatBookingWindow(locale, terms)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {isPhoneInFleetTime
            ? length
            : t('booking.summary.lengthInFleetTime', {length})}
        </Text>
      </View>
      {children}
      <Divider />
      <DetailRow
        label={t('booking.summary.bikes')}
        value={formatBookedBikes(locale, terms)}
      />
      <DetailRow label={t('booking.summary.fleet')} value={terms.fleetName} />
      <DetailRow
        label={t('booking.summary.operator')}
        value={formatOperatorName(locale, terms.operator)}
      />
      {organizerName ? (
        <DetailRow
          label={t('booking.summary.organizer')}
          value={organizerName}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
