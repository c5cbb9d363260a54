import {TextTabs} from '../../components/controls/TextTabs';
import {Screen} from '../../components/layout/Screen';
import {useLocale} from '../../components/useLocale';
import {useOpenBookings} from '../../hooks/bookings/useOpenBookings';
import {useRouteParams, useTabNavigation} from '../../hooks/useAppNavigation';
import {ScreenName} from '../../routes/screenName';
import {BookingList} from '../bookings/BookingList';
import {HistoryList} from '../history/HistoryList';

export function TripsScreen() {
  const {t} = useLocale();
  const openTab = useTabNavigation();
  const defaultSection =
    useOpenBookings().value?.length === 0 ? 'history' : 'bookings';
  const section = useRouteParams<ScreenName.Trips>()?.section ?? defaultSection;

  return (
    <Screen title={t('common.tab.trips')} isScrollable={false}>
      <TextTabs
        tabs={[
          {value: 'bookings', label: t('booking.list.title')},
          {value: 'history', label: t('history.list.title')},
        ]}
        value={section}
        onChange={value => openTab(ScreenName.Trips, {section: value})}
      />
      {section === 'bookings' ? <BookingList /> : <HistoryList />}
    </Screen>
  );
}
