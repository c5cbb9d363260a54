import type {LegalDocument, LegalSection} from './legalDocument';

export const DELETION_EFFECTS: LegalSection[] = [
  {
    heading: 'What we remove',
    paragraphs: [
      'Your name, email address, phone number and signature, your ID verification and all your photos.',
      'Your saved payment methods, coupons, alerts, invites, feedback, problem reports, support conversations, shared locations and access to private fleets. Unused wallet credit is lost.',
    ],
  },
  {
    heading: 'What we keep',
    paragraphs: [
      'Receipts, payments and the rides and bookings behind them, because operators need them for tax and accounting. They no longer say who you are.',
    ],
  },
  {
    heading: 'Before you can delete',
    paragraphs: [
      'End your ride, cancel any upcoming booking that you organize and pay any unpaid balance. Payments and refunds in progress have to finish first.',
    ],
  },
];

export const ACCOUNT_DELETION: LegalDocument = {
  title: 'Delete your Anyspoke account',
  introduction:
    'In the Anyspoke app, open Profile and choose Delete account. If you no longer have the app, install it on any phone and sign in with your email address. Deletion takes effect at once and can’t be undone.',
  sections: DELETION_EFFECTS,
};
