import type {Firestore} from 'firebase-admin/firestore';
import {getUsersRef} from '../../functions/src/data/users';
import type {FormField} from './operatorSection';

const MAX_OPTION_COUNT = 100;

/** A select that submits `userId`. */
export async function loadRiderField(firestore: Firestore): Promise<FormField> {
  const {docs} = await getUsersRef(firestore)
    .orderBy('email')
    .limit(MAX_OPTION_COUNT)
    .get();
  return {
    kind: 'select',
    name: 'userId',
    label: 'Rider',
    options: docs.map(user => ({value: user.id, label: user.data().email})),
  };
}
