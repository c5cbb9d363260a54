import {formatInstant} from '../../../domain/localization/format';
import type {Ride} from '../../../domain/schemas/ride';
import {ListRow} from '../../components/controls/ListRow';
import {BIKE_TYPE_ICONS} from '../../components/illustrations/BikeTypeIcon';
import {useLocale} from '../../components/useLocale';
import {useMissingReceiptReason} from '../../hooks/history/useMissingReceiptReason';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {ScreenName} from '../../routes/screenName';

interface UnsettledRideRowProps {
  ride: Ride;
}

export function UnsettledRideRow({ride}: UnsettledRideRowProps) {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useAppNavigation();
  const reason = useMissingReceiptReason(ride);

  return (
    <ListRow
      icon={BIKE_TYPE_ICONS[ride.bikeType]}
      title={ride.fleetName}
      subtitle={formatInstant(
        locale,
        ride.startedAt ?? ride.createdAt,
        'dateTime',
        ride.timezone,
      )}
      badge={{
        label: t(`history.missingReceipt.${reason}.title`),
        tone: reason === 'awaiting_sync' ? 'warning' : 'neutral',
      }}
      onPress={() =>
        navigation.navigate(ScreenName.Receipt, {receiptId: ride.id})
      }
    />
  );
}
