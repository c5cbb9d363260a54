import {ScreenName} from '../../routes/screenName';
import {ConfirmBookingScreen} from '../../screens/bookings/confirm/ConfirmBookingScreen';
import {BookingDetailScreen} from '../../screens/bookings/detail/BookingDetailScreen';
import {InviteScreen} from '../../screens/bookings/InviteScreen';
import {NewBookingScreen} from '../../screens/bookings/new/NewBookingScreen';
import type {RouteTable} from '../routeTable';

export const bookingRoutes: RouteTable = [
  {name: ScreenName.NewBooking, component: NewBookingScreen},
  {name: ScreenName.ConfirmBooking, component: ConfirmBookingScreen},
  {name: ScreenName.BookingDetail, component: BookingDetailScreen},
  {name: ScreenName.Invite, component: InviteScreen},
];
