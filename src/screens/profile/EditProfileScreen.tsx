import {Button} from '../../components/controls/Button';
import {Banner} from '../../components/feedback/Banner';
import {DiscardDialog} from '../../components/forms/DiscardDialog';
import {TextField} from '../../components/forms/TextField';
import {Screen} from '../../components/layout/Screen';
import {showToast} from '../../config/toast';
import {useContactInfoForm} from '../../hooks/profile/useContactInfoForm';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useUser} from '../../hooks/useUser';
import {ScreenName} from '../../routes/screenName';
import {ContactInfoFields} from './ContactInfoFields';

export function EditProfileScreen() {
  const {email} = useUser();
  const navigation = useAppNavigation();
  const form = useContactInfoForm(handleSaved);
  const guard = useDiscardGuard(form.hasUnsavedChanges);

  function handleSaved() {
    showToast({tone: 'success', message: 'Profile saved.'});
    guard.allowRemoval();
    navigation.goBack();
  }

  return (
    <Screen
      title="Edit profile"
      footer={
        <>
          {form.errorMessage && (
            <Banner tone="error" message={form.errorMessage} />
          )}
          <Button
            label="Save"
            isDisabled={!form.hasUnsavedChanges}
            isLoading={form.isSaving}
            onPress={form.saveContactInfo}
          />
        </>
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
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
