import {finishedRideSchema, type Ride} from '../../../domain/schemas/ride';
import {EmptyState} from '../../components/feedback/EmptyState';
import type {IllustrationName} from '../../components/illustrations/Illustration';
import {useLocale} from '../../components/useLocale';
import {
  type MissingReceiptReason,
  useMissingReceiptReason,
} from '../../hooks/history/useMissingReceiptReason';
import {GetHelpButton} from './GetHelpButton';
import {UnsettledRideCard} from './UnsettledRideCard';

const ILLUSTRATIONS: Record<MissingReceiptReason, IllustrationName> = {
  preparing: 'receipt',
  awaiting_sync: 'offline',
  paid_by_organizer: 'calendar',
  ride_open: 'bike',
  ride_failed: 'bike',
};

interface MissingReceiptBannerProps {
  ride: Ride;
}

export function MissingReceiptBanner({ride}: MissingReceiptBannerProps) {
  const {t} = useLocale();
  const reason = useMissingReceiptReason(ride);
  const finishedRide = finishedRideSchema.safeParse(ride).data;

  return (
    <>
      <EmptyState
        illustration={ILLUSTRATIONS[reason]}
        title={t(`history.missingReceipt.${reason}.title`)}
        message={t(`history.missingReceipt.${reason}.message`)}
      />
      {finishedRide?.state === 'ending' && (
        <UnsettledRideCard ride={finishedRide} />
      )}
      <GetHelpButton rideId={ride.id} />
    </>
  );
}
