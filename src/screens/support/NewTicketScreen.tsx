import Paperclip from 'lucide-react-native/icons/paperclip';
import {ticketFormSchema} from '../../../domain/callables/support';
import {Banner} from '../../components/feedback/Banner';
import {FormTextField} from '../../components/forms/FormTextField';
import {SubmitFooter} from '../../components/forms/SubmitFooter';
import {Screen} from '../../components/layout/Screen';
import {useAppNavigation, useRouteParams} from '../../hooks/useAppNavigation';
import {useAppDispatch} from '../../hooks/useStore';
import {useSubmitForm} from '../../hooks/useSubmitForm';
import {messageDraftChanged} from '../../redux/features/support/messageDraftsSlice';
import {ScreenName} from '../../routes/screenName';

const RIDE_TEXTS = {
  subject: 'Help with a ride',
  message: 'Your ride’s details are attached.',
};
const BOOKING_TEXTS = {
  subject: 'Help with a booking',
  message: 'Your booking’s details are attached.',
};

export function NewTicketScreen() {
  const {rideId, bookingId, subject} =
    useRouteParams<ScreenName.NewTicket>() ?? {};
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const attachment = rideId ? RIDE_TEXTS : bookingId ? BOOKING_TEXTS : null;
  const form = useSubmitForm(ticketFormSchema, {
    defaultValues: {subject: subject ?? attachment?.subject ?? '', body: ''},
    storageKey: `createTicket/${rideId ?? bookingId ?? ''}`,
    guardedFields: ['subject', 'body'],
    sendRequest: (draft, callServer) =>
      callServer('createTicket', {...draft, rideId, bookingId}),
    onSuccess({ticketId}, draft) {
      // What the rider typed while the request was in flight moves to the thread's composer.
      const body = form.getValues('body').replace(draft.body, '').trim();
      dispatch(messageDraftChanged({ticketId, body}));
      navigation.replace(ScreenName.TicketThread, {ticketId});
    },
  });

  return (
    <Screen
      title="New ticket"
      footer={<SubmitFooter {...form.footerProps} label="Send ticket" />}>
      {attachment && <Banner icon={Paperclip} message={attachment.message} />}
      <FormTextField
        control={form.control}
        name="subject"
        label="Subject"
        placeholder="What’s it about?"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormTextField
        control={form.control}
        name="body"
        label="How can we help?"
        hint="We reply here and by email. Never send your card number."
        multiline
      />
    </Screen>
  );
}
