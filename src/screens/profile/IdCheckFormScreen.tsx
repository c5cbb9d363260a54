import {useState} from 'react';
import type {CapturedPhoto} from '../../../domain/schemas/photo';
import {Banner} from '../../components/feedback/Banner';
import {PhotoField} from '../../components/forms/PhotoField';
import {SubmitFooter} from '../../components/forms/SubmitFooter';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {useListener} from '../../hooks/useListener';
import {usePhotoCapture} from '../../hooks/usePhotoCapture';
import {type CallServer, useSubmit} from '../../hooks/useSubmit';
import {useUser} from '../../hooks/useUser';
import {useWatchIdCheckQuery} from '../../redux/api/userApi';
import {IdUploadProgress, type IdUploadStep} from './IdUploadProgress';

type IdPhotos = Record<'front' | 'selfie', CapturedPhoto>;

interface IdCheckFormScreenProps {
  isForRide: boolean;
  isRetry: boolean;
}

export function IdCheckFormScreen({
  isForRide,
  isRetry,
}: IdCheckFormScreenProps) {
  const {t} = useLocale();
  const frontCapture = usePhotoCapture('back');
  const selfieCapture = usePhotoCapture('front');
  const [front, selfie] = [frontCapture.photo, selfieCapture.photo];
  // After a success it stays set until the new `idStatus` replaces the form.
  const [step, setStep] = useState<IdUploadStep | null>(null);
  const submission = useSubmit(sendPhotos, {
    hasUnsavedInput: Boolean(front ?? selfie) && step === null,
    onFailure: () => setStep(null),
  });
  const isUploading = step !== null && !submission.failure;

  async function sendPhotos(photos: IdPhotos, callServer: CallServer) {
    setStep('front');
    await callServer('uploadPhoto', {...photos.front, kind: 'id_front'});
    setStep('selfie');
    await callServer('uploadPhoto', {...photos.selfie, kind: 'id_selfie'});
    setStep('submission');
    await callServer('submitIdCheck', {
      frontPhotoId: photos.front.photoId,
      selfiePhotoId: photos.selfie.photoId,
    });
  }

  return (
    <Screen
      title={t('account.idCheck.title')}
      footer={
        <>
          {isUploading && <IdUploadProgress step={step} />}
          <SubmitFooter
            submission={submission}
            label={t('account.idCheck.submit')}
            isDisabled={!front || !selfie}
            isLoading={isUploading}
            onPress={() =>
              front && selfie && submission.submit({front, selfie})
            }
          />
        </>
      }>
      {isRetry && <IdRejectionBanner />}
      {isForRide && !isRetry && (
        <Banner message={t('account.idCheck.requiredForRide')} />
      )}
      <Text color="textSecondary">{t('account.idCheck.introduction')}</Text>
      <PhotoField
        label={t('account.idCheck.frontLabel')}
        hint={t('account.idCheck.frontHint')}
        capture={frontCapture}
      />
      <PhotoField
        label={t('account.idCheck.selfieLabel')}
        hint={t('account.idCheck.selfieHint')}
        capture={selfieCapture}
      />
    </Screen>
  );
}

function IdRejectionBanner() {
  const {t} = useLocale();
  const idCheck = useListener(useWatchIdCheckQuery(useUser().id)).value;

  return (
    <Banner
      tone="error"
      title={t('account.idCheck.rejected.title')}
      message={
        idCheck?.rejectionReason ?? t('account.idCheck.rejected.message')
      }
    />
  );
}
