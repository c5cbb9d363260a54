import {buildBike} from '../../tests/support/builders/fleet';
import type {Reservation} from '../schemas/reservation';
import {getReservationExpiry, isBikeHeldBy} from './reservation';

const reservation: Reservation = {
  id: 'reservation-1',
  userId: 'rider',
  fleetId: 'fleet-1',
  bikeId: 'bike-04217',
  bikeCode: '04217',
  bikeType: 'ebike',
  expiresAt: 1000,
};
const heldBike = buildBike({status: 'reserved', reservedUntil: 1000});

describe('isBikeHeldBy', () => {
  it('is true when reservedUntil equals expiresAt', () => {
    expect(isBikeHeldBy(heldBike, reservation)).toBe(true);
  });

  it.each([
    {id: 'bike-00002'},
    {status: 'maintenance' as const},
    {reservedUntil: 2000},
    {reservedUntil: null},
  ])('is false for a bike with %j', fields => {
    expect(isBikeHeldBy({...heldBike, ...fields}, reservation)).toBe(false);
  });
});

describe('getReservationExpiry', () => {
  // 10 May 2027 is a Monday.
  const fleet = {
    timezone: 'UTC',
    hours: [{weekday: 1, open: '07:00', close: '17:59'}],
  };

  it.each([
    ['17:00', '17:10'],
    ['17:58', '17:59'],
  ])(
    'ends 10 minutes from %s at %s in a fleet that closes at 17:59',
    (time, expectedTime) => {
      const nowMs = Date.parse(`2027-05-10T${time}Z`);

      expect(getReservationExpiry(fleet, {reservationMinutes: 10}, nowMs)).toBe(
        Date.parse(`2027-05-10T${expectedTime}Z`),
      );
    },
  );

  it('returns null without reservationMinutes', () => {
    expect(
      getReservationExpiry(fleet, {reservationMinutes: null}, 0),
    ).toBeNull();
  });
});
