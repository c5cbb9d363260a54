import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChipGroup} from '../../../components/controls/ChipGroup';
import {spacing} from '../../../constants/theme';

interface ChipRowProps {
  children: ReactNode;
}

/** One line of chips that scrolls from edge to edge inside a padded screen. */
export function ChipRow({children}: ChipRowProps) {
  return (
    <View style={styles.row}>
      <ChipGroup isScrollable>{children}</ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {marginHorizontal: -spacing.gutter, marginVertical: -spacing.xs},
});
