import {StyleSheet, View} from 'react-native';
import {formatInstant} from '../../../domain/localization/format';
import type {TicketMessage} from '../../../domain/schemas/ticket';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {colors, radii, spacing} from '../../constants/theme';

interface MessageBubbleProps {
  message: TicketMessage;
}

export function MessageBubble({message}: MessageBubbleProps) {
  const locale = useLocale();
  const {t} = locale;
  const isFromUser = message.from === 'user';

  return (
    <View style={isFromUser ? styles.userMessage : styles.staffMessage}>
      <View
        style={[
          styles.bubble,
          isFromUser ? styles.userBubble : styles.staffBubble,
        ]}>
        <Text selectable color={isFromUser ? 'onPrimary' : 'text'}>
          {message.body}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {t(`support.thread.caption.${message.from}`, {
          dayTime: formatInstant(locale, message.createdAt, 'dayTime'),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  userMessage: {alignItems: 'flex-end', paddingTop: spacing.md},
  staffMessage: {alignItems: 'flex-start', paddingTop: spacing.md},
  bubble: {
    maxWidth: '85%',
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  userBubble: {borderBottomRightRadius: 0, backgroundColor: colors.primary},
  staffBubble: {borderBottomLeftRadius: 0, backgroundColor: colors.surface},
});
