import {getBikeStatus} from './bikeStatus';

it('keeps a reservation until reservedUntil', () => {
  expect(getBikeStatus({status: 'reserved', reservedUntil: 1000}, 999)).toBe(
    'reserved',
  );
});

it('makes a reserved bike available at reservedUntil', () => {
  expect(getBikeStatus({status: 'reserved', reservedUntil: 1000}, 1000)).toBe(
    'available',
  );
});

it('keeps a bike reserved when reservedUntil is null', () => {
  expect(getBikeStatus({status: 'reserved', reservedUntil: null}, 1000)).toBe(
    'reserved',
  );
});

it('ignores a past reservedUntil on a bike in use', () => {
  expect(getBikeStatus({status: 'in_use', reservedUntil: 1000}, 2000)).toBe(
    'in_use',
  );
});
