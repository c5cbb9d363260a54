import {createInviteFormSchema} from '../../../../domain/booking/bookingForms';
import {SubmitFooter} from '../../../components/forms/SubmitFooter';
import {Sheet} from '../../../components/layout/Sheet';
import {useLocale} from '../../../components/useLocale';
import {useSubmitForm} from '../../../hooks/useSubmitForm';
import {useUser} from '../../../hooks/useUser';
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
  const {t} = useLocale();
  const form = useSubmitForm(createInviteFormSchema(useUser().email, roster), {
    defaultValues: {riderEmails: ''},
    async sendRequest({riderEmails}, callServer): Promise<void> {
      for (const [index, email] of riderEmails.entries()) {
        // After a failure, the field keeps the addresses that have not been invited.
        form.reset({riderEmails: riderEmails.slice(index).join(', ')});
        await callServer('inviteRider', {bookingId, email});
      }
      form.reset({riderEmails: ''});
    },
    onSuccess: onClose,
  });

  function closeSheet() {
    form.submission.reset();
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('booking.riders.add')}
      footer={
        <SubmitFooter
          {...form.footerProps}
          label={t('booking.riders.sendInvites')}
        />
      }
      onClose={closeSheet}>
      <RiderEmailsField control={form.control} name="riderEmails" />
    </Sheet>
  );
}
