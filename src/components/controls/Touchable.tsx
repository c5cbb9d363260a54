import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {opacities, sizes} from '../../constants/theme';
import {useBlockTaps} from '../layout/TapBlocker';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** True for a control that stays in position and is tapped in quick succession. The default for every role but button. */
  isRepeatable?: boolean;
  onPress(): void;
}

/** Base of every control: the button role, the minimum touch target and the pressed state. */
export function Touchable({
  role = 'button',
  isRepeatable = role !== 'button',
  style,
  onPress,
  ...pressableProps
}: TouchableProps) {
  const blockTaps = useBlockTaps();

  function handlePress(event?: GestureResponderEvent) {
    if (!isRepeatable) {
      blockTaps(event?.nativeEvent);
    }
    onPress();
  }

  return (
    <Pressable
      role={role}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget},
  pressed: {opacity: opacities.pressed},
});
