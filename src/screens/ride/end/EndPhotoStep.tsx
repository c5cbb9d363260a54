import type {ReactNode} from 'react';
import type {Ride} from '../../../../domain/schemas/ride';
import {ListRow} from '../../../components/controls/ListRow';
import {Banner} from '../../../components/feedback/Banner';
import {
  type PhotoCapture,
  PhotoField,
} from '../../../components/forms/PhotoField';
import {Screen} from '../../../components/layout/Screen';
import type {ParkingStatus} from '../../../hooks/ride/useParkingStatus';
import {useMoneyFormat} from '../../../hooks/useUser';
import {describeParking} from '../describeParking';
import {RideSummaryCard} from '../start/RideSummaryCard';
import {EndRideButtons} from './EndRideButtons';

interface EndPhotoStepProps {
  ride: Ride;
  parking: ParkingStatus;
  capture: PhotoCapture;
  waiverOffer: ReactNode;
  onEnd(): void;
}

export function EndPhotoStep({
  ride,
  parking,
  capture,
  waiverOffer,
  onEnd,
}: EndPhotoStepProps) {
  const fee = useMoneyFormat()(ride.outOfAreaFeeCents);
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
      {parking.location?.kind === 'out_of_area' && parking.isCovered ? (
        <Banner
          message={
            ride.outOfAreaFeeCents > 0
              ? `You accepted the ${fee} out-of-area fee.`
              : 'You’re not in a parking area. This fleet charges no fee for that.'
          }
        />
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
