import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {colors} from '../../constants/theme';

// In points, below the status bar.
const FILTERS_HEIGHT = 150;
const MIN_HEIGHT = 15;

interface MapScrimProps {
  hasFilters: boolean;
}

/** Fades the pins beneath the status bar and the filters, so that both stay legible. */
export function MapScrim({hasFilters}: MapScrimProps) {
  const insets = useSafeAreaInsets();
  const height = insets.top + (hasFilters ? FILTERS_HEIGHT : MIN_HEIGHT);

  return (
    <View
      aria-hidden
      style={[styles.scrim, hasFilters && styles.filtersScrim, {height}]}>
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
  // Twice `COVERED_TOP_RATIO`, which FILTERS_HEIGHT does not reach on a tablet.
  filtersScrim: {minHeight: '20%'},
});
