import {FormTextField} from '../../components/forms/FormTextField';
import type {ContactInfoForm} from '../../hooks/profile/useContactInfoForm';

interface ContactInfoFieldsProps {
  form: ContactInfoForm;
}

export function ContactInfoFields({form}: ContactInfoFieldsProps) {
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label="Phone (optional)"
        hint="Only used to reach you about a ride."
        keyboardType="phone-pad"
        autoComplete="tel"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </>
  );
}
