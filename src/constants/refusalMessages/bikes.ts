import type {BikeRefusalReason} from '../../../domain/callables/bikes';
import type {MessageTable} from './messageTable';

export const bikeMessages: MessageTable<BikeRefusalReason> = {};
