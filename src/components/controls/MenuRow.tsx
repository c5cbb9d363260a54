import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {colors, sizes, spacing} from '../../constants/theme';
import {Badge, type BadgeProps} from '../feedback/Badge';
import {IconDisc} from '../illustrations/IconDisc';
import {Text, useIsLargeText} from '../layout/Text';
import type {IconComponent} from '../types';
import {Touchable} from './Touchable';

interface MenuRowProps {
  icon: IconComponent;
  label: string;
  badge?: BadgeProps | null;
  isDestructive?: boolean;
  onPress(): void;
}

export function MenuRow({
  icon,
  label,
  badge,
  isDestructive = false,
  onPress,
}: MenuRowProps) {
  const isLargeText = useIsLargeText();

  return (
    <Touchable onPress={onPress} style={styles.row}>
      {!isLargeText && (
        <IconDisc
          icon={icon}
          size={40}
          color={isDestructive ? 'error' : 'panelText'}
          backgroundColor={isDestructive ? 'errorSurface' : 'panel'}
        />
      )}
      <View style={styles.labelLine}>
        <Text
          variant="rowTitle"
          color={isDestructive ? 'error' : 'text'}
          maxFontSizeMultiplier={1.75}
          style={styles.label}>
          {label}
        </Text>
        {badge && <Badge {...badge} />}
      </View>
      <ChevronRight color={colors.primary} size={sizes.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  labelLine: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: {flexShrink: 1},
});
