import {useState} from 'react';
import {getFailureMessage} from '../../constants/refusalMessages';
import {useSubmitIdCheckMutation} from '../../redux/api/accountApi';
import {useUploadPhotoMutation} from '../../redux/api/photosApi';
import {usePhotoCapture} from '../usePhotoCapture';
import {useRequestId} from '../useRequestId';

export type IdUploadStep = 'front' | 'selfie' | 'submission';

export function useIdCheckForm() {
  const frontCapture = usePhotoCapture('back');
  const selfieCapture = usePhotoCapture('front');
  const {requestId} = useRequestId();
  const [uploadPhoto] = useUploadPhotoMutation();
  const [submitIdCheck] = useSubmitIdCheckMutation();
  const [uploadStep, setUploadStep] = useState<IdUploadStep | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const frontPhoto = frontCapture.photo;
  const selfiePhoto = selfieCapture.photo;

  /** After a success `uploadStep` stays set until the new `idStatus` replaces the form. */
  async function submitPhotos() {
    if (!frontPhoto || !selfiePhoto) {
      return;
    }
    setErrorMessage(null);
    try {
      setUploadStep('front');
      await uploadPhoto({...frontPhoto, kind: 'id_front'}).unwrap();
      setUploadStep('selfie');
      await uploadPhoto({...selfiePhoto, kind: 'id_selfie'}).unwrap();
      setUploadStep('submission');
      await submitIdCheck({
        requestId,
        frontPhotoId: frontPhoto.photoId,
        selfiePhotoId: selfiePhoto.photoId,
      }).unwrap();
    } catch (error) {
      setUploadStep(null);
      setErrorMessage(getFailureMessage(error));
    }
  }

  return {
    frontCapture,
    selfieCapture,
    hasAnyPhoto: frontPhoto !== null || selfiePhoto !== null,
    hasBothPhotos: frontPhoto !== null && selfiePhoto !== null,
    uploadStep,
    errorMessage,
    submitPhotos,
  };
}
