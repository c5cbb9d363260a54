import X from 'lucide-react-native/icons/x';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {colors, radii, sizes, spacing} from '../../constants/theme';
import {Button, type ButtonAction} from '../controls/Button';
import {IconButton} from '../controls/IconButton';
import {Text, useIsLargeText} from '../layout/Text';
import {type IconComponent, type Tone, TONE_ICONS} from '../types';
import {useLocale} from '../useLocale';
import {useAnnouncement} from './useAnnouncement';

// A longer label would leave too little width for the message on a 320-point screen.
const MAX_INLINE_ACTION_LENGTH = 9;

interface BannerProps {
  tone?: Tone;
  icon?: IconComponent;
  title?: string;
  message: string;
  /** Whether a screen reader speaks `message` when it appears. Errors are by default. */
  isAnnounced?: boolean;
  action?: ButtonAction;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
  onDismiss?(): void;
}

export function Banner({
  tone = 'info',
  icon: Icon = TONE_ICONS[tone],
  title,
  message,
  isAnnounced = tone === 'error',
  action,
  maxFontSizeMultiplier,
  style,
  onDismiss,
}: BannerProps) {
  const {t} = useLocale();
  const isLargeText = useIsLargeText();
  const isActionInline =
    action !== undefined &&
    action.label.length <= MAX_INLINE_ACTION_LENGTH &&
    !isLargeText &&
    !title &&
    !onDismiss;
  useAnnouncement(isAnnounced ? message : null);

  return (
    <View
      style={[
        styles.banner,
        {backgroundColor: colors[`${tone}Surface`], borderColor: colors[tone]},
        style,
      ]}>
      <View style={styles.row}>
        <View
          accessible
          role={isAnnounced ? 'alert' : 'status'}
          style={styles.content}>
          <Icon color={colors[tone]} size={sizes.icon} />
          <View style={styles.text}>
            {title ? (
              <Text
                variant="bodyStrong"
                color={tone}
                maxFontSizeMultiplier={maxFontSizeMultiplier}>
                {title}
              </Text>
            ) : null}
            <Text maxFontSizeMultiplier={maxFontSizeMultiplier}>{message}</Text>
          </View>
        </View>
        {isActionInline && <Button variant="link" {...action} />}
        {onDismiss && (
          <IconButton
            icon={X}
            label={t('common.action.dismiss')}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </View>
      {action && !isActionInline && (
        <Button variant="link" style={styles.stackedAction} {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: {flex: 1},
  dismiss: {alignSelf: 'flex-start', marginHorizontal: -spacing.sm},
  stackedAction: {
    alignSelf: 'flex-start',
    marginTop: -spacing.sm,
    marginLeft: sizes.icon + spacing.sm,
  },
});
