import {useListLedgerEntriesInfiniteQuery} from '../../redux/api/walletApi';
import {usePagedList} from '../usePagedList';
import {useUser} from '../useUser';

export function useLedger() {
  return usePagedList(useListLedgerEntriesInfiniteQuery(useUser().id));
}
