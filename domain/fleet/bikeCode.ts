import {range, uniq} from 'es-toolkit';
import {z} from 'zod';
import {encodeValidationMessage} from '../localization/validationMessage';

const MAX_INPUT_LENGTH = 2000;
/** Firestore's limit for the values of an `in` filter. */
const MAX_SPELLING_COUNT = 30;
const MAX_PADDED_LENGTH = 8;
const SEPARATORS = ['', '-', ' ', '_'];
const INVALID_CODE_MESSAGE = encodeValidationMessage(
  'validation.bikeCodeInvalid',
);
const BIKE_CODE_PATTERN = /^[A-Z0-9][\w -]{0,63}$/i;
/** Captures the path, query and fragment. Stickers can omit the scheme. */
const URL_PATTERN =
  /^(?:[a-z][a-z0-9+.-]*:\/\/[^/?#]*|[\w-]+(?:\.[\w-]+)+(?=[/?]))([^?#]*)\??([^#]*)#?(.*)$/i;

/** The code in a scanned or typed value, in upper case and without spaces. */
export function parseBikeCode(input: string): string | null {
  return extractCodes(input)[0]?.replaceAll(' ', '').toUpperCase() ?? null;
}

/** Keeps the value as it was scanned or typed, because `getCodeSpellings` needs all of it. */
export const bikeCodeSchema = z
  .string()
  .max(MAX_INPUT_LENGTH, INVALID_CODE_MESSAGE)
  .refine(input => parseBikeCode(input) !== null, INVALID_CODE_MESSAGE);

/** The values of `qrCode` that `input` can mean, most likely first. */
export function getCodeSpellings(input: string): string[] {
  const codes = extractCodes(input);
  const [firstCode] = codes;
  if (firstCode === undefined) {
    return [];
  }
  const variants = getZeroVariants(firstCode.toUpperCase());
  const separatedCodes = variants.flatMap(getSeparatorSpellings);
  return uniq([
    ...codes.flatMap(code => [code, code.toUpperCase()]),
    ...separatedCodes,
    ...separatedCodes.map(code => code.toLowerCase()),
    ...variants.flatMap(getPaddedSpellings),
    ...variants.flatMap(getHyphenatedSpellings),
  ]).slice(0, MAX_SPELLING_COUNT);
}

/** True when `input` holds `qrCode`, apart from case and separators. */
export function isSameCode(input: string, qrCode: string): boolean {
  return extractCodes(input).map(compactCode).includes(compactCode(qrCode));
}

/** The exact matches if there are any, else those that satisfy `isSameCode`, else all. */
export function selectBestMatches<Match extends {qrCode: string}>(
  input: string,
  matches: Match[],
): Match[] {
  const matchGroups = extractCodes(input).flatMap(code => [
    matches.filter(({qrCode}) => qrCode === code),
    matches.filter(({qrCode}) => isSameCode(code, qrCode)),
  ]);
  return matchGroups.find(group => group.length > 0) ?? matches;
}

/** The typed code, or each part of a URL that can be one. Those with a digit come first. */
function extractCodes(input: string): string[] {
  if (input.length > MAX_INPUT_LENGTH) {
    return [];
  }
  const text = normalizeInput(input);
  const codes = (getUrlValues(text) ?? [text])
    .map(value => value.replace(/^#/, '').trim())
    .filter(code => BIKE_CODE_PATTERN.test(code));
  return [
    ...codes.filter(code => /\d/.test(code)),
    ...codes.filter(code => !/\d/.test(code)),
  ];
}

/** Normalizes full-width characters, invisible characters, dashes and white space. */
function normalizeInput(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u202A-\u202E\u2060]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The last path segment, the query values and the end of the fragment; null when `text` is no URL. */
function getUrlValues(text: string): string[] | null {
  const [url, path = '', query = '', fragment = ''] =
    URL_PATTERN.exec(text) ?? [];
  if (!url) {
    return null;
  }
  return [
    ...path.split('/').filter(Boolean).slice(-1),
    ...query.split('&').map(parameter => parameter.replace(/^[^=]*=/, '')),
    ...fragment.split(/[/=]/).slice(-1),
  ].map(decodeAscii);
}

/** Unlike `decodeURIComponent`, this never throws. Codes are ASCII. */
function decodeAscii(value: string): string {
  return value
    .replaceAll('+', ' ')
    .replace(/%([0-7][\da-f])/gi, (_, hex) =>
      String.fromCharCode(parseInt(hex, 16)),
    );
}

function compactCode(code: string): string {
  return code.replace(/[ _-]/g, '').toUpperCase();
}

/** "1OO2" → "1002", "1OO2". An O before the first digit can be a letter or a zero. */
function getZeroVariants(code: string): string[] {
  const replaceLetters = (text: string) => text.replaceAll('O', '0');
  return uniq([
    code.replace(/O*\d[\dO]*/g, replaceLetters),
    code.replace(/\d[\dO]*/g, replaceLetters),
    code,
  ]);
}

/** "SW 1002" → "SW1002", "SW-1002", "SW 1002", "SW_1002". */
function getSeparatorSpellings(code: string): string[] {
  const typedGroups = code.match(/[A-Z\d]+/g) ?? [];
  const letterAndDigitGroups = code.match(/[A-Z]+|\d+/g) ?? [];
  return [typedGroups, letterAndDigitGroups].flatMap(groups =>
    SEPARATORS.map(separator => groups.join(separator)),
  );
}

/** "01007" → "1007", "01007", "001007" and so on. */
function getPaddedSpellings(code: string): string[] {
  const [, prefix, digits] = /^([A-Z]*)0*(\d+)$/.exec(compactCode(code)) ?? [];
  if (!digits) {
    return [];
  }
  return range(MAX_PADDED_LENGTH + 1)
    .map(length => digits.padStart(length, '0'))
    .flatMap(number =>
      prefix ? [`${prefix}-${number}`, prefix + number] : number,
    );
}

/** "123456" → "123-456" first, then the other positions of one hyphen. */
function getHyphenatedSpellings(code: string): string[] {
  const text = compactCode(code);
  return range(1, text.length)
    .sort(
      (first, second) =>
        Math.abs(first - text.length / 2) - Math.abs(second - text.length / 2),
    )
    .map(index => `${text.slice(0, index)}-${text.slice(index)}`);
}
