// The text of a receipt besides its amounts, for the screen and the mail.
import {compact} from 'es-toolkit';
import {formatInstant} from '../localization/format';
import type {Locale} from '../localization/locale';
import type {Receipt} from '../schemas/receipt';
import {
  type FinishedRide,
  finishedRideSchema,
  type Ride,
} from '../schemas/ride';
import type {BillingDetails} from '../schemas/user';

export interface ReceiptFact {
  label: string;
  value: string;
}

export function getIssueFacts(
  locale: Locale,
  {number, createdAt, trip}: Receipt,
): ReceiptFact[] {
  const {t} = locale;
  return [
    {label: t('billing.fact.number'), value: number},
    {
      label: t('billing.fact.issueDate'),
      value: formatInstant(locale, createdAt, 'date', trip.timezone),
    },
  ];
}

export function getSeller({seller, operatorName}: Receipt): BillingDetails {
  const {legalName, address, taxId} = seller;
  return {name: legalName ?? operatorName, address, taxId};
}

/** Omits a party that is absent. Each value has one or more lines. */
export function getPartyFacts(
  locale: Locale,
  parties: {
    seller?: BillingDetails;
    buyer?: BillingDetails | null;
  },
): ReceiptFact[] {
  const {t} = locale;
  return compact([
    parties.seller && {
      label: t('billing.fact.seller'),
      value: formatParty(locale, parties.seller),
    },
    parties.buyer && {
      label: t('billing.fact.buyer'),
      value: formatParty(locale, parties.buyer),
    },
  ]);
}

function formatParty(
  {t}: Locale,
  {name, address, taxId}: BillingDetails,
): string {
  return compact([
    name,
    address,
    taxId && t('billing.fact.taxId', {taxId}),
  ]).join('\n');
}

/** Null for another user's ride: an organizer pays for it and must not see its pauses, parking area or photos. */
export function getOwnRide(
  {userId}: Receipt,
  ride: Ride | null | undefined,
): FinishedRide | null {
  return ride?.userId === userId
    ? (finishedRideSchema.safeParse(ride).data ?? null)
    : null;
}

/** The lock's times in fleet time, oldest first, and then where the ride ended. */
export function getRideFacts(
  locale: Locale,
  ride: FinishedRide,
): ReceiptFact[] {
  const {t} = locale;
  const {startedAt, endedAt} = ride;
  const pauseEvents = ride.pauses
    .flatMap(pause => [
      {label: t('billing.fact.paused'), instantMs: pause.startedAt},
      {label: t('billing.fact.resumed'), instantMs: pause.endedAt ?? endedAt},
    ])
    .filter(({instantMs}) => instantMs < endedAt);
  const timeFacts = [
    {label: t('billing.fact.unlocked'), instantMs: startedAt},
    ...pauseEvents,
    {label: t('billing.fact.ended'), instantMs: endedAt},
  ].map(({label, instantMs}) => ({
    label,
    value: formatEventTime(locale, ride, instantMs),
  }));
  const parking = formatEndParking(locale, ride);
  return parking
    ? [...timeFacts, {label: t('billing.fact.parked'), value: parking}]
    : timeFacts;
}

function formatEventTime(
  locale: Locale,
  {startedAt, timezone}: FinishedRide,
  instantMs: number,
): string {
  const isFirstDay =
    formatInstant(locale, instantMs, 'date', timezone) ===
    formatInstant(locale, startedAt, 'date', timezone);
  return formatInstant(
    locale,
    instantMs,
    isFirstDay ? 'exactTime' : 'exactDayTime',
    timezone,
  );
}

function formatEndParking({t}: Locale, ride: FinishedRide): string | null {
  if (ride.endParkingAreaId !== null) {
    return ride.endParkingAreaName ?? t('billing.fact.insideParkingArea');
  }
  return ride.chargedFeeCents > 0 ? t('billing.fact.outsideParkingArea') : null;
}
