import {Button} from '../../components/controls/Button';
import {Screen} from '../../components/layout/Screen';
import {useLocale} from '../../components/useLocale';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {SafetyCarousel, useSafetyCarousel} from '../auth/SafetyCarousel';

export function SafetyTipsScreen() {
  const {t} = useLocale();
  const navigation = useAppNavigation();
  const {cardIndex, setCardIndex, action} = useSafetyCarousel({
    label: t('common.action.done'),
    onPress: () => navigation.goBack(),
  });

  return (
    <Screen
      title={t('account.safety.tipsTitle')}
      footer={<Button {...action} />}>
      <SafetyCarousel cardIndex={cardIndex} onChange={setCardIndex} />
    </Screen>
  );
}
