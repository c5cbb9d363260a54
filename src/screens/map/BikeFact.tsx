import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/layout/Text';
import type {IconComponent} from '../../components/types';
import {type ColorName, colors, sizes, spacing} from '../../constants/theme';

interface BikeFactProps {
  icon: IconComponent;
  color?: ColorName;
  text: string;
  /** Applies `color` to the text too. */
  isEmphasized?: boolean;
}

export function BikeFact({
  icon: Icon,
  color = 'textSecondary',
  text,
  isEmphasized = false,
}: BikeFactProps) {
  return (
    <View accessible style={styles.fact}>
      <View>
        <Icon color={colors[color]} size={sizes.icon} />
      </View>
      <Text
        variant={isEmphasized ? 'bodyStrong' : 'body'}
        color={isEmphasized ? color : 'text'}
        style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {flexShrink: 1, flexDirection: 'row', gap: spacing.xs},
  text: {flexShrink: 1},
});
