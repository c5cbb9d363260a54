import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, colors, sizes, spacing} from '../../constants/theme';
import {Badge, type BadgeProps} from '../feedback/Badge';
import {IconDisc} from '../illustrations/IconDisc';
import {Card} from '../layout/Card';
import {Text, useIsLargeText} from '../layout/Text';
import type {IconComponent} from '../types';

interface ListRowProps {
  icon?: IconComponent;
  iconColor?: ColorName;
  title: string;
  subtitle?: string | null;
  value?: string;
  valueColor?: ColorName;
  badge?: BadgeProps | null;
  /** Replaces the chevron. A control here is reachable only if the row has no `onPress`. */
  trailing?: ReactNode;
  /** Rendered below the subtitle. */
  children?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  icon,
  iconColor,
  title,
  subtitle,
  value,
  valueColor,
  badge,
  trailing,
  children,
  onPress,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const hasChevron = onPress !== undefined && !value && !trailing;

  return (
    <Card onPress={onPress} style={styles.row}>
      {icon && !isLargeText && <IconDisc icon={icon} color={iconColor} />}
      <View style={styles.fill}>
        <View style={!isLargeText && styles.titleLine}>
          <Text variant="rowTitle" style={!isLargeText && styles.fill}>
            {title}
          </Text>
          {value ? (
            <Text variant="rowTitle" color={valueColor}>
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
        {children}
        {badge && (
          <View style={styles.badge}>
            <Badge {...badge} />
          </View>
        )}
      </View>
      {trailing}
      {hasChevron && <ChevronRight color={colors.primary} size={sizes.icon} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', padding: spacing.md},
  fill: {flex: 1, minWidth: 0},
  titleLine: {flexDirection: 'row', gap: spacing.sm},
  badge: {marginTop: spacing.xs},
});
