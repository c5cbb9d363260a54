import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from '../../components/layout/Text';
import type {IconComponent} from '../../components/types';
import {
  type ColorName,
  colors,
  sizes,
  spacing,
  typography,
} from '../../constants/theme';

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
  const lineHeight =
    typography.body.lineHeight * useWindowDimensions().fontScale;

  return (
    <View accessible style={styles.fact}>
      <View style={[styles.icon, {height: lineHeight}]}>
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
  // In a wrapping row, `minWidth` aligns the facts in two columns.
  fact: {minWidth: '42%', flexShrink: 1, flexDirection: 'row', gap: spacing.xs},
  icon: {justifyContent: 'center'},
  text: {flexShrink: 1},
});
