import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import {StyleSheet, TextInput, View} from 'react-native';
import {messageFormSchema} from '../../../domain/callables/support';
import type {Ticket} from '../../../domain/schemas/ticket';
import {IconButton} from '../../components/controls/IconButton';
import {FieldError} from '../../components/forms/FieldError';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {colors, radii, sizes, spacing, typography} from '../../constants/theme';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useCallableSubmit} from '../../hooks/useSubmit';
import {
  messageDraftChanged,
  selectMessageDraft,
} from '../../redux/features/support/messageDraftsSlice';

const MAX_INPUT_HEIGHT = 120;
const INPUT_PADDING = (sizes.touchTarget - typography.body.lineHeight) / 2;

interface MessageComposerProps {
  ticket: Ticket;
}

/** The text is stored for each ticket, so leaving the thread loses nothing. */
export function MessageComposer({ticket}: MessageComposerProps) {
  const {t} = useLocale();
  const ticketId = ticket.id;
  const dispatch = useAppDispatch();
  const body = useAppSelector(state => selectMessageDraft(state, ticketId));
  const {data: message, error} = messageFormSchema.safeParse({body});
  const submission = useCallableSubmit('addTicketMessage', {
    storageKey: `addTicketMessage/${ticketId}`,
    // Keeps what the rider typed while the request was in flight.
    onSuccess: (_result, draft) =>
      changeBody(body.replace(draft.body, '').trimStart()),
  });
  const canSend = message !== undefined && !submission.isPending;
  const inputError = body.trim() && error?.issues[0]?.message;

  function changeBody(newBody: string): void {
    dispatch(messageDraftChanged({ticketId, body: newBody}));
    if (newBody === '' && submission.failure) {
      submission.reset();
    }
  }

  return (
    <>
      {ticket.state === 'closed' && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('support.thread.closedHint')}
        </Text>
      )}
      <FieldError message={inputError || submission.errorMessage} />
      <View style={styles.composer}>
        <TextInput
          multiline
          aria-label={t('support.thread.messageLabel')}
          placeholder={t('support.thread.messagePlaceholder')}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance="dark"
          value={body}
          onChangeText={changeBody}
          style={styles.input}
        />
        <IconButton
          variant={canSend ? 'primary' : 'filled'}
          icon={SendHorizontal}
          label={t('support.thread.send')}
          isDisabled={!canSend}
          onPress={() => message && submission.submit({...message, ticketId})}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  composer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
  },
});
