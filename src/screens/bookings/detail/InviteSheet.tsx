import {SubmitFooter} from '../../../components/forms/SubmitFooter';
import {Sheet} from '../../../components/layout/Sheet';
import {useInviteForm} from '../../../hooks/bookings/useInviteForm';
import {RiderEmailsField} from '../RiderEmailsField';

interface InviteSheetProps {
  isVisible: boolean;
  bookingId: string;
  invitedEmails: string[];
  freeBikeCount: number;
  onClose(): void;
}

export function InviteSheet({
  isVisible,
  bookingId,
  onClose,
  ...roster
}: InviteSheetProps) {
  const {control, submission, sendInvites} = useInviteForm(
    bookingId,
    roster,
    onClose,
  );

  function closeSheet() {
    submission.reset();
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Add riders"
      footer={
        <SubmitFooter
          submission={submission}
          label="Send invites"
          onPress={sendInvites}
        />
      }
      onClose={closeSheet}>
      <RiderEmailsField control={control} name="riderEmails" />
    </Sheet>
  );
}
