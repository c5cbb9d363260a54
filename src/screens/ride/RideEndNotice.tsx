import {Banner} from '../../components/Banner';
import {useAnnouncement} from '../../components/useAnnouncement';
import {describeRideEnd} from '../../constants/rideEndMessages';
import {useLatestRide} from '../../hooks/ride/useLatestRide';

/** How the latest ride ended. */
export function RideEndNotice() {
  const endReason = useLatestRide()?.endReason;
  const notice = endReason ? describeRideEnd(endReason) : null;
  useAnnouncement(notice?.message);
  return notice && <Banner {...notice} />;
}
