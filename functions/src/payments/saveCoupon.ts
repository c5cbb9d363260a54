import type {Firestore} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {z} from 'zod';
import {
  isCouponExpired,
  MAX_SAVED_COUPON_COUNT,
} from '../../../domain/billing/coupon';
import type {CallableInput} from '../../../domain/callables';
import type {PaymentRefusalReason} from '../../../domain/callables/payments';
import {formatOperatorName} from '../../../domain/localization/format';
import {type Coupon, couponSchema} from '../../../domain/schemas/coupon';
import type {Dependencies} from '../core/dependencies';
import {assertWithinRateLimit, consumeRateLimit} from '../core/rateLimit';
import {createRequestError} from '../core/requestError';
import {runTransaction, type Transaction} from '../core/transaction';
import {getLenientOperatorRef} from '../data/fleets';
import {
  getCouponRef,
  getUsableCouponsQuery,
  getUserCouponsRef,
} from '../data/payments';
import {loadUser, loadUserLocale} from '../data/users';

export async function saveCoupon(
  dependencies: Dependencies,
  userId: string,
  input: CallableInput<'saveCoupon'>,
): Promise<void> {
  // Throwing inside the transaction would roll back the count of rejected codes.
  const refusalReason = await runTransaction(
    dependencies.firestore,
    async transaction => {
      await assertWithinRateLimit(
        transaction,
        dependencies,
        'rejectedCouponCodes',
        userId,
      );
      const reason = await copyCoupon(transaction, dependencies, userId, input);
      if (reason) {
        await consumeRateLimit(
          transaction,
          dependencies,
          'rejectedCouponCodes',
          userId,
        );
      }
      return reason;
    },
  );
  if (refusalReason) {
    throw createRequestError(
      refusalReason,
      `Cannot save code ${input.code} for userId ${userId}`,
    );
  }
}

/** Returns the reason for a refusal, or null when the user now holds the coupon. */
async function copyCoupon(
  transaction: Transaction,
  {firestore, getCurrentTimeMs}: Dependencies,
  userId: string,
  {requestId, code}: CallableInput<'saveCoupon'>,
): Promise<PaymentRefusalReason | null> {
  const nowMs = getCurrentTimeMs();
  await loadUser(firestore, userId, transaction);
  const userCouponRef = getUserCouponsRef(firestore, userId).doc(code);
  const userCoupon = (await transaction.get(userCouponRef)).data();
  const coupon = await loadValidCoupon(transaction, firestore, code);

  if (userCoupon?.requestId === requestId) {
    return null;
  }
  if (userCoupon?.state === 'used') {
    return 'coupon_already_used';
  }
  if (coupon && isCouponExpired(coupon, nowMs)) {
    return 'coupon_expired';
  }
  if (userCoupon) {
    return 'coupon_already_saved';
  }
  if (!coupon) {
    return 'coupon_not_found';
  }
  const usableCoupons = await transaction.get(
    getUsableCouponsQuery(firestore, userId, nowMs).count(),
  );
  if (usableCoupons.data().count >= MAX_SAVED_COUPON_COUNT) {
    return 'coupon_limit_reached';
  }

  transaction.create(userCouponRef, {
    ...coupon,
    // Settlement finds this document by `code`, however the operator spelled that field.
    code,
    userId,
    requestId,
    operatorName: await loadOperatorName(firestore, userId, coupon.operatorId),
    state: 'saved',
    savedAt: nowMs,
    receiptId: null,
  });
  return null;
}

/** Operator tools write coupons, so an invalid one reads as missing. */
async function loadValidCoupon(
  transaction: Transaction,
  firestore: Firestore,
  code: string,
): Promise<Coupon | undefined> {
  const snapshot = await transaction.get(
    getCouponRef(firestore, code).withConverter(null),
  );
  const {data: coupon, error} = couponSchema
    .optional()
    .safeParse(snapshot.data());
  if (error) {
    logger.error(`Invalid document coupons/${code}: ${z.prettifyError(error)}`);
  }
  return coupon;
}

async function loadOperatorName(
  firestore: Firestore,
  userId: string,
  operatorId: string | null,
): Promise<string | null> {
  if (operatorId === null) {
    return null;
  }
  const [locale, snapshot] = await Promise.all([
    loadUserLocale(firestore, userId),
    getLenientOperatorRef(firestore, operatorId).get(),
  ]);
  return formatOperatorName(locale, snapshot.data() ?? {name: null});
}
