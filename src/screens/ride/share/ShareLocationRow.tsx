import Radio from 'lucide-react-native/icons/radio';
import {ListRow} from '../../../components/controls/ListRow';
import {useActiveShares} from '../../../hooks/ride/useActiveShares';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ScreenName} from '../../../routes/screenName';

export function ShareLocationRow() {
  const navigation = useAppNavigation();
  const viewerCount = useActiveShares().value?.length ?? 0;
  const isSharing = viewerCount > 0;

  return (
    <ListRow
      icon={Radio}
      iconColor={isSharing ? 'success' : 'primary'}
      title="Share location"
      subtitle={
        isSharing
          ? `Sharing with ${viewerCount} ${viewerCount === 1 ? 'person' : 'people'}`
          : 'Let someone follow this ride'
      }
      onPress={() => navigation.navigate(ScreenName.ShareLocation)}
    />
  );
}
