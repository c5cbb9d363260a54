import {Banner} from '../../components/feedback/Banner';
import {useListener} from '../../hooks/useListener';
import {useUser} from '../../hooks/useUser';
import {useWatchIdCheckQuery} from '../../redux/api/accountApi';

export function IdRejectionBanner() {
  const idCheck = useListener(useWatchIdCheckQuery(useUser().id)).value;

  return (
    <Banner
      tone="error"
      title="Your ID wasn’t accepted"
      message={idCheck?.rejectionReason ?? 'Try again with new photos.'}
    />
  );
}
