import type {Dependencies} from '../core/dependencies';
import {getPhotosRef} from './photoReferences';

export async function erasePhotos(
  {firestore}: Dependencies,
  userId: string,
): Promise<void> {
  const {docs} = await getPhotosRef(firestore)
    .where('userId', '==', userId)
    .select()
    .get();
  await Promise.all(docs.map(({ref}) => ref.delete()));
}
