import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {opacities, sizes} from '../../constants/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** Base of every control: the button role, the minimum touch target and the pressed state. */
export function Touchable({style, onPress, ...pressableProps}: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
      onPress={() => onPress()}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget},
  pressed: {opacity: opacities.pressed},
});
