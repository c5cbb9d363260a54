import MapPin from 'lucide-react-native/icons/map-pin';
import SquareParking from 'lucide-react-native/icons/square-parking';
import {GEOFENCE_TOLERANCE_METERS} from '../../../domain/geo/geofence';
import {
  formatDistance,
  formatParkingAreaName,
} from '../../../domain/localization/format';
import type {Locale} from '../../../domain/localization/locale';
import {useLocale} from '../../components/useLocale';
import type {NearestParking} from '../../hooks/map/useBikeSheet';
import {useMoneyFormat} from '../../hooks/useUser';
import {BikeFact} from './BikeFact';

interface ReturnParkingProps {
  nearestParking: NearestParking;
  outOfAreaFeeCents: number;
}

/** Shows the bike's location and the valid end locations of a ride. */
export function ReturnParking({
  nearestParking,
  outOfAreaFeeCents,
}: ReturnParkingProps) {
  const locale = useLocale();
  const {t} = locale;
  const formatCents = useMoneyFormat();

  return (
    <>
      {nearestParking && (
        <BikeFact
          icon={MapPin}
          text={formatBikeLocation(locale, nearestParking)}
        />
      )}
      <BikeFact
        icon={SquareParking}
        color="success"
        text={
          outOfAreaFeeCents > 0
            ? t('map.parking.outOfAreaFee', {
                fee: formatCents(outOfAreaFeeCents),
              })
            : t('map.parking.anywhere')
        }
      />
    </>
  );
}

export function formatBikeLocation(
  locale: Locale,
  {parkingArea, distanceMeters}: NonNullable<NearestParking>,
): string {
  const {t} = locale;
  return distanceMeters <= GEOFENCE_TOLERANCE_METERS
    ? t('map.parking.atArea', {
        name: formatParkingAreaName(locale, parkingArea),
      })
    : t('map.parking.nearArea', {
        distance: formatDistance(locale, distanceMeters),
        name: formatParkingAreaName(locale, parkingArea),
      });
}
