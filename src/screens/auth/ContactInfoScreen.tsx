import {SubmitFooter} from '../../components/forms/SubmitFooter';
import {useLocale} from '../../components/useLocale';
import {useContactInfoForm} from '../../hooks/profile/useContactInfoForm';
import {ContactInfoFields} from '../profile/ContactInfoFields';
import {OnboardingScreen} from './OnboardingScreen';

export function ContactInfoScreen() {
  const {t} = useLocale();
  const form = useContactInfoForm();

  return (
    <OnboardingScreen
      step="contact_info"
      title={t('account.contactInfo.title')}
      description={t('account.contactInfo.description')}
      footer={
        <SubmitFooter
          {...form.footerProps}
          label={t('common.action.continue')}
        />
      }>
      <ContactInfoFields form={form} />
    </OnboardingScreen>
  );
}
