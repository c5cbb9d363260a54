import {EmptyState} from '../../components/feedback/EmptyState';
import {PagedList} from '../../components/layout/PagedList';
import {useLocale} from '../../components/useLocale';
import {useHistory} from '../../hooks/history/useHistory';
import {useTabNavigation} from '../../hooks/useAppNavigation';
import {ScreenName} from '../../routes/screenName';
import {HistoryRow} from './HistoryRow';
import {MonthHeader} from './MonthHeader';
import {UnsettledRideRow} from './UnsettledRideRow';

export function HistoryList() {
  const {t} = useLocale();
  const openTab = useTabNavigation();
  const {list, unsettledRides} = useHistory();
  const hasUnsettledRides = unsettledRides.length > 0;

  return (
    <PagedList
      list={list}
      header={
        hasUnsettledRides &&
        unsettledRides.map(ride => (
          <UnsettledRideRow key={ride.id} ride={ride} />
        ))
      }
      renderItem={item =>
        'month' in item ? (
          <MonthHeader month={item.month} />
        ) : (
          <HistoryRow receipt={item} />
        )
      }
      empty={
        !hasUnsettledRides && (
          <EmptyState
            illustration="bike"
            title={t('history.list.emptyTitle')}
            message={t('history.list.emptyMessage')}
            action={{
              label: t('common.action.findBike'),
              onPress: () => openTab(ScreenName.Map),
            }}
          />
        )
      }
    />
  );
}
