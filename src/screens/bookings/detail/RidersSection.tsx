import {useState} from 'react';
import {
  getInviteBlocker,
  getMaxInviteCount,
} from '../../../../domain/booking/booking';
import type {Booking, BookingRider} from '../../../../domain/schemas/booking';
import {Dialog} from '../../../components/feedback/Dialog';
import {SectionTitle} from '../../../components/layout/SectionTitle';
import {Text} from '../../../components/layout/Text';
import {useLocale} from '../../../components/useLocale';
import {showToast} from '../../../config/toast';
import {showFailureToast} from '../../../hooks/failureMessages';
import {useListener} from '../../../hooks/useListener';
import {useCallableSubmit} from '../../../hooks/useSubmit';
import {useSubmitDialog} from '../../../hooks/useSubmitDialog';
import {useWatchRidersQuery} from '../../../redux/api/bookingsApi';
import {InviteSheet} from './InviteSheet';
import {RiderRow} from './RiderRow';

interface RidersSectionProps {
  booking: Booking;
  nowMs: number;
}

export function RidersSection({booking, nowMs}: RidersSectionProps) {
  const locale = useLocale();
  const {t} = locale;
  const bookingId = booking.id;
  const {value: riders} = useListener(
    useWatchRidersQuery({bookingId, inviteeId: null}),
  );
  const resend = useCallableSubmit('inviteRider', {
    onSuccess: (_result, {email}) =>
      showToast({
        tone: 'success',
        message: t('booking.riders.inviteSent', {email}),
      }),
    onFailure: failure => showFailureToast(locale, failure),
  });
  const removal = useSubmitDialog(
    ({id}: BookingRider, callServer) =>
      callServer('removeRider', {inviteId: id}),
    {
      onSuccess: (_result, {email}) =>
        showToast({
          tone: 'success',
          message: t('booking.riders.removed', {email}),
        }),
    },
  );
  const [isInviteSheetVisible, setIsInviteSheetVisible] = useState(false);
  if (!riders) {
    return null;
  }
  const invitedEmails = riders
    .filter(({inviteState}) => inviteState !== 'declined')
    .map(({email}) => email);
  const freeBikeCount = getMaxInviteCount(booking) - invitedEmails.length;
  const isEditable = !getInviteBlocker(booking, nowMs);
  const canInvite = isEditable && freeBikeCount > 0;

  if (!canInvite && riders.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title={t('booking.riders.title')}
        action={
          canInvite
            ? {
                label: t('booking.riders.add'),
                onPress: () => setIsInviteSheetVisible(true),
              }
            : undefined
        }
      />
      {riders.map(rider => (
        <RiderRow
          key={rider.id}
          rider={rider}
          isEditable={isEditable}
          isResending={rider.email === resend.pendingDraft?.email}
          onResend={() => resend.submit({bookingId, email: rider.email})}
          onRemove={() => removal.openDialog(rider)}
        />
      ))}
      {canInvite && (
        <Text color="textSecondary">
          {t('booking.riders.freeBikeCount', {count: freeBikeCount})}
        </Text>
      )}
      <InviteSheet
        isVisible={isInviteSheetVisible}
        bookingId={bookingId}
        invitedEmails={invitedEmails}
        freeBikeCount={freeBikeCount}
        onClose={() => setIsInviteSheetVisible(false)}
      />
      {removal.target && (
        <Dialog
          {...removal.dialogProps}
          isDestructive
          title={t('booking.riders.removal.title')}
          message={t('booking.riders.removal.message', {
            email: removal.target.email,
          })}
          confirmLabel={t('booking.riders.removal.confirm')}
        />
      )}
    </>
  );
}
