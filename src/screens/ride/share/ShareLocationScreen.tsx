import {locationShareFormSchema} from '../../../../domain/callables/locationShares';
import {Button} from '../../../components/controls/Button';
import {ListRow} from '../../../components/controls/ListRow';
import {AsyncContent} from '../../../components/feedback/AsyncContent';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {FormTextField} from '../../../components/forms/FormTextField';
import {SubmitFooter} from '../../../components/forms/SubmitFooter';
import {Screen} from '../../../components/layout/Screen';
import {SectionTitle} from '../../../components/layout/SectionTitle';
import {Text} from '../../../components/layout/Text';
import {useActiveShares} from '../../../hooks/ride/useActiveShares';
import {useOpenRide} from '../../../hooks/ride/useRide';
import {useAppDispatch} from '../../../hooks/useStore';
import {useSubmitForm} from '../../../hooks/useSubmitForm';
import {shareStopped} from '../../../redux/features/ride/rideSlice';
import {LocationPermissionBanner} from '../LocationPermissionBanner';
import {NoRideView} from '../NoRideView';

export function ShareLocationScreen() {
  const ride = useOpenRide();
  return ride ? <ShareLocationForm rideId={ride.id} /> : <NoRideView />;
}

interface ShareLocationFormProps {
  rideId: string;
}

function ShareLocationForm({rideId}: ShareLocationFormProps) {
  const dispatch = useAppDispatch();
  const form = useSubmitForm(locationShareFormSchema, {
    defaultValues: {email: ''},
    sendRequest: ({email}, callServer) =>
      callServer('createLocationShare', {rideId, email}),
    onSuccess: (): void => form.reset(),
  });
  const shares = useActiveShares();
  const activeShares = shares.value ?? [];

  return (
    <Screen
      title="Share location"
      footer={<SubmitFooter {...form.footerProps} label="Start sharing" />}>
      <Text color="textSecondary">
        Another Anyspoke rider can follow you on a live map. Sharing stops when
        your ride ends.
      </Text>
      <LocationPermissionBanner message="Allow location, or they won’t see where you are." />
      <FormTextField
        control={form.control}
        name="email"
        label="Their email"
        placeholder="name@example.com"
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      <AsyncContent
        status={shares.status}
        hasContent={shares.value !== undefined}
        onRetry={shares.retry}>
        {activeShares.length > 0 ? (
          <SectionTitle title="Sharing with" />
        ) : (
          <EmptyState illustration="location" title="Not shared yet" />
        )}
        {activeShares.map(({id, viewerEmail}) => (
          <ListRow
            key={id}
            title={viewerEmail}
            trailing={
              <Button
                variant="link"
                label="Stop"
                accessibilityLabel={`Stop sharing with ${viewerEmail}`}
                onPress={() => dispatch(shareStopped(id))}
              />
            }
          />
        ))}
      </AsyncContent>
    </Screen>
  );
}
