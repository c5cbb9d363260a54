import Paperclip from 'lucide-react-native/icons/paperclip';
import {ticketFormSchema} from '../../../domain/callables/support';
import {Banner} from '../../components/feedback/Banner';
import {FormTextField} from '../../components/forms/FormTextField';
import {SubmitFooter} from '../../components/forms/SubmitFooter';
import {Screen} from '../../components/layout/Screen';
import {useLocale} from '../../components/useLocale';
import {useAppNavigation, useRouteParams} from '../../hooks/useAppNavigation';
import {useAppDispatch} from '../../hooks/useStore';
import {useSubmitForm} from '../../hooks/useSubmitForm';
import {messageDraftChanged} from '../../redux/features/support/messageDraftsSlice';
import {ScreenName} from '../../routes/screenName';

export function NewTicketScreen() {
  const {t} = useLocale();
  const {rideId, bookingId, subject} =
    useRouteParams<ScreenName.NewTicket>() ?? {};
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const attachmentKind = rideId ? 'ride' : bookingId ? 'booking' : null;
  const defaultSubject = attachmentKind
    ? t(`support.newTicket.${attachmentKind}.subject`)
    : '';
  const form = useSubmitForm(ticketFormSchema, {
    defaultValues: {subject: subject ?? defaultSubject, body: ''},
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
      title={t('support.newTicket.title')}
      footer={
        <SubmitFooter
          {...form.footerProps}
          label={t('support.newTicket.submit')}
        />
      }>
      {attachmentKind && (
        <Banner
          icon={Paperclip}
          message={t(`support.newTicket.${attachmentKind}.attached`)}
        />
      )}
      <FormTextField
        control={form.control}
        name="subject"
        label={t('support.newTicket.subjectLabel')}
        placeholder={t('support.newTicket.subjectPlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormTextField
        control={form.control}
        name="body"
        label={t('support.newTicket.bodyLabel')}
        hint={t('support.newTicket.bodyHint')}
        multiline
      />
    </Screen>
  );
}
