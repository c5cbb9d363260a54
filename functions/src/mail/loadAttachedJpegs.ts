import type {Firestore} from 'firebase-admin/firestore';
import {photoSchema} from '../../../domain/schemas/photo';

/** Empty when `photoUrl` is null or its photo has been deleted. */
export async function loadAttachedJpegs(
  firestore: Firestore,
  photoUrl: string | null,
): Promise<Uint8Array[]> {
  const photo = photoUrl && (await firestore.doc(photoUrl).get()).data();
  return photo ? [photoSchema.parse(photo).jpeg] : [];
}
