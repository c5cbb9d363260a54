import {Controller} from 'react-hook-form';
import {Button} from '../../components/controls/Button';
import {Banner} from '../../components/feedback/Banner';
import {useAnnouncement} from '../../components/feedback/useAnnouncement';
import {FormTextField} from '../../components/forms/FormTextField';
import {DiscardDialog} from '../../components/forms/SubmitFooter';
import {DetailRow} from '../../components/layout/DetailRow';
import {Divider} from '../../components/layout/Divider';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {describeRideEnd} from '../../constants/rideEndMessages';
import {useLatestRide} from '../../hooks/ride/useRide';
import {useFeedbackForm} from '../../hooks/support/useFeedbackForm';
import {useMoneyFormat} from '../../hooks/useUser';
import {useReceipt} from '../../hooks/wallet/useReceipt';
import {FeedbackTags} from './FeedbackTags';
import {StarRating} from './StarRating';

export function FeedbackScreen() {
  const {rideId, control, scrollRef, discardPrompt, openReceipt, submitForm} =
    useFeedbackForm();

  return (
    <Screen
      title=""
      onBack={null}
      scrollRef={scrollRef}
      headerRight={<Button variant="link" label="Skip" onPress={openReceipt} />}
      footer={<Button label="Send feedback" onPress={submitForm} />}>
      <RideEndBanner />
      <RideTotal rideId={rideId} />
      <Text role="heading" variant="largeTitle" align="center">
        How was your ride?
      </Text>
      <Controller
        control={control}
        name="stars"
        render={({field, fieldState}) => (
          <StarRating
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Divider />
      <Controller
        control={control}
        name="tags"
        render={({field}) => (
          <FeedbackTags tags={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Tell us more"
        hint="We pass it on to the operator, without your name."
        multiline
      />
      <DiscardDialog {...discardPrompt} />
    </Screen>
  );
}

/** How the latest ride ended. */
function RideEndBanner() {
  const endReason = useLatestRide()?.endReason;
  const banner = endReason ? describeRideEnd(endReason) : null;
  useAnnouncement(banner?.message);
  return banner && <Banner {...banner} />;
}

/** Keeps its height until the receipt exists, so that the stars do not move. */
function RideTotal({rideId}: {rideId: string}) {
  const {value: receipt, status} = useReceipt(rideId);
  const formatCents = useMoneyFormat();
  const placeholder = status === 'offline' ? 'Once online' : 'Calculating…';

  return (
    <DetailRow
      isEmphasized
      label="Ride total"
      value={receipt ? formatCents(receipt.totalCents) : placeholder}
      valueColor={receipt ? 'text' : 'textSecondary'}
    />
  );
}
