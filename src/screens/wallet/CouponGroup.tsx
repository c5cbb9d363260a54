import type {UserCoupon} from '../../../domain/schemas/coupon';
import {SectionTitle} from '../../components/layout/SectionTitle';
import {CouponRow} from './CouponRow';

interface CouponGroupProps {
  title: string;
  coupons: UserCoupon[];
}

export function CouponGroup({title, coupons}: CouponGroupProps) {
  if (coupons.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={title} />
      {coupons.map(coupon => (
        <CouponRow key={coupon.code} coupon={coupon} />
      ))}
    </>
  );
}
