import SquareParking from 'lucide-react-native/icons/square-parking';
import {GEOFENCE_TOLERANCE_METERS} from '../../../domain/geo/geofence';
import {formatDistance} from '../../../domain/localization/format';
import type {NearestParking} from '../../hooks/map/useBikeSheet';
import {useMoneyFormat} from '../../hooks/useUser';
import {BikeFact} from './BikeFact';

interface ReturnParkingProps {
  nearestParking: NearestParking;
  outOfAreaFeeCents: number;
}

export function ReturnParking({
  nearestParking,
  outOfAreaFeeCents,
}: ReturnParkingProps) {
  const formatCents = useMoneyFormat();

  return (
    <BikeFact
      icon={SquareParking}
      color="success"
      text={formatNearestParking(nearestParking)}
      caption={
        outOfAreaFeeCents > 0
          ? `Any of this fleet’s parking areas is free. Elsewhere in its boundary costs ${formatCents(outOfAreaFeeCents)}.`
          : 'Anywhere inside this fleet’s boundary is free.'
      }
    />
  );
}

function formatNearestParking(nearestParking: NearestParking): string {
  if (!nearestParking) {
    return 'Return to a parking area';
  }
  const {parkingArea, distanceMeters} = nearestParking;
  return distanceMeters <= GEOFENCE_TOLERANCE_METERS
    ? `Return to ${parkingArea.name}`
    : `Return to ${parkingArea.name}, ${formatDistance(distanceMeters)} from the bike`;
}
