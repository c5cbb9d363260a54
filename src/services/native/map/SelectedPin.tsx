import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {BikeType} from '../../../../domain/schemas/fleet';
import {BIKE_TYPE_ICONS} from '../../../components/illustrations/BikeTypeIcon';
import {colors} from '../../../constants/theme';

const WIDTH = 64;
const HEIGHT = 76;
const OUTLINE_PATH = 'M32 74 19 57.9A29 29 0 1 1 45 57.9Z';

interface SelectedPinProps {
  bikeType: BikeType;
}

export function SelectedPin({bikeType}: SelectedPinProps) {
  const Icon = BIKE_TYPE_ICONS[bikeType];
  return (
    <View collapsable={false} style={styles.pin}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d={OUTLINE_PATH}
          fill={colors.panel}
          stroke={colors.onPrimary}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.icon}>
        <Icon color={colors.onPrimary} size={32} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {width: WIDTH, height: HEIGHT},
  icon: {
    position: 'absolute',
    width: WIDTH,
    height: WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
