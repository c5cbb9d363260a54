import Clock from 'lucide-react-native/icons/clock';
import {getBikeStatus} from '../../../domain/fleet/bikeStatus';
import {getClosingTime} from '../../../domain/fleet/fleetHours';
import {RATE_LIMITS} from '../../../domain/limits';
import {formatInstant} from '../../../domain/localization/format';
import type {Locale} from '../../../domain/localization/locale';
import {getReservationExpiry} from '../../../domain/ride/reservation';
import type {Fleet, Pricing} from '../../../domain/schemas/fleet';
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
    formatWaiverOffer(offer.pricing),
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
  const closingAt = getClosingTime(fleet, nowMs) ?? Infinity;

  return (
    closingAt > nowMs &&
    closingAt <= nowMs + CLOSING_LEAD_MS && (
      <BikeFact
        icon={Clock}
        color="warning"
        text={`Closes at ${formatInstant(locale, closingAt, 'time', fleet.timezone)}. Start before then.`}
      />
    )
  );
}

export function formatWaiverOffer({
  faultWaiverSeconds,
}: Pricing): string | null {
  if (faultWaiverSeconds === null) {
    return null;
  }
  const duration =
    faultWaiverSeconds % 60 === 0
      ? `${faultWaiverSeconds / 60} min`
      : `${faultWaiverSeconds} s`;
  return `Return a faulty bike within ${duration} and pay nothing, up to ${RATE_LIMITS.faultWaivers.maxCount} times a day.`;
}

function formatReservationOffer(
  locale: Locale,
  {fleet, pricing}: BikeOffer,
  nowMs: number,
) {
  const expiresAt = getReservationExpiry(fleet, pricing, nowMs);
  if (expiresAt === null || expiresAt <= nowMs) {
    return null;
  }
  return expiresAt === getClosingTime(fleet, nowMs)
    ? `Reserve free until ${formatInstant(locale, expiresAt, 'time', fleet.timezone)}.`
    : `Reserve free for ${pricing.reservationMinutes} min.`;
}
