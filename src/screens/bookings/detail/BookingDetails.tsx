import MapPin from 'lucide-react-native/icons/map-pin';
import {
  getCancellationRule,
  getInviteBlocker,
  isBookingMember,
} from '../../../../domain/booking/booking';
import {
  applyFleetConditions,
  formatPickupInstruction,
} from '../../../../domain/booking/bookingConditions';
import type {Booking} from '../../../../domain/schemas/booking';
import type {Receipt} from '../../../../domain/schemas/receipt';
import {Button} from '../../../components/controls/Button';
import {ListRow} from '../../../components/controls/ListRow';
import {Banner} from '../../../components/feedback/Banner';
import {Text} from '../../../components/layout/Text';
import {useLocale} from '../../../components/useLocale';
import type {InviteResponse} from '../../../hooks/bookings/useInviteResponse';
import {useFleet} from '../../../hooks/map/useFleet';
import {useTabNavigation} from '../../../hooks/useAppNavigation';
import {ScreenName} from '../../../routes/screenName';
import {GetHelpButton} from '../../history/GetHelpButton';
import {BookingCaveats} from '../BookingCaveats';
import {BookingSummary} from '../BookingSummary';
import {getBookingBadge} from '../getBookingBadge';
import {BookingStatusBanner} from './BookingStatusBanner';
import {CancelBookingButton} from './CancelBookingButton';
import {PaymentSection} from './PaymentSection';
import {RidersSection} from './RidersSection';

interface BookingDetailsProps {
  booking: Booking;
  /** Undefined while it loads. */
  receipt: Receipt | null | undefined;
  inviteResponse: InviteResponse;
  userId: string;
  nowMs: number;
}

export function BookingDetails({
  booking,
  receipt,
  inviteResponse,
  userId,
  nowMs,
}: BookingDetailsProps) {
  const locale = useLocale();
  const {t} = locale;
  const openTab = useTabNavigation();
  const {fleetId, bikeType} = booking;
  const isOrganizer = booking.organizerId === userId;
  const isMember = isBookingMember(booking, userId);
  const isOpen = !getInviteBlocker(booking, nowMs);
  const {fleet} = useFleet(isOpen ? fleetId : null);
  const isRefundDue =
    isOrganizer &&
    booking.hasFailedUnlock &&
    getCancellationRule(booking, nowMs) === 'allowed';
  const hasDeadline =
    booking.state === 'confirmed' &&
    (booking.payMode === 'prepaid'
      ? isOrganizer && !isRefundDue
      : !booking.isPaid);

  return (
    <>
      {isMember && (
        <BookingStatusBanner
          booking={booking}
          receipt={receipt}
          nowMs={nowMs}
        />
      )}
      {isRefundDue && (
        <Banner
          tone="warning"
          title={t('booking.detail.failedUnlockTitle')}
          message={t('booking.detail.failedUnlockMessage')}
        />
      )}
      <BookingSummary
        terms={booking}
        badge={getBookingBadge(locale, booking, userId, nowMs)}
        organizerName={isOrganizer ? undefined : booking.organizerName}>
        {isOpen && (
          <BookingCaveats
            terms={applyFleetConditions(booking, fleet)}
            createdAt={hasDeadline ? booking.createdAt : null}
            nowMs={nowMs}
          />
        )}
      </BookingSummary>
      {isOpen && (
        <ListRow
          icon={MapPin}
          title={formatPickupInstruction(locale, booking)}
          onPress={() =>
            openTab(ScreenName.Map, {filter: {fleetId, bikeType}})
          }>
          <Text variant="bodyStrong" color="primary">
            {t('booking.detail.seeOnMap')}
          </Text>
        </ListRow>
      )}
      {isOrganizer && booking.quantity > 1 && (
        <RidersSection booking={booking} nowMs={nowMs} />
      )}
      {isOrganizer && receipt !== undefined && (
        <>
          <PaymentSection booking={booking} receipt={receipt} nowMs={nowMs} />
          <CancelBookingButton
            booking={booking}
            receipt={receipt}
            nowMs={nowMs}
          />
        </>
      )}
      {!isOrganizer && isOpen && (
        <Text color="textSecondary">{t('booking.detail.organizerPays')}</Text>
      )}
      {!isOrganizer && isOpen && isMember && (
        <Button
          variant="destructive"
          label={t('booking.invite.declineInvite')}
          isDisabled={!inviteResponse.isReady}
          onPress={inviteResponse.promptDecline}
        />
      )}
      {isMember && <GetHelpButton bookingId={booking.id} />}
    </>
  );
}
