import type {Firestore} from 'firebase-admin/firestore';
import {idCheckSchema} from '../../../domain/schemas/idCheck';
import {getTypedCollection} from '../core/firestore';

export function getIdChecksRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'idChecks', idCheckSchema);
}
