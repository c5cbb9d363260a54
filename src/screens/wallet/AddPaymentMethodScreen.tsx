import CreditCard from 'lucide-react-native/icons/credit-card';
import {useEffect, useState} from 'react';
import {ListRow} from '../../components/controls/ListRow';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useServices} from '../../hooks/useServices';
import {ScreenName} from '../../routes/screenName';
import type {PlatformPayProvider} from '../../services/payments';
import {PlatformPayRow} from './PlatformPayRow';
import {ProcessorNote} from './ProcessorNote';

export function AddPaymentMethodScreen() {
  const {t} = useLocale();
  const navigation = useAppNavigation();
  const {platformPay} = useServices();
  const [provider, setProvider] = useState<PlatformPayProvider | null>(null);
  useEffect(() => {
    platformPay.getAvailableProvider().then(setProvider);
  }, [platformPay]);

  return (
    <Screen title={t('wallet.addMethod.title')}>
      <Text color="textSecondary">{t('wallet.addMethod.introduction')}</Text>
      <ListRow
        icon={CreditCard}
        title={t('wallet.addMethod.cardTitle')}
        subtitle={t('wallet.addMethod.cardHint')}
        onPress={() => navigation.navigate(ScreenName.AddCard)}
      />
      {provider && <PlatformPayRow provider={provider} />}
      <ProcessorNote />
    </Screen>
  );
}
