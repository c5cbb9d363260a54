import type {PhotoRefusalReason} from '../../../domain/callables/photos';
import type {MessageTable} from './messageTable';

export const photoMessages: MessageTable<PhotoRefusalReason> = {};
