import Camera from 'lucide-react-native/icons/camera';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {formatBikeName} from '../../../../domain/localization/format';
import {Button} from '../../../components/controls/Button';
import {AsyncContent} from '../../../components/feedback/AsyncContent';
import {Banner} from '../../../components/feedback/Banner';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {PhotoField} from '../../../components/forms/PhotoField';
import {Screen} from '../../../components/layout/Screen';
import {useStartRideScreen} from '../../../hooks/ride/useStartRideScreen';
import {BikeRate} from '../../map/BikeRate';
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
