export type PlatformPayProvider = 'apple_pay' | 'google_pay';

/** The total on the native sheet, which rejects zero. It is not charged. */
export const SHEET_TOTAL_CENTS = 1;

export interface PlatformPayService {
  /** Null when this phone has neither Apple Pay nor Google Pay. */
  getAvailableProvider(): Promise<PlatformPayProvider | null>;
  /**
   * Shows the native sheet to authorize later charges. Resolves with the
   * encrypted token for the card processor, or null when the rider cancels.
   */
  requestPaymentToken(currency: string): Promise<string | null>;
}
