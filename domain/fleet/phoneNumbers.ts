import {parsePhoneNumberFromString} from 'libphonenumber-js/min';
import {moment} from '../moment';

/** The European number, which every mobile phone also recognizes as an emergency call. */
const DEFAULT_EMERGENCY_NUMBER = '112';

/**
 * The number for an ambulance, by ISO 3166 country. The first match wins, because the
 * time zone database lists Asia/Tokyo under AU too, and Asia/Singapore under MY.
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
  return entry?.[1] ?? DEFAULT_EMERGENCY_NUMBER;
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
