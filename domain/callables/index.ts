import type {z} from 'zod';
import {accountCallables} from './account';
import {authCallables} from './auth';
import {bikeCallables} from './bikes';
import {bookingCallables} from './bookings';
import {locationShareCallables} from './locationShares';
import {paymentCallables} from './payments';
import {photoCallables} from './photos';
import {reservationCallables} from './reservations';
import {rideCallables} from './rides';
import {supportCallables} from './support';

/** Where the functions are deployed, and where the app calls them. */
export const FUNCTIONS_REGION = 'us-central1';

/** The input and output schema of every callable, by function name. */
export const callables = {
  ...accountCallables,
  ...authCallables,
  ...bikeCallables,
  ...bookingCallables,
  ...locationShareCallables,
  ...paymentCallables,
  ...photoCallables,
  ...reservationCallables,
  ...rideCallables,
  ...supportCallables,
} satisfies Record<string, {input: z.ZodType; output: z.ZodType}>;

type Callables = typeof callables;

export type CallableName = keyof Callables;

/** The request before validation. */
export type CallableRequest<Name extends CallableName> = z.input<
  Callables[Name]['input']
>;

/** The request after validation, which the handler receives. */
export type CallableInput<Name extends CallableName> = z.output<
  Callables[Name]['input']
>;

export type CallableOutput<Name extends CallableName> = z.output<
  Callables[Name]['output']
>;
