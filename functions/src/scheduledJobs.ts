import {accountJobs} from './account';
import {bookingJobs} from './bookings';
import type {ScheduledJob} from './core/triggers';
import {mailJobs} from './mail';
import {paymentJobs} from './payments';
import {rideJobs} from './rides';
import {supportJobs} from './support';

/** Each runs once a minute and finishes work that is still pending. */
export const scheduledJobs: Record<string, ScheduledJob> = {
  ...rideJobs,
  ...paymentJobs,
  ...bookingJobs,
  ...accountJobs,
  ...supportJobs,
  ...mailJobs,
};
