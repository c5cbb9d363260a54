import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {colors, spacing} from '../constants/theme';
import {Text} from './Text';

interface LogoProps {
  /** Diameter of the mark. */
  size?: number;
  hasWordmark?: boolean;
}

/** A wheel whose spokes form the letter A. The app icon, assets/logo.svg, has the same geometry. */
export function Logo({size = 48, hasWordmark = false}: LogoProps) {
  return (
    <View accessible role="img" aria-label="Anyspoke" style={styles.row}>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 100 100"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round">
        <Path
          d="M50 42V9M50 42 17 26M50 42 83 26M50 42 10 58M50 42 90 58"
          stroke={colors.text}
          strokeWidth={2.5}
        />
        <Circle
          cx={50}
          cy={50}
          r={43}
          stroke={colors.primary}
          strokeWidth={9}
        />
        <Path
          d="M28 85 50 42 72 85M36 71H64"
          stroke={colors.primary}
          strokeWidth={8}
        />
        <Circle cx={50} cy={42} r={9} fill={colors.primary} />
        <Circle cx={50} cy={42} r={3.5} fill={colors.background} />
      </Svg>
      {hasWordmark && (
        <Text variant="largeTitle" allowFontScaling={false}>
          Anyspoke
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
