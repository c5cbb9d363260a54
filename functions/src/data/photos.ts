import type {Firestore} from 'firebase-admin/firestore';
import {type PhotoKind, photoSchema} from '../../../domain/schemas/photo';
import type {Dependencies} from '../core/dependencies';
import {
  deleteDocuments,
  deriveDocumentId,
  getTypedCollection,
} from '../core/firestore';
import {createRequestError} from '../core/requestError';

export function getPhotosRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'photos', photoSchema);
}

/** Its `path` is the value of a `...Url` field, and is known before the upload. */
export function getPhotoRef(
  firestore: Firestore,
  userId: string,
  photoId: string,
) {
  return getPhotosRef(firestore).doc(
    deriveDocumentId('photo', userId, photoId),
  );
}

/** Null when the user has not uploaded `photoId`. Does not download the JPEG. */
export async function findPhotoKind(
  firestore: Firestore,
  userId: string,
  photoId: string,
): Promise<PhotoKind | null> {
  const [snapshot] = await firestore.getAll(
    getPhotoRef(firestore, userId, photoId),
    {fieldMask: ['kind']},
  );
  return snapshot?.get('kind') ?? null;
}

/** Throws `photo_not_found` unless the user has uploaded `photoId` as `kind`. */
export async function loadUploadedPhotoPath(
  firestore: Firestore,
  userId: string,
  photoId: string,
  kind: PhotoKind,
): Promise<string> {
  if ((await findPhotoKind(firestore, userId, photoId)) !== kind) {
    throw createRequestError(
      'photo_not_found',
      `No ${kind} photo ${photoId} for userId ${userId}`,
    );
  }
  return getPhotoRef(firestore, userId, photoId).path;
}

/** Empty when `photoUrl` is null or its photo has been deleted. */
export async function loadAttachedJpegs(
  firestore: Firestore,
  photoUrl: string | null,
): Promise<Uint8Array[]> {
  const photo = photoUrl && (await firestore.doc(photoUrl).get()).data();
  return photo ? [photoSchema.parse(photo).jpeg] : [];
}

export async function erasePhotos(
  {firestore}: Dependencies,
  userId: string,
): Promise<void> {
  await deleteDocuments(getPhotosRef(firestore).where('userId', '==', userId));
}
