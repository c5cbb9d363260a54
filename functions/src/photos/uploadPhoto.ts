import {Timestamp} from 'firebase-admin/firestore';
import type {CallableInput} from '../../../domain/callables';
import {DAY_MS} from '../../../domain/time';
import type {Dependencies} from '../core/dependencies';
import {commitRateLimitUse} from '../core/rateLimit';
import {runTransaction} from '../core/transaction';
import {findPhotoKind, getPhotoRef} from '../data/photos';
import {loadUser} from '../data/users';
import {sanitizeJpeg} from './sanitizeJpeg';

const UNSUBMITTED_ID_PHOTO_RETENTION_MS = DAY_MS;

export async function uploadPhoto(
  dependencies: Dependencies,
  userId: string,
  {photoId, kind, jpegBase64}: CallableInput<'uploadPhoto'>,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  if (await findPhotoKind(firestore, userId, photoId)) {
    return;
  }
  // Counted before decoding, so that invalid photos also consume the rate limit.
  await commitRateLimitUse(dependencies, 'photos', userId);
  const jpeg = await sanitizeJpeg(Buffer.from(jpegBase64, 'base64'));

  const photoRef = getPhotoRef(firestore, userId, photoId);
  const createdAt = getCurrentTimeMs();
  const deleteAt =
    kind === 'id_front' || kind === 'id_selfie'
      ? Timestamp.fromMillis(createdAt + UNSUBMITTED_ID_PHOTO_RETENTION_MS)
      : null;
  await runTransaction(firestore, async transaction => {
    // An upload that outlives its account would never be erased.
    await loadUser(firestore, userId, transaction);
    if (!(await transaction.get(photoRef)).exists) {
      transaction.create(photoRef, {userId, kind, jpeg, createdAt, deleteAt});
    }
  });
}
