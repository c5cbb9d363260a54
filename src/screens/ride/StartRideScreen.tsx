import Camera from 'lucide-react-native/icons/camera';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {formatBikeName} from '../../../domain/format';
import {AsyncContent} from '../../components/AsyncContent';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {PhotoField} from '../../components/PhotoField';
import {Screen} from '../../components/Screen';
import {useStartRideScreen} from '../../hooks/ride/useStartRideScreen';
import {BikeRate} from '../map/BikeRate';
import {BookedRideTerms} from './BookedRideTerms';
import {DefaultMethodRow} from './DefaultMethodRow';

export function StartRideScreen() {
  const start = useStartRideScreen();
  const {offer, bookingId, capture, refusal} = start;
  const findBikeAction = {
    label: 'Find another bike',
    onPress: start.findAnotherBike,
  };

  if (!offer) {
    return (
      <Screen title="Start ride">
        <AsyncContent
          status={start.status}
          hasContent={false}
          onRetry={start.retry}>
          <EmptyState
            illustration="bike"
            title="Bike unavailable."
            action={findBikeAction}
          />
        </AsyncContent>
      </Screen>
    );
  }
  const {bike, fleet, pricing} = offer;

  function getMainAction() {
    if (start.needsAnotherBike) {
      return findBikeAction;
    }
    if (fleet.requiresPhotos && !capture.photo) {
      return {icon: Camera, label: 'Take photo', onPress: capture.takePhoto};
    }
    return refusal
      ? {label: 'Try again', onPress: start.unlockBike}
      : {icon: LockOpen, label: 'Unlock bike', onPress: start.unlockBike};
  }

  return (
    <Screen
      title={formatBikeName(bike.type, bike.qrCode)}
      footer={
        <>
          {refusal && <Banner tone="error" {...refusal} />}
          <Button isLoading={start.isStarting} {...getMainAction()} />
        </>
      }>
      {bookingId ? (
        <BookedRideTerms bookingId={bookingId} pricing={pricing} />
      ) : (
        <BikeRate pricing={pricing} operator={fleet.operator} />
      )}
      <PhotoField
        label="Bike before the ride"
        hint="Show the whole bike, so earlier damage isn’t put down to you."
        capture={capture}
        isOptional={!fleet.requiresPhotos}
      />
      {!bookingId && <DefaultMethodRow />}
    </Screen>
  );
}
