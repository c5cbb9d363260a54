import {zodResolver} from '@hookform/resolvers/zod';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import type {ScrollView} from 'react-native';
import type {z} from 'zod';
import {problemFormSchema} from '../../../domain/callables/support';
import {getFailureMessage} from '../../constants/refusalMessages';
import {useUploadPhotoMutation} from '../../redux/api/photosApi';
import {useReportProblemMutation} from '../../redux/api/supportApi';
import {ScreenName} from '../../routes/screenName';
import {useBike} from '../map/useBike';
import {useAppNavigation, useRouteParams} from '../useAppNavigation';
import {useDiscardGuard} from '../useDiscardGuard';
import {usePhotoCapture} from '../usePhotoCapture';
import {useRequestId} from '../useRequestId';

export function useProblemForm() {
  const bikeKey = useRouteParams<ScreenName.ReportProblem>();
  const {value: bike} = useBike(bikeKey);
  const navigation = useAppNavigation();
  const {deriveRequestId} = useRequestId();
  const scrollRef = useRef<ScrollView>(null);
  const capture = usePhotoCapture('back');
  const [uploadPhoto] = useUploadPhotoMutation();
  const [reportProblem] = useReportProblemMutation();
  const {control, formState, handleSubmit, setError} = useForm({
    resolver: zodResolver(problemFormSchema),
    defaultValues: {text: ''},
  });
  const discardGuard = useDiscardGuard(
    Boolean(formState.dirtyFields.text || capture.photo),
  );

  async function sendReport(values: z.output<typeof problemFormSchema>) {
    const {photo} = capture;
    const content = {...values, photoId: photo?.photoId};
    try {
      if (photo) {
        await uploadPhoto({...photo, kind: 'problem'}).unwrap();
      }
      const {reportId} = await reportProblem({
        ...content,
        ...bikeKey,
        requestId: deriveRequestId(content),
      }).unwrap();
      discardGuard.allowRemoval();
      navigation.replace(ScreenName.ProblemReport, {reportId});
    } catch (error) {
      setError('root', {message: getFailureMessage(error)});
    }
  }

  return {
    bike,
    control,
    capture,
    scrollRef,
    discardGuard,
    errorMessage: formState.errors.root?.message,
    submitForm: handleSubmit(
      sendReport,
      errors => errors.category && scrollRef.current?.scrollTo({y: 0}),
    ),
  };
}
