import {
  useListTicketMessagesInfiniteQuery,
  useWatchTicketQuery,
} from '../../redux/api/supportApi';
import type {ScreenName} from '../../routes/screenName';
import {useMarkNotificationsRead} from '../notifications/useMarkNotificationsRead';
import {useRouteParams} from '../useAppNavigation';
import {useListener} from '../useListener';
import {usePagedList} from '../usePagedList';

export function useTicketThread() {
  const {ticketId} = useRouteParams<ScreenName.TicketThread>();
  const ticket = useListener(useWatchTicketQuery(ticketId));
  const messages = usePagedList(useListTicketMessagesInfiniteQuery(ticketId));
  useMarkNotificationsRead({kind: 'ticket', id: ticketId});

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
