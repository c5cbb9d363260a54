import Clock from 'lucide-react-native/icons/clock';
import {getBikeStatus} from '../../../domain/fleet/bikeStatus';
import {getClosingTime} from '../../../domain/fleet/fleetHours';
import {RATE_LIMITS} from '../../../domain/limits';
import {formatInstant} from '../../../domain/localization/format';
import type {Locale} from '../../../domain/localization/locale';
import {getReservationExpiry} from '../../../domain/ride/reservation';
import type {Fleet} from '../../../domain/schemas/fleet';
import type {Pricing} from '../../../domain/schemas/pricing';
import {HOUR_MS} from '../../../domain/time';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {useBookingChoice} from '../../hooks/map/useBikeActions';
import type {BikeOffer} from '../../hooks/map/useBikeSheet';
import {BikeFact} from './BikeFact';

const CLOSING_LEAD_MS = HOUR_MS;

interface PricingOffersProps {
  offer: BikeOffer;
  /** Omits the reservation offer, because the rider is at the bike. */
  isScanned: boolean;
  isBookingSkipped: boolean;
  nowMs: number;
}

interface ClosingTimeProps {
  fleet: Fleet;
  nowMs: number;
}

/** The free reservation and the faulty-bike waiver, for an on-demand start of an available bike. */
export function PricingOffers({
  offer,
  isScanned,
  isBookingSkipped,
  nowMs,
}: PricingOffersProps) {
  const locale = useLocale();
  const {booking} = useBookingChoice(offer.bike, isBookingSkipped);
  const sentences = [
    isScanned ? null : formatReservationOffer(locale, offer, nowMs),
    formatWaiverOffer(locale, offer.pricing),
  ].filter(sentence => sentence !== null);

  return (
    !booking &&
    getBikeStatus(offer.bike, nowMs) === 'available' &&
    sentences.length > 0 && (
      <Text variant="caption" color="textSecondary">
        {sentences.join(' ')}
      </Text>
    )
  );
}

/** Renders only within `CLOSING_LEAD_MS` before the fleet closes. */
export function ClosingTime({fleet, nowMs}: ClosingTimeProps) {
  const locale = useLocale();
  const {t} = locale;
  const closingAt = getClosingTime(fleet, nowMs) ?? Infinity;

  return (
    closingAt > nowMs &&
    closingAt <= nowMs + CLOSING_LEAD_MS && (
      <BikeFact
        icon={Clock}
        color="warning"
        text={t('map.fleet.closingSoon', {
          time: formatInstant(locale, closingAt, 'time', fleet.timezone),
        })}
      />
    )
  );
}

export function formatWaiverOffer(
  {t}: Locale,
  {faultWaiverSeconds}: Pricing,
): string | null {
  if (faultWaiverSeconds === null) {
    return null;
  }
  const limit = RATE_LIMITS.faultWaivers.maxCount;
  return faultWaiverSeconds % 60 === 0
    ? t('map.offer.faultWaiverMinutes', {
        minutes: faultWaiverSeconds / 60,
        limit,
      })
    : t('map.offer.faultWaiverSeconds', {seconds: faultWaiverSeconds, limit});
}

function formatReservationOffer(
  locale: Locale,
  {fleet, pricing}: BikeOffer,
  nowMs: number,
) {
  const {t} = locale;
  const expiresAt = getReservationExpiry(fleet, pricing, nowMs);
  const minutes = pricing.reservationMinutes;
  if (minutes === null || expiresAt === null || expiresAt <= nowMs) {
    return null;
  }
  return expiresAt === getClosingTime(fleet, nowMs)
    ? t('map.offer.reservationDeadline', {
        time: formatInstant(locale, expiresAt, 'time', fleet.timezone),
      })
    : t('map.offer.reservationDuration', {minutes});
}
