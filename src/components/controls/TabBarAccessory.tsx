import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, sizes, spacing} from '../../constants/theme';

interface TabBarAccessoryProps {
  children: ReactNode;
}

/** Takes its own space above the tab bar, so that it covers no tab's content. */
export function TabBarAccessory({children}: TabBarAccessoryProps) {
  return <View style={styles.container}>{children}</View>;
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: sizes.tabBarDiscOverhang + spacing.xs,
    backgroundColor: colors.background,
  },
});
