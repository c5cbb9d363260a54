export const history = {
  receipt: {
    title: 'Receipt',
    operatedBy: 'Operated by {{operatorName}}',
    // declineReason is a sentence from the card processor.
    cardDeclined: 'The card was declined. {{declineReason}}',
    send: 'Email receipt',
    sent: 'Receipt sent to {{email}}.',
    lastSent: 'Last emailed {{dateTime}}',
    partiesTitle: 'For your records',
    addBillingDetails: 'Add billing details',
    editBillingDetails: 'Edit billing details',
    rideTitle: 'Your ride',
    notFoundTitle: 'No receipt here',
    notFoundMessage:
      'Nothing has been charged yet, or the receipt belongs to another account.',
  },
  list: {
    title: 'History',
    emptyTitle: 'No rides yet',
    emptyMessage: 'Your rides and their receipts will appear here.',
    billedOn: 'Billed on {{date}}',
  },
  paymentSplit: {
    coupon: 'Coupon {{amount}}',
    wallet: 'Wallet {{amount}}',
    card: 'Card {{amount}}',
    topUp: 'Added to wallet {{amount}}',
    waived: 'Waived {{amount}}',
  },
  statement: {
    send: 'Email this month',
    sendLabel: 'Email this month, {{month}}',
    sent: 'Statement for {{month}} sent to {{email}}.',
  },
  photo: {
    start: 'Before the ride',
    end: 'After the ride',
    viewLabel: 'View photo: {{label}}',
    loadLabel: 'Load photo: {{label}}',
  },
  missingReceipt: {
    preparing: {
      title: 'Preparing your receipt',
      message:
        'The meter has stopped. You can leave this screen: the receipt will be in History.',
    },
    awaiting_sync: {
      title: 'Waiting to sync',
      message:
        'The meter has stopped. Your receipt follows once your phone reaches us, and the wait costs nothing.',
    },
    paid_by_organizer: {
      title: 'Nothing to pay',
      message: 'This ride is part of a booking, and its organizer pays.',
    },
    ride_open: {
      title: 'Ride in progress',
      message: 'Your receipt will be here when the ride ends.',
    },
    ride_failed: {
      title: 'Nothing to pay',
      message: 'This ride didn’t start, so you weren’t charged.',
    },
  },
  unsettledRide: {
    noCharge: 'No charge',
    subtotal: 'Before coupons and tax',
    started: 'Started',
    ended: 'Ended',
  },
  help: {
    booking: 'Get help with this booking',
    ride: 'Get help with this ride',
    title: 'What went wrong?',
    reason: {
      // A reason also becomes the subject of the ticket.
      parkingFee: 'Parking fee',
      wrongTime: 'Wrong time',
      endFailed: 'Couldn’t end',
    },
    otherReason: 'Something else',
  },
} as const;
