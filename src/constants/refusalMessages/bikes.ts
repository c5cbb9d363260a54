import type {BikeRefusalReason} from '../../../domain/callables/bikes';
import type {MessageTable} from './messageTable';

export const bikeMessages: MessageTable<BikeRefusalReason> = {
  bike_code_unknown: 'No bike has this code. Check it and try again.',
};
