import {TextTabs} from '../../components/controls/TextTabs';
import {Screen} from '../../components/layout/Screen';
import {useRouteParams, useTabNavigation} from '../../hooks/useAppNavigation';
import {ScreenName} from '../../routes/screenName';
import {PromotionsSection} from './PromotionsSection';
import {WalletSection} from './WalletSection';

const SECTIONS = [
  {value: 'wallet', label: 'Wallet'},
  {value: 'promotions', label: 'Promotions'},
] as const;

export function WalletScreen() {
  const openTab = useTabNavigation();
  const section = useRouteParams<ScreenName.Wallet>()?.section ?? 'wallet';

  return (
    <Screen title="Wallet" isScrollable={false}>
      <TextTabs
        tabs={SECTIONS}
        value={section}
        onChange={value => openTab(ScreenName.Wallet, {section: value})}
      />
      {section === 'wallet' ? <WalletSection /> : <PromotionsSection />}
    </Screen>
  );
}
