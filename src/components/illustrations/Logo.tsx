import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {colors, spacing} from '../../constants/theme';
import {Text} from '../layout/Text';

interface LogoProps {
  /** Height of the mark. */
  size?: number;
  hasWordmark?: boolean;
}

/** A spoked wheel in a map pin. The app icon, assets/logo.svg, has the same geometry. */
export function Logo({size = 48, hasWordmark = false}: LogoProps) {
  return (
    <View accessible role="img" aria-label="Anyspoke" style={styles.row}>
      <Svg width={size} height={size} viewBox="0 0 100 100" fill="none">
        <Path
          d="M50 98C36 86 9 68 9 43a41 41 0 0 1 82 0c0 25-27 43-41 55z"
          fill={colors.primary}
        />
        <Circle
          cx={50}
          cy={43}
          r={27}
          stroke={colors.onPrimary}
          strokeWidth={7}
        />
        <Path
          d="M76 50 24 36M69 62 31 24M57 69 43 17M43 69 57 17M31 62 69 24M24 50 76 36"
          stroke={colors.onPrimary}
          strokeWidth={2}
        />
        <Circle
          cx={50}
          cy={43}
          r={5}
          fill={colors.primary}
          stroke={colors.onPrimary}
          strokeWidth={4}
        />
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
