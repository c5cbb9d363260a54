export const map = {
  marker: {
    ownBike: 'Your bike',
    slowZone: 'Slow',
    // bikeCount is at least 2.
    cluster_one: '{{bikeCount}} bikes, {{count}} available',
    cluster_other: '{{bikeCount}} bikes, {{count}} available',
    stale: 'May be stale',
    lowBattery: 'Low battery',
  },
  distance: '{{distance}} away',
  availability: {
    available: 'Available',
    reserved: 'Reserved',
    in_use: 'In use',
    maintenance: 'In repair',
    closed: 'Fleet closed',
  },
  fleet: {
    privateName: '{{name}} (private)',
    closed: 'Closed · next open {{weekdayTime}}',
    closingSoon: 'Closes at {{time}}. Start before then.',
  },
  filter: {
    allFleets: 'All fleets',
    otherCities: 'Other cities',
    bikeType: 'Bike type',
    allTypes: 'All types',
    shortLabel: {
      // The four labels share 150 points on a 320-point screen.
      all: 'All',
      ebike: 'E-bike',
      bike: 'Bike',
      cargo: 'Cargo',
    },
  },
  button: {
    nearbyBikes: 'Cheapest nearby',
    locate: 'Show my position',
  },
  feed: {
    offline: 'Offline – availability may be stale',
    error: 'Couldn’t refresh – availability may be stale',
  },
  location: {
    denied: 'Enable location to see bikes near you.',
    enable: 'Enable',
    unknown: 'We can’t find your position yet.',
  },
  hint: {
    loading: 'Finding bikes…',
    noBikes: 'No bikes here. Try moving the map.',
    fleetOutOfView: 'This fleet isn’t here',
    showFleet: 'Show it',
    noFleets: 'No fleets here',
    showNearestFleet: 'Show nearest',
    chooseFleet: 'Choose a fleet',
  },
  area: {
    parking: '{{fleet}} parking',
    speedLimit: 'Slow zone, {{speed}}',
    rule: {
      no_parking: 'No parking',
      no_riding: 'No riding',
      slow: 'Slow zone',
    },
    description: {
      no_parking: '{{fleet}} rides can’t end here.',
      no_riding: 'Don’t ride or leave {{fleet}} bikes here.',
      slow: 'Ride {{fleet}} bikes slowly here.',
    },
  },
  cluster: {
    title_one: '{{count}} bike here',
    title_other: '{{count}} bikes here',
    subtitle: 'Match the code on the bike',
  },
  bikeRow: {
    idRequired: 'Needs ID',
    coupons: 'With {{codes}}',
    battery: 'Battery: {{battery}}',
    lowBattery: 'Low battery: {{battery}}',
  },
  sheet: {
    title: 'Bike',
    unavailable: {
      title: 'Bike unavailable.',
      message: 'Choose another one on the map.',
    },
  },
  condition: {
    fault: '{{category}}: problem reported {{age}}',
    pedalOnly: 'Pedal only',
    battery: 'Battery {{charge}}',
    batteryUnknown: 'No battery data',
    lockBattery: 'Lock battery {{charge}}',
    lockState: {
      locked: 'Locked',
      unlocked: 'Unlocked',
      unknown: 'Lock state unknown',
    },
  },
  parking: {
    atArea: 'Parked at {{name}}',
    nearArea: 'Parked {{distance}} from {{name}}',
    anywhere: 'Park anywhere in the zone',
    outOfAreaFee:
      'Free to leave in this fleet’s parking.\nElsewhere in the zone costs {{fee}}.',
  },
  rate: {
    // The headings of three columns, which share 260 points.
    unlockFee: 'Unlock',
    perMinute: 'Per minute',
    dailyCap: 'Daily cap',
    noUnlockFee: 'Free',
    noDailyCap: 'None',
    terms: {
      freeUnlock: 'Free unlock',
      unlockFee: '{{fee}} to unlock',
      dailyCap: 'Daily cap {{cap}}',
    },
    tax: {
      none: 'Operated by {{operator}}',
      included: 'Includes {{taxRate}} {{taxLabel}} · {{operator}}',
      added: '{{operator}} adds {{taxRate}} {{taxLabel}}',
    },
  },
  booking: {
    included: 'Included',
    terms: 'Until {{deadline}}, then {{rate}}',
    lateRate: 'Extra time: {{rate}}',
    skip: 'Ride without the booking',
    apply: 'Use your booking',
  },
  offer: {
    reservationDuration: 'Reserve free for {{minutes}} min.',
    reservationDeadline: 'Reserve free until {{time}}.',
    faultWaiverMinutes:
      'Return a faulty bike within {{minutes}} min and pay nothing, up to {{limit}} times a day.',
    faultWaiverSeconds:
      'Return a faulty bike within {{seconds}} s and pay nothing, up to {{limit}} times a day.',
  },
  action: {
    reserve: 'Reserve',
    book: 'Book',
    addPaymentMethod: 'Add payment and ride',
    takePhotoFirst: 'Take a photo first',
    // start and unlock share a row of 280 points with reserve or reservation.cancel.
    start: 'Start ride',
    unlock: 'Unlock bike',
  },
  blocker: {
    reserved: 'This bike is reserved.',
    maintenance: 'This bike is in repair.',
    idPending: 'Your ID is still being checked.',
    offline: 'You need a connection to start a ride.',
  },
  confirmation: {
    distance: 'This bike is {{distance}} away',
    notAtBike: 'You’re not at the bike yet',
    positionUnknown: 'Are you at {{bike}}?',
    warning: 'Once you unlock it, you pay and anyone nearby can take it.',
    bookedWarning: 'Once you unlock it, anyone nearby can take it.',
    startAnyway: 'Start anyway',
    confirmPosition: 'Yes, I’m at this bike',
    cancel: 'Not yet',
  },
  reservation: {
    active: 'Reserved for you',
    activeWithDistance: 'Reserved · {{distance}} away',
    remainingTime: '{{time}} left',
    showBikeHint: 'Shows the bike on the map',
    start: 'Start',
    startLabel: 'Start reserved bike',
    unlockLabel: 'Unlock reserved bike',
    // Cancels the reservation; common.action.cancel closes a dialog.
    cancel: 'Cancel',
    cancelLabel: 'Cancel reservation',
    cancelled: 'Reservation cancelled.',
    rateLimited:
      'You can reserve {{limit}} times an hour. Try again in {{delay}}.',
    expired: {
      title: 'Reservation expired',
      message: '{{bike}} is no longer held for you.',
    },
    revoked: {
      title: 'Reservation ended',
      message: '{{bike}} is no longer available.',
    },
    reminder: {
      title_one: 'Your reservation ends in {{count}} minute',
      title_other: 'Your reservation ends in {{count}} minutes',
      body: 'After that, anyone can take {{bike}}.',
    },
  },
  nearby: {
    title: 'Nearby bikes',
    sortOrder: {
      cheapest: 'Cheapest',
      nearest: 'Nearest',
    },
    pricesWithCoupons:
      'Prices are for {{minutes}} minutes, after tax and your coupons.',
    pricesWithoutCoupons:
      'Prices are for {{minutes}} minutes, after tax and before any coupons.',
    mapCenterOrigin: 'Distances are from the center of the map.',
    filter: 'Only: {{filter}}',
    clearFilter: 'Show all',
    empty: {
      title: 'No bikes nearby',
      message: 'None is available within {{distance}} right now.',
    },
  },
  fleetList: {
    title: 'Choose a fleet',
    searchLabel: 'Fleet name',
    searchPlaceholder: 'Search',
    atPosition: 'Around you',
    empty: {
      title: 'No fleets yet',
      message: 'Fleets appear here as soon as an operator opens one.',
    },
    noMatch: {
      title: 'No fleet has that name',
      message: 'Try the name on the bike.',
    },
    clearSearch: 'Show all fleets',
  },
  scanner: {
    title: 'Scan to ride',
    instruction: 'Point at the bike’s QR code',
    turnTorchOn: 'Turn torch on',
    turnTorchOff: 'Turn torch off',
    cameraDenied:
      'Allow the camera to scan a bike’s QR code, or type its code.',
    cameraUnavailable: 'The camera isn’t available. Type the bike’s code.',
    codeLabel: 'Bike code',
    codeHint: 'Printed under the QR code',
    submit: 'Find bike',
    invalidCode: 'That QR code isn’t a bike’s code.',
    ambiguousCode: {
      title: 'Which bike is it?',
      subtitle: 'Several fleets use this code',
    },
  },
  bikeLink: {
    title: 'Bike {{code}}',
    ambiguousCode: 'Several fleets use this code. Which bike is it?',
    failed: 'We couldn’t open this bike',
  },
} as const;
