import type {RideRefusalReason} from '../../../domain/callables/rides';
import type {MessageTable} from './messageTable';

export const rideMessages: MessageTable<RideRefusalReason> = {};
