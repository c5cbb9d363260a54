import TimerIcon from 'lucide-react-native/icons/timer';
import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  formatBikeName,
  formatDistance,
} from '../../../domain/localization/format';
import type {Locale} from '../../../domain/localization/locale';
import type {Fleet} from '../../../domain/schemas/fleet';
import {AsyncContent} from '../../components/feedback/AsyncContent';
import {EmptyState} from '../../components/feedback/EmptyState';
import {BIKE_TYPE_ICONS} from '../../components/illustrations/BikeTypeIcon';
import {IconDisc} from '../../components/illustrations/IconDisc';
import {Sheet} from '../../components/layout/Sheet';
import {useHasRoomForIcon} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {formatFleetName} from '../../hooks/map/bikeLabels';
import {useBikeSheet} from '../../hooks/map/useBikeSheet';
import type {SelectedBike} from '../../routes/routeParams';
import {ReservationCountdown} from '../reservations/ReservationCountdown';
import {BikeActions} from './BikeActions';
import {BikeCondition} from './BikeCondition';
import {BikeFact} from './BikeFact';
import {BikePrice} from './BikePrice';
import {ClosingTime, PricingOffers} from './PricingOffers';
import {ReturnParking} from './ReturnParking';

/** Keeps the selected pin and its streets readable. */
const BACKDROP_OPACITY = 0.25;
/** The height above the sheet in which the map shows the selected pin. */
const MIN_VISIBLE_MAP_HEIGHT = 86;

interface BikeSheetProps {
  bikeKey: SelectedBike;
  isVisible: boolean;
  onClose(): void;
  onHidden(): void;
  onHeightChange?(height: number): void;
}

export function BikeSheet({bikeKey, ...modalProps}: BikeSheetProps) {
  const locale = useLocale();
  const {t} = locale;
  const {offer, nearestParking, distance, reservation, nowMs, status, retry} =
    useBikeSheet(bikeKey);
  const [isBookingSkipped, setIsBookingSkipped] = useState(false);
  const {height} = useWindowDimensions();
  const hasRoomForIcon = useHasRoomForIcon();
  const insets = useSafeAreaInsets();
  const sheetProps = {
    ...modalProps,
    backdropOpacity: BACKDROP_OPACITY,
    maxHeight: height - insets.top - MIN_VISIBLE_MAP_HEIGHT,
  };

  if (!offer) {
    return (
      <Sheet {...sheetProps} title={t('map.sheet.title')}>
        <AsyncContent status={status} hasContent={false} onRetry={retry}>
          <EmptyState
            illustration="bike"
            title={t('map.sheet.unavailable.title')}
            message={t('map.sheet.unavailable.message')}
          />
        </AsyncContent>
      </Sheet>
    );
  }

  const {bike, fleet} = offer;
  const {isScanned = false} = bikeKey;
  return (
    <Sheet
      {...sheetProps}
      title={formatBikeName(locale, bike.type, bike.qrCode)}
      subtitle={formatSubtitle(locale, fleet, distance.distanceMeters)}
      leading={hasRoomForIcon && <IconDisc icon={BIKE_TYPE_ICONS[bike.type]} />}
      footer={
        <BikeActions
          offer={offer}
          distance={distance}
          reservation={reservation}
          nearestParking={nearestParking}
          isScanned={isScanned}
          isBookingSkipped={isBookingSkipped}
          nowMs={nowMs}
        />
      }>
      <View style={styles.content}>
        {/* The footer has the banner for status `offline`. */}
        <AsyncContent
          status={status === 'error' ? 'error' : 'ready'}
          hasContent
          onRetry={retry}
        />
        {reservation && (
          <View style={styles.reservation}>
            <BikeFact
              icon={TimerIcon}
              color="primary"
              text={t('map.reservation.active')}
              isEmphasized
            />
            <ReservationCountdown
              expiresAt={reservation.expiresAt}
              variant="heading"
            />
          </View>
        )}
        <BikePrice
          offer={offer}
          isBookingSkipped={isBookingSkipped}
          onSkipChange={setIsBookingSkipped}
        />
        <BikeCondition bike={bike} nowMs={nowMs} />
        <View style={styles.facts}>
          <ClosingTime fleet={fleet} nowMs={nowMs} />
          <ReturnParking
            nearestParking={nearestParking}
            outOfAreaFeeCents={fleet.outOfAreaFeeCents}
          />
        </View>
        <PricingOffers
          offer={offer}
          isScanned={isScanned}
          isBookingSkipped={isBookingSkipped}
          nowMs={nowMs}
        />
      </View>
    </Sheet>
  );
}

function formatSubtitle(
  locale: Locale,
  fleet: Fleet,
  distanceMeters: number | null,
): string {
  const fleetName = formatFleetName(locale, fleet);
  if (distanceMeters === null) {
    return fleetName;
  }
  const distance = formatDistance(locale, distanceMeters);
  return `${fleetName} · ${locale.t('map.distance', {distance})}`;
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
  facts: {gap: spacing.xs},
  reservation: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
