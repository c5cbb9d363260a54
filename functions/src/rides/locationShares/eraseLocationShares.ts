import {Filter} from 'firebase-admin/firestore';
import type {Dependencies} from '../../core/dependencies';
import {deleteDocuments} from '../../core/firestore';
import {getLocationSharesRef} from './locationShares';

/** Deletes the shares that name the user as the rider or as the viewer. */
export async function eraseLocationShares(
  {firestore}: Dependencies,
  userId: string,
): Promise<void> {
  await deleteDocuments(
    getLocationSharesRef(firestore).where(
      Filter.or(
        Filter.where('userId', '==', userId),
        Filter.where('viewerUserId', '==', userId),
      ),
    ),
  );
}
