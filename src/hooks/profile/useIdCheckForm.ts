import {useState} from 'react';
import type {CapturedPhoto} from '../../../domain/schemas/photo';
import {callFunction} from '../../redux/api/requests';
import {usePhotoCapture} from '../usePhotoCapture';
import {useServices} from '../useServices';
import {useSubmit} from '../useSubmit';

export type IdUploadStep = 'front' | 'selfie' | 'submission';

export function useIdCheckForm() {
  const {firebase} = useServices();
  const frontCapture = usePhotoCapture('back');
  const selfieCapture = usePhotoCapture('front');
  // After a success it stays set until the new `idStatus` replaces the form.
  const [uploadStep, setUploadStep] = useState<IdUploadStep | null>(null);
  const front = frontCapture.photo;
  const selfie = selfieCapture.photo;

  const submission = useSubmit(
    async (photos: Record<'front' | 'selfie', CapturedPhoto>, requestId) => {
      setUploadStep('front');
      await callFunction(firebase, 'uploadPhoto', {
        ...photos.front,
        kind: 'id_front',
      });
      setUploadStep('selfie');
      await callFunction(firebase, 'uploadPhoto', {
        ...photos.selfie,
        kind: 'id_selfie',
      });
      setUploadStep('submission');
      await callFunction(firebase, 'submitIdCheck', {
        requestId,
        frontPhotoId: photos.front.photoId,
        selfiePhotoId: photos.selfie.photoId,
      });
    },
    {
      hasUnsavedInput: Boolean(front ?? selfie) && uploadStep === null,
      onFailure: () => setUploadStep(null),
    },
  );

  return {
    frontCapture,
    selfieCapture,
    submission,
    uploadStep: submission.failure ? null : uploadStep,
    hasBothPhotos: front !== null && selfie !== null,
    submitPhotos: () => front && selfie && submission.submit({front, selfie}),
  };
}
