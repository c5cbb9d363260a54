import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../constants/theme';
import {IconButton} from '../controls/IconButton';
import {useLocale} from '../useLocale';
import {useIsRequestPending} from './PendingRequests';
import {Text} from './Text';

interface HeaderProps {
  title: string;
  right?: ReactNode;
  onBack?(): void;
}

export function Header({title, right, onBack}: HeaderProps) {
  const {t} = useLocale();
  const isRequestPending = useIsRequestPending();

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            label={t('common.action.back')}
            isDisabled={isRequestPending}
            onPress={onBack}
          />
        )}
      </View>
      {title !== '' && (
        <Text
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  side: {flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget},
  right: {alignItems: 'flex-end'},
  title: {flexShrink: 1},
});
