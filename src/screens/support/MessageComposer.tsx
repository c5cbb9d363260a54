import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import {StyleSheet, TextInput, View} from 'react-native';
import type {Ticket} from '../../../domain/schemas/ticket';
import {IconButton} from '../../components/controls/IconButton';
import {FieldError} from '../../components/forms/FieldError';
import {Text} from '../../components/layout/Text';
import {colors, radii, sizes, spacing, typography} from '../../constants/theme';
import {useMessageForm} from '../../hooks/support/useMessageForm';

const MAX_INPUT_HEIGHT = 120;
const INPUT_PADDING = (sizes.touchTarget - typography.body.lineHeight) / 2;

interface MessageComposerProps {
  ticket: Ticket;
}

export function MessageComposer({ticket}: MessageComposerProps) {
  const {body, canSend, errorMessage, changeBody, sendMessage} = useMessageForm(
    ticket.id,
  );

  return (
    <>
      {ticket.state === 'closed' && (
        <Text variant="caption" color="textSecondary" align="center">
          Closed. A new message reopens it.
        </Text>
      )}
      <FieldError message={errorMessage} />
      <View style={styles.composer}>
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Write a message"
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
          label="Send message"
          isDisabled={!canSend}
          onPress={sendMessage}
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
