import {accountFunctions} from './account';
import {authFunctions} from './auth';
import {bikeFunctions} from './bikes';
import {bookingFunctions} from './bookings';
import {defineSchedules} from './core/triggers';
import {locationShareFunctions} from './locationShares';
import {mailFunctions} from './mail';
import {paymentFunctions} from './payments';
import {photoFunctions} from './photos';
import {reservationFunctions} from './reservations';
import {rideFunctions} from './rides';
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
