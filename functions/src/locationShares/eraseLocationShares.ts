import {Filter} from 'firebase-admin/firestore';
import type {Dependencies} from '../core/dependencies';
import {getLocationSharesRef} from './locationShares';

/** Deletes the shares that name the user as the rider or as the viewer. */
export async function eraseLocationShares(
  {firestore}: Dependencies,
  userId: string,
): Promise<void> {
  const {docs} = await getLocationSharesRef(firestore)
    .where(
      Filter.or(
        Filter.where('userId', '==', userId),
        Filter.where('viewerUserId', '==', userId),
      ),
    )
    .select()
    .get();
  await Promise.all(docs.map(({ref}) => ref.delete()));
}
