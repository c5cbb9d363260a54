import {FormTextField} from '../../components/forms/FormTextField';
import {useLocale} from '../../components/useLocale';
import type {ContactInfoForm} from '../../hooks/profile/useContactInfoForm';

interface ContactInfoFieldsProps {
  form: ContactInfoForm;
}

export function ContactInfoFields({form}: ContactInfoFieldsProps) {
  const {t} = useLocale();
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('account.contactInfo.nameLabel')}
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
        label={t('account.contactInfo.phoneLabel')}
        hint={t('account.contactInfo.phoneHint')}
        keyboardType="phone-pad"
        autoComplete="tel"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </>
  );
}
