import {buildReceipt} from '../../tests/support/builders/payment';
import {buildRide, RIDE_STARTED_AT} from '../../tests/support/builders/ride';
import {DEFAULT_LOCALE} from '../localization/locale';
import {finishedRideSchema, type Ride} from '../schemas/ride';
import {MINUTE_MS} from '../time';
import {getPartyFacts, getRideFacts, getSeller} from './receiptFacts';

function getInstant(minute: number) {
  return RIDE_STARTED_AT + minute * MINUTE_MS;
}

function listRideFacts(overrides: Partial<Ride>) {
  const ride = buildRide({
    state: 'ended',
    timezone: 'Europe/Berlin',
    endedAt: getInstant(30.5),
    ...overrides,
  });
  return getRideFacts(DEFAULT_LOCALE, finishedRideSchema.parse(ride)).map(
    ({label, value}) => `${label} ${value}`,
  );
}

it('lists the unlock, pause and end times in fleet time', () => {
  const pauses = [{startedAt: getInstant(10), endedAt: getInstant(20)}];

  expect(listRideFacts({pauses})).toEqual([
    'Unlocked 10:00:00',
    'Paused 10:10:00',
    'Resumed 10:20:00',
    'Ended 10:30:30',
  ]);
});

it.each([null, getInstant(30.5)])(
  'lists no resume for a last pause whose endedAt is %s',
  endedAt => {
    expect(
      listRideFacts({pauses: [{startedAt: getInstant(10), endedAt}]}),
    ).toEqual(['Unlocked 10:00:00', 'Paused 10:10:00', 'Ended 10:30:30']);
  },
);

it('adds the date to a time after the first day', () => {
  expect(listRideFacts({endedAt: getInstant(900)})).toContain(
    'Ended 11 May, 01:00:00',
  );
});

it.each<[Partial<Ride>, string]>([
  [
    {endParkingAreaId: 'area-1', endParkingAreaName: 'Test Square'},
    'Parked Test Square',
  ],
  [{endParkingAreaId: 'area-1'}, 'Parked In a parking area'],
  [{chargedFeeCents: 500}, 'Parked Outside a parking area'],
])('lists the end of a ride with %j as "%s"', (overrides, expectedText) => {
  expect(listRideFacts(overrides).at(-1)).toBe(expectedText);
});

it('uses operatorName as the seller when legalName is null', () => {
  expect(
    getPartyFacts(DEFAULT_LOCALE, {seller: getSeller(buildReceipt())}),
  ).toEqual([{label: 'Seller', value: 'Test Operator'}]);
});
