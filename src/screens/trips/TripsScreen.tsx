import {TextTabs} from '../../components/controls/TextTabs';
import {Screen} from '../../components/layout/Screen';
import {useOpenBookings} from '../../hooks/bookings/useOpenBookings';
import {useRouteParams, useTabNavigation} from '../../hooks/useAppNavigation';
import {ScreenName} from '../../routes/screenName';
import {BookingList} from '../bookings/BookingList';
import {HistoryList} from '../history/HistoryList';

const SECTIONS = [
  {value: 'bookings', label: 'Bookings'},
  {value: 'history', label: 'History'},
] as const;

export function TripsScreen() {
  const openTab = useTabNavigation();
  const defaultSection =
    useOpenBookings().value?.length === 0 ? 'history' : 'bookings';
  const section = useRouteParams<ScreenName.Trips>()?.section ?? defaultSection;

  return (
    <Screen title="Trips" isScrollable={false}>
      <TextTabs
        tabs={SECTIONS}
        value={section}
        onChange={value => openTab(ScreenName.Trips, {section: value})}
      />
      {section === 'bookings' ? <BookingList /> : <HistoryList />}
    </Screen>
  );
}
