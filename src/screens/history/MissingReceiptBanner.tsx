import {finishedRideSchema, type Ride} from '../../../domain/schemas/ride';
import {EmptyState} from '../../components/feedback/EmptyState';
import {useMissingReceiptReason} from '../../hooks/history/useMissingReceiptReason';
import {GetHelpButton} from './GetHelpButton';
import {MISSING_RECEIPT_TEXTS} from './missingReceiptTexts';
import {UnsettledRideCard} from './UnsettledRideCard';

interface MissingReceiptBannerProps {
  ride: Ride;
}

export function MissingReceiptBanner({ride}: MissingReceiptBannerProps) {
  const {illustration, title, message} =
    MISSING_RECEIPT_TEXTS[useMissingReceiptReason(ride)];
  const finishedRide = finishedRideSchema.safeParse(ride).data;

  return (
    <>
      <EmptyState illustration={illustration} title={title} message={message} />
      {finishedRide?.state === 'ending' && (
        <UnsettledRideCard ride={finishedRide} />
      )}
      <GetHelpButton rideId={ride.id} />
    </>
  );
}
