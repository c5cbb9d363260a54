import {useState} from 'react';
import {getInviteBlocker} from '../../../../domain/booking/booking';
import {formatCount} from '../../../../domain/localization/format';
import type {Booking} from '../../../../domain/schemas/booking';
import {Dialog} from '../../../components/feedback/Dialog';
import {SectionTitle} from '../../../components/layout/SectionTitle';
import {Text} from '../../../components/layout/Text';
import {
  useBookingRiders,
  useRiderRemoval,
} from '../../../hooks/bookings/useBookingRiders';
import {InviteSheet} from './InviteSheet';
import {RiderRow} from './RiderRow';

interface RidersSectionProps {
  booking: Booking;
  nowMs: number;
}

export function RidersSection({booking, nowMs}: RidersSectionProps) {
  const {riders, invitedEmails, freeBikeCount, resendingEmail, resendInvite} =
    useBookingRiders(booking);
  const removal = useRiderRemoval();
  const [isInviteSheetVisible, setIsInviteSheetVisible] = useState(false);
  const isEditable = !getInviteBlocker(booking, nowMs);
  const canInvite = isEditable && freeBikeCount > 0;

  if (!canInvite && riders.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title="Riders"
        action={
          canInvite
            ? {
                label: 'Add riders',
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
          isResending={rider.email === resendingEmail}
          onResend={() => resendInvite(rider)}
          onRemove={() => removal.promptRemoval(rider)}
        />
      ))}
      {canInvite && (
        <Text color="textSecondary">
          One bike is yours. There is room for{' '}
          {formatCount(freeBikeCount, 'more rider')}.
        </Text>
      )}
      <InviteSheet
        isVisible={isInviteSheetVisible}
        bookingId={booking.id}
        invitedEmails={invitedEmails}
        freeBikeCount={freeBikeCount}
        onClose={() => setIsInviteSheetVisible(false)}
      />
      {removal.rider && (
        <Dialog
          {...removal.prompt}
          isDestructive
          title="Remove this rider?"
          message={`${removal.rider.email} won’t be able to unlock a bike. The bike stays booked, so you can invite someone else.`}
          confirmLabel="Remove rider"
        />
      )}
    </>
  );
}
