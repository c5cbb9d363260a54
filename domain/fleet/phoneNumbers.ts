import {parsePhoneNumberFromString} from 'libphonenumber-js/min';
import {moment} from '../moment';

/** Includes deprecated names, such as America/Montreal and US/Pacific, which no country lists. */
const AMERICAN_TIMEZONE_PATTERN = /^(America|Brazil|Canada|Mexico|US)\//;

/**
 * The number for an ambulance, by ISO 3166 country. The first match wins, because the
 * time zone database also lists Asia/Tokyo under AU, Asia/Singapore under MY and
 * Europe/Berlin under NO.
 */
const EMERGENCY_NUMBERS = {
  US: '911',
  CA: '911',
  MX: '911',
  AR: '911',
  CR: '911',
  EC: '911',
  UY: '911',
  PH: '911',
  BR: '192',
  CL: '131',
  CO: '123',
  GB: '999',
  DE: '112',
  NO: '113',
  RS: '194',
  UA: '103',
  EG: '123',
  SA: '997',
  IL: '101',
  AE: '998',
  CN: '120',
  HK: '999',
  JP: '119',
  KR: '119',
  TW: '119',
  SG: '995',
  MY: '999',
  AU: '000',
  NZ: '111',
};

/** Uses the fleet's `timezone`, because a visitor's phone is set to the region of their home. */
export function getEmergencyNumber(timezone: string): string {
  const entry = Object.entries(EMERGENCY_NUMBERS).find(([country]) =>
    moment.tz.zonesForCountry(country).includes(timezone),
  );
  // Every mobile phone recognizes both 911 and 112 as an emergency call.
  const defaultNumber = AMERICAN_TIMEZONE_PATTERN.test(timezone)
    ? '911'
    : '112';
  return entry?.[1] ?? defaultNumber;
}

/** An operator's `supportPhone` as digits after an optional plus sign; null for any other text. */
export function parseSupportPhone(text: string): string | null {
  const internationalNumber = parsePhoneNumberFromString(text);
  if (internationalNumber?.isPossible()) {
    return internationalNumber.number;
  }
  const nationalNumber = text.replace(/[\s()./–-]/g, '');
  return /^\d{3,15}$/.test(nationalNumber) ? nationalNumber : null;
}
