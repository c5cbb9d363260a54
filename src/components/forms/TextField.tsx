import {type ReactNode, type Ref, useState} from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import {translateValidationMessage} from '../../../domain/localization/validationMessage';
import {
  colors,
  fonts,
  radii,
  sizes,
  spacing,
  typography,
} from '../../constants/theme';
import {Text} from '../layout/Text';
import {useLocale} from '../useLocale';
import {FieldError} from './FieldError';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Shown below the input while there is no `error`. */
  hint?: string;
  error?: string | null;
  /** Rendered beside the input, such as a submit button. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const locale = useLocale();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      <Text variant="bodyStrong">{label}</Text>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          accessibilityHint={
            error ? translateValidationMessage(locale, error) : hint
          }
          keyboardAppearance="dark"
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          // iOS does not move a scrollable multiline input above the keyboard.
          scrollEnabled={!inputProps.multiline}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            inputProps.readOnly && styles.readOnly,
            isFocused && styles.focused,
            Boolean(error) && styles.invalid,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.rowTitle.fontSize,
    includeFontPadding: false,
  },
  multiline: {
    minHeight: 110,
    paddingTop: spacing.md,
    textAlignVertical: 'top',
  },
  readOnly: {borderColor: colors.surface, color: colors.textSecondary},
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.error},
});
