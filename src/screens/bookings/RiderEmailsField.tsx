import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {FormTextField} from '../../components/forms/FormTextField';

interface RiderEmailsFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function RiderEmailsField<Values extends FieldValues, Output>({
  control,
  name,
}: RiderEmailsFieldProps<Values, Output>) {
  return (
    <FormTextField
      control={control}
      name={name}
      label="Riders’ emails"
      hint="Type or paste a list. Each rider gets an invite and needs no card."
      placeholder="name@example.com"
      multiline
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
