import Clock from 'lucide-react-native/icons/clock';
import {StyleSheet} from 'react-native';
import {formatRate} from '../../../domain/billing/tariff';
import {Button} from '../../components/controls/Button';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {useBookingChoice} from '../../hooks/map/useBikeActions';
import type {BikeOffer} from '../../hooks/map/useBikeSheet';
import {useUser} from '../../hooks/useUser';
import {BikeBookingBanner} from '../bookings/BikeBookingBanner';
import {BikeFact} from './BikeFact';
import {BikeRate} from './BikeRate';

interface BikePriceProps {
  offer: BikeOffer;
  isBookingSkipped: boolean;
  onSkipChange(isBookingSkipped: boolean): void;
}

/** The booking that a start uses, or else the on-demand rate. */
export function BikePrice({
  offer: {bike, fleet, pricing},
  isBookingSkipped,
  onSkipChange,
}: BikePriceProps) {
  const locale = useLocale();
  const {t} = locale;
  const {currency} = useUser();
  const {booking, isSkippable} = useBookingChoice(bike, isBookingSkipped);

  return (
    <>
      {(booking || !isSkippable) && <BikeBookingBanner bike={bike} />}
      {booking ? (
        <BikeFact
          icon={Clock}
          text={t('map.booking.lateRate', {
            rate: formatRate(locale, pricing, currency),
          })}
        />
      ) : (
        <BikeRate pricing={pricing} operator={fleet.operator} />
      )}
      {isSkippable && (
        <Button
          variant="link"
          label={booking ? t('map.booking.skip') : t('map.booking.apply')}
          style={styles.link}
          onPress={() => onSkipChange(!isBookingSkipped)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: {alignSelf: 'flex-start', marginVertical: -spacing.sm},
});
