/** Hosts the card processor's page, so card numbers never enter the app. */
export interface CardEntryPageProps {
  url: string;
  /** The page redirects to a URL with this prefix when it has finished. */
  returnUrl: string;
  /** Receives the full redirect URL, which is not loaded. */
  onReturn(url: string): void;
  onLoadError(): void;
}
