import type {RideRefusalReason} from '../../../domain/callables/rides';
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
  fault_waiver_unavailable:
    'It’s too late, or too far from the start, to end this ride for free.',
  outside_boundary:
    'You’re outside this fleet’s area. Ride back inside to end your ride.',
  out_of_area_fee_unconfirmed:
    'You’re outside a parking area. Move to one, or accept the fee.',
};
