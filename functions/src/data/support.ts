import type {Firestore} from 'firebase-admin/firestore';
import {feedbackSchema} from '../../../domain/schemas/support';
import {getTypedCollection} from '../core/firestore';

export function getFeedbackRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'feedback', feedbackSchema);
}
