import type {Firestore} from 'firebase-admin/firestore';
import {signatureRecordSchema} from '../../../domain/schemas/signature';
import {getTypedCollection} from '../core/firestore';

export function getSignaturesRef(firestore: Firestore, userId: string) {
  return getTypedCollection(
    firestore,
    `users/${userId}/signatures`,
    signatureRecordSchema,
  );
}
