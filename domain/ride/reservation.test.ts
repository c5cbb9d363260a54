import {buildBike} from '../../tests/support/builders/fleet';
import type {Reservation} from '../schemas/reservation';
import {getReservationStatus} from './reservation';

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

it.each([
  [999, 'active'],
  [1000, 'expired'],
])('at nowMs %i, a reservation with expiresAt 1000 is %s', (nowMs, status) => {
  expect(getReservationStatus(reservation, heldBike, nowMs)).toBe(status);
});

it('is active while the state of its bike is unknown', () => {
  expect(getReservationStatus(reservation, undefined, 0)).toBe('active');
});

it.each([
  ['was removed', null],
  ['is in maintenance', {...heldBike, status: 'maintenance' as const}],
  ['has another reservation', {...heldBike, reservedUntil: 2000}],
  ['is claimed by a ride', {...heldBike, reservedUntil: null}],
])('is revoked when its bike %s', (_description, bike) => {
  expect(getReservationStatus(reservation, bike, 0)).toBe('revoked');
});
