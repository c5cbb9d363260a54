import {DEFAULT_LOCALE, type Locale} from '../localization/locale';

/** The declines that the server records without a reason from the processor. */
const SERVER_DECLINES = ['noPaymentMethod', 'invalidRequest'] as const;

/** English, because release 1.0.0 and operator tools show the stored text. */
export function getStoredDeclineReason(
  decline: (typeof SERVER_DECLINES)[number],
): string {
  return DEFAULT_LOCALE.t(`messages.declineReason.${decline}`);
}

/** Translates a result of `getStoredDeclineReason`. The processor's text stays as written. */
export function formatDeclineReason(
  {t}: Locale,
  declineReason: string | null,
): string {
  const decline = SERVER_DECLINES.find(
    candidate => getStoredDeclineReason(candidate) === declineReason,
  );
  return decline
    ? t(`messages.declineReason.${decline}`)
    : (declineReason ?? '');
}
