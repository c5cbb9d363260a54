import type {ReactNode} from 'react';
import type {BikeLocation} from '../../../../domain/ride/rideEnd';
import type {Ride} from '../../../../domain/schemas/ride';
import {Banner} from '../../../components/feedback/Banner';
import {
  type PhotoCapture,
  PhotoField,
} from '../../../components/forms/PhotoField';
import {Screen} from '../../../components/layout/Screen';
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
      ? `You accepted the ${fee} out-of-area fee.`
      : 'You’re not in a parking area. This fleet charges no fee for that.';
  }

  const footer = (
    <EndRideButtons
      label="Lock and end ride"
      requiresPhoto={ride.requiresPhotos}
      capture={capture}
      onEnd={onEnd}
    />
  );

  return (
    <Screen title="End ride" footer={footer}>
      {message ? (
        <Banner message={message} />
      ) : (
        <ParkingSummary guide={guide} />
      )}
      {waiverOffer}
      <PhotoField
        label="Parked bike"
        hint="Show the whole bike, upright and clear of the path."
        capture={capture}
        isOptional={!ride.requiresPhotos}
      />
      <RideSummaryCard ride={ride} />
    </Screen>
  );
}
