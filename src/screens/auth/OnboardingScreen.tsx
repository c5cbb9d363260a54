import type {ReactNode, Ref} from 'react';
import {type ScrollView, StyleSheet, View} from 'react-native';
import {
  ONBOARDING_STEPS,
  type OnboardingStep,
} from '../../../domain/account/user';
import {ProgressBar} from '../../components/feedback/ProgressBar';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {useUser} from '../../hooks/useUser';
import {SignOutButton} from './SignOutButton';

interface OnboardingScreenProps {
  step: OnboardingStep;
  title: string;
  description?: string;
  footer: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function OnboardingScreen({
  step,
  title,
  description,
  footer,
  scrollRef,
  children,
}: OnboardingScreenProps) {
  const {t} = useLocale();
  // A rider who only signs a new agreement version has no other steps.
  const isNewRider = useUser().safetyCompletedAt === null;
  const stepNumber = ONBOARDING_STEPS.indexOf(step) + 1;
  const stepCount = ONBOARDING_STEPS.length;

  return (
    <Screen
      title={
        isNewRider ? t('account.onboarding.step', {stepNumber, stepCount}) : ''
      }
      headerRight={<SignOutButton />}
      scrollRef={scrollRef}
      footer={footer}>
      {isNewRider && (
        <ProgressBar
          label={t('account.onboarding.progressLabel')}
          progress={stepNumber / stepCount}
        />
      )}
      <View style={styles.introduction}>
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
        {description && <Text color="textSecondary">{description}</Text>}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {gap: spacing.xs, marginVertical: spacing.xs},
});
