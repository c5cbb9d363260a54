import {sumCents} from '../../../domain/billing/money';
import {
  FAULT_WAIVER_LABEL,
  formatReceiptLine,
} from '../../../domain/billing/receiptLines';
import {
  formatBikeType,
  formatInstant,
  formatMoney,
} from '../../../domain/localization/format';
import {getRideBills} from '../../../domain/ride/rideBills';
import type {FinishedRide} from '../../../domain/schemas/ride';
import {Card} from '../../components/layout/Card';
import {DetailRow} from '../../components/layout/DetailRow';
import {useUser} from '../../hooks/useUser';

interface UnsettledRideCardProps {
  ride: FinishedRide;
}

export function UnsettledRideCard({ride}: UnsettledRideCardProps) {
  const {currency} = useUser();
  const {startedAt, endedAt, timezone} = ride;
  const {lines} = getRideBills(ride).riderBill;
  const subtotalCents = sumCents(lines.map(line => line.cents));
  const feeLine = lines.find(line => line.kind === 'out_of_area_fee');

  return (
    <Card>
      {ride.faultWaiver === 'granted' && (
        <DetailRow label={FAULT_WAIVER_LABEL} value="No charge" />
      )}
      {feeLine && (
        <DetailRow
          label={formatReceiptLine(feeLine, currency).label}
          value={formatMoney(feeLine.cents, currency)}
        />
      )}
      {subtotalCents > 0 && (
        <DetailRow
          label="Before coupons and tax"
          value={formatMoney(subtotalCents, currency)}
        />
      )}
      <DetailRow
        label="Started"
        value={formatInstant(startedAt, 'weekdayTime', timezone)}
      />
      <DetailRow
        label="Ended"
        value={formatInstant(endedAt, 'weekdayTime', timezone)}
      />
      <DetailRow label={formatBikeType(ride.bikeType)} value={ride.bikeCode} />
    </Card>
  );
}
