import type {PersistSlice} from '../../persistence';
import {pendingFeedbackSlice} from './pendingFeedbackSlice';

export function createSupportReducers(persistSlice: PersistSlice) {
  return {pendingFeedback: persistSlice(pendingFeedbackSlice, {version: 1})};
}
