import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import {StyleSheet, View} from 'react-native';
import {
  formatBookedBikes,
  formatBookingWindow,
} from '../../../domain/booking/bookingFormat';
import type {Booking} from '../../../domain/schemas/booking';
import {Button} from '../../components/controls/Button';
import {ListRow} from '../../components/controls/ListRow';
import {EmptyState} from '../../components/feedback/EmptyState';
import {BIKE_TYPE_ICONS} from '../../components/illustrations/BikeTypeIcon';
import {PagedList} from '../../components/layout/PagedList';
import {SectionTitle} from '../../components/layout/SectionTitle';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {useBookingList} from '../../hooks/bookings/useBookingList';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {ScreenName} from '../../routes/screenName';
import {getBookingBadge} from './getBookingBadge';

export function BookingList() {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useAppNavigation();
  const {list, upcomingCount, userId, nowMs} = useBookingList();
  const bookAction = {
    label: t('booking.action.book'),
    onPress: () => navigation.navigate(ScreenName.NewBooking),
  };

  function renderBooking(booking: Booking, index: number) {
    return (
      <View style={styles.item}>
        {(index === 0 || index === upcomingCount) && (
          <SectionTitle
            title={
              index < upcomingCount
                ? t('booking.list.upcoming')
                : t('booking.list.past')
            }
          />
        )}
        <ListRow
          icon={BIKE_TYPE_ICONS[booking.bikeType]}
          title={formatBookingWindow(locale, booking)}
          subtitle={`${formatBookedBikes(locale, booking)} · ${booking.fleetName}`}
          badge={getBookingBadge(locale, booking, userId, nowMs)}
          onPress={() =>
            navigation.navigate(ScreenName.BookingDetail, {
              bookingId: booking.id,
            })
          }
        />
      </View>
    );
  }

  return (
    <PagedList
      list={list}
      renderItem={renderBooking}
      header={
        list.items.length > 0 && (
          <Button
            icon={CalendarPlus}
            style={styles.bookButton}
            {...bookAction}
          />
        )
      }
      empty={
        <EmptyState
          illustration="calendar"
          title={t('booking.list.emptyTitle')}
          message={t('booking.list.emptyMessage')}
          action={bookAction}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  item: {gap: spacing.sm},
  bookButton: {marginTop: spacing.xs},
});
