import {z} from 'zod';

/** Parses "5", "5.5", "$5.50" or "5,50" to cents. */
export const amountFieldSchema = z
  .string()
  .transform(text => text.replace(/[\s$]/g, '').replace(',', '.'))
  .pipe(z.string().regex(/^\d{0,4}(\.\d{1,2})?$/, 'Enter an amount like 5.50.'))
  .transform(text => Math.round(Number(text) * 100))
  .pipe(z.number().positive('Enter an amount above zero.'));
