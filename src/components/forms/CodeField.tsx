import {StyleSheet, View} from 'react-native';
import {CodeField as CellInput} from 'react-native-confirmation-code-field';
import {colors, radii, sizes, spacing} from '../../constants/theme';
import {Text} from '../layout/Text';
import {FieldError} from './FieldError';

const CELL_COUNT = 6;

interface CodeFieldProps {
  /** The accessible name. */
  label: string;
  value: string;
  error?: string | null;
  autoFocus?: boolean;
  /** Receives at most six digits. */
  onChangeText(code: string): void;
  /** Called when a change results in six digits. */
  onComplete?(code: string): void;
}

export function CodeField({
  label,
  value,
  error,
  autoFocus,
  onChangeText,
  onComplete,
}: CodeFieldProps) {
  function handleChangeText(text: string) {
    const code = text.replace(/\D/g, '').slice(0, CELL_COUNT);
    onChangeText(code);
    if (code.length === CELL_COUNT && code !== value) {
      onComplete?.(code);
    }
  }

  return (
    <View style={styles.field}>
      <CellInput
        aria-label={label}
        value={value}
        cellCount={CELL_COUNT}
        // The default, cellCount, would truncate a pasted "123 456" before handleChangeText receives it.
        maxLength={undefined}
        autoFocus={autoFocus}
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        keyboardType="number-pad"
        keyboardAppearance="dark"
        rootStyle={styles.cells}
        onChangeText={handleChangeText}
        renderCell={({index, symbol, isFocused}) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.cell,
              Boolean(error) && styles.invalid,
              isFocused && styles.focused,
            ]}>
            {isFocused ? (
              <View style={styles.caret} />
            ) : (
              <Text variant="title" color="panelText">
                {symbol}
              </Text>
            )}
          </View>
        )}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  cells: {gap: spacing.sm},
  cell: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.panelMuted,
    borderRadius: radii.sm,
    backgroundColor: colors.panelMuted,
  },
  focused: {borderColor: colors.primary, backgroundColor: colors.panel},
  invalid: {borderColor: colors.error},
  caret: {width: 2, height: 24, backgroundColor: colors.panelText},
});
