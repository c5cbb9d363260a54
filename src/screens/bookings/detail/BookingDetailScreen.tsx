import {
  getInviteBlocker,
  getUnlockBlocker,
  isBookingMember,
} from '../../../../domain/booking/booking';
import {AsyncContent} from '../../../components/feedback/AsyncContent';
import {Dialog} from '../../../components/feedback/Dialog';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Screen} from '../../../components/layout/Screen';
import {useLocale} from '../../../components/useLocale';
import {useBookingDetail} from '../../../hooks/bookings/useBookingDetail';
import {BookingDetails} from './BookingDetails';
import {InviteButtons} from './InviteButtons';
import {UnlockButtons} from './UnlockButtons';

export function BookingDetailScreen() {
  const {t} = useLocale();
  const {booking, status, retry, ...detail} = useBookingDetail();
  const {inviteResponse, userId, nowMs} = detail;
  const footer =
    booking &&
    (isBookingMember(booking, userId)
      ? !getUnlockBlocker(booking, nowMs) && <UnlockButtons booking={booking} />
      : !getInviteBlocker(booking, nowMs) && (
          <InviteButtons response={inviteResponse} />
        ));

  return (
    <Screen title={t('booking.detail.title')} footer={footer}>
      <AsyncContent
        status={status}
        hasContent={booking !== undefined}
        onRetry={retry}>
        {booking ? (
          <BookingDetails booking={booking} {...detail} />
        ) : (
          <EmptyState
            illustration="calendar"
            title={t('booking.detail.unavailableTitle')}
            message={t('booking.detail.unavailableMessage')}
          />
        )}
      </AsyncContent>
      <Dialog
        {...inviteResponse.declinePrompt}
        isDestructive
        title={t('booking.invite.declinePrompt.title')}
        message={t('booking.invite.declinePrompt.message')}
        confirmLabel={t('booking.invite.declinePrompt.confirm')}
        cancelLabel={t('booking.invite.declinePrompt.keep')}
      />
    </Screen>
  );
}
