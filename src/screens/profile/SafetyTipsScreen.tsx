import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {SafetyCarousel} from '../auth/SafetyCarousel';
import {useSafetyCarousel} from '../auth/useSafetyCarousel';

export function SafetyTipsScreen() {
  const navigation = useAppNavigation();
  const {cardIndex, setCardIndex, action} = useSafetyCarousel({
    label: 'Done',
    onPress: () => navigation.goBack(),
  });

  return (
    <Screen title="Safety tips" footer={<Button {...action} />}>
      <SafetyCarousel cardIndex={cardIndex} onChange={setCardIndex} />
    </Screen>
  );
}
