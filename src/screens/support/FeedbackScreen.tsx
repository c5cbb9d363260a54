import {Controller} from 'react-hook-form';
import {Button} from '../../components/controls/Button';
import {Banner} from '../../components/feedback/Banner';
import {useAnnouncement} from '../../components/feedback/useAnnouncement';
import {DiscardDialog} from '../../components/forms/DiscardDialog';
import {FormTextField} from '../../components/forms/FormTextField';
import {Divider} from '../../components/layout/Divider';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {describeRideEnd} from '../../constants/rideEndMessages';
import {useLatestRide} from '../../hooks/ride/useRide';
import {useFeedbackForm} from '../../hooks/support/useFeedbackForm';
import {FeedbackTags} from './FeedbackTags';
import {StarRating} from './StarRating';

export function FeedbackScreen() {
  const {control, scrollRef, discardGuard, openReceipt, submitForm} =
    useFeedbackForm();

  return (
    <Screen
      title=""
      onBack={null}
      scrollRef={scrollRef}
      headerRight={<Button variant="link" label="Skip" onPress={openReceipt} />}
      footer={<Button label="Send feedback" onPress={submitForm} />}>
      <RideEndBanner />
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
        multiline
      />
      <DiscardDialog guard={discardGuard} />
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
