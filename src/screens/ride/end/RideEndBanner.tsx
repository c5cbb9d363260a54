import {Banner} from '../../../components/feedback/Banner';
import {useAnnouncement} from '../../../components/feedback/useAnnouncement';
import {describeRideEnd} from '../../../constants/rideEndMessages';
import {useLatestRide} from '../../../hooks/ride/useLatestRide';

/** How the latest ride ended. */
export function RideEndBanner() {
  const endReason = useLatestRide()?.endReason;
  const banner = endReason ? describeRideEnd(endReason) : null;
  useAnnouncement(banner?.message);
  return banner && <Banner {...banner} />;
}
