import type {ReactNode} from 'react';
import type {BikeLocation} from '../../../../domain/ride/rideEnd';
import type {Ride} from '../../../../domain/schemas/ride';
import {ListRow} from '../../../components/controls/ListRow';
import {Banner} from '../../../components/feedback/Banner';
import {
  type PhotoCapture,
  PhotoField,
} from '../../../components/forms/PhotoField';
import {Screen} from '../../../components/layout/Screen';
import {useParkingStatus} from '../../../hooks/ride/useParkingStatus';
import {useMoneyFormat} from '../../../hooks/useUser';
import {describeParking} from '../describeParking';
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
  const parking = useParkingStatus(location?.position ?? null);
  const message = describeFee();

  function describeFee(): string | null {
    if (location?.kind === 'fee_exempt') {
      return 'You can leave the bike here without a fee.';
    }
    if (
      location?.kind !== 'out_of_area' ||
      !parking.isCovered ||
      parking.isFreeFloating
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
        <ListRow {...describeParking(parking)} />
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
