import {StyleSheet, View} from 'react-native';
import {CODE_LIFETIME_MINUTES} from '../../../domain/account/emailCode';
import {Button} from '../../components/controls/Button';
import {CodeField} from '../../components/forms/CodeField';
import {EmphasizedText} from '../../components/layout/EmphasizedText';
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
          {t('account.codeEntry.title')}
        </Text>
        <EmphasizedText
          text={t('account.codeEntry.instruction', {
            email: entry.email,
            count: CODE_LIFETIME_MINUTES,
          })}
          emphasis={entry.email}
        />
      </View>
      <CodeField
        label={t('account.codeEntry.label')}
        value={entry.code}
        error={verification.errorMessage}
        autoFocus
        onChangeText={entry.changeCode}
        onComplete={verification.submit}
      />
      <View style={styles.resend}>
        <Text color="textSecondary" align="center">
          {t('account.codeEntry.spamHint')}
        </Text>
        {entry.resendDelaySeconds > 0 ? (
          <Text color="textSecondary" style={styles.countdown}>
            {t('account.codeEntry.resendCountdown', {
              seconds: entry.resendDelaySeconds,
            })}
          </Text>
        ) : (
          <Button
            variant="link"
            label={t('account.codeEntry.resend')}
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
