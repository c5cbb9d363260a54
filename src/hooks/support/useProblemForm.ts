import {zodResolver} from '@hookform/resolvers/zod';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import type {ScrollView} from 'react-native';
import type {z} from 'zod';
import {problemFormSchema} from '../../../domain/callables/support';
import {callFunction} from '../../redux/api/requests';
import {ScreenName} from '../../routes/screenName';
import {useBike} from '../map/useBike';
import {useAppNavigation, useRouteParams} from '../useAppNavigation';
import {usePhotoCapture} from '../usePhotoCapture';
import {useServices} from '../useServices';
import {useStoredRequest, useSubmit} from '../useSubmit';

type ProblemDraft = z.output<typeof problemFormSchema>;

export function useProblemForm() {
  const bikeKey = useRouteParams<ScreenName.ReportProblem>();
  const {value: bike} = useBike(bikeKey);
  const navigation = useAppNavigation();
  const {firebase} = useServices();
  const scrollRef = useRef<ScrollView>(null);
  const capture = usePhotoCapture('back');
  const storageKey = `reportProblem/${bikeKey.fleetId}/${bikeKey.bikeId}`;
  const storedDraft = useStoredRequest<ProblemDraft>(storageKey)?.draft;
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(problemFormSchema),
    defaultValues: storedDraft ?? {text: ''},
  });
  const {photo} = capture;
  const submission = useSubmit(
    async (draft: ProblemDraft, requestId) => {
      if (photo) {
        await callFunction(firebase, 'uploadPhoto', {
          ...photo,
          kind: 'problem',
        });
      }
      return callFunction(firebase, 'reportProblem', {
        ...draft,
        ...bikeKey,
        photoId: photo?.photoId,
        requestId,
      });
    },
    {
      storageKey,
      hasUnsavedInput: Boolean(formState.dirtyFields.text || photo),
      onSuccess: report => navigation.replace(ScreenName.ProblemReport, report),
    },
  );

  return {
    bike,
    control,
    capture,
    scrollRef,
    submission,
    submitForm: handleSubmit(
      submission.submit,
      errors => errors.category && scrollRef.current?.scrollTo({y: 0}),
    ),
  };
}
