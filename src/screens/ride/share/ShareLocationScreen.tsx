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
import {useLocale} from '../../../components/useLocale';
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
  const {t} = useLocale();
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
      title={t('ride.share.title')}
      footer={
        <SubmitFooter {...form.footerProps} label={t('ride.share.start')} />
      }>
      <Text color="textSecondary">{t('ride.share.description')}</Text>
      <LocationPermissionBanner message={t('ride.share.locationRationale')} />
      <FormTextField
        control={form.control}
        name="email"
        label={t('ride.share.emailLabel')}
        placeholder={t('ride.share.emailPlaceholder')}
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
          <SectionTitle title={t('ride.share.viewersHeading')} />
        ) : (
          <EmptyState
            illustration="location"
            title={t('ride.share.noViewers')}
          />
        )}
        {activeShares.map(({id, viewerEmail}) => (
          <ListRow
            key={id}
            title={viewerEmail}
            trailing={
              <Button
                variant="link"
                label={t('ride.share.stop')}
                accessibilityLabel={t('ride.share.stopLabel', {
                  email: viewerEmail,
                })}
                onPress={() => dispatch(shareStopped(id))}
              />
            }
          />
        ))}
      </AsyncContent>
    </Screen>
  );
}
