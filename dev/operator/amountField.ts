import {z} from 'zod';

/** Parses "5", "5.5", "$5.50" or "5,50" to a number. */
export const amountFieldSchema = z
  .string()
  .transform(text => text.replace(/[\s$]/g, '').replace(',', '.'))
  .pipe(z.string().regex(/^\d{0,4}(\.\d{1,2})?$/, 'Enter an amount like 5.50.'))
  .transform(Number)
  .pipe(z.number().positive('Enter an amount above zero.'));
