import type {LegalDocument, LegalSection} from './agreement';

export const DELETION_EFFECTS: LegalSection[] = [
  {
    heading: 'What we remove',
    paragraphs: [
      'Your name, email address, phone number, billing details and signatures, your ID verification, the photos we store for you, and where your rides started and ended.',
      'Your saved payment methods, coupons, alerts, invites, feedback, problem reports, support conversations, shared locations and access to private fleets. A reserved bike is released, you leave any group ride that you joined, and unused wallet credit is lost.',
    ],
  },
  {
    heading: 'What we keep',
    paragraphs: [
      'Receipts, payments, refunds, wallet entries and the rides and bookings behind them, because operators need them for tax and accounting. They keep the brand and last four digits of the card that paid, but not your name or contact details.',
      'Our card processor keeps its own record of your cards and payments. We can’t take back emails that were already sent, such as an invite or a problem report with its photo.',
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
