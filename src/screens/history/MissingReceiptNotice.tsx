import {formatBikeType, formatInstant} from '../../../domain/format';
import type {Ride} from '../../../domain/schemas/ride';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {EmptyState} from '../../components/EmptyState';
import {useMissingReceiptReason} from '../../hooks/history/useMissingReceiptReason';
import {GetHelpButton} from './GetHelpButton';
import {MISSING_RECEIPT_TEXTS} from './missingReceiptTexts';

interface MissingReceiptNoticeProps {
  ride: Ride;
}

export function MissingReceiptNotice({ride}: MissingReceiptNoticeProps) {
  const {illustration, title, message} =
    MISSING_RECEIPT_TEXTS[useMissingReceiptReason(ride)];
  const {startedAt, endedAt} = ride;

  return (
    <>
      <EmptyState illustration={illustration} title={title} message={message} />
      {startedAt !== null && endedAt !== null && (
        <Card>
          <DetailRow
            label={formatBikeType(ride.bikeType)}
            value={ride.bikeCode}
          />
          <DetailRow
            label="Started"
            value={formatInstant(startedAt, 'weekdayTime')}
          />
          <DetailRow
            label="Ended"
            value={formatInstant(endedAt, 'weekdayTime')}
          />
        </Card>
      )}
      <GetHelpButton rideId={ride.id} />
    </>
  );
}
