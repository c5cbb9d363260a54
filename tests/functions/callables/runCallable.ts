import assert from 'node:assert/strict';
import type {CallableName} from '../../../domain/callables';
import {accountFunctions} from '../../../functions/src/account';
import {bookingFunctions} from '../../../functions/src/bookings';
import * as dependenciesModule from '../../../functions/src/core/dependencies';
import {paymentFunctions} from '../../../functions/src/payments';
import {photoFunctions} from '../../../functions/src/photos';
import {rideFunctions} from '../../../functions/src/rides';
import {locationShareFunctions} from '../../../functions/src/rides/locationShares';
import {reservationFunctions} from '../../../functions/src/rides/reservations';
import {supportFunctions} from '../../../functions/src/support';
import type {TestBackend} from '../../support/server/backend';

const functionsByName: Record<
  string,
  {name: string; run?(request: unknown): unknown}
> = {
  ...accountFunctions,
  ...bookingFunctions,
  ...locationShareFunctions,
  ...paymentFunctions,
  ...photoFunctions,
  ...reservationFunctions,
  ...rideFunctions,
  ...supportFunctions,
};

/** Calls the function that is registered as `name` in this process, with the test's dependencies. */
export async function runCallable(
  {dependencies}: TestBackend,
  name: CallableName,
  userId: string,
  data: unknown,
): Promise<unknown> {
  const runHandler = functionsByName[name]?.run;
  assert(runHandler, `functionsByName has no callable ${name}`);
  jest
    .spyOn(dependenciesModule, 'getRuntimeDependencies')
    .mockReturnValue(dependencies);
  return runHandler({
    auth: {uid: userId, token: {firebase: {sign_in_provider: 'custom'}}},
    data,
  });
}
