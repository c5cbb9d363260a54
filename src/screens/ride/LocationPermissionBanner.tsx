import {Banner} from '../../components/feedback/Banner';
import {usePermission} from '../../hooks/usePermission';

interface LocationPermissionBannerProps {
  /** The rationale for the location permission. */
  message: string;
}

export function LocationPermissionBanner({
  message,
}: LocationPermissionBannerProps) {
  const {status, enablePermission} = usePermission('location');
  if (status === undefined || status === 'granted') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={message}
      action={{label: 'Allow', onPress: enablePermission}}
    />
  );
}
