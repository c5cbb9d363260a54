import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/layout/Text';
import type {IconComponent} from '../../components/types';
import {type ColorName, colors, sizes, spacing} from '../../constants/theme';

interface BikeFactProps {
  icon: IconComponent;
  color?: ColorName;
  text: string;
  caption?: string;
}

export function BikeFact({
  icon: Icon,
  color = 'textSecondary',
  text,
  caption,
}: BikeFactProps) {
  return (
    <View accessible style={styles.fact}>
      <View>
        <Icon color={colors[color]} size={sizes.icon} />
      </View>
      <View style={styles.text}>
        <Text>{text}</Text>
        {caption ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {flexShrink: 1, minWidth: '40%', flexDirection: 'row', gap: spacing.xs},
  text: {flexShrink: 1},
});
