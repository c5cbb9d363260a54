import {Button} from '../../components/controls/Button';
import {SubmitFooter} from '../../components/forms/SubmitFooter';
import {TextField} from '../../components/forms/TextField';
import {Screen} from '../../components/layout/Screen';
import {useLocale} from '../../components/useLocale';
import {useContactInfoForm} from '../../hooks/profile/useContactInfoForm';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useUser} from '../../hooks/useUser';
import {ScreenName} from '../../routes/screenName';
import {ContactInfoFields} from './ContactInfoFields';

export function EditProfileScreen() {
  const {t} = useLocale();
  const {email} = useUser();
  const navigation = useAppNavigation();
  const form = useContactInfoForm({
    successMessage: 'Profile saved.',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen
      title="Edit profile"
      footer={
        <SubmitFooter
          {...form.footerProps}
          label={t('common.action.save')}
          isDisabled={!form.formState.isDirty && !form.submission.failure}
        />
      }>
      <ContactInfoFields form={form} />
      <TextField
        label="Email"
        hint="For sign-in codes and receipts."
        value={email}
        readOnly
        trailing={
          <Button
            variant="link"
            label="Change"
            accessibilityLabel="Change email"
            onPress={() => navigation.navigate(ScreenName.ChangeEmail)}
          />
        }
      />
    </Screen>
  );
}
