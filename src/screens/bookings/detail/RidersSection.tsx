import {useState} from 'react';
import {getInviteBlocker} from '../../../../domain/booking/booking';
import {formatCount} from '../../../../domain/localization/format';
import type {Booking, BookingRider} from '../../../../domain/schemas/booking';
import {Dialog} from '../../../components/feedback/Dialog';
import {SectionTitle} from '../../../components/layout/SectionTitle';
import {Text} from '../../../components/layout/Text';
import {useBookingRiders} from '../../../hooks/bookings/useBookingRiders';
import {InviteSheet} from './InviteSheet';
import {RiderRow} from './RiderRow';

interface RidersSectionProps {
  booking: Booking;
  nowMs: number;
}

export function RidersSection({booking, nowMs}: RidersSectionProps) {
  const {riders, freeBikeCount, resendInvite, removeRider} =
    useBookingRiders(booking);
  const [visibleModal, setVisibleModal] = useState<'invite' | 'removal' | null>(
    null,
  );
  const [riderToRemove, setRiderToRemove] = useState<BookingRider | null>(null);
  const isEditable = !getInviteBlocker(booking, nowMs);
  const canInvite = isEditable && freeBikeCount > 0;

  function promptRemoval(rider: BookingRider) {
    setRiderToRemove(rider);
    setVisibleModal('removal');
  }

  function closeModal() {
    setVisibleModal(null);
  }

  if (!canInvite && riders.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title="Riders"
        action={
          canInvite
            ? {label: 'Add riders', onPress: () => setVisibleModal('invite')}
            : undefined
        }
      />
      {riders.map(rider => (
        <RiderRow
          key={rider.id}
          rider={rider}
          isEditable={isEditable}
          onResend={() => resendInvite(rider)}
          onRemove={() => promptRemoval(rider)}
        />
      ))}
      {canInvite && (
        <Text color="textSecondary">
          One bike is yours. There is room for{' '}
          {formatCount(freeBikeCount, 'more rider')}.
        </Text>
      )}
      <InviteSheet
        isVisible={visibleModal === 'invite'}
        bookingId={booking.id}
        freeBikeCount={freeBikeCount}
        onClose={closeModal}
      />
      {riderToRemove && (
        <Dialog
          isVisible={visibleModal === 'removal'}
          isDestructive
          title="Remove this rider?"
          message={`${riderToRemove.email} won’t be able to unlock a bike. The bike stays booked, so you can invite someone else.`}
          confirmLabel="Remove rider"
          onConfirm={() => removeRider(riderToRemove).then(closeModal)}
          onCancel={closeModal}
        />
      )}
    </>
  );
}
