export enum ScreenName {
  // Onboarding
  SignIn = 'SignIn',
  CodeEntry = 'CodeEntry',
  ContactInfo = 'ContactInfo',
  Agreement = 'Agreement',
  SafetyWalkthrough = 'SafetyWalkthrough',

  // Tabs
  Tabs = 'Tabs',
  Map = 'Map',
  Trips = 'Trips',
  Scan = 'Scan',
  Wallet = 'Wallet',
  Profile = 'Profile',

  // Map
  BikeLink = 'BikeLink',
  NearbyBikes = 'NearbyBikes',
  FleetList = 'FleetList',

  // Ride
  StartRide = 'StartRide',
  ActiveRide = 'ActiveRide',
  EndRide = 'EndRide',
  RideMap = 'RideMap',
  RideHelp = 'RideHelp',
  RideHelpTopic = 'RideHelpTopic',
  Feedback = 'Feedback',
  ShareLocation = 'ShareLocation',
  SharedRide = 'SharedRide',

  // Bookings
  NewBooking = 'NewBooking',
  ConfirmBooking = 'ConfirmBooking',
  BookingDetail = 'BookingDetail',
  Invite = 'Invite',

  // History and wallet
  Receipt = 'Receipt',
  PaymentMethods = 'PaymentMethods',
  AddPaymentMethod = 'AddPaymentMethod',
  AddCard = 'AddCard',

  // Profile
  EditProfile = 'EditProfile',
  BillingDetails = 'BillingDetails',
  ChangeEmail = 'ChangeEmail',
  IdVerification = 'IdVerification',
  NotificationSettings = 'NotificationSettings',
  SignedAgreement = 'SignedAgreement',
  Language = 'Language',
  SafetyTips = 'SafetyTips',
  Privacy = 'Privacy',
  DeleteAccount = 'DeleteAccount',

  // Support
  Notifications = 'Notifications',
  Tickets = 'Tickets',
  NewTicket = 'NewTicket',
  TicketThread = 'TicketThread',
  ReportProblem = 'ReportProblem',
  ProblemReport = 'ProblemReport',
}
