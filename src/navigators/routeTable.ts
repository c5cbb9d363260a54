import type {ComponentType} from 'react';
import type {OnboardingStep} from '../../domain/account/user';
import type {RootStackParamList} from '../routes/routeParams';
import {ScreenName} from '../routes/screenName';
import {AgreementScreen} from '../screens/auth/AgreementScreen';
import {CodeEntryScreen} from '../screens/auth/CodeEntryScreen';
import {ContactInfoScreen} from '../screens/auth/ContactInfoScreen';
import {SafetyWalkthroughScreen} from '../screens/auth/SafetyWalkthroughScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {ConfirmBookingScreen} from '../screens/bookings/confirm/ConfirmBookingScreen';
import {BookingDetailScreen} from '../screens/bookings/detail/BookingDetailScreen';
import {InviteScreen} from '../screens/bookings/InviteScreen';
import {NewBookingScreen} from '../screens/bookings/new/NewBookingScreen';
import {ReceiptScreen} from '../screens/history/ReceiptScreen';
import {BikeLinkScreen} from '../screens/map/BikeLinkScreen';
import {FleetListScreen} from '../screens/map/FleetListScreen';
import {NearbyBikesScreen} from '../screens/map/NearbyBikesScreen';
import {NotificationSettingsScreen} from '../screens/notifications/NotificationSettingsScreen';
import {NotificationsScreen} from '../screens/notifications/NotificationsScreen';
import {BillingDetailsScreen} from '../screens/profile/BillingDetailsScreen';
import {ChangeEmailScreen} from '../screens/profile/ChangeEmailScreen';
import {DeleteAccountScreen} from '../screens/profile/DeleteAccountScreen';
import {EditProfileScreen} from '../screens/profile/EditProfileScreen';
import {IdVerificationScreen} from '../screens/profile/IdVerificationScreen';
import {LanguageScreen} from '../screens/profile/LanguageScreen';
import {PrivacyScreen} from '../screens/profile/PrivacyScreen';
import {SafetyTipsScreen} from '../screens/profile/SafetyTipsScreen';
import {SignedAgreementScreen} from '../screens/profile/SignedAgreementScreen';
import {ActiveRideScreen} from '../screens/ride/active/ActiveRideScreen';
import {EndRideScreen} from '../screens/ride/end/EndRideScreen';
import {RideHelpScreen} from '../screens/ride/help/RideHelpScreen';
import {RideHelpTopicScreen} from '../screens/ride/help/RideHelpTopicScreen';
import {RideMapScreen} from '../screens/ride/map/RideMapScreen';
import {SharedRideScreen} from '../screens/ride/share/SharedRideScreen';
import {ShareLocationScreen} from '../screens/ride/share/ShareLocationScreen';
import {StartRideScreen} from '../screens/ride/start/StartRideScreen';
import {FeedbackScreen} from '../screens/support/FeedbackScreen';
import {NewTicketScreen} from '../screens/support/NewTicketScreen';
import {ProblemReportScreen} from '../screens/support/ProblemReportScreen';
import {ReportProblemScreen} from '../screens/support/ReportProblemScreen';
import {TicketsScreen} from '../screens/support/TicketsScreen';
import {TicketThreadScreen} from '../screens/support/TicketThreadScreen';
import {AddCardScreen} from '../screens/wallet/AddCardScreen';
import {AddPaymentMethodScreen} from '../screens/wallet/AddPaymentMethodScreen';
import {PaymentMethodsScreen} from '../screens/wallet/PaymentMethodsScreen';
import {TabNavigator} from './TabNavigator';

/** The first entry is the initial screen. A screen reads its parameters with `useRouteParams`. */
export type RouteTable = Partial<
  Record<keyof RootStackParamList, ComponentType>
>;

export const signInRoutes: RouteTable = {
  [ScreenName.SignIn]: SignInScreen,
  [ScreenName.CodeEntry]: CodeEntryScreen,
  [ScreenName.Privacy]: PrivacyScreen,
};

export const onboardingRoutes: Record<OnboardingStep, RouteTable> = {
  contact_info: {[ScreenName.ContactInfo]: ContactInfoScreen},
  agreement: {[ScreenName.Agreement]: AgreementScreen},
  safety: {
    [ScreenName.SafetyWalkthrough]: SafetyWalkthroughScreen,
  },
};

export const mainRoutes: RouteTable = {
  [ScreenName.Tabs]: TabNavigator,
  [ScreenName.BikeLink]: BikeLinkScreen,
  [ScreenName.NearbyBikes]: NearbyBikesScreen,
  [ScreenName.FleetList]: FleetListScreen,

  [ScreenName.StartRide]: StartRideScreen,
  [ScreenName.ActiveRide]: ActiveRideScreen,
  [ScreenName.EndRide]: EndRideScreen,
  [ScreenName.RideMap]: RideMapScreen,
  [ScreenName.RideHelp]: RideHelpScreen,
  [ScreenName.RideHelpTopic]: RideHelpTopicScreen,
  [ScreenName.ShareLocation]: ShareLocationScreen,
  [ScreenName.SharedRide]: SharedRideScreen,

  [ScreenName.NewBooking]: NewBookingScreen,
  [ScreenName.ConfirmBooking]: ConfirmBookingScreen,
  [ScreenName.BookingDetail]: BookingDetailScreen,
  [ScreenName.Invite]: InviteScreen,

  [ScreenName.Receipt]: ReceiptScreen,
  [ScreenName.PaymentMethods]: PaymentMethodsScreen,
  [ScreenName.AddPaymentMethod]: AddPaymentMethodScreen,
  [ScreenName.AddCard]: AddCardScreen,

  [ScreenName.EditProfile]: EditProfileScreen,
  [ScreenName.BillingDetails]: BillingDetailsScreen,
  [ScreenName.ChangeEmail]: ChangeEmailScreen,
  [ScreenName.CodeEntry]: CodeEntryScreen,
  [ScreenName.IdVerification]: IdVerificationScreen,
  [ScreenName.Language]: LanguageScreen,
  [ScreenName.SafetyTips]: SafetyTipsScreen,
  [ScreenName.SignedAgreement]: SignedAgreementScreen,
  [ScreenName.Privacy]: PrivacyScreen,
  [ScreenName.DeleteAccount]: DeleteAccountScreen,

  [ScreenName.Feedback]: FeedbackScreen,
  [ScreenName.ReportProblem]: ReportProblemScreen,
  [ScreenName.ProblemReport]: ProblemReportScreen,
  [ScreenName.Tickets]: TicketsScreen,
  [ScreenName.NewTicket]: NewTicketScreen,
  [ScreenName.TicketThread]: TicketThreadScreen,
  [ScreenName.Notifications]: NotificationsScreen,
  [ScreenName.NotificationSettings]: NotificationSettingsScreen,
};
