import {
  useListTicketMessagesInfiniteQuery,
  useWatchTicketQuery,
} from '../../redux/api/supportApi';
import type {ScreenName} from '../../routes/screenName';
import {useRouteParams} from '../useAppNavigation';
import {useListener} from '../useListener';
import {usePagedList} from '../usePagedList';
import {useMarkAlertsRead} from './useMarkAlertsRead';

export function useTicketThread() {
  const {ticketId} = useRouteParams<ScreenName.TicketThread>();
  const ticket = useListener(useWatchTicketQuery(ticketId));
  const messages = usePagedList(useListTicketMessagesInfiniteQuery(ticketId));
  useMarkAlertsRead({kind: 'ticket', id: ticketId});

  return {
    ticket: ticket.value,
    /** Newest first. */
    messages,
    status: ticket.status === 'ready' ? messages.status : ticket.status,
    retry() {
      ticket.retry();
      messages.retry();
    },
  };
}
