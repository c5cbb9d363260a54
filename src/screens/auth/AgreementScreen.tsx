import {useCallback, useEffect, useRef} from 'react';
import {Keyboard, type ScrollView} from 'react-native';
import {AGREEMENT} from '../../../domain/account/agreement';
import {CURRENT_AGREEMENT_VERSION} from '../../../domain/account/user';
import {Banner} from '../../components/feedback/Banner';
import {Checkbox} from '../../components/forms/Checkbox';
import {FieldError} from '../../components/forms/FieldError';
import {FormTextField} from '../../components/forms/FormTextField';
import {SubmitFooter} from '../../components/forms/SubmitFooter';
import {Divider} from '../../components/layout/Divider';
import {LegalSections} from '../../components/layout/LegalSections';
import {useAgreementForm} from '../../hooks/auth/useAgreementForm';
import {AgreementSummary} from './AgreementSummary';
import {OnboardingScreen} from './OnboardingScreen';

export function AgreementScreen() {
  const scrollRef = useRef<ScrollView>(null);
  const scrollToSignature = useCallback(
    () => scrollRef.current?.scrollToEnd(),
    [],
  );
  const form = useAgreementForm(scrollToSignature);
  const {field, fieldState} = form.acceptance;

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
      title={AGREEMENT.title}
      description={`Version ${CURRENT_AGREEMENT_VERSION}. Read it, then sign at the end.`}
      scrollRef={scrollRef}
      footer={
        <SubmitFooter
          submission={form.submission}
          label="Sign and continue"
          onPress={form.submitSignature}
        />
      }>
      {form.hasSignedEarlierVersion && (
        <Banner message="We’ve updated the agreement. Sign the new version to keep riding." />
      )}
      <AgreementSummary />
      <LegalSections {...AGREEMENT} />
      <Divider />
      <FormTextField
        control={form.control}
        name="signedName"
        label="Signature"
        hint="Typing your full name counts as your signature."
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Checkbox
        label="I have read and agree to the terms and rental agreement."
        isChecked={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </OnboardingScreen>
  );
}
