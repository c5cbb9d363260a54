import {EmptyState} from '../../components/feedback/EmptyState';
import {PagedList} from '../../components/layout/PagedList';
import {useHistory} from '../../hooks/history/useHistory';
import {useTabNavigation} from '../../hooks/useAppNavigation';
import {ScreenName} from '../../routes/screenName';
import {HistoryRow} from './HistoryRow';
import {UnsettledRideRow} from './UnsettledRideRow';

export function HistoryList() {
  const openTab = useTabNavigation();
  const {receipts, unsettledRides} = useHistory();
  const hasUnsettledRides = unsettledRides.length > 0;

  return (
    <PagedList
      list={receipts}
      header={
        hasUnsettledRides &&
        unsettledRides.map(ride => (
          <UnsettledRideRow key={ride.id} ride={ride} />
        ))
      }
      renderItem={receipt => <HistoryRow receipt={receipt} />}
      empty={
        !hasUnsettledRides && (
          <EmptyState
            illustration="bike"
            title="No rides yet"
            message="Your rides and their receipts will appear here."
            action={{
              label: 'Find a bike',
              onPress: () => openTab(ScreenName.Map),
            }}
          />
        )
      }
    />
  );
}
