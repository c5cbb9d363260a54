import type {Locale} from '../../domain/localization/locale';

/** Hosts the card processor's card form or 3-D Secure page, so card numbers never enter the app. */
export interface CardEntryPageProps {
  url: string;
  /** The page redirects to a URL with this prefix when it has finished. */
  returnUrl: string;
  /** Receives the full redirect URL, which is not loaded. */
  onReturn(url: string): void;
  onLoadError(): void;
}

export type PlatformPayProvider = 'apple_pay' | 'google_pay';

/** The provider's own button, which both brands require. */
export interface PlatformPayButtonProps {
  provider: PlatformPayProvider;
  isDisabled: boolean;
  onPress(): void;
}

/** The total on the native sheet, which rejects zero. It is not charged. */
export const SHEET_TOTAL_CENTS = 1;

export interface PlatformPayService {
  /** Null when this phone has neither Apple Pay nor Google Pay. */
  getAvailableProvider(): Promise<PlatformPayProvider | null>;
  /**
   * Shows the native sheet to authorize later charges. Resolves with the
   * encrypted token for the card processor, or null when the rider cancels.
   */
  requestPaymentToken(locale: Locale, currency: string): Promise<string | null>;
}
