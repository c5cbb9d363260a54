import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {formatBikeName} from '../../../../domain/localization/format';
import {Button} from '../../../components/controls/Button';
import {AsyncContent} from '../../../components/feedback/AsyncContent';
import {Banner} from '../../../components/feedback/Banner';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {
  type PhotoCapture,
  PhotoField,
} from '../../../components/forms/PhotoField';
import {Screen} from '../../../components/layout/Screen';
import {Text} from '../../../components/layout/Text';
import {useLocale} from '../../../components/useLocale';
import {useOpenBookings} from '../../../hooks/bookings/useOpenBookings';
import {useBookingChoice} from '../../../hooks/map/useBikeActions';
import type {BikeOffer} from '../../../hooks/map/useBikeSheet';
import {useStartRideScreen} from '../../../hooks/ride/useStartRideScreen';
import {UnlockChargeNote} from '../../bookings/BikeBookingBanner';
import {BikeRate} from '../../map/BikeRate';
import {formatWaiverOffer} from '../../map/PricingOffers';
import {LockProgress} from '../LockProgress';
import {DefaultMethodRow} from './DefaultMethodRow';

interface PhotoStepProps {
  offer: BikeOffer;
  bookingId: string | null;
  capture: PhotoCapture;
}

export function StartRideScreen() {
  const locale = useLocale();
  const {t} = locale;
  const start = useStartRideScreen();
  const {offer, bookingId, capture, refusal} = start;
  const findBikeAction = {
    label: t('ride.start.findAnotherBike'),
    onPress: start.findAnotherBike,
  };

  if (!offer) {
    return (
      <Screen title={t('common.action.startRide')}>
        <AsyncContent
          status={start.status}
          hasContent={false}
          onRetry={start.retry}>
          <EmptyState
            illustration="bike"
            title={t('ride.start.bikeUnavailable')}
            action={findBikeAction}
          />
        </AsyncContent>
      </Screen>
    );
  }
  const {bike, fleet} = offer;

  function getMainAction() {
    if (start.needsAnotherBike) {
      return findBikeAction;
    }
    if (fleet.requiresPhotos && !capture.photo) {
      return {
        icon: Camera,
        label: t('common.action.takePhoto'),
        onPress: capture.takePhoto,
      };
    }
    return refusal
      ? {label: t('common.action.tryAgain'), onPress: start.unlockBike}
      : {
          icon: LockOpen,
          label: t('common.action.unlockBike'),
          onPress: start.unlockBike,
        };
  }

  return (
    <Screen
      title={formatBikeName(locale, bike.type, bike.qrCode)}
      footer={
        <>
          {refusal && <Banner {...refusal} maxFontSizeMultiplier={1.4} />}
          <Button isLoading={start.isStarting} {...getMainAction()} />
        </>
      }>
      {start.isStarting ? (
        <LockProgress
          icon={Lock}
          title={t('ride.start.progressTitle')}
          message={t('ride.start.progressMessage')}
        />
      ) : (
        <PhotoStep offer={offer} bookingId={bookingId} capture={capture} />
      )}
    </Screen>
  );
}

function PhotoStep({
  offer: {bike, fleet, pricing},
  bookingId,
  capture,
}: PhotoStepProps) {
  const locale = useLocale();
  const {t} = locale;
  const chosenBooking = useOpenBookings().value?.find(
    ({id}) => id === bookingId,
  );
  // Without a `bookingId`, the server applies a paid booking whose window has opened meanwhile.
  const paidBooking = useBookingChoice(bike, true).booking;
  const booking = chosenBooking ?? paidBooking;
  const waiverOffer = formatWaiverOffer(locale, pricing);

  return (
    <>
      <BikeRate pricing={pricing} operator={fleet.operator} booking={booking} />
      {booking && <UnlockChargeNote booking={booking} />}
      <PhotoField
        label={t('ride.start.photoLabel')}
        hint={t('ride.start.photoHint')}
        capture={capture}
        isOptional={!fleet.requiresPhotos}
      />
      {!booking && <DefaultMethodRow />}
      {!booking && waiverOffer && (
        <Text variant="caption" color="textSecondary" align="center">
          {waiverOffer}
        </Text>
      )}
    </>
  );
}
