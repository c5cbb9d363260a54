import {useListTicketsInfiniteQuery} from '../../redux/api/supportApi';
import {usePagedList} from '../usePagedList';
import {useUser} from '../useUser';

export function useTickets() {
  return usePagedList(useListTicketsInfiniteQuery(useUser().id));
}
