import type {BikeRefusalReason} from '../../../domain/callables/bikes';
import type {LocationShareRefusalReason} from '../../../domain/callables/locationShares';
import type {ReservationRefusalReason} from '../../../domain/callables/reservations';
import type {RideRefusalReason} from '../../../domain/callables/rides';
import {MAX_SHARE_VIEWER_COUNT} from '../../../domain/schemas/locationShare';
import type {MessageTable} from './messageTable';

export const rideMessages: MessageTable<RideRefusalReason> = {
  agreement_required: 'Sign the rental agreement to ride.',
  id_required: 'This fleet needs a verified ID.',
  fleet_closed: 'This fleet is closed right now.',
  bike_unavailable: 'Bike unavailable.',
  start_photo_required: 'Take a photo of the bike before you start.',
  ride_in_progress: 'Finish your current ride first.',
  ride_unsettled:
    'A ride on your account hasn’t been billed yet. Try again once its receipt arrives.',
  ride_not_found: 'We couldn’t find this ride.',
  ride_event_invalid:
    'We couldn’t verify this step. Your ride is billed from the lock’s own record.',
  lock_unreachable: 'We couldn’t reach the lock over the network.',
  fault_waiver_unavailable: 'It’s too late to end this ride for free.',
  outside_boundary:
    'You’re outside this fleet’s area. Ride back inside to end your ride.',
  no_parking_zone:
    'The bike is in a no-parking zone. Move it to an allowed spot to end your ride.',
  out_of_area_fee_unconfirmed:
    'You’re outside a parking area. Move to one, or accept the fee.',
};

export const bikeMessages: MessageTable<BikeRefusalReason> = {
  bike_code_unknown: 'No bike has this code. Check it and try again.',
};

export const reservationMessages: MessageTable<ReservationRefusalReason> = {
  reservation_not_offered: 'This bike can’t be reserved.',
  reservation_exists: 'Cancel your other reservation first.',
  reservation_not_found: 'This reservation has already ended.',
};

export const locationShareMessages: MessageTable<LocationShareRefusalReason> = {
  share_not_found: 'You’re no longer sharing with this person.',
  share_ride_not_underway: 'You can share your location only during a ride.',
  share_viewer_not_found:
    'Nobody uses Anyspoke with that email. Check it, or ask them to sign up first.',
  share_viewer_is_rider: 'That’s your own email. Enter the other person’s.',
  share_viewer_limit_reached: `You can share with up to ${MAX_SHARE_VIEWER_COUNT} people. Stop sharing with one first.`,
};
