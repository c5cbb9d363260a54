export const messages = {
  emailCode: {
    subject: '{{code}} is your Anyspoke code',
    heading: 'Your code is {{code}}',
    signIn:
      'Enter it in the Anyspoke app to sign in. It works once and expires in {{minutes}} minutes.',
    emailChange:
      'Enter it in the Anyspoke app to confirm your new email address. It works once and expires in {{minutes}} minutes.',
    warning:
      'We will never ask you to share this code. If you didn’t ask for it, you can ignore this email.',
  },
  greeting: 'Hi {{name}},',
  // A table row or a link in the plain-text part of a mail.
  labeledValue: '{{label}}: {{value}}',
  emailChanged: {
    subject: 'Your Anyspoke email address was changed',
    heading: 'Your email address was changed',
    body: 'Your Anyspoke account now uses {{email}}. Sign-in codes and receipts go there from now on.',
    warning:
      'If this wasn’t you, open the app on a phone where you are still signed in, change the address back under Profile, and tell us under Support.',
  },
  idReview: {
    verified: {
      title: 'Your ID is verified',
      body: 'You can now ride with every fleet that asks for ID.',
    },
    rejected: {
      title: 'We couldn’t verify your ID',
      body: 'See why, and try again with new photos.',
    },
    link: 'Open the app',
  },
  ride: {
    link: 'Open your ride',
    ended: {
      title: 'Your ride has ended',
    },
    lateUnlock: {
      title: 'Your bike is unlocked',
      body: 'The lock of bike {{bikeCode}} opened after all. The meter runs until it closes.',
    },
    pauseWarning: {
      title: 'Your paused ride ends soon',
      body: 'Bike {{bikeCode}} is still paused. Resume or end your ride before {{endTime}}, or we’ll end it for you. Paused time is free.',
    },
    inactivityWarning: {
      title: 'Still riding?',
      body: 'The meter of bike {{bikeCode}} is still running. If you’ve finished, open Anyspoke and end your ride.',
    },
    idlePause: {
      title: 'We paused your ride',
      body: 'Bike {{bikeCode}} hadn’t moved for 30 minutes, so we locked it. Paused time is free. Resume or end your ride, or we’ll end it in 24 hours.',
    },
  },
  rideReceipt: {
    title: 'Your receipt is ready',
    body: '{{fleetName}}, bike {{bikeCode}}: {{total}}.',
    inviteeBody:
      '{{name}} paid the extra charges of your ride on {{fleetName}} bike {{bikeCode}}.',
    organizerTitle: 'Extra charge on your booking',
    organizerBody:
      '{{name}}’s ride on {{fleetName}} bike {{bikeCode}} cost {{total}} extra.',
  },
  locationShare: {
    title: '{{riderName}} is sharing a ride with you',
    body: 'Follow their location until the ride ends.',
    link: 'Open the live map',
  },
  booking: {
    window: 'When',
    fleet: 'Fleet',
    bikes: 'Bikes',
    // `instruction` is a sentence of booking.pickup.
    pickup: '{{instruction}}. The app’s map shows where they are.',
    link: 'Open the booking',
    confirmed: {
      title: 'Your booking is confirmed',
      prepaid:
        'It’s paid for. You can cancel for a full refund until {{deadline}}.',
      payAtUnlock:
        'You pay at the first unlock. If nobody unlocks by {{deadline}}, it’s cancelled at no cost.',
    },
    cancelled: {
      title: 'Your booking was cancelled',
      noShow:
        'Nobody unlocked a bike in time, so the bikes were released. You pay nothing.',
      refunded:
        'Everything you paid goes back to where it came from. A card refund can take a few days to appear.',
      unpaid: 'You pay nothing.',
    },
    declined: {
      title: 'Your booking payment was declined',
      prepaid:
        '{{declineReason}} The bikes were not booked and nothing was charged.',
      payAtUnlock:
        '{{declineReason}} Your riders can’t unlock until it’s paid. Choose another card in your Wallet, or unlock the first bike yourself.',
    },
  },
  invite: {
    title: 'You’re invited to a group ride',
    body: '{{organizerName}} booked a bike for you on Anyspoke and is paying for it.',
    signIn: 'Sign in to the app as {{email}} to join.',
    link: 'Open the invite',
    cancelled: {
      title: 'Your group ride was cancelled',
      noShow:
        'Nobody unlocked a bike in time, so the booking for {{window}} was cancelled.',
      byOrganizer:
        '{{organizerName}} cancelled the bike booked for you for {{window}}.',
    },
    accepted: {
      title: 'Invite accepted',
      body: '{{email}} accepted your invite for {{window}}.',
    },
    declined: {
      title: 'Invite declined',
      body: '{{email}} declined your invite for {{window}}.',
    },
  },
  declineReason: {
    // Receipts store the English text, by which formatDeclineReason finds the translation.
    noPaymentMethod: 'No payment method is saved.',
    invalidRequest: 'The payment couldn’t be processed.',
  },
  paymentDeclined: {
    title: 'Your payment was declined',
    body: 'We couldn’t charge {{amount}} for a ride with {{fleetName}}. {{declineReason}}',
    instruction:
      'Pay the balance in Wallet, with this card or another, before your next ride.',
    link: 'Open Wallet',
  },
  refund: {
    title: 'Refund from {{fleetName}}',
    debtTitle: '{{fleetName}} cancelled an unpaid amount',
    debt: '{{amount}} of your unpaid balance is cancelled.',
    card: '{{amount}} is on its way to {{paymentMethod}}. Your bank can take a few days to show it.',
    wallet: '{{amount}} is back in your wallet.',
    failed: {
      title: 'Your refund went to your wallet',
      body: '{{paymentMethod}} couldn’t receive your refund of {{amount}} from {{fleetName}}, so we added it to your wallet.',
    },
    link: 'View receipt',
  },
  credit: {
    title: '{{amount}} added to your wallet',
    forDebt: 'It goes towards your unpaid balance first.',
    forNextTrip: 'It goes towards your next ride or booking.',
  },
  receipt: {
    subject: 'Your receipt from {{operatorName}}, {{date}}',
    heading: 'Your receipt',
    fleet: '{{fleetName}}, operated by {{operatorName}}',
    status: 'Status: {{status}}',
    rideHeading: 'Your ride',
    startPhotoFilename: 'ride-start.jpg',
    endPhotoFilename: 'ride-end.jpg',
    link: 'Open in Anyspoke',
  },
  statement: {
    title: 'Your statement for {{month}}',
    receiptCount_one:
      'You have {{count}} receipt in this month. The attached CSV file lists it with its seller.',
    receiptCount_other:
      'You have {{count}} receipts in this month. The attached CSV file lists each one with its seller.',
    explanation:
      'Amounts include all refunds up to today. Net and tax are the parts of what you paid.',
    billed: 'Billed',
    refunded: 'Refunded',
    waived: 'Waived or cancelled',
    unpaid: 'Not paid yet',
    paid: 'Paid',
    net: 'Net',
    tax: 'Tax',
  },
  statementColumn: {
    number: 'Receipt number',
    issueDate: 'Date of issue',
    description: 'Description',
    fleet: 'Fleet',
    start: 'Start',
    end: 'End',
    timezone: 'Time zone',
    status: 'Status',
    currency: 'Currency',
    taxLabel: 'Tax name',
    taxRate: 'Tax rate (%)',
    billedNet: 'Billed net',
    billedTax: 'Billed tax',
    billed: 'Billed',
    refunded: 'Refunded',
    waived: 'Waived or cancelled',
    unpaid: 'Not paid yet',
    paid: 'Paid',
    paidNet: 'Paid net',
    paidTax: 'Paid tax',
    card: 'Card',
    seller: 'Seller',
    sellerAddress: 'Seller address',
    sellerTaxId: 'Seller tax ID',
    buyer: 'Billed to',
    buyerAddress: 'Billing address',
    buyerTaxId: 'Billing tax ID',
  },
  support: {
    reply: {
      title: 'Support replied',
      subject: 'Support replied: {{subject}}',
      link: 'Answer in the app',
    },
    reportResolved: {
      title: 'Your report is resolved',
      body: 'The problem with bike {{bikeCode}} has been dealt with.',
    },
    stuckLock: {
      // The server writes this ticket and the reports below in the rider's name.
      subject: 'Lock won’t close',
      body: 'The lock of bike {{bikeCode}} wouldn’t close when I ended my ride.',
    },
    report: {
      failedUnlock: 'The lock didn’t open.',
      faultyBike: 'Something was wrong with this bike at the start of my ride.',
      feedbackNote: 'Written after a ride rated {{stars}} of 5.',
      feedbackIssues: 'Flagged after a ride rated {{stars}} of 5: {{issues}}.',
    },
  },
} as const;
