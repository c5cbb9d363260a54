import {buildPricing} from '../../tests/support/builders/fleet';
import {buildRide, RIDE_STARTED_AT} from '../../tests/support/builders/ride';
import {offsetPosition} from '../geo/bounds';
import {finishedRideSchema, type Ride} from '../schemas/ride';
import {
  decideFaultWaiver,
  getWaivedEndBlocker,
  isFaultWaiverOffered,
} from './faultWaiver';
import {getRideBills} from './rideBills';

const START_POSITION = {lat: 45, lng: 7};

const reportedRide = buildRide({
  pricing: buildPricing({faultWaiverSeconds: 180}),
  startPosition: START_POSITION,
  faultWaiver: 'offered',
  faultCategory: 'brakes',
});

function buildEvidence(elapsedSeconds: number, eastMeters: number) {
  return {
    lockTimeMs: RIDE_STARTED_AT + elapsedSeconds * 1000,
    positions: [offsetPosition(START_POSITION, {eastMeters})],
  };
}

function decideEnd(
  elapsedSeconds: number,
  eastMeters: number,
  overrides: Partial<Ride> = {},
): Ride {
  return decideFaultWaiver({
    ...reportedRide,
    state: 'ending',
    endReason: 'locked',
    endedAt: RIDE_STARTED_AT + elapsedSeconds * 1000,
    endPosition: offsetPosition(START_POSITION, {eastMeters}),
    ...overrides,
  });
}

describe('isFaultWaiverOffered', () => {
  it.each([
    [180, 100, true],
    [181, 0, false],
    [0, 101, false],
  ])('after %i s and %i m is %s', (seconds, meters, expected) => {
    expect(
      isFaultWaiverOffered(reportedRide, buildEvidence(seconds, meters)),
    ).toBe(expected);
  });

  it('is false for a ride that started without the offer', () => {
    const ride = {...reportedRide, faultWaiver: null};

    expect(isFaultWaiverOffered(ride, buildEvidence(0, 0))).toBe(false);
  });

  it('is true without a position', () => {
    const evidence = {lockTimeMs: RIDE_STARTED_AT, positions: [null]};

    expect(isFaultWaiverOffered(reportedRide, evidence)).toBe(true);
  });
});

describe('getWaivedEndBlocker', () => {
  it.each([
    [300, 100, null],
    [301, 0, 'fault_waiver_unavailable'],
    [0, 101, 'fault_waiver_unavailable'],
  ])('after %i s and %i m is %s', (seconds, meters, expected) => {
    expect(
      getWaivedEndBlocker(reportedRide, buildEvidence(seconds, meters)),
    ).toBe(expected);
  });

  it('blocks an end whose fault report was not recorded', () => {
    const ride = {...reportedRide, faultCategory: null};

    expect(getWaivedEndBlocker(ride, buildEvidence(0, 0))).toBe(
      'fault_waiver_unavailable',
    );
  });
});

describe('decideFaultWaiver', () => {
  it.each([
    [300, 150, 'granted'],
    [301, 0, 'offered'],
    [0, 151, 'offered'],
  ])('leaves an end after %i s and %i m %s', (seconds, meters, expected) => {
    expect(decideEnd(seconds, meters).faultWaiver).toBe(expected);
  });

  it('grants nothing without a fault report', () => {
    expect(decideEnd(60, 0, {faultCategory: null}).faultWaiver).toBe('offered');
  });

  it('grants nothing when the lock is far from the phone', () => {
    expect(
      decideEnd(60, 0, {reviewReasons: ['position_mismatch']}).faultWaiver,
    ).toBe('offered');
  });

  it('bills the organizer nothing for the late time and fee of a waived ride', () => {
    const ride = decideEnd(60, 0, {
      bookingId: 'booking-1',
      bookingWindowEnd: RIDE_STARTED_AT,
      payerUserId: 'organizer',
      chargedFeeCents: 500,
    });

    expect(getRideBills(finishedRideSchema.parse(ride))).toMatchObject({
      riderBill: {lines: [{cents: 0}, {cents: 30}, {cents: -30}]},
      organizerBill: null,
    });
  });
});
