import type {LegalDocument} from './agreement';

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy',
  introduction:
    'Anyspoke collects what it needs to rent you a bike and charge the right amount. We don’t sell your data, and the app has no advertising or analytics trackers.',
  sections: [
    {
      heading: 'Your account',
      paragraphs: [
        'We store your email address, your name, your phone number and billing details if you give them, and your signature of each version of the agreement. We also keep your rides, bookings, the email addresses you invite or share a ride with, your receipts, wallet, coupons, alerts, feedback, problem reports and support conversations.',
        'To prevent abuse, we briefly count the sign-in requests that come from your IP address.',
      ],
    },
    {
      heading: 'Your location',
      paragraphs: [
        'The app uses your location to show nearby bikes and to check where a ride ends. We store where each ride starts and ends, but not your route. Other riders can’t see your bike on the map while you ride.',
        'If you share a ride, the rider you choose sees your name and latest position until you stop sharing or the ride ends.',
      ],
    },
    {
      heading: 'Your photos',
      paragraphs: [
        'Photos of a bike record its condition and how it was parked. The photos of your ID and your selfie are seen only by the person who reviews them. They can’t be opened in the app, and we delete them after the review. Only the result is kept, with the reason for a rejection.',
      ],
    },
    {
      heading: 'Your payments',
      paragraphs: [
        'You enter card details on our card processor’s page, or use Apple Pay or Google Pay. We never see your full card number. We store a reference to the payment method and the details that help you recognize it, such as its last four digits.',
      ],
    },
    {
      heading: 'Who else sees your data',
      paragraphs: [
        'The operator of a bike sees what it needs to handle your rental, including your bike photos, feedback and problem reports. Reports are emailed to the operator without your name or contact details.',
        'People you invite to a booking see your name. If you join a booking, its organizer sees your email address and gets the receipts for your rides in it, without your photos or where you parked.',
        'Google hosts our service and provides the map. Our card processor handles payments, and our mail provider delivers emails.',
      ],
    },
    {
      heading: 'Your choices',
      paragraphs: [
        'Under Profile you can correct your details, choose your notifications, ask support for a copy of your data, or delete your account. Location, camera and Bluetooth access can be turned off in your phone’s settings.',
        'We keep your data until you delete your account. After that we keep only financial records, without your name or contact details. Our card processor keeps its own records, and we can’t take back emails that were already sent.',
      ],
    },
  ],
};
