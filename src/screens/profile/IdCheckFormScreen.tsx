import {Banner} from '../../components/feedback/Banner';
import {PhotoField} from '../../components/forms/PhotoField';
import {SubmitFooter} from '../../components/forms/SubmitFooter';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useIdCheckForm} from '../../hooks/profile/useIdCheckForm';
import {useListener} from '../../hooks/useListener';
import {useUser} from '../../hooks/useUser';
import {useWatchIdCheckQuery} from '../../redux/api/userApi';
import {IdUploadProgress} from './IdUploadProgress';

interface IdCheckFormScreenProps {
  isForRide: boolean;
  isRetry: boolean;
}

export function IdCheckFormScreen({
  isForRide,
  isRetry,
}: IdCheckFormScreenProps) {
  const form = useIdCheckForm();

  return (
    <Screen
      title="ID verification"
      footer={
        <>
          {form.uploadStep && <IdUploadProgress step={form.uploadStep} />}
          <SubmitFooter
            submission={form.submission}
            label="Submit for review"
            isDisabled={!form.hasBothPhotos}
            isLoading={form.uploadStep !== null}
            onPress={form.submitPhotos}
          />
        </>
      }>
      {isRetry && <IdRejectionBanner />}
      {isForRide && !isRetry && (
        <Banner message="This fleet asks for ID before your first ride." />
      )}
      <Text color="textSecondary">
        One check works with every fleet. Only the reviewer sees these two
        photos, and we delete them afterwards.
      </Text>
      <PhotoField
        label="Front of your ID"
        hint="Driver’s license, ID card or passport. Show all four corners, without glare."
        capture={form.frontCapture}
      />
      <PhotoField
        label="Selfie"
        hint="Face the camera in good light, without sunglasses or a helmet."
        capture={form.selfieCapture}
      />
    </Screen>
  );
}

function IdRejectionBanner() {
  const idCheck = useListener(useWatchIdCheckQuery(useUser().id)).value;

  return (
    <Banner
      tone="error"
      title="Your ID wasn’t accepted"
      message={idCheck?.rejectionReason ?? 'Try again with new photos.'}
    />
  );
}
