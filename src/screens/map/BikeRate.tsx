import {StyleSheet, View} from 'react-native';
import {formatRate} from '../../../domain/billing/tariff';
import {formatDeadline} from '../../../domain/booking/bookingFormat';
import {
  formatMoney,
  formatOperatorName,
  formatPercent,
  formatTaxLabel,
} from '../../../domain/localization/format';
import type {Locale} from '../../../domain/localization/locale';
import type {Booking} from '../../../domain/schemas/booking';
import type {Operator} from '../../../domain/schemas/fleet';
import type {Pricing} from '../../../domain/schemas/pricing';
import {Card} from '../../components/layout/Card';
import {Divider} from '../../components/layout/Divider';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {useBookingTime} from '../../hooks/bookings/useOpenBookings';
import {useUser} from '../../hooks/useUser';

/** A longer rate needs more than one `heading` line at a width of 320 pt. */
const MAX_HEADING_LENGTH = 24;

interface BikeRateProps {
  pricing: Pricing;
  operator: Operator;
  /** The booking that the ride would use. */
  booking?: Booking | null;
}

export function BikeRate({pricing, operator, booking}: BikeRateProps) {
  const locale = useLocale();
  const {t} = locale;
  const {currency} = useUser();
  const nowMs = useBookingTime();

  function renderPrice() {
    if (booking) {
      const terms = t('map.booking.terms', {
        deadline: formatDeadline(
          locale,
          booking.windowEnd,
          booking.timezone,
          nowMs,
        ),
        rate: formatRate(locale, pricing, currency),
      });
      return <RateSummary title={t('map.booking.included')} terms={terms} />;
    }
    return pricing.tariff ? (
      <RateSummary
        title={formatRate(locale, pricing, currency, '\n')}
        terms={formatTariffTerms(locale, pricing, currency)}
      />
    ) : (
      <RateColumns pricing={pricing} currency={currency} />
    );
  }

  return (
    <Card style={styles.card}>
      {renderPrice()}
      <Divider />
      <Text color="textSecondary" align="center">
        {formatTaxTerms(locale, operator)}
      </Text>
    </Card>
  );
}

interface RateSummaryProps {
  title: string;
  terms: string;
}

function RateSummary({title, terms}: RateSummaryProps) {
  return (
    <View accessible>
      <Text
        variant={title.length > MAX_HEADING_LENGTH ? 'bodyStrong' : 'heading'}
        align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {terms}
      </Text>
    </View>
  );
}

interface RateColumnsProps {
  pricing: Pricing;
  currency: string;
}

function RateColumns({pricing, currency}: RateColumnsProps) {
  const locale = useLocale();
  const {t} = locale;
  const {unlockFeeCents, perMinuteCents, dailyCapCents} = pricing;
  const columns = [
    {
      label: t('map.rate.unlockFee'),
      value:
        unlockFeeCents === 0
          ? t('map.rate.noUnlockFee')
          : formatMoney(locale, unlockFeeCents, currency),
    },
    {
      label: t('map.rate.perMinute'),
      value: formatMoney(locale, perMinuteCents, currency),
    },
    {
      label: t('map.rate.dailyCap'),
      value:
        dailyCapCents === null
          ? t('map.rate.noDailyCap')
          : formatMoney(locale, dailyCapCents, currency),
    },
  ];

  return (
    <View style={styles.columns}>
      {columns.map(({label, value}) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={styles.column}>
          <Text variant="heading">{value}</Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Does not mention a null `dailyCapCents`, because the tariff can have its own maximum. */
function formatTariffTerms(
  locale: Locale,
  {unlockFeeCents, dailyCapCents}: Pricing,
  currency: string,
): string {
  const {t} = locale;
  const unlockTerms =
    unlockFeeCents === 0
      ? t('map.rate.terms.freeUnlock')
      : t('map.rate.terms.unlockFee', {
          fee: formatMoney(locale, unlockFeeCents, currency),
        });
  if (dailyCapCents === null) {
    return unlockTerms;
  }
  const cap = formatMoney(locale, dailyCapCents, currency);
  return `${unlockTerms} · ${t('map.rate.terms.dailyCap', {cap})}`;
}

function formatTaxTerms(locale: Locale, operator: Operator): string {
  const {t} = locale;
  const {taxRatePct, pricesIncludeTax} = operator;
  const name = formatOperatorName(locale, operator);
  const taxLabel = formatTaxLabel(locale, operator);
  if (taxRatePct === 0) {
    return t('map.rate.tax.none', {operator: name});
  }
  const taxRate = formatPercent(locale, taxRatePct);
  return pricesIncludeTax
    ? t('map.rate.tax.included', {taxRate, taxLabel, operator: name})
    : t('map.rate.tax.added', {operator: name, taxRate, taxLabel});
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, padding: spacing.sm, paddingBottom: spacing.xs},
  columns: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  column: {flexGrow: 1, alignItems: 'center'},
});
