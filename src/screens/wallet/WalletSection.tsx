import {EmptyState} from '../../components/feedback/EmptyState';
import {PagedList} from '../../components/layout/PagedList';
import {SectionTitle} from '../../components/layout/SectionTitle';
import {usePagedList} from '../../hooks/usePagedList';
import {useUser} from '../../hooks/useUser';
import {useListLedgerEntriesInfiniteQuery} from '../../redux/api/walletApi';
import {BalanceCard} from './BalanceCard';
import {LedgerEntryRow} from './LedgerEntryRow';
import {OutstandingBalanceCard} from './OutstandingBalanceCard';
import {PaymentMethodsLink} from './PaymentMethodsLink';

export function WalletSection() {
  const {outstandingBalanceCents} = useUser();
  const ledger = usePagedList(useListLedgerEntriesInfiniteQuery(useUser().id));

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
