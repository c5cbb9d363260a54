import {StyleSheet, View} from 'react-native';
import {type ColorName, colors, radii, sizes} from '../../constants/theme';
import type {IconComponent} from '../types';

interface IconDiscProps {
  icon: IconComponent;
  color?: ColorName;
  backgroundColor?: ColorName;
  size?: number;
}

export function IconDisc({
  icon: Icon,
  color = 'primary',
  backgroundColor = 'surfaceRaised',
  size = sizes.touchTarget,
}: IconDiscProps) {
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        {width: size, height: size, backgroundColor: colors[backgroundColor]},
      ]}>
      <Icon color={colors[color]} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
