export interface RideNotificationContent {
  /** For example "E-bike 04217". */
  bikeLabel: string;
  isPaused: boolean;
  /** Time ridden so far, without pauses. */
  riddenMs: number;
  /** For example "$4.00". */
  formattedCost: string;
}

/** The ongoing system notification of a ride. Pressing it opens the ride. */
export interface RideNotificationService {
  /** Posts the notification, or updates it silently when it is shown. */
  showNotification(content: RideNotificationContent): Promise<void>;
  hideNotification(): Promise<void>;
}
