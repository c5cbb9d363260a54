import Bike from 'lucide-react-native/icons/bike';
import Gauge from 'lucide-react-native/icons/gauge';
import {StyleSheet, Text, View} from 'react-native';
import type {ZoneKind} from '../../../../domain/schemas/fleet';
import {colors, radii, sizes, typography} from '../../../constants/theme';

const SIGN_SIZE = 32;
const GLYPH_SIZE = 18;

interface ZoneSignProps {
  zoneKind: ZoneKind;
  speedLimitKph: number | null;
}

/** A road sign: a crossed-out P, a crossed-out bicycle or a speed limit. */
export function ZoneSign(props: ZoneSignProps) {
  return (
    <View collapsable={false} style={styles.target}>
      <View style={styles.sign}>
        <SignGlyph {...props} />
        {props.zoneKind !== 'slow' && <View style={styles.slash} />}
      </View>
    </View>
  );
}

function SignGlyph({zoneKind, speedLimitKph}: ZoneSignProps) {
  if (zoneKind === 'no_riding') {
    return <Bike color={colors.panelText} size={GLYPH_SIZE} />;
  }
  if (zoneKind === 'no_parking') {
    return (
      <Text allowFontScaling={false} style={styles.letter}>
        P
      </Text>
    );
  }
  return speedLimitKph === null ? (
    <Gauge color={colors.panelText} size={GLYPH_SIZE} />
  ) : (
    <Text allowFontScaling={false} style={styles.speed}>
      {Math.round(speedLimitKph)}
    </Text>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sign: {
    width: SIGN_SIZE,
    height: SIGN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.panelError,
    backgroundColor: colors.panel,
  },
  slash: {
    position: 'absolute',
    width: SIGN_SIZE - 4,
    height: 2,
    backgroundColor: colors.panelError,
    transform: [{rotate: '-45deg'}],
  },
  letter: {...typography.heading, color: colors.panelText},
  speed: {...typography.heading, fontSize: 14, color: colors.panelText},
});
