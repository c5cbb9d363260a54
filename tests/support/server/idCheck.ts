import selfiePhoto from '../../../dev/fakes/photos/selfie.json';
import {submitIdCheck} from '../../../functions/src/account/submitIdCheck';
import {uploadPhoto} from '../../../functions/src/photos/uploadPhoto';
import type {TestBackend} from './backend';

/** Uploads both photos and submits them for review. */
export async function submitIdPhotos(
  {dependencies}: TestBackend,
  userId: string,
  requestId = 'id-check',
): Promise<void> {
  const frontPhotoId = `${requestId}-front`;
  const selfiePhotoId = `${requestId}-selfie`;
  await uploadPhoto(dependencies, userId, {
    ...selfiePhoto,
    photoId: frontPhotoId,
    kind: 'id_front',
  });
  await uploadPhoto(dependencies, userId, {
    ...selfiePhoto,
    photoId: selfiePhotoId,
    kind: 'id_selfie',
  });
  await submitIdCheck(dependencies, userId, {
    requestId,
    frontPhotoId,
    selfiePhotoId,
  });
}
