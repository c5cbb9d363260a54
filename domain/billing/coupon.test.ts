import {couponFormSchema} from '../callables/payments';
import {normalizeCouponCode} from './coupon';

it.each([
  ' spring10 ',
  'Spring-10',
  '#SPRING10',
  '(spring10)',
  'ＳＰＲＩＮＧ１０',
  '「ｓｐｒｉｎｇ１０」',
  '«SPRING10»!',
  '**SPRING10**',
  'SPRING 10\n',
  '“SPRING10”.',
  '\u200Bspring_10',
])('normalizes %j to SPRING10', input => {
  expect(normalizeCouponCode(input)).toBe('SPRING10');
});

it.each(['', ' - ', 'A/B', 'A'.repeat(33)])('rejects the code %j', code => {
  expect(couponFormSchema.safeParse({code}).success).toBe(false);
});
