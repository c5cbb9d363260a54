import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {colors} from '../../constants/theme';

const SCRIM_HEIGHT = 150;

/** Fades the pins beneath the status bar and the filters, so that both stay legible. */
export function MapScrim() {
  const insets = useSafeAreaInsets();

  return (
    <View
      aria-hidden
      style={[styles.scrim, {height: insets.top + SCRIM_HEIGHT}]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="mapScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={1} />
            <Stop
              offset="0.6"
              stopColor={colors.background}
              stopOpacity={0.8}
            />
            <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#mapScrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
