import Paperclip from 'lucide-react-native/icons/paperclip';
import {formatInstant} from '../../../domain/localization/format';
import type {AttachedRide} from '../../../domain/schemas/support';
import {ListRow} from '../../components/controls/ListRow';

interface AttachedRideRowProps {
  ride: AttachedRide;
}

export function AttachedRideRow({ride}: AttachedRideRowProps) {
  return (
    <ListRow
      icon={Paperclip}
      title={`Ride on bike ${ride.bikeCode}`}
      subtitle={`${ride.fleetName} · ${formatInstant(ride.createdAt, 'dateTime')}`}
    />
  );
}
