import {EmptyState} from '../../components/feedback/EmptyState';
import {PagedList} from '../../components/layout/PagedList';
import {SectionTitle} from '../../components/layout/SectionTitle';
import {useUser} from '../../hooks/useUser';
import {useLedger} from '../../hooks/wallet/useLedger';
import {BalanceCard} from './BalanceCard';
import {LedgerEntryRow} from './LedgerEntryRow';
import {OutstandingBalanceCard} from './OutstandingBalanceCard';
import {PaymentMethodsLink} from './PaymentMethodsLink';

export function WalletSection() {
  const {outstandingBalanceCents} = useUser();
  const ledger = useLedger();

  return (
    <PagedList
      list={ledger}
      header={
        <>
          {outstandingBalanceCents > 0 && <OutstandingBalanceCard />}
          <BalanceCard />
          <PaymentMethodsLink />
          <SectionTitle title="Activity" />
        </>
      }
      renderItem={entry => <LedgerEntryRow entry={entry} />}
      empty={
        <EmptyState
          illustration="wallet"
          title="No activity yet"
          message="Every charge, refund and credit will be listed here."
        />
      }
    />
  );
}
