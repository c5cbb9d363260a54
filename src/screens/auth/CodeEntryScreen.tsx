import {StyleSheet, View} from 'react-native';
import {CODE_LIFETIME_MINUTES} from '../../../domain/account/emailCode';
import {Button} from '../../components/controls/Button';
import {CodeField} from '../../components/forms/CodeField';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {sizes, spacing} from '../../constants/theme';
import {useCodeEntry} from '../../hooks/auth/useCodeEntry';

export function CodeEntryScreen() {
  const {t} = useLocale();
  const {verification, ...entry} = useCodeEntry();
  const canRetry = verification.failure !== null && entry.isComplete;

  return (
    <Screen
      title=""
      footer={
        <Button
          label={canRetry ? t('common.action.tryAgain') : entry.submitLabel}
          isDisabled={!entry.isComplete}
          isLoading={verification.isPending}
          onPress={() => verification.submit(entry.code)}
        />
      }>
      <View style={styles.introduction}>
        <Text role="heading" variant="largeTitle">
          Check your email
        </Text>
        <Text color="textSecondary">
          Enter the code we sent to{' '}
          <Text variant="bodyStrong">{entry.email}</Text>. It works for{' '}
          {CODE_LIFETIME_MINUTES} minutes.
        </Text>
      </View>
      <CodeField
        label="Code"
        value={entry.code}
        error={verification.errorMessage}
        autoFocus
        onChangeText={entry.changeCode}
        onComplete={verification.submit}
      />
      <View style={styles.resend}>
        <Text color="textSecondary">No email? Check your spam folder.</Text>
        {entry.resendDelaySeconds > 0 ? (
          <Text color="textSecondary" style={styles.countdown}>
            Resend code in {entry.resendDelaySeconds} s
          </Text>
        ) : (
          <Button
            variant="link"
            label="Resend code"
            isLoading={entry.isResending}
            onPress={entry.resendCode}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {gap: spacing.xs, marginBottom: spacing.sm},
  resend: {alignItems: 'center', marginTop: spacing.sm},
  countdown: {lineHeight: sizes.touchTarget},
});
