import Bike from 'lucide-react-native/icons/bike';
import {StyleSheet, Text, View} from 'react-native';
import {formatSpeed} from '../../../../domain/localization/format';
import type {ZoneKind} from '../../../../domain/schemas/fleet';
import {useLocale} from '../../../components/useLocale';
import {
  colors,
  mapAreaStyles,
  radii,
  sizes,
  spacing,
  typography,
} from '../../../constants/theme';

const DISC_SIZE = 32;

interface ZoneSignProps {
  zoneKind: ZoneKind;
  speedLimitKph: number | null;
}

/** A crossed-out P or bicycle. A speed limit is a plate, because a number in a disc is a cluster. */
export function ZoneSign({zoneKind, speedLimitKph}: ZoneSignProps) {
  const locale = useLocale();
  const {t} = locale;
  return (
    <View collapsable={false} style={styles.target}>
      {zoneKind === 'slow' ? (
        <View style={styles.plate}>
          <Text allowFontScaling={false} numberOfLines={1} style={styles.speed}>
            {speedLimitKph === null
              ? t('map.marker.slowZone')
              : formatSpeed(locale, speedLimitKph)}
          </Text>
        </View>
      ) : (
        <View style={styles.disc}>
          {zoneKind === 'no_riding' ? (
            <Bike color={colors.panelText} size={18} />
          ) : (
            <Text allowFontScaling={false} style={styles.letter}>
              P
            </Text>
          )}
          <View style={styles.slash} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: 68,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plate: {
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    borderWidth: 1,
    borderColor: mapAreaStyles.slow.strokeColor,
    backgroundColor: colors.background,
  },
  speed: {...typography.captionStrong, color: colors.text},
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.panelError,
    backgroundColor: colors.panel,
  },
  slash: {
    position: 'absolute',
    width: DISC_SIZE - 4,
    height: 2,
    backgroundColor: colors.panelError,
    transform: [{rotate: '-45deg'}],
  },
  letter: {...typography.heading, color: colors.panelText},
});
