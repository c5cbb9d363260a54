import {Button} from '../../components/controls/Button';
import {useContactInfoForm} from '../../hooks/profile/useContactInfoForm';
import {ContactInfoFields} from '../profile/ContactInfoFields';
import {OnboardingScreen} from './OnboardingScreen';

export function ContactInfoScreen() {
  const form = useContactInfoForm();

  return (
    <OnboardingScreen
      step="contact_info"
      title="About you"
      description="Tell us once, and it works with every operator."
      errorMessage={form.errorMessage}
      footer={
        <Button
          label="Continue"
          isLoading={form.isSaving}
          onPress={form.saveContactInfo}
        />
      }>
      <ContactInfoFields form={form} />
    </OnboardingScreen>
  );
}
