import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {TextField, type TextFieldProps} from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'ref' | 'value' | 'error' | 'onChangeText' | 'onBlur'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** The form owns the input's ref: move focus with the form's `setFocus(name)`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>) {
  const {field, fieldState} = useController({control, name});

  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
