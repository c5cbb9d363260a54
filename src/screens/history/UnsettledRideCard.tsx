import {sumBy} from 'es-toolkit';
import {formatReceiptLine} from '../../../domain/billing/receiptLines';
import {
  formatBikeType,
  formatInstant,
  formatMoney,
} from '../../../domain/localization/format';
import {getRideBills} from '../../../domain/ride/rideBills';
import type {FinishedRide} from '../../../domain/schemas/ride';
import {Card} from '../../components/layout/Card';
import {DetailRow} from '../../components/layout/DetailRow';
import {useLocale} from '../../components/useLocale';
import {useUser} from '../../hooks/useUser';

interface UnsettledRideCardProps {
  ride: FinishedRide;
}

export function UnsettledRideCard({ride}: UnsettledRideCardProps) {
  const locale = useLocale();
  const {t} = locale;
  const {currency} = useUser();
  const {startedAt, endedAt, timezone} = ride;
  const {lines} = getRideBills(ride).riderBill;
  const subtotalCents = sumBy(lines, line => line.cents);
  const feeLine = lines.find(line => line.kind === 'out_of_area_fee');

  return (
    <Card>
      {ride.faultWaiver === 'granted' && (
        <DetailRow
          label={t('billing.line.faultWaiver')}
          value={t('history.unsettledRide.noCharge')}
        />
      )}
      {feeLine && (
        <DetailRow
          label={formatReceiptLine(locale, feeLine, currency).label}
          value={formatMoney(locale, feeLine.cents, currency)}
        />
      )}
      {subtotalCents > 0 && (
        <DetailRow
          label={t('history.unsettledRide.subtotal')}
          value={formatMoney(locale, subtotalCents, currency)}
        />
      )}
      <DetailRow
        label={t('history.unsettledRide.started')}
        value={formatInstant(locale, startedAt, 'weekdayTime', timezone)}
      />
      <DetailRow
        label={t('history.unsettledRide.ended')}
        value={formatInstant(locale, endedAt, 'weekdayTime', timezone)}
      />
      <DetailRow
        label={formatBikeType(locale, ride.bikeType)}
        value={ride.bikeCode}
      />
    </Card>
  );
}
