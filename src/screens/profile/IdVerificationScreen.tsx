import Hourglass from 'lucide-react-native/icons/hourglass';
import {Button} from '../../components/controls/Button';
import {CenteredMessage} from '../../components/feedback/CenteredMessage';
import {Confirmation} from '../../components/feedback/Confirmation';
import {IconDisc} from '../../components/illustrations/IconDisc';
import {Screen} from '../../components/layout/Screen';
import {useLocale} from '../../components/useLocale';
import {useMarkNotificationsRead} from '../../hooks/notifications/useMarkNotificationsRead';
import {useAppNavigation, useRouteParams} from '../../hooks/useAppNavigation';
import {useUser} from '../../hooks/useUser';
import type {ScreenName} from '../../routes/screenName';
import {IdCheckFormScreen} from './IdCheckFormScreen';

export function IdVerificationScreen() {
  const {t} = useLocale();
  const {idStatus} = useUser();
  const navigation = useAppNavigation();
  const isForRide =
    useRouteParams<ScreenName.IdVerification>()?.isForRide ?? false;
  useMarkNotificationsRead({kind: 'id-check'});

  if (idStatus === 'none' || idStatus === 'rejected') {
    return (
      <IdCheckFormScreen
        key={idStatus}
        isForRide={isForRide}
        isRetry={idStatus === 'rejected'}
      />
    );
  }

  const isVerified = idStatus === 'verified';
  return (
    <Screen
      title="ID verification"
      footer={
        <Button
          label={isForRide ? 'Back to the bike' : t('common.action.done')}
          variant={isVerified ? 'primary' : 'secondary'}
          onPress={() => navigation.goBack()}
        />
      }>
      {isVerified ? (
        <Confirmation
          title="You’re verified"
          message="This counts at every fleet that asks for ID. Your photos have been deleted."
        />
      ) : (
        <CenteredMessage
          artwork={<IconDisc icon={Hourglass} size={120} />}
          titleVariant="title"
          title="We’re reviewing your ID"
          message="You’ll get the result here and by email. Meanwhile you can ride with fleets that don’t ask for ID."
        />
      )}
    </Screen>
  );
}
