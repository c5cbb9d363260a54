import type {Dependencies} from '../core/dependencies';
import {deleteDocuments} from '../core/firestore';
import {getPhotosRef} from '../data/photos';

export async function erasePhotos(
  {firestore}: Dependencies,
  userId: string,
): Promise<void> {
  await deleteDocuments(getPhotosRef(firestore).where('userId', '==', userId));
}
