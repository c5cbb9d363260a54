import {accountFunctions} from './account';
import {authFunctions} from './auth';
import {bookingFunctions} from './bookings';
import {defineSchedules} from './core/triggers';
import {bikeFunctions} from './fleets';
import {mailFunctions} from './mail';
import {paymentFunctions} from './payments';
import {photoFunctions} from './photos';
import {rideFunctions} from './rides';
import {locationShareFunctions} from './rides/locationShares';
import {reservationFunctions} from './rides/reservations';
import {scheduledJobs} from './scheduledJobs';
import {supportFunctions} from './support';

// Each key is deployed as one Cloud Function.
export = {
  ...accountFunctions,
  ...authFunctions,
  ...bikeFunctions,
  ...bookingFunctions,
  ...locationShareFunctions,
  ...mailFunctions,
  ...paymentFunctions,
  ...photoFunctions,
  ...reservationFunctions,
  ...rideFunctions,
  ...supportFunctions,
  ...defineSchedules(scheduledJobs),
};
