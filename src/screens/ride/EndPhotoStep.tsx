import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import type {Ride} from '../../../domain/schemas/ride';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {type PhotoCapture, PhotoField} from '../../components/PhotoField';
import {Screen} from '../../components/Screen';
import type {ParkingStatus} from '../../hooks/ride/useParkingStatus';
import {useMoneyFormat} from '../../hooks/useMoneyFormat';
import {describeParking} from './describeParking';
import {RideSummaryCard} from './RideSummaryCard';

interface EndPhotoStepProps {
  ride: Ride;
  parking: ParkingStatus;
  capture: PhotoCapture;
  onEnd(): void;
}

export function EndPhotoStep({
  ride,
  parking,
  capture,
  onEnd,
}: EndPhotoStepProps) {
  const fee = useMoneyFormat()(ride.outOfAreaFeeCents);
  const isPhotoMissing = ride.requiresPhotos && !capture.photo;

  const footer = isPhotoMissing ? (
    <>
      <Button icon={Camera} label="Take photo" onPress={capture.takePhoto} />
      {/* A broken camera must not keep the meter running. */}
      {capture.hasCameraFailed && (
        <Button variant="link" label="End without a photo" onPress={onEnd} />
      )}
    </>
  ) : (
    <Button icon={Lock} label="Lock and end ride" onPress={onEnd} />
  );

  return (
    <Screen title="End ride" footer={footer}>
      {parking.location?.kind === 'out_of_area' ? (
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
