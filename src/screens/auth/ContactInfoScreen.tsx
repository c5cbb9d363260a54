import {SubmitFooter} from '../../components/forms/SubmitFooter';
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
      footer={<SubmitFooter {...form.footerProps} label="Continue" />}>
      <ContactInfoFields form={form} />
    </OnboardingScreen>
  );
}
