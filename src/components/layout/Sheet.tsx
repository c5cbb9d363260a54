import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, spacing} from '../../constants/theme';
import {IconButton} from '../controls/IconButton';
import {useLocale} from '../useLocale';
import {ModalContainer} from './ModalContainer';
import {useIsRequestPending} from './PendingRequests';
import {Text, useIsLargeText} from './Text';

interface SheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** Rendered before the title, such as an `IconDisc`. */
  leading?: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  backdropOpacity?: number;
  maxHeight?: number;
  children?: ReactNode;
  onClose(): void;
  /** Called after the closing animation. iOS cannot present another modal or the camera before then. */
  onHidden?(): void;
  onHeightChange?(height: number): void;
}

export function Sheet({
  isVisible,
  title,
  subtitle,
  leading,
  footer,
  backdropOpacity,
  maxHeight,
  children,
  onClose,
  onHidden,
  onHeightChange,
}: SheetProps) {
  const {t} = useLocale();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isRequestPending = useIsRequestPending();

  return (
    <ModalContainer
      isVisible={isVisible}
      position="bottom"
      backdropOpacity={backdropOpacity}
      onClose={onClose}
      onHidden={onHidden}>
      <View
        onLayout={({nativeEvent}) =>
          onHeightChange?.(nativeEvent.layout.height)
        }
        style={[
          styles.sheet,
          {maxHeight, paddingBottom: insets.bottom + spacing.md},
        ]}>
        <View style={styles.header}>
          {!isLargeText && leading}
          <View style={styles.titles}>
            <Text role="heading" variant="heading" maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            {subtitle ? (
              <Text color="textSecondary" maxFontSizeMultiplier={1.4}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton
            icon={X}
            label={t('common.action.close')}
            color="textSecondary"
            isDisabled={isRequestPending}
            onPress={onClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </ModalContainer>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surfaceSunken,
    // `mapColors.ground` is almost the same colour as the sheet.
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingTop: spacing.md,
    paddingLeft: spacing.gutter,
  },
  titles: {flex: 1},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
});
