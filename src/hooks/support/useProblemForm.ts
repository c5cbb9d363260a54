import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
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
  const {requestId} = useRequestId();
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

  const submitForm = handleSubmit(async values => {
    const {photo} = capture;
    try {
      if (photo) {
        await uploadPhoto({...photo, kind: 'problem'}).unwrap();
      }
      const {reportId} = await reportProblem({
        ...values,
        ...bikeKey,
        requestId,
        photoId: photo?.photoId,
      }).unwrap();
      discardGuard.allowRemoval();
      navigation.replace(ScreenName.ProblemReport, {reportId});
    } catch (error) {
      setError('root', {message: getFailureMessage(error)});
    }
  });

  return {
    bike,
    control,
    capture,
    discardGuard,
    errorMessage: formState.errors.root?.message,
    submitForm,
  };
}
