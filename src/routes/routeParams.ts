import type {NavigatorScreenParams} from '@react-navigation/native';
import type {BookingDraft} from '../../domain/callables/bookings';
import type {BikeLocation} from '../../domain/ride/rideEnd';
import type {BikeKey, BikeType} from '../../domain/schemas/fleet';
import type {SentCode} from '../redux/features/sentCodeSlice';
import type {ScreenName} from './screenName';

export interface SelectedBike extends BikeKey {
  /** True when the camera has read the bike's QR code. */
  isScanned?: boolean;
}

/** A null field matches everything. */
export interface MapFilter {
  fleetId: string | null;
  bikeType: BikeType | null;
}

interface MapParams {
  /** Opens the Bike Sheet. */
  bike?: SelectedBike;
  /** Selects the fleet chip and the type filter. */
  filter?: MapFilter;
}

export interface NewTicketParams {
  rideId?: string | null;
  bookingId?: string | null;
  /** Prefills the Subject field. */
  subject?: string;
}

export type RideHelpTopic =
  'cannot_end' | 'bike_problem' | 'crash' | 'phone_battery';

export type TabParamList = {
  [ScreenName.Map]: MapParams | undefined;
  [ScreenName.Trips]: {section: 'bookings' | 'history'} | undefined;
  [ScreenName.Scan]: undefined;
  [ScreenName.Wallet]: {section: 'wallet' | 'promotions'} | undefined;
  [ScreenName.Profile]: undefined;
};

export type RootStackParamList = {
  [ScreenName.Tabs]: NavigatorScreenParams<TabParamList> | undefined;

  [ScreenName.SignIn]: undefined;
  [ScreenName.CodeEntry]: SentCode;
  [ScreenName.ContactInfo]: undefined;
  [ScreenName.Agreement]: undefined;
  [ScreenName.SafetyWalkthrough]: undefined;

  [ScreenName.NewBooking]: {fleetId: string; bikeType?: BikeType} | undefined;
  [ScreenName.ConfirmBooking]: {draft: BookingDraft};
  [ScreenName.BookingDetail]: {bookingId: string};
  [ScreenName.Invite]: {inviteId: string};

  [ScreenName.BikeLink]: {code: string};
  [ScreenName.NearbyBikes]: MapFilter;
  [ScreenName.FleetList]: {isForBooking: boolean} | undefined;

  [ScreenName.EditProfile]: undefined;
  [ScreenName.BillingDetails]: undefined;
  [ScreenName.ChangeEmail]: undefined;
  [ScreenName.IdVerification]: {isForRide: true} | undefined;
  [ScreenName.NotificationSettings]: undefined;
  [ScreenName.SignedAgreement]: undefined;
  [ScreenName.Language]: undefined;
  [ScreenName.SafetyTips]: undefined;
  [ScreenName.Privacy]: undefined;
  [ScreenName.DeleteAccount]: undefined;

  [ScreenName.StartRide]: BikeKey & {
    bookingId: string | null;
    /** Skips the photo step. */
    shouldUnlock?: boolean;
  };
  [ScreenName.ActiveRide]: undefined;
  /** `hasFault` opens the step of the faulty-bike waiver. */
  [ScreenName.EndRide]: {hasFault: boolean} | undefined;
  [ScreenName.RideMap]: {endLocation: BikeLocation | null};
  [ScreenName.RideHelp]: undefined;
  [ScreenName.RideHelpTopic]: {topic: RideHelpTopic};
  [ScreenName.Feedback]: {rideId: string};
  [ScreenName.ShareLocation]: undefined;
  [ScreenName.SharedRide]: {shareId: string};

  [ScreenName.Notifications]: undefined;
  [ScreenName.Tickets]: undefined;
  [ScreenName.NewTicket]: NewTicketParams | undefined;
  [ScreenName.TicketThread]: {ticketId: string};
  [ScreenName.ReportProblem]: BikeKey;
  [ScreenName.ProblemReport]: {reportId: string};

  /** A receipt has the id of its ride or booking. */
  [ScreenName.Receipt]: {receiptId: string};
  [ScreenName.PaymentMethods]: undefined;
  [ScreenName.AddPaymentMethod]: undefined;
  [ScreenName.AddCard]: undefined;
};
