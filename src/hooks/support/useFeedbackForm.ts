import {zodResolver} from '@hookform/resolvers/zod';
import {useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import type {ScrollView} from 'react-native';
import {feedbackFormSchema} from '../../../domain/callables/support';
import {feedbackQueued} from '../../redux/features/support/pendingFeedbackSlice';
import {ScreenName} from '../../routes/screenName';
import {useAppNavigation, useRouteParams} from '../useAppNavigation';
import {useRemovalGuard} from '../useRemovalGuard';
import {useAppDispatch} from '../useStore';

export function useFeedbackForm() {
  const {rideId} = useRouteParams<ScreenName.Feedback>();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const scrollRef = useRef<ScrollView>(null);
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(feedbackFormSchema),
    defaultValues: {stars: 0, tags: [], note: ''},
  });
  const [isQueued, setIsQueued] = useState(false);
  const discardPrompt = useRemovalGuard({
    hasUnsavedInput: Boolean(formState.dirtyFields.note) && !isQueued,
  });

  function openReceipt() {
    navigation.replace(ScreenName.Receipt, {receiptId: rideId});
  }

  return {
    rideId,
    control,
    scrollRef,
    discardPrompt,
    openReceipt,
    submitForm: handleSubmit(
      values => {
        dispatch(feedbackQueued({...values, rideId}));
        setIsQueued(true);
        openReceipt();
      },
      errors => errors.stars && scrollRef.current?.scrollTo({y: 0}),
    ),
  };
}
