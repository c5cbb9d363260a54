import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  type ColorName,
  type TextVariant,
  typography,
} from '../../constants/theme';
import {Text} from './Text';

const DIGIT_WIDTH_EM = 0.68;
const MAX_FONT_SCALE = 1.15;

interface TimerTextProps {
  /** Formatted time, such as "12:05". */
  value: string;
  variant?: TextVariant;
  color?: ColorName;
  accessibilityLabel?: string;
}

/** Poppins has no tabular figures, so each digit gets a cell of fixed width. */
export function TimerText({
  value,
  variant = 'timer',
  color,
  accessibilityLabel = value,
}: TimerTextProps) {
  const {fontScale} = useWindowDimensions();
  const digitWidth =
    typography[variant].fontSize *
    DIGIT_WIDTH_EM *
    Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <View
      accessible
      role="timer"
      aria-label={accessibilityLabel}
      style={styles.row}>
      {[...value].map((character, index) => (
        <Text
          key={index}
          variant={variant}
          color={color}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={/\d/.test(character) && {minWidth: digitWidth}}>
          {character}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
});
