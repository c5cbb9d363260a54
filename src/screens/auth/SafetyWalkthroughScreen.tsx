import {SubmitFooter} from '../../components/forms/SubmitFooter';
import {useLocale} from '../../components/useLocale';
import {useCallableSubmit} from '../../hooks/useSubmit';
import {OnboardingScreen} from './OnboardingScreen';
import {SafetyCarousel, useSafetyCarousel} from './SafetyCarousel';

export function SafetyWalkthroughScreen() {
  const {t} = useLocale();
  const submission = useCallableSubmit('completeSafetyWalkthrough');
  const {cardIndex, setCardIndex, action} = useSafetyCarousel({
    label: t('account.safety.finish'),
    onPress: () => submission.submit({}),
  });

  return (
    <OnboardingScreen
      step="safety"
      title={t('account.safety.title')}
      footer={<SubmitFooter submission={submission} {...action} />}>
      <SafetyCarousel cardIndex={cardIndex} onChange={setCardIndex} />
    </OnboardingScreen>
  );
}
