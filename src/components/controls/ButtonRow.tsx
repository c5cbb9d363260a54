import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../constants/theme';

interface ButtonRowProps {
  children: ReactNode;
}

/** Buttons side by side; they stack when their labels do not fit. */
export function ButtonRow({children}: ButtonRowProps) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  cell: {flexGrow: 1, minWidth: '40%'},
});
