import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/feedback/EmptyState';
import {PagedList} from '../../components/layout/PagedList';
import {SectionTitle} from '../../components/layout/SectionTitle';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {usePagedList} from '../../hooks/usePagedList';
import {useUser} from '../../hooks/useUser';
import {useOpenReceipts} from '../../hooks/wallet/useOutstandingBalance';
import {useListLedgerEntriesInfiniteQuery} from '../../redux/api/walletApi';
import {BalanceCard} from './BalanceCard';
import {LedgerEntryRow} from './LedgerEntryRow';
import {OpenReceiptRow} from './OpenReceiptRow';
import {OutstandingBalanceCard} from './OutstandingBalanceCard';
import {PaymentMethodsLink} from './PaymentMethodsLink';

export function WalletSection() {
  const {t} = useLocale();
  const {id: userId, outstandingBalanceCents} = useUser();
  const openReceipts = useOpenReceipts();
  const ledger = usePagedList(useListLedgerEntriesInfiniteQuery(userId));

  return (
    <PagedList
      list={ledger}
      header={
        <>
          <OutstandingBalanceCard isVisible={outstandingBalanceCents > 0} />
          <BalanceCard />
          <PaymentMethodsLink />
          <View style={styles.activity}>
            <SectionTitle title={t('wallet.activity.title')} />
            {openReceipts.map(receipt => (
              <OpenReceiptRow key={receipt.id} receipt={receipt} />
            ))}
          </View>
        </>
      }
      renderItem={entry => <LedgerEntryRow entry={entry} />}
      empty={
        openReceipts.length === 0 && (
          <EmptyState
            illustration="wallet"
            title={t('wallet.activity.empty.title')}
            message={t('wallet.activity.empty.message')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  activity: {gap: spacing.sm},
});
