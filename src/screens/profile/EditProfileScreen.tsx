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
    successMessage: t('account.editProfile.saved'),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen
      title={t('account.editProfile.title')}
      footer={
        <SubmitFooter
          {...form.footerProps}
          label={t('common.action.save')}
          isDisabled={!form.formState.isDirty && !form.submission.failure}
        />
      }>
      <ContactInfoFields form={form} />
      <TextField
        label={t('account.editProfile.emailLabel')}
        hint={t('account.editProfile.emailHint')}
        value={email}
        readOnly
        trailing={
          <Button
            variant="link"
            label={t('account.editProfile.changeEmail')}
            accessibilityLabel={t('account.changeEmail.title')}
            onPress={() => navigation.navigate(ScreenName.ChangeEmail)}
          />
        }
      />
    </Screen>
  );
}
