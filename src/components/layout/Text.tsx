import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  useWindowDimensions,
} from 'react-native';
import {
  type ColorName,
  colors,
  type TextVariant,
  typography,
} from '../../constants/theme';

// At 200%, a single word in these variants is wider than a 320-point screen.
const MAX_FONT_SIZE_MULTIPLIERS: Partial<Record<TextVariant, number>> = {
  title: 1.6,
  largeTitle: 1.4,
  timer: 1.15,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIERS[variant]}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}

const MIN_WIDTH_FOR_ICON = 360;

/** False when an `IconDisc` before a title and its subtitle would wrap them. */
export function useHasRoomForIcon(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH_FOR_ICON;
}

/** The screen width that a label and its value need, at the default text size. */
const MIN_SIDE_BY_SIDE_WIDTH = 260;

/** True when the system text size leaves no room for a value beside its label. */
export function useIsLargeText(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
