import {z} from 'zod';

const MAX_INPUT_LENGTH = 2000;
const INVALID_CODE_MESSAGE = 'Enter the letters and numbers under the QR code.';
const BIKE_CODE_PATTERN = /^[A-Z0-9][A-Z0-9_-]{0,63}$/;
const URL_PATTERN = /^[a-z][a-z0-9+.-]*:\/\/[^/?#]*([^?#]*)/i;

/** The code in a scanned or typed value; from a URL, its last path segment. */
export function parseBikeCode(input: string): string | null {
  if (input.length > MAX_INPUT_LENGTH) {
    return null;
  }
  const text = input.replace(/\s/g, '');
  const urlPath = URL_PATTERN.exec(text)?.[1];
  const segment =
    urlPath === undefined ? text : urlPath.split('/').filter(Boolean).at(-1);
  const code = segment?.toUpperCase() ?? '';
  return BIKE_CODE_PATTERN.test(code) ? code : null;
}

export const bikeCodeSchema = z
  .string()
  .max(MAX_INPUT_LENGTH, INVALID_CODE_MESSAGE)
  .transform(parseBikeCode)
  .pipe(z.string(INVALID_CODE_MESSAGE));
