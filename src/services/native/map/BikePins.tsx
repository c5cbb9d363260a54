import {StyleSheet, Text, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {BikeType} from '../../../../domain/schemas/fleet';
import {BIKE_TYPE_ICONS} from '../../../components/illustrations/BikeTypeIcon';
import {useLocale} from '../../../components/useLocale';
import {colors, spacing, typography} from '../../../constants/theme';

const SELECTED_SHAPE = {
  width: 64,
  height: 76,
  path: 'M32 74 19 57.9A29 29 0 1 1 45 57.9Z',
};
const OWN_SHAPE = {
  width: 164,
  height: 68,
  path: 'M82 66 71 54H28A26 26 0 0 1 28 2H136A26 26 0 0 1 136 54H93Z',
};

interface SelectedPinProps {
  bikeType: BikeType;
}

interface OwnBikePinProps extends SelectedPinProps {
  distanceLabel: string | null;
}

export function SelectedPin({bikeType}: SelectedPinProps) {
  const Icon = BIKE_TYPE_ICONS[bikeType];
  return (
    <View collapsable={false} style={styles.selectedPin}>
      <PinShape {...SELECTED_SHAPE} />
      <View style={styles.selectedContent}>
        <Icon color={colors.panelText} size={32} />
      </View>
    </View>
  );
}

export function OwnBikePin({bikeType, distanceLabel}: OwnBikePinProps) {
  const {t} = useLocale();
  const Icon = BIKE_TYPE_ICONS[bikeType];
  return (
    <View collapsable={false} style={styles.ownPin}>
      <PinShape {...OWN_SHAPE} />
      <View style={styles.ownContent}>
        <View style={styles.ownDisc}>
          <Icon color={colors.onPrimary} size={22} />
        </View>
        <View style={styles.ownText}>
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.ownTitle}>
            {t('map.marker.ownBike')}
          </Text>
          {distanceLabel !== null && (
            <Text
              allowFontScaling={false}
              numberOfLines={1}
              style={styles.ownDistance}>
              {distanceLabel}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

function PinShape({width, height, path}: typeof SELECTED_SHAPE) {
  return (
    <Svg width={width} height={height}>
      <Path
        d={path}
        fill={colors.panel}
        stroke={colors.panelText}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  selectedPin: {width: SELECTED_SHAPE.width, height: SELECTED_SHAPE.height},
  selectedContent: {
    position: 'absolute',
    width: SELECTED_SHAPE.width,
    height: SELECTED_SHAPE.width,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ownPin: {width: OWN_SHAPE.width, height: OWN_SHAPE.height},
  ownContent: {
    position: 'absolute',
    top: 8,
    left: 8,
    right: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  ownDisc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    backgroundColor: colors.primary,
  },
  ownText: {flex: 1},
  ownTitle: {
    ...typography.heading,
    fontSize: 14,
    lineHeight: 19,
    color: colors.panelText,
  },
  ownDistance: {...typography.body, lineHeight: 19, color: colors.panelText},
});
