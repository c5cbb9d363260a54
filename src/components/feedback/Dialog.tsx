import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, spacing} from '../../constants/theme';
import {Button} from '../controls/Button';
import {IconDisc} from '../illustrations/IconDisc';
import {ModalContainer} from '../layout/ModalContainer';
import {useIsRequestPending} from '../layout/PendingRequests';
import {Text} from '../layout/Text';
import {type IconComponent, TONE_ICONS} from '../types';
import {useLocale} from '../useLocale';
import {useAnnouncement} from './useAnnouncement';

interface DialogProps {
  isVisible: boolean;
  icon?: IconComponent;
  title: string;
  message?: string;
  error?: string | null;
  confirmLabel: string;
  /** null hides the cancel button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  /** Replaces `cancelLabel`, which could promise an effect that it no longer has. */
  isOutcomeUnknown?: boolean;
  /** Rendered on white: use the `panel` text colours. */
  children?: ReactNode;
  onConfirm(): unknown;
  onCancel(): void;
  /** Called after the closing animation. */
  onHidden?(): void;
}

export function Dialog({
  isVisible,
  isDestructive = false,
  isOutcomeUnknown = false,
  icon = TONE_ICONS[isDestructive ? 'warning' : 'info'],
  title,
  message,
  error,
  confirmLabel,
  cancelLabel,
  children,
  onConfirm,
  onCancel,
  onHidden,
}: DialogProps) {
  const {t} = useLocale();
  const insets = useSafeAreaInsets();
  const isRequestPending = useIsRequestPending();
  useAnnouncement(isVisible ? error : null);

  return (
    <ModalContainer
      isVisible={isVisible}
      position="center"
      onClose={onCancel}
      onHidden={onHidden}>
      <View style={[styles.dialog, {marginBottom: insets.bottom + spacing.sm}]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}>
          <View style={styles.summary}>
            <IconDisc
              icon={icon}
              size={64}
              color={isDestructive ? 'panelError' : 'primary'}
              backgroundColor={
                isDestructive ? 'panelErrorSurface' : 'background'
              }
            />
            <Text
              role="heading"
              variant="heading"
              color="panelText"
              align="center">
              {title}
            </Text>
            {message ? (
              <Text
                color="panelTextSecondary"
                align="center"
                style={styles.message}>
                {message}
              </Text>
            ) : null}
          </View>
          {children}
          {error ? (
            <Text
              role="alert"
              variant="bodyStrong"
              color="panelError"
              align="center">
              {error}
            </Text>
          ) : null}
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'panelDestructive' : 'primary'}
              isLoading={isRequestPending}
              onPress={onConfirm}
            />
            {cancelLabel !== null && (
              <Button
                label={
                  isOutcomeUnknown
                    ? t('common.action.close')
                    : (cancelLabel ?? t('common.action.cancel'))
                }
                variant="panelSecondary"
                isDisabled={isRequestPending}
                onPress={onCancel}
              />
            )}
          </View>
        </ScrollView>
      </View>
    </ModalContainer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: colors.panel,
  },
  content: {gap: spacing.md, padding: spacing.lg},
  summary: {alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs},
  message: {alignSelf: 'stretch'},
  buttons: {gap: spacing.sm},
});
