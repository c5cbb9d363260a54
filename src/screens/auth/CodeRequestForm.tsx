import {StyleSheet, View} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {codeRequestFormSchema} from '../../../domain/callables/auth';
import {Button} from '../../components/controls/Button';
import {FormTextField} from '../../components/forms/FormTextField';
import {SubmitFooter} from '../../components/forms/SubmitFooter';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {useCodeRequest} from '../../hooks/auth/useCodeEntry';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useServices} from '../../hooks/useServices';
import {useSubmitForm} from '../../hooks/useSubmitForm';
import type {CodePurpose} from '../../redux/features/sentCodeSlice';
import {ScreenName} from '../../routes/screenName';

/** After these failures, a valid code may still have been delivered. */
const SKIPPABLE_REASONS = ['outcome_unknown', 'rate_limited', 'code_not_sent'];

interface CodeRequestFormProps {
  purpose: CodePurpose;
  label: string;
  hint: string;
}

export function CodeRequestForm({purpose, label, hint}: CodeRequestFormProps) {
  const {t} = useLocale();
  const navigation = useAppNavigation();
  const {clock} = useServices();
  const form = useSubmitForm(codeRequestFormSchema, {
    defaultValues: {email: ''},
    sendRequest: useCodeRequest(purpose),
    onSuccess: (_result, draft) => openCodeEntry(draft),
  });

  function openCodeEntry({email}: {email: string}): void {
    form.submission.reset();
    navigation.navigate(ScreenName.CodeEntry, {
      purpose,
      email,
      sentAt: clock.getCurrentTimeMs(),
      requestId: createUuid(),
    });
  }

  return (
    <View style={styles.form}>
      <FormTextField
        control={form.control}
        name="email"
        label={label}
        hint={hint}
        placeholder={t('account.signIn.emailPlaceholder')}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      <SubmitFooter
        {...form.footerProps}
        label={t('account.signIn.sendCode')}
      />
      {SKIPPABLE_REASONS.includes(form.submission.failure?.reason ?? '') && (
        <Button
          variant="link"
          label={t('account.signIn.enterExistingCode')}
          onPress={form.handleSubmit(openCodeEntry)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: {gap: spacing.md},
});
