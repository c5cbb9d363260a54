import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/feedback/EmptyState';
import {PagedList} from '../../components/layout/PagedList';
import {Screen} from '../../components/layout/Screen';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {usePagedList} from '../../hooks/usePagedList';
import {useUser} from '../../hooks/useUser';
import {useListTicketsInfiniteQuery} from '../../redux/api/supportApi';
import {ScreenName} from '../../routes/screenName';
import {TicketCard} from './TicketCard';

export function TicketsScreen() {
  const tickets = usePagedList(useListTicketsInfiniteQuery(useUser().id));
  const navigation = useAppNavigation();

  return (
    <Screen
      title="Support"
      isScrollable={false}
      footer={
        <Button
          label="New ticket"
          onPress={() => navigation.navigate(ScreenName.NewTicket)}
        />
      }>
      <PagedList
        list={tickets}
        renderItem={ticket => (
          <TicketCard
            ticket={ticket}
            onPress={() =>
              navigation.navigate(ScreenName.TicketThread, {
                ticketId: ticket.id,
              })
            }
          />
        )}
        empty={
          <EmptyState
            illustration="support"
            title="No tickets yet"
            message="Need help with a ride, a charge or your account? Write to us."
          />
        }
      />
    </Screen>
  );
}
