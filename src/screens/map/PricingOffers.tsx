import {MAX_DAILY_FAULT_WAIVER_COUNT} from '../../../domain/limits';
import type {Pricing} from '../../../domain/schemas/fleet';
import {Text} from '../../components/layout/Text';

interface PricingOffersProps {
  pricing: Pricing;
}

export function PricingOffers({pricing}: PricingOffersProps) {
  const {reservationMinutes, faultWaiverSeconds} = pricing;
  const offers = [
    reservationMinutes && `Reserve free for ${reservationMinutes} min`,
    faultWaiverSeconds &&
      `Faulty? End free within ${formatDuration(faultWaiverSeconds)} (${MAX_DAILY_FAULT_WAIVER_COUNT} a day)`,
  ].filter(Boolean);

  return (
    offers.length > 0 && (
      <Text variant="caption" color="success" align="center">
        {offers.join('\n')}
      </Text>
    )
  );
}

function formatDuration(seconds: number): string {
  return seconds % 60 === 0 ? `${seconds / 60} min` : `${seconds} s`;
}
