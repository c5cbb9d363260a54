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
      title={t('account.idCheck.title')}
      footer={
        <Button
          label={
            isForRide
              ? t('account.idCheck.backToBike')
              : t('common.action.done')
          }
          variant={isVerified ? 'primary' : 'secondary'}
          onPress={() => navigation.goBack()}
        />
      }>
      {isVerified ? (
        <Confirmation
          title={t('account.idCheck.verified.title')}
          message={t('account.idCheck.verified.message')}
        />
      ) : (
        <CenteredMessage
          artwork={<IconDisc icon={Hourglass} size={120} />}
          titleVariant="title"
          title={t('account.idCheck.pending.title')}
          message={t('account.idCheck.pending.message')}
        />
      )}
    </Screen>
  );
}
