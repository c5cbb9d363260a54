import {zodResolver} from '@hookform/resolvers/zod';
import {useRef, useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import type {ScrollView} from 'react-native';
import {feedbackFormSchema} from '../../../domain/callables/support';
import {Button} from '../../components/controls/Button';
import {Banner} from '../../components/feedback/Banner';
import {useAnnouncement} from '../../components/feedback/useAnnouncement';
import {FormTextField} from '../../components/forms/FormTextField';
import {DiscardDialog} from '../../components/forms/SubmitFooter';
import {DetailRow} from '../../components/layout/DetailRow';
import {Divider} from '../../components/layout/Divider';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {describeRideEnd} from '../../constants/rideEndMessages';
import {useLatestRide} from '../../hooks/ride/useRide';
import {useAppNavigation, useRouteParams} from '../../hooks/useAppNavigation';
import {useRemovalGuard} from '../../hooks/useRemovalGuard';
import {useAppDispatch} from '../../hooks/useStore';
import {useMoneyFormat} from '../../hooks/useUser';
import {useReceipt} from '../../hooks/wallet/useReceipt';
import {feedbackQueued} from '../../redux/features/support/pendingFeedbackSlice';
import {ScreenName} from '../../routes/screenName';
import {FeedbackTags} from './FeedbackTags';
import {StarRating} from './StarRating';

/** Queues the feedback, so that it can be given offline. */
export function FeedbackScreen() {
  const {t} = useLocale();
  const {rideId} = useRouteParams<ScreenName.Feedback>();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const scrollRef = useRef<ScrollView>(null);
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(feedbackFormSchema),
    defaultValues: {stars: 0, tags: [], note: ''},
  });
  const stars = useController({control, name: 'stars'});
  const tags = useController({control, name: 'tags'});
  const [isQueued, setIsQueued] = useState(false);
  const discardPrompt = useRemovalGuard({
    hasUnsavedInput: Boolean(formState.dirtyFields.note) && !isQueued,
  });

  function openReceipt() {
    navigation.replace(ScreenName.Receipt, {receiptId: rideId});
  }

  const submitForm = handleSubmit(
    values => {
      dispatch(feedbackQueued({...values, rideId}));
      setIsQueued(true);
      openReceipt();
    },
    errors => errors.stars && scrollRef.current?.scrollTo({y: 0}),
  );

  return (
    <Screen
      title=""
      onBack={null}
      scrollRef={scrollRef}
      headerRight={
        <Button
          variant="link"
          label={t('support.feedback.skip')}
          onPress={openReceipt}
        />
      }
      footer={
        <Button label={t('support.feedback.submit')} onPress={submitForm} />
      }>
      <RideEndBanner />
      <RideTotal rideId={rideId} />
      <Text role="heading" variant="largeTitle" align="center">
        {t('support.feedback.title')}
      </Text>
      <StarRating
        value={stars.field.value}
        error={stars.fieldState.error?.message}
        onChange={stars.field.onChange}
      />
      <Divider />
      <FeedbackTags tags={tags.field.value} onChange={tags.field.onChange} />
      <FormTextField
        control={control}
        name="note"
        label={t('support.feedback.noteLabel')}
        placeholder={t('support.feedback.notePlaceholder')}
        hint={t('support.feedback.noteHint')}
        multiline
      />
      <DiscardDialog {...discardPrompt} />
    </Screen>
  );
}

/** How the latest ride ended. */
function RideEndBanner() {
  const locale = useLocale();
  const endReason = useLatestRide()?.endReason;
  const banner = endReason ? describeRideEnd(locale, endReason) : null;
  useAnnouncement(banner?.message);
  return banner && <Banner {...banner} />;
}

/** Keeps its height until the receipt exists, so that the stars do not move. */
function RideTotal({rideId}: {rideId: string}) {
  const {t} = useLocale();
  const {value: receipt, status} = useReceipt(rideId);
  const formatCents = useMoneyFormat();
  const placeholder =
    status === 'offline'
      ? t('support.feedback.total.offline')
      : t('support.feedback.total.loading');

  return (
    <DetailRow
      isEmphasized
      label={t('support.feedback.total.label')}
      value={receipt ? formatCents(receipt.totalCents) : placeholder}
      valueColor={receipt ? 'text' : 'textSecondary'}
    />
  );
}
