import {zodResolver} from '@hookform/resolvers/zod';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import type {ScrollView} from 'react-native';
import {feedbackFormSchema} from '../../../domain/callables/support';
import {feedbackQueued} from '../../redux/features/support/pendingFeedbackSlice';
import {ScreenName} from '../../routes/screenName';
import {useAppNavigation, useRouteParams} from '../useAppNavigation';
import {useDiscardGuard} from '../useDiscardGuard';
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
  const discardGuard = useDiscardGuard(Boolean(formState.dirtyFields.note));

  function openReceipt() {
    navigation.replace(ScreenName.Receipt, {receiptId: rideId});
  }

  return {
    control,
    scrollRef,
    discardGuard,
    openReceipt,
    submitForm: handleSubmit(
      values => {
        dispatch(feedbackQueued({...values, rideId}));
        discardGuard.allowRemoval();
        openReceipt();
      },
      errors => errors.stars && scrollRef.current?.scrollTo({y: 0}),
    ),
  };
}
