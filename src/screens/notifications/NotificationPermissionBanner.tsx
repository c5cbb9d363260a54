import BellOff from 'lucide-react-native/icons/bell-off';
import {Banner} from '../../components/feedback/Banner';
import {useLocale} from '../../components/useLocale';
import {usePermission} from '../../hooks/usePermission';

export function NotificationPermissionBanner() {
  const {t} = useLocale();
  const {status, enablePermission} = usePermission('notifications');
  if (status === undefined || status === 'granted') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('account.notificationSettings.permission.title')}
      message={t('account.notificationSettings.permission.message')}
      action={{
        label:
          status === 'blocked'
            ? t('common.action.openSettings')
            : t('account.notificationSettings.permission.allow'),
        onPress: enablePermission,
      }}
    />
  );
}
