import {useCallback, useEffect, useRef} from 'react';
import {useController} from 'react-hook-form';
import {Keyboard, type ScrollView} from 'react-native';
import {z} from 'zod';
import {getLegalDocument} from '../../../domain/account/legalDocuments';
import {CURRENT_AGREEMENT_VERSION} from '../../../domain/account/user';
import {signatureSchema} from '../../../domain/callables/account';
import {encodeValidationMessage} from '../../../domain/localization/validationMessage';
import {Banner} from '../../components/feedback/Banner';
import {Checkbox} from '../../components/forms/Checkbox';
import {FieldError} from '../../components/forms/FieldError';
import {FormTextField} from '../../components/forms/FormTextField';
import {SubmitFooter} from '../../components/forms/SubmitFooter';
import {Divider} from '../../components/layout/Divider';
import {LegalSections} from '../../components/layout/LegalSections';
import {useLocale} from '../../components/useLocale';
import {useSubmitForm} from '../../hooks/useSubmitForm';
import {useUser} from '../../hooks/useUser';
import {AgreementSummary} from './AgreementSummary';
import {OnboardingScreen} from './OnboardingScreen';

const formSchema = signatureSchema.extend({
  isAccepted: z
    .boolean()
    .refine(Boolean, encodeValidationMessage('validation.consentRequired')),
});

export function AgreementScreen() {
  const locale = useLocale();
  const {t} = locale;
  const hasSignedEarlierVersion = useUser().agreementVersion !== null;
  const scrollRef = useRef<ScrollView>(null);
  const scrollToSignature = useCallback(
    () => scrollRef.current?.scrollToEnd(),
    [],
  );
  const agreement = getLegalDocument(locale, 'agreement');
  const version = CURRENT_AGREEMENT_VERSION;
  const {control, footerProps} = useSubmitForm(formSchema, {
    defaultValues: {signedName: '', isAccepted: false},
    sendRequest: ({signedName}, callServer) =>
      callServer('signAgreement', {
        version,
        signedName,
        language: locale.language,
      }),
    onInvalid: scrollToSignature,
  });
  const {field, fieldState} = useController({control, name: 'isAccepted'});

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      scrollToSignature,
    );
    return () => subscription.remove();
  }, [scrollToSignature]);

  return (
    <OnboardingScreen
      step="agreement"
      title={agreement.title}
      description={t('account.agreement.description', {version})}
      scrollRef={scrollRef}
      footer={
        <SubmitFooter {...footerProps} label={t('account.agreement.submit')} />
      }>
      {hasSignedEarlierVersion && (
        <Banner message={t('account.agreement.updated')} />
      )}
      <AgreementSummary />
      <LegalSections {...agreement} />
      <Divider />
      <FormTextField
        control={control}
        name="signedName"
        label={t('account.agreement.signatureLabel')}
        hint={t('account.agreement.signatureHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Checkbox
        label={t('account.agreement.consent')}
        isChecked={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </OnboardingScreen>
  );
}
