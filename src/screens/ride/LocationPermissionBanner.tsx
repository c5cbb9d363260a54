import {Banner} from '../../components/feedback/Banner';
import {useLocale} from '../../components/useLocale';
import {usePermission} from '../../hooks/usePermission';

interface LocationPermissionBannerProps {
  /** The rationale for the location permission. */
  message: string;
}

export function LocationPermissionBanner({
  message,
}: LocationPermissionBannerProps) {
  const {t} = useLocale();
  const {status, enablePermission} = usePermission('location');
  if (status === undefined || status === 'granted') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={message}
      action={{label: t('common.action.allow'), onPress: enablePermission}}
    />
  );
}
