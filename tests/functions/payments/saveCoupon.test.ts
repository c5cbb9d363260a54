import {randomUUID} from 'node:crypto';
import {HOUR_MS} from '../../../domain/time';
import {parseCallableInput} from '../../../functions/src/core/callable';
import {getUserCouponsRef} from '../../../functions/src/data/payments';
import {saveCoupon} from '../../../functions/src/payments/saveCoupon';
import {captureLoggedErrors} from '../../support/server/loggedErrors';
import {publishCoupon, seedCoupon} from '../../support/server/payments';
import {expectRefusal} from '../../support/server/refusals';
import {seedUser} from '../../support/server/seed';
import {INITIAL_TIME_MS, setUpServer} from '../../support/server/server';
import {settleOrder} from '../../support/server/settlement';

const server = setUpServer();

beforeEach(async () => {
  await seedUser(server);
  await publishCoupon(server, {code: 'SPRING10', percentOff: 10});
});

function saveCode(code: string, requestId: string = randomUUID()) {
  return saveCoupon(
    server.dependencies,
    'rider',
    parseCallableInput('saveCoupon', {requestId, code}),
  );
}

async function readSavedCodes() {
  const {docs} = await getUserCouponsRef(server.firestore, 'rider').get();
  return docs.map(coupon => coupon.id);
}

it('saves " spring10 " and then refuses "SPRING10" as a duplicate', async () => {
  await saveCode(' spring10 ');

  await expectRefusal(saveCode('SPRING10'), 'coupon_already_saved');
  expect(await readSavedCodes()).toEqual(['SPRING10']);
});

describe('an invalid coupon document', () => {
  const loggedErrors = captureLoggedErrors();

  it('is refused with coupon_not_found, and logged with its field', async () => {
    await server.firestore.doc('coupons/SPRING10').update({percentOff: '10%'});

    await expectRefusal(saveCode('SPRING10'), 'coupon_not_found');

    expect(loggedErrors).toEqual([
      expect.stringMatching(/coupons\/SPRING10.*percentOff/s),
    ]);
  });
});

it('saves a coupon whose operator document is missing', async () => {
  await publishCoupon(server, {code: 'EARLY', operatorId: 'missing'});

  await saveCode('EARLY');

  expect(await readSavedCodes()).toEqual(['EARLY']);
});

it('applies a coupon whose code field is spelled unlike its document id', async () => {
  await server.firestore.doc('coupons/SPRING10').update({code: 'Spring-10'});

  await saveCode('Spring-10');

  expect((await settleOrder(server)).appliedCoupons).toEqual([
    {code: 'SPRING10', discountCents: 40},
  ]);
});

it('accepts a repeated request id', async () => {
  await saveCode('SPRING10', 'request-1');

  await expect(saveCode('SPRING10', 'request-1')).resolves.toBeUndefined();
});

it('refuses an unknown code', () =>
  expectRefusal(saveCode('UNKNOWN'), 'coupon_not_found'));

it('refuses an expired code', async () => {
  await publishCoupon(server, {
    code: 'OLD',
    percentOff: 10,
    validUntil: INITIAL_TIME_MS - 1,
  });

  await expectRefusal(saveCode('OLD'), 'coupon_expired');
});

it('refuses a code that the user has used', async () => {
  await saveCode('SPRING10');
  await settleOrder(server);

  await expectRefusal(saveCode('SPRING10'), 'coupon_already_used');
});

it('refuses a 26th unused code', async () => {
  for (let index = 0; index < 25; index += 1) {
    await seedCoupon(server, 'rider', {code: `CODE${index}`, percentOff: 5});
  }

  await expectRefusal(saveCode('SPRING10'), 'coupon_limit_reached');
});

it('refuses even a valid code for an hour after 20 rejected ones', async () => {
  for (let index = 0; index < 20; index += 1) {
    await expectRefusal(saveCode(`WRONG${index}`), 'coupon_not_found');
  }
  await expectRefusal(saveCode('SPRING10'), 'rate_limited');

  server.clock.advanceTime(HOUR_MS);
  await saveCode('SPRING10');

  expect(await readSavedCodes()).toEqual(['SPRING10']);
});
