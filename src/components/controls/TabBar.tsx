import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../constants/theme';
import {TabBarItem} from './TabBarItem';

type TabRoute = BottomTabBarProps['state']['routes'][number];

/** Renders each route's `title` and `tabBarIcon` options. The centre route is the raised disc. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const centerIndex = Math.floor(state.routes.length / 2);

  function selectTab(route: TabRoute, isSelected: boolean) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isSelected = index === state.index;
        return (
          <TabBarItem
            key={route.key}
            label={options?.title ?? route.name}
            isSelected={isSelected}
            isRaised={index === centerIndex}
            renderIcon={options?.tabBarIcon}
            onPress={() => selectTab(route, isSelected)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', backgroundColor: colors.panel},
});
