import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {FormTextField} from '../../components/forms/FormTextField';
import {useLocale} from '../../components/useLocale';

interface RiderEmailsFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function RiderEmailsField<Values extends FieldValues, Output>({
  control,
  name,
}: RiderEmailsFieldProps<Values, Output>) {
  const {t} = useLocale();
  return (
    <FormTextField
      control={control}
      name={name}
      label={t('booking.riders.emailsLabel')}
      hint={t('booking.riders.emailsHint')}
      placeholder={t('booking.riders.emailsPlaceholder')}
      multiline
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
