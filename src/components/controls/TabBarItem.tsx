import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '../../constants/theme';
import {Text} from '../layout/Text';
import {Touchable} from './Touchable';

const DISC_RING_WIDTH = 4;

interface TabBarItemProps {
  label: string;
  isSelected: boolean;
  isRaised: boolean;
  renderIcon: BottomTabNavigationOptions['tabBarIcon'];
  onPress(): void;
}

export function TabBarItem({
  label,
  isSelected,
  isRaised,
  renderIcon,
  onPress,
}: TabBarItemProps) {
  const labelColor = isSelected ? 'panelText' : 'panelTextSecondary';
  const iconColor = isRaised && !isSelected ? 'primary' : labelColor;

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}>
      <View
        style={[
          styles.icon,
          isRaised ? styles.disc : styles.pill,
          isSelected && styles.selected,
        ]}>
        {renderIcon?.({
          focused: isSelected,
          color: colors[iconColor],
          size: isRaised ? 28 : 22,
        })}
      </View>
      <Text
        variant="captionStrong"
        color={labelColor}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 8,
  },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
  },
  pill: {width: 48, height: spacing.xl, marginBottom: 3},
  disc: {
    width: sizes.tabBarDisc + 2 * DISC_RING_WIDTH,
    height: sizes.tabBarDisc + 2 * DISC_RING_WIDTH,
    position: 'absolute',
    top: -sizes.tabBarDiscOverhang,
    borderWidth: DISC_RING_WIDTH,
    borderColor: colors.panel,
    backgroundColor: colors.background,
  },
  selected: {backgroundColor: colors.primary},
});
