import Paperclip from 'lucide-react-native/icons/paperclip';
import {formatInstant} from '../../../domain/format';
import type {AttachedRide} from '../../../domain/schemas/support';
import {ListRow} from '../../components/ListRow';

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
