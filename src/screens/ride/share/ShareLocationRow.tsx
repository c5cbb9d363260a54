import Radio from 'lucide-react-native/icons/radio';
import {ListRow} from '../../../components/controls/ListRow';
import {useLocale} from '../../../components/useLocale';
import {useActiveShares} from '../../../hooks/ride/useActiveShares';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ScreenName} from '../../../routes/screenName';

export function ShareLocationRow() {
  const {t} = useLocale();
  const navigation = useAppNavigation();
  const viewerCount = useActiveShares().value?.length ?? 0;
  const isSharing = viewerCount > 0;

  return (
    <ListRow
      icon={Radio}
      iconColor={isSharing ? 'success' : 'primary'}
      title={t('ride.share.title')}
      subtitle={
        isSharing
          ? t('ride.share.viewerCount', {count: viewerCount})
          : t('ride.share.subtitle')
      }
      onPress={() => navigation.navigate(ScreenName.ShareLocation)}
    />
  );
}
