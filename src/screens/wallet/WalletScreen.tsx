import {TextTabs} from '../../components/controls/TextTabs';
import {Screen} from '../../components/layout/Screen';
import {useLocale} from '../../components/useLocale';
import {useRouteParams, useTabNavigation} from '../../hooks/useAppNavigation';
import {ScreenName} from '../../routes/screenName';
import {PromotionsSection} from './PromotionsSection';
import {WalletSection} from './WalletSection';

export function WalletScreen() {
  const {t} = useLocale();
  const openTab = useTabNavigation();
  const section = useRouteParams<ScreenName.Wallet>()?.section ?? 'wallet';

  return (
    <Screen title={t('wallet.title')} isScrollable={false}>
      <TextTabs
        tabs={[
          {value: 'wallet', label: t('wallet.title')},
          {value: 'promotions', label: t('wallet.promotions.title')},
        ]}
        value={section}
        onChange={value => openTab(ScreenName.Wallet, {section: value})}
      />
      {section === 'wallet' ? <WalletSection /> : <PromotionsSection />}
    </Screen>
  );
}
