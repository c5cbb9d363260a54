import type {ReactNode} from 'react';
import type {BikeLocation} from '../../../../domain/ride/rideEnd';
import type {Ride} from '../../../../domain/schemas/ride';
import {Banner} from '../../../components/feedback/Banner';
import {
  type PhotoCapture,
  PhotoField,
} from '../../../components/forms/PhotoField';
import {Screen} from '../../../components/layout/Screen';
import {useLocale} from '../../../components/useLocale';
import {useParkingGuide} from '../../../hooks/ride/useParkingGuide';
import {useMoneyFormat} from '../../../hooks/useUser';
import {ParkingSummary} from '../map/ParkingSummary';
import {RideSummaryCard} from '../start/RideSummaryCard';
import {EndRideButtons} from './EndRideButtons';

interface EndPhotoStepProps {
  ride: Ride;
  /** Null when the bike's position is unknown. */
  location: BikeLocation | null;
  capture: PhotoCapture;
  waiverOffer: ReactNode;
  onEnd(): void;
}

export function EndPhotoStep({
  ride,
  location,
  capture,
  waiverOffer,
  onEnd,
}: EndPhotoStepProps) {
  const {t} = useLocale();
  const fee = useMoneyFormat()(ride.outOfAreaFeeCents);
  const guide = useParkingGuide(ride, location);
  const message = describeFee();

  function describeFee(): string | null {
    if (
      location?.kind !== 'out_of_area' ||
      !guide.isCovered ||
      guide.isFreeFloating
    ) {
      return null;
    }
    return ride.outOfAreaFeeCents > 0
      ? t('ride.end.outOfArea.feeAccepted', {fee})
      : t('ride.end.outOfArea.noFee');
  }

  const footer = (
    <EndRideButtons
      label={t('ride.end.confirm')}
      requiresPhoto={ride.requiresPhotos}
      capture={capture}
      onEnd={onEnd}
    />
  );

  return (
    <Screen title={t('ride.end.title')} footer={footer}>
      {message ? (
        <Banner message={message} />
      ) : (
        <ParkingSummary guide={guide} />
      )}
      {waiverOffer}
      <PhotoField
        label={t('ride.end.photo.label')}
        hint={t('ride.end.photo.hint')}
        capture={capture}
        isOptional={!ride.requiresPhotos}
      />
      <RideSummaryCard ride={ride} />
    </Screen>
  );
}
