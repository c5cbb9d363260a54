import {Button} from '../../../components/controls/Button';
import {Sheet} from '../../../components/layout/Sheet';
import {useInviteForm} from '../../../hooks/bookings/useInviteForm';
import {RiderEmailsField} from '../RiderEmailsField';

interface InviteSheetProps {
  isVisible: boolean;
  bookingId: string;
  freeBikeCount: number;
  onClose(): void;
}

export function InviteSheet({
  isVisible,
  bookingId,
  freeBikeCount,
  onClose,
}: InviteSheetProps) {
  const {control, sendInvites} = useInviteForm(
    bookingId,
    freeBikeCount,
    onClose,
  );

  return (
    <Sheet
      isVisible={isVisible}
      title="Add riders"
      footer={<Button label="Send invites" onPress={sendInvites} />}
      onClose={onClose}>
      <RiderEmailsField control={control} name="riderEmails" />
    </Sheet>
  );
}
