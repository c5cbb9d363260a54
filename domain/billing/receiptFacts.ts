// The text of a receipt besides its amounts, for the screen and the mail.
import {compact} from 'es-toolkit';
import {formatInstant} from '../localization/format';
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

export function getIssueFacts({
  number,
  createdAt,
  trip,
}: Receipt): ReceiptFact[] {
  return [
    {label: 'Receipt number', value: number},
    {
      label: 'Date of issue',
      value: formatInstant(createdAt, 'date', trip.timezone),
    },
  ];
}

export function getSeller({seller, operatorName}: Receipt): BillingDetails {
  const {legalName, address, taxId} = seller;
  return {name: legalName ?? operatorName, address, taxId};
}

/** Omits a party that is absent. Each value has one or more lines. */
export function getPartyFacts(parties: {
  seller?: BillingDetails;
  buyer?: BillingDetails | null;
}): ReceiptFact[] {
  return compact([
    parties.seller && {label: 'Seller', value: formatParty(parties.seller)},
    parties.buyer && {label: 'Billed to', value: formatParty(parties.buyer)},
  ]);
}

function formatParty({name, address, taxId}: BillingDetails): string {
  return compact([name, address, taxId && `Tax ID ${taxId}`]).join('\n');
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
export function getRideFacts(ride: FinishedRide): ReceiptFact[] {
  const {startedAt, endedAt} = ride;
  const pauseEvents = ride.pauses
    .flatMap(pause => [
      {label: 'Paused', instantMs: pause.startedAt},
      {label: 'Resumed', instantMs: pause.endedAt ?? endedAt},
    ])
    .filter(({instantMs}) => instantMs < endedAt);
  const timeFacts = [
    {label: 'Unlocked', instantMs: startedAt},
    ...pauseEvents,
    {label: 'Ended', instantMs: endedAt},
  ].map(({label, instantMs}) => ({
    label,
    value: formatEventTime(ride, instantMs),
  }));
  const parking = formatEndParking(ride);
  return parking
    ? [...timeFacts, {label: 'Parked', value: parking}]
    : timeFacts;
}

function formatEventTime(
  {startedAt, timezone}: FinishedRide,
  instantMs: number,
): string {
  const isFirstDay =
    formatInstant(instantMs, 'date', timezone) ===
    formatInstant(startedAt, 'date', timezone);
  return formatInstant(
    instantMs,
    isFirstDay ? 'exactTime' : 'exactDayTime',
    timezone,
  );
}

function formatEndParking(ride: FinishedRide): string | null {
  if (ride.endParkingAreaId !== null) {
    return ride.endParkingAreaName ?? 'In a parking area';
  }
  return ride.chargedFeeCents > 0 ? 'Outside a parking area' : null;
}
