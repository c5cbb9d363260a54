import {Button} from '../../components/controls/Button';
import {getFailureMessage} from '../../constants/refusalMessages';
import {useCompleteSafetyWalkthroughMutation} from '../../redux/api/accountApi';
import {OnboardingScreen} from './OnboardingScreen';
import {SafetyCarousel, useSafetyCarousel} from './SafetyCarousel';

export function SafetyWalkthroughScreen() {
  const [completeWalkthrough, {error}] = useCompleteSafetyWalkthroughMutation();
  const {cardIndex, setCardIndex, action} = useSafetyCarousel({
    label: 'Start riding',
    onPress: () => completeWalkthrough({}),
  });

  return (
    <OnboardingScreen
      step="safety"
      title="Ride safely"
      errorMessage={error && getFailureMessage(error)}
      footer={<Button {...action} />}>
      <SafetyCarousel cardIndex={cardIndex} onChange={setCardIndex} />
    </OnboardingScreen>
  );
}
