import {SubmitFooter} from '../../components/forms/SubmitFooter';
import {useCallableSubmit} from '../../hooks/useSubmit';
import {OnboardingScreen} from './OnboardingScreen';
import {SafetyCarousel, useSafetyCarousel} from './SafetyCarousel';

export function SafetyWalkthroughScreen() {
  const submission = useCallableSubmit('completeSafetyWalkthrough');
  const {cardIndex, setCardIndex, action} = useSafetyCarousel({
    label: 'Start riding',
    onPress: () => submission.submit({}),
  });

  return (
    <OnboardingScreen
      step="safety"
      title="Ride safely"
      footer={<SubmitFooter submission={submission} {...action} />}>
      <SafetyCarousel cardIndex={cardIndex} onChange={setCardIndex} />
    </OnboardingScreen>
  );
}
