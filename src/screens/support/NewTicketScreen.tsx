import Paperclip from 'lucide-react-native/icons/paperclip';
import {Banner} from '../../components/feedback/Banner';
import {FormTextField} from '../../components/forms/FormTextField';
import {SubmitFooter} from '../../components/forms/SubmitFooter';
import {Screen} from '../../components/layout/Screen';
import {useTicketForm} from '../../hooks/support/useTicketForm';

export function NewTicketScreen() {
  const {control, attachmentMessage, submission, focusBody, submitForm} =
    useTicketForm();

  return (
    <Screen
      title="New ticket"
      footer={
        <SubmitFooter
          submission={submission}
          label="Send ticket"
          onPress={submitForm}
        />
      }>
      {attachmentMessage && (
        <Banner icon={Paperclip} message={attachmentMessage} />
      )}
      <FormTextField
        control={control}
        name="subject"
        label="Subject"
        placeholder="What’s it about?"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={focusBody}
      />
      <FormTextField
        control={control}
        name="body"
        label="How can we help?"
        hint="We reply here and by email. Never send your card number."
        multiline
      />
    </Screen>
  );
}
