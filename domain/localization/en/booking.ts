export const booking = {
  allDay: '{{day}}, all day',
  length: {
    halfDay: 'Half day',
    fullDay: 'Full day',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
  },
  deadline: {
    // Each deadline follows a preposition such as "until".
    today: '{{time}} today',
    todayMidnight: 'midnight tonight',
    tomorrow: '{{time}} tomorrow',
    tomorrowMidnight: 'midnight tomorrow night',
    weekdayMidnight: 'midnight on {{weekday}} night',
    day: '{{dayTime}}',
    dayMidnight: 'the end of {{day}}',
  },
  pickup: {
    bike: 'Pick up any {{fleetName}} bike',
    ebike: 'Pick up any {{fleetName}} e-bike',
    cargo: 'Pick up any {{fleetName}} cargo bike',
  },
  conditions: {
    closed: 'The fleet is closed for the rest of this booking.',
    opens: 'The fleet opens at {{openingTime}}.',
    closes: 'Unlock before the fleet closes at {{closingTime}}.',
    opensAndCloses:
      'Unlock from {{openingTime}} until the fleet closes at {{closingTime}}.',
    full_day: {
      minutesLeft_one: '{{count}} minute left: it ends at midnight tonight.',
      minutesLeft_other: '{{count}} minutes left: it ends at midnight tonight.',
      hoursLeft_one: '{{count}} hour left: it ends at midnight tonight.',
      hoursLeft_other: '{{count}} hours left: it ends at midnight tonight.',
    },
    multi_day: {
      minutesLeft_one:
        '{{count}} minute left of the first day, which ends at midnight tonight.',
      minutesLeft_other:
        '{{count}} minutes left of the first day, which ends at midnight tonight.',
      hoursLeft_one:
        '{{count}} hour left of the first day, which ends at midnight tonight.',
      hoursLeft_other:
        '{{count}} hours left of the first day, which ends at midnight tonight.',
    },
    unlockDeadline: 'Cancelled at no cost if nobody unlocks by {{deadline}}.',
    refundDeadline: 'Not refundable after {{deadline}}.',
    notRefundable:
      'Not refundable, unless no bike is available or one won’t unlock.',
    idRequired: 'Each rider needs a verified ID to unlock.',
    idPending: 'You can’t unlock until your ID check is done.',
    idMissing: 'You need a verified ID to unlock.',
  },
  reminder: {
    startTitle: 'Your booking is coming up',
    startBody: '{{fleetName}}: {{window}}.',
    endTitle: 'Your booking ends soon',
    endBody:
      'End your ride by {{deadline}}. Later time is charged at the usual rate.',
  },
  riders: {
    inviteeCount_one: '{{count}} rider to invite',
    inviteeCount_other: '{{count}} riders to invite',
    freeBikeCount_one:
      'One bike is yours. There is room for {{count}} more rider.',
    freeBikeCount_other:
      'One bike is yours. There is room for {{count}} more riders.',
    title: 'Riders',
    add: 'Add riders',
    emailsLabel: 'Riders’ emails',
    emailsHint:
      'Type or paste a list. Each rider gets an invite and needs no card.',
    emailsPlaceholder: 'name@example.com',
    sendInvites: 'Send invites',
    inviteState: {
      sent: 'No answer yet',
      accepted: 'Accepted',
      declined: 'Declined',
    },
    resend: 'Invite again',
    resendLabel: 'Invite again: {{email}}',
    inviteSent: 'Invite sent to {{email}}.',
    removeLabel: 'Remove {{email}}',
    removed: 'Removed {{email}}.',
    removal: {
      title: 'Remove this rider?',
      message:
        '{{email}} won’t be able to unlock a bike. The bike stays booked, so you can invite someone else.',
      confirm: 'Remove rider',
    },
  },
  action: {
    book: 'Book a bike',
    change: 'Change booking',
    scan: 'Scan',
    scanLabel: 'Scan a bike',
  },
  state: {
    pending_payment: 'Confirming payment',
    confirmed: 'Confirmed',
    active: 'In progress',
    completed: 'Completed',
    cancelled: 'Cancelled',
    invited: 'Invited',
    declined: 'You declined',
  },
  list: {
    title: 'Bookings',
    upcoming: 'Upcoming',
    past: 'Past',
    emptyTitle: 'No bookings yet',
    emptyMessage:
      'Book ahead for yourself or a group, and your bikes will be waiting.',
  },
  bikeBanner: {
    included: 'Included in your booking until {{deadline}}',
    startsSoon:
      'Your booking starts at {{time}}. If you start now, you pay the usual rate until then.',
    startsSoonUnpaid:
      'Your booking starts at {{time}} and isn’t paid yet. If you start now, you pay for the whole ride.',
    unlockCharge:
      'Unlocking pays for your booking: {{amount}}, less your coupons and credit.',
    inviteOffer:
      '{{organizerName}} booked a bike for you. Accept first, or you pay for this ride.',
  },
  summary: {
    lengthInFleetTime: '{{length}}, in the fleet’s local time',
    bikes: 'Bikes',
    fleet: 'Fleet',
    operator: 'Run by',
    organizer: 'Booked by',
  },
  payment: {
    title: 'Payment',
    atUnlockTitle: 'You pay at the first unlock',
    atUnlockMessage:
      'The total is {{amount}} at most, less the coupons and credit you have then. If nobody rides, you pay nothing.',
    notCharged: 'Nothing was charged for this booking.',
  },
  form: {
    noFleetsTitle: 'No fleets near here',
    noFleetsMessage:
      'Choose the fleet where you’ll be riding, then book one of its bikes.',
    chooseFleet: 'Choose a fleet',
    unbookableFleet:
      'This fleet isn’t taking bookings. Choose another, or unlock a bike from the map.',
    bikeMissing: 'Choose a fleet and a bike type.',
    bikeTitle: 'Fleet and bike',
    allFleets: 'All fleets',
    privateFleetLabel: '{{fleetName}}, private fleet',
    periodTitle: 'When',
    kind: {
      half_day: 'Half day',
      full_day: 'Full day',
      multi_day: 'Multi-day',
    },
    halfDayPrice: '{{price}} a bike for {{hourCount}} hours',
    fullDayPrice: '{{price}} a bike until midnight',
    multiDayPrice: '{{firstDayPrice}} a bike, then {{extraDayPrice}} a day',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    startTimeTitle: 'Start time',
    noStartTime: 'No start time is open that day. Choose another day.',
    dayPart: {
      earlyMorning: 'Early morning',
      morning: 'Morning',
      afternoon: 'Afternoon',
      evening: 'Evening',
    },
    groupTitle: 'Who’s riding',
    includingYours: 'Including yours',
    remainingCount_one: '{{count}} left',
    remainingCount_other: '{{count}} left',
    remainingAtLeast: '{{minCount}}+ left',
    priceBeforeTax: '{{price}} + tax',
    review: 'Review booking',
    missingRiders: {
      title: 'Who rides the other bikes?',
      message:
        'You can unlock only one bike. Each rider needs their own phone and Anyspoke account, and an invite from you.',
      confirm: 'Invite them later',
    },
  },
  confirm: {
    title: 'Confirm booking',
    bookAndPay: 'Book and pay {{amount}}',
    useAnotherCard: 'Use another card',
    quoteFailed: 'We can’t book this yet',
    pickupHint: 'The map shows where they are when your booking starts.',
    cancellationTitle: 'Cancellation',
    cancellationTerms: {
      at_unlock: 'Cancel for free any time before the first unlock.',
      prepaid:
        'Cancel before the start, or within 10 minutes of booking, for a full refund. After that, only if no bike is available or one won’t unlock. A booking that has been ridden can’t be cancelled.',
    },
    extraChargesTitle: 'Extra charges',
    lateRate: 'Riding after {{deadline}} costs {{rate}}.',
    cappedLateRate:
      'Riding after {{deadline}} costs {{rate}}, up to {{dailyCap}} a day.',
    outOfAreaFee: 'Ending a ride outside a parking area costs {{fee}}.',
    organizerPaysExtras: 'You pay this for your riders too.',
  },
  detail: {
    title: 'Booking',
    unavailableTitle: 'This booking isn’t available',
    unavailableMessage:
      'You’re not one of its riders. Ask the organizer for an invite.',
    failedUnlockTitle: 'A bike didn’t unlock',
    failedUnlockMessage:
      'Nobody has ridden, so you can cancel for a full refund.',
    seeOnMap: 'See on map',
    organizerPays:
      'The organizer pays for your bike, so you don’t need a card.',
  },
  statusBanner: {
    cardDeclinedTitle: 'Your card was declined',
    // declineReason is a sentence from the card processor.
    declinedAtBooking: '{{declineReason}} Nothing was charged.',
    declinedAtUnlock:
      '{{declineReason}} Choose another card, then unlock again.',
    changeCard: 'Change card',
    overdue:
      'The booking is over and a bike is still out. Late time is charged at the usual rate.',
    paymentPendingTitle: 'Your bikes are held',
    paymentPendingMessage:
      'We’re waiting for the card processor. There’s no need to book again.',
    notStarted: 'Unlock appears here when the booking starts.',
    enableReminder: 'Remind me',
    active: 'Ride as often as you like until {{deadline}}.',
  },
  cancellation: {
    open: 'Cancel booking',
    title: 'Cancel this booking?',
    started: 'It has started, so you can cancel only if no bike is available.',
    fullRefund: 'You get back everything you paid.',
    noCharge: 'Nothing has been charged, and nothing will be.',
    confirm: 'Yes, cancel it',
    keep: 'Keep booking',
    toPaymentMethod: 'To {{paymentMethod}}',
    toWallet: 'To your wallet',
    toPromotions: 'To your promotions',
  },
  invite: {
    title: 'Invite',
    accept: 'Accept',
    acceptInvite: 'Accept invite',
    accepting: 'Accepting…',
    accepted: 'Invite accepted.',
    decline: 'Decline',
    declineInvite: 'Decline invite',
    declined: 'Invite declined.',
    declinePrompt: {
      title: 'Decline this invite?',
      message: 'The organizer is told, and can give your bike to someone else.',
      confirm: 'Yes, decline',
      keep: 'Keep invite',
    },
    otherAccount: {
      title: 'This invite is for another account',
      message:
        'You’re signed in as {{email}}. Sign in with the address that got the invite.',
      switch: 'Use another account',
    },
    failure: {
      cancelled: 'This ride is off',
      ended: 'This ride is over',
      full: 'This ride is full',
      notFound: 'We can’t find this invite',
      other: 'We couldn’t open this invite',
    },
  },
  payMode: {
    prepaid: {
      title: 'Pay now',
      description: 'Your coupons and credit apply today.',
    },
    at_unlock: {
      title: 'Pay at unlock',
      description:
        'Your saved card is charged when the first bike is unlocked.',
    },
  },
} as const;
