import {useEffect, useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import type {ScrollView} from 'react-native';
import {problemFormSchema} from '../../../domain/callables/support';
import type {BikeKey} from '../../../domain/schemas/fleet';
import type {CapturedPhoto} from '../../../domain/schemas/photo';
import {FieldError} from '../../components/forms/FieldError';
import {FormTextField} from '../../components/forms/FormTextField';
import {PhotoField} from '../../components/forms/PhotoField';
import {ProblemCategoryChips} from '../../components/forms/ProblemCategoryChips';
import {SubmitFooter} from '../../components/forms/SubmitFooter';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {useBike} from '../../hooks/map/useBike';
import {useAppNavigation, useRouteParams} from '../../hooks/useAppNavigation';
import {usePhotoCapture} from '../../hooks/usePhotoCapture';
import {useAppDispatch} from '../../hooks/useStore';
import {useStoredRequest} from '../../hooks/useSubmit';
import {useSubmitForm} from '../../hooks/useSubmitForm';
import {
  loadRequestPhoto,
  storeRequestPhoto,
} from '../../redux/features/photos/photoStorage';
import {ScreenName} from '../../routes/screenName';

interface StoredPhoto {
  photo: CapturedPhoto | null;
  hasFailed: boolean;
}

interface ReportFormProps {
  bikeKey: BikeKey;
  storageKey: string;
  storedPhoto: StoredPhoto;
}

export function ReportProblemScreen() {
  const bikeKey = useRouteParams<ScreenName.ReportProblem>();
  const storageKey = `reportProblem/${bikeKey.fleetId}/${bikeKey.bikeId}`;
  const storedPhoto = useStoredPhoto(storageKey);

  // <ReportForm> resends a stored request when it mounts, which needs `storedPhoto`.
  return storedPhoto === undefined ? null : (
    <ReportForm
      bikeKey={bikeKey}
      storageKey={storageKey}
      storedPhoto={storedPhoto}
    />
  );
}

/** The photo of the request that was stored when the screen opened. Undefined while it loads. */
function useStoredPhoto(storageKey: string): StoredPhoto | undefined {
  const dispatch = useAppDispatch();
  const [requestId] = useState(useStoredRequest(storageKey)?.requestId);
  const [storedPhoto, setStoredPhoto] = useState<StoredPhoto>();

  useEffect(() => {
    if (requestId) {
      dispatch(loadRequestPhoto(requestId)).then(
        photo => setStoredPhoto({photo, hasFailed: false}),
        () => setStoredPhoto({photo: null, hasFailed: true}),
      );
    }
  }, [dispatch, requestId]);

  return requestId ? storedPhoto : {photo: null, hasFailed: false};
}

function ReportForm({bikeKey, storageKey, storedPhoto}: ReportFormProps) {
  const {t} = useLocale();
  const dispatch = useAppDispatch();
  const {value: bike} = useBike(bikeKey);
  const navigation = useAppNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const capture = usePhotoCapture('back', storedPhoto.photo);
  const {control, footerProps} = useSubmitForm(problemFormSchema, {
    defaultValues: {text: ''},
    storageKey,
    // After a failed read, an automatic resend could omit the report's photo.
    canResend: !storedPhoto.hasFailed,
    guardedFields: ['text'],
    hasUnsavedInput: capture.photo !== null,
    async sendRequest(draft, callServer, requestId) {
      await dispatch(storeRequestPhoto(requestId, capture.photo));
      if (capture.photo) {
        await callServer('uploadPhoto', {...capture.photo, kind: 'problem'});
      }
      const photoId = capture.photo?.photoId;
      return callServer('reportProblem', {...draft, ...bikeKey, photoId});
    },
    onSuccess: report => navigation.replace(ScreenName.ProblemReport, report),
    onInvalid: ({category}) => category && scrollRef.current?.scrollTo({y: 0}),
  });
  const {field, fieldState} = useController({control, name: 'category'});

  return (
    <Screen
      title={t('support.newReport.title')}
      scrollRef={scrollRef}
      footer={
        <SubmitFooter {...footerProps} label={t('support.newReport.submit')} />
      }>
      <Text role="heading" variant="heading">
        {bike
          ? t('support.newReport.question', {bikeCode: bike.qrCode})
          : t('support.newReport.questionWithoutCode')}
      </Text>
      <ProblemCategoryChips
        isSelected={category => category === field.value}
        onPress={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
      <FormTextField
        control={control}
        name="text"
        label={t('support.newReport.detailsLabel')}
        placeholder={t('support.newReport.detailsPlaceholder')}
        multiline
      />
      <PhotoField
        label={t('support.newReport.photoLabel')}
        capture={capture}
        isOptional
      />
    </Screen>
  );
}
