import {StyleSheet, View} from 'react-native';
import {CODE_LIFETIME_MINUTES} from '../../../domain/account/emailCode';
import {Button} from '../../components/controls/Button';
import {CodeField} from '../../components/forms/CodeField';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {sizes, spacing} from '../../constants/theme';
import {
  type CodeEntryOptions,
  useCodeEntry,
} from '../../hooks/auth/useCodeEntry';

interface CodeEntryScreenProps extends CodeEntryOptions {
  submitLabel: string;
}

export function CodeEntryScreen({
  submitLabel,
  ...options
}: CodeEntryScreenProps) {
  const entry = useCodeEntry(options);

  return (
    <Screen
      title=""
      footer={
        <Button
          label={entry.canRetry ? 'Try again' : submitLabel}
          isDisabled={!entry.isComplete}
          isLoading={entry.isVerifying}
          onPress={() => entry.submitCode(entry.code)}
        />
      }>
      <View style={styles.introduction}>
        <Text role="heading" variant="largeTitle">
          Check your email
        </Text>
        <Text color="textSecondary">
          Enter the code we sent to{' '}
          <Text variant="bodyStrong">{options.email}</Text>. It works for{' '}
          {CODE_LIFETIME_MINUTES} minutes.
        </Text>
      </View>
      <CodeField
        label="Code"
        value={entry.code}
        error={entry.errorMessage}
        autoFocus
        onChangeText={entry.changeCode}
        onComplete={entry.submitCode}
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
