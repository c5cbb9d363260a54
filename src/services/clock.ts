export interface ClockService {
  /** The phone's clock, which the rider can set. Billing never trusts it. */
  getCurrentTimeMs(): number;
}
