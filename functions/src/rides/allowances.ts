import type {Ride} from '../../../domain/schemas/ride';
import type {Dependencies} from '../core/dependencies';
import {consumeRateLimit, isWithinRateLimit} from '../core/rateLimit';
import type {Transaction} from '../core/transaction';

type Allowances = Pick<Ride, 'faultWaiver' | 'reportAllowance'>;

const ALLOWANCES = [
  {
    field: 'reportAllowance',
    usedValue: 'used',
    limitName: 'unconfirmedReports',
  },
  {field: 'faultWaiver', usedValue: 'granted', limitName: 'faultWaivers'},
] as const;

/** Copied onto a new ride, so that the app can read them offline. */
export async function loadAllowances(
  dependencies: Dependencies,
  userId: string,
): Promise<Allowances> {
  const [hasReportLeft, hasWaiverLeft] = await Promise.all(
    ALLOWANCES.map(({limitName}) =>
      isWithinRateLimit(dependencies, limitName, userId),
    ),
  );
  return {
    reportAllowance: hasReportLeft ? 'available' : null,
    faultWaiver: hasWaiverLeft ? 'offered' : null,
  };
}

/**
 * Returns `getNextRide(ride)` and records each allowance that it uses. The copy on `ride`
 * is withdrawn first if other rides have reached the limit since it was made.
 */
export async function changeWithinAllowances(
  transaction: Transaction,
  dependencies: Dependencies,
  ride: Ride,
  getNextRide: (ride: Ride) => Ride,
): Promise<Ride> {
  let allowedRide = ride;
  for (const {field, usedValue, limitName} of ALLOWANCES) {
    if (
      ride[field] === usedValue ||
      getNextRide(allowedRide)[field] !== usedValue
    ) {
      continue;
    }
    if (
      await isWithinRateLimit(dependencies, limitName, ride.userId, transaction)
    ) {
      await consumeRateLimit(transaction, dependencies, limitName, ride.userId);
    } else {
      allowedRide = {...allowedRide, [field]: null};
    }
  }
  return getNextRide(allowedRide);
}
