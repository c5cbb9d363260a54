export const ride = {
  endReason: {
    // Only an end that the lock acknowledged may say that the bike is locked.
    locked: 'Bike locked. The meter has stopped.',
    cancelled:
      'The lock had already opened, so the ride counts until it closed.',
    stuck_lock:
      'The meter has stopped. We’ll tell the operator about the lock.',
    idle: 'We stopped the meter because the bike hadn’t moved for 30 minutes. If you can, close its lock by hand.',
    inactivity_timeout:
      'We stopped the meter after 24 hours without a pause or an end.',
    pause_timeout: 'Your ride ended because it stayed paused for 24 hours.',
    operator: 'The operator ended your ride. The meter has stopped.',
  },
  ongoingNotification: {
    riding: 'Riding · {{bike}}',
    paused: 'Ride paused · {{bike}}',
    checkingLock: 'Checking the lock · {{bike}}',
    body: '{{minutes}} min · cost as of {{time}}: {{cost}} · {{rate}}',
  },
  start: {
    findAnotherBike: 'Find another bike',
    bikeUnavailable: 'Bike unavailable.',
    progressTitle: 'Starting your ride',
    progressMessage: 'Stand next to the bike.',
    photoLabel: 'Bike before the ride',
    photoHint: 'Show the whole bike, so earlier damage isn’t put down to you.',
    paymentMethod: 'Payment method',
    paymentHint:
      'Charged after the ride. Coupons and wallet credit apply first.',
    blockerAction: {
      openRide: 'Open ride',
      showIdStatus: 'Status',
      addPaymentMethod: 'Add',
    },
  },
  unlocking: {
    pendingTitle: 'Unlocking your bike',
    cancellingTitle: 'Cancelling your ride',
    failureTitle: 'Not unlocked yet',
    message: 'Stand next to the bike. You pay nothing until the lock opens.',
    bookedMessage: 'Stand next to the bike. This ride is part of your booking.',
    meterWarning:
      'If the lock has already opened, the meter runs until it closes, even if you cancel.',
    cancelRide: 'Cancel ride',
  },
  failedUnlock: {
    title: 'The bike didn’t unlock',
    cancelledTitle: 'Ride cancelled',
    message: 'You haven’t been charged. You can start another bike right away.',
    bookedMessage:
      'Your booking still stands. You can unlock another bike right away.',
    lockOpen: {
      title: 'The lock opened after all',
      message: 'Close it if you’re still at the bike. We’ve told the operator.',
      meterRunningMessage:
        'The meter runs until the lock closes. Close it by hand or via Bluetooth.',
    },
    scanAnotherBike: 'Scan another bike',
    reportProblem: 'Report a problem',
  },
  lock: {
    checking: 'Checking the lock',
    offlineTitle: 'You’re offline',
    noReplyTitle: 'We couldn’t reach Anyspoke',
    delayTitle: 'This is taking a while',
    bluetoothOffer:
      'Stand next to the bike and use Bluetooth. It works without signal.',
    bluetoothDenied: {
      title: 'Bluetooth access is off',
      message:
        'Anyspoke uses Bluetooth only to reach the lock when the signal is weak. Allow it, or keep trying over the network.',
    },
    closeByHand: {
      title: 'Close the lock by hand',
      confirm: 'I’ve closed it',
    },
    viaBluetooth: {
      unlock: 'Unlock via Bluetooth',
      pause: 'Pause via Bluetooth',
      resume: 'Resume via Bluetooth',
      end: 'Lock via Bluetooth',
      cancel: 'Cancel via Bluetooth',
    },
    progress: {
      unlock: 'Unlocking…',
      pause: 'Pausing…',
      resume: 'Resuming…',
      end: 'Locking…',
      cancel: 'Cancelling…',
    },
  },
  stuckLock: {
    report: 'Lock won’t close',
    endAnyway: 'End anyway',
    meterStops: {
      title: 'End with the lock open?',
      message:
        'We’ll try the lock once more. If it stays open, we’ll stop the meter and open a ticket so the operator collects the bike. Leave it somewhere safe.',
      confirm: 'End and report',
    },
    meterRuns: {
      title: 'The meter keeps running',
      message:
        'We’ve taken your word twice in 30 days, so the meter runs until the lock closes or confirms a fault. We’ll try it again, and support can correct your bill.',
      confirm: 'Open a ticket',
    },
    paused: {
      title: 'End without reaching the lock?',
      message:
        'The bike was locked when your ride was paused. We’ll try the lock once more, then end your ride so you can start another.',
      confirm: 'End and report',
    },
  },
  end: {
    title: 'End ride',
    keepRiding: 'Keep riding',
    pauseRide: 'Pause ride',
    locating: {
      title: 'Checking where the bike is',
      message: 'This takes a few seconds.',
    },
    unknownPosition: {
      title: 'Are you at the bike?',
      message:
        'We don’t know where it was locked. If you’re next to it, we’ll use your location.',
      atBike: 'I’m at the bike',
      notAtBike: 'I’m somewhere else',
    },
    forbidden: {
      title: 'You can’t end your ride here',
      pausedMessage: {
        outside_boundary:
          'The bike is paused outside this fleet’s area. Resume and ride it back inside.',
        no_parking_zone:
          'The bike is paused in a no-parking zone. Resume and move it to an allowed spot.',
      },
    },
    outOfArea: {
      title: 'You’re not in a parking area',
      pausedTitle: 'The bike isn’t in a parking area',
      uncertainTitle: 'You may not be in a parking area',
      fee: 'Ending here adds a {{fee}} out-of-area fee.',
      feePlusTax: 'Ending here adds a {{fee}} out-of-area fee plus tax.',
      uncertainFee: 'Ending here may add a {{fee}} out-of-area fee.',
      uncertainFeePlusTax:
        'Ending here may add a {{fee}} out-of-area fee plus tax.',
      organizerPays: 'The booking’s organizer pays this fee.',
      acceptFee: 'Accept {{fee}} fee',
      feeAccepted: 'You accepted the {{fee}} out-of-area fee.',
      noFee:
        'You’re not in a parking area. This fleet charges no fee for that.',
    },
    photo: {
      label: 'Parked bike',
      hint: 'Show the whole bike, upright and clear of the path.',
      skip: 'End without a photo',
    },
    confirm: 'Lock and end ride',
    locking: {
      pendingTitle: 'Locking your bike',
      failureTitle: 'Ride not ended yet',
      message: 'Stay with the bike until the lock confirms.',
    },
  },
  fault: {
    offer: {
      title: 'Something’s wrong with this bike',
      subtitle: 'End here and pay nothing',
    },
    limitReached: {
      title: 'No free returns left today',
      subtitle: 'If this bike is faulty too, tell us in your feedback.',
    },
    message:
      'Lock the bike here now and you pay nothing. We’ll tell {{operator}}.',
    categoryHeading: 'What’s wrong?',
    confirm: 'Lock and end for free',
    expired: {
      title: 'Your ride hasn’t ended',
      message:
        'It’s too late to end this ride for free. The usual price applies.',
    },
  },
  active: {
    pause: 'Pause',
    resume: 'Resume',
    // Shares a row with `pause` or `resume`.
    end: 'End ride',
    dismissAttempt: 'Not now',
    locationRationale: 'Allow location to see the nearest parking area.',
    idlePauseTitle: 'Paused after 30 minutes standing still',
    // `endTime` is a weekday and a time: "Sat 17:00".
    pauseTimeout: 'This ride ends {{endTime}} unless you resume it.',
  },
  meter: {
    riding: 'Riding',
    paused: 'Paused',
    batteryLabel: 'Battery {{battery}}',
    priceRise: 'Rises to {{cost}} in {{minuteCount}} min',
    priceRiseUnderMinute: 'Rises to {{cost}} in under a minute',
    rateIncludingTax: '{{rate}} · tax included',
    rateBeforeTax: '{{rate}} · before tax',
    bookedUntil: 'Booked until {{deadline}}, then {{rate}}',
    lockUnconfirmed: 'The meter runs if the lock has opened',
    freePause: 'No charge while paused',
    dailyCapApplied: 'Daily cap applied',
    rideTime: 'Ride time',
    beforeFees: 'Before fees',
    beforeFeesAndTax: 'Before fees and tax',
  },
  card: {
    unlocking: 'Unlock pending',
    active: 'Ride in progress',
    paused: 'Ride paused',
    finished: 'Last ride',
    lockOpen: 'Your bike is unlocked',
    eventRejected: 'A step wasn’t recorded',
    eventQueued: 'Waiting to sync',
    hint: 'Opens your ride',
  },
  ended: {
    title: 'Ride ended',
    viewReceipt: 'View receipt',
  },
  noRide: {
    title: 'Your ride',
    message: 'No ride in progress',
  },
  map: {
    title: 'Where to park',
    expand: 'Expand map',
    recenter: 'Recenter map',
    nearestParkingLabel: 'Nearest parking, {{name}}',
    nearestSpotLabel: 'Nearest allowed spot',
    zoneMessage: {
      no_parking: 'Ride through, but don’t end here.',
      no_riding: 'Get off and walk the bike.',
      slow: 'Keep your speed down here.',
    },
  },
  parking: {
    notLoaded: {
      title: 'Parking here isn’t loaded',
      subtitle: 'Look for a marked parking area. Ending in one adds no fee.',
    },
    unknownLocation: {
      title: 'Location unknown',
      subtitle:
        'You can still end your ride. Leave the bike in a parking area.',
      freeFloatingSubtitle:
        'You can still end your ride. Park anywhere in the zone.',
    },
    forbiddenTitle: {
      outside_boundary: 'Outside the fleet’s area',
      no_parking_zone: 'In a no-parking zone',
    },
    inParkingArea: 'In a parking area',
    feeExempt: {
      title: 'You can park here',
      subtitle: 'Ending here adds no fee.',
    },
    freeFloating: {
      title: 'Park anywhere in the zone',
      subtitle: 'Leave the bike upright and clear of the path.',
    },
    nearest: 'Parking {{distance}} away',
    noneNearby: 'No parking area nearby',
    feeHint: 'You’ll see any fee before you end your ride.',
    otherOwner:
      'This is {{otherName}} parking. {{ownName}}’s is {{distance}} away.',
    otherOwnerNoneNearby:
      'This is {{otherName}} parking. {{ownName}} has none nearby.',
    moveBike: 'Move the bike to end your ride.',
    nearestSpot: 'Nearest allowed spot: {{offset}}',
    nearestNamedSpot: 'Nearest allowed spot: {{name}}, {{offset}}',
    offset: {
      north: '{{distance}} north',
      northEast: '{{distance}} north-east',
      east: '{{distance}} east',
      southEast: '{{distance}} south-east',
      south: '{{distance}} south',
      southWest: '{{distance}} south-west',
      west: '{{distance}} west',
      northWest: '{{distance}} north-west',
    },
  },
  share: {
    title: 'Share location',
    subtitle: 'Let someone follow this ride',
    viewerCount_one: 'Sharing with {{count}} person',
    viewerCount_other: 'Sharing with {{count}} people',
    description:
      'Another Anyspoke rider can follow you on a live map. Sharing stops when your ride ends.',
    locationRationale: 'Allow location, or they won’t see where you are.',
    emailLabel: 'Their email',
    emailPlaceholder: 'name@example.com',
    start: 'Start sharing',
    viewersHeading: 'Sharing with',
    noViewers: 'Not shared yet',
    stop: 'Stop',
    stopLabel: 'Stop sharing with {{email}}',
  },
  sharedRide: {
    title: 'Live location',
    waiting: {
      title: 'Waiting for {{riderName}}',
      message: 'The map appears as soon as their phone sends its location.',
    },
    updated: 'Updated {{age}}',
    stale: 'May be out of date',
    markerLabel: 'Location of {{riderName}}',
    centerLabel: 'Center on {{riderName}}',
    ended: {
      title: 'Sharing has ended',
      message: 'The ride is over, or the rider stopped sharing it.',
    },
  },
  reminder: {
    running: {
      title: 'Still riding?',
      body: 'Your ride has been running for an hour. If you’ve finished, open Anyspoke and end it.',
    },
    paused: {
      title: 'Your ride is still paused',
      body: 'The bike has been held for you for an hour. Resume your ride, or end it if you’ve finished.',
    },
  },
  help: {
    title: 'Ride help',
    openLabel: 'Get help with this ride',
    writeToSupport: 'Write to support',
    callOperator: 'Call the operator',
    noPhoneNumber: '{{operator}} lists no phone number.',
    callFailed:
      'The call didn’t start. You can dial {{phoneNumber}} on any phone.',
    topic: {
      cannot_end: 'Can’t end',
      bike_problem: 'Bike problem',
      crash: 'Crash',
      phone_battery: 'Phone running low',
    },
    action: {
      end: 'End ride',
      endForFree: 'End for free',
      pause: 'Pause ride',
      call: 'Call {{phoneNumber}}',
    },
    noSignal: {
      // A quotation in an answer repeats the label of a button.
      title: 'No signal',
      text: 'Stand next to the bike, end your ride and choose “Lock via Bluetooth”. The meter stops when the lock closes.',
    },
    forbiddenLocation: {
      title: 'Not allowed here',
      text: 'Rides can’t end outside the fleet’s area or in a no-parking or no-riding zone. “End ride” shows the nearest allowed spot. You can pause anywhere, for free.',
    },
    unreachableLock: {
      title: 'The lock doesn’t answer',
      text: 'You pay nothing while paused. If ending fails, choose “End anyway”.',
      noAllowanceText:
        'You pay nothing while paused. The ride ends by itself after a 24-hour pause.',
    },
    stuckLock: {
      title: 'The lock stays open',
      text: 'Stop the bike and check that nothing blocks the lock. If ending still fails, choose “Lock won’t close”. We’ll stop the meter and tell the operator.',
      noAllowanceText:
        'If ending fails, choose “Lock won’t close”. We’ve taken your word twice in 30 days, so the meter runs until the lock closes or confirms a fault. Support can correct your bill.',
    },
    faultWaiver: {
      title: 'Return it for free',
      text: 'End the ride now, right where you are, and you pay nothing. We’ll tell {{operator}}.',
    },
    waiverDeadline: {
      title: '{{remainingTime}} left',
      text: 'A free return is offered only at the start of a ride. After that, the usual price applies.',
    },
    unsafeBike: {
      title: 'Don’t ride an unsafe bike',
      text: 'Stop somewhere safe. Pausing locks the bike and stops the meter while you look.',
    },
    reportFault: {
      title: 'End the ride and tell us',
      text: 'The usual price applies, and you’ll see any parking fee first. Flag the problem when you rate the ride. It reaches {{operator}} as soon as you have signal.',
    },
    refund: {
      title: 'Paid for a faulty bike?',
      text: 'Ask for a refund with “Get help” on the receipt.',
    },
    injury: {
      title: 'Is anyone hurt?',
      text: 'Get out of traffic if you can, and call {{phoneNumber}}. The call needs no mobile data.',
    },
    unattendedBikeTitle: 'The bike can wait',
    afterCrash: {
      title: 'Once everyone is safe',
      text: 'Take photos, note the names of anyone involved, and tell {{operator}}. Don’t ride a damaged bike.',
    },
    lowBattery: {
      title: 'End while you can',
      text: 'Your ride goes on when your phone turns off, so it’s best to park and end it now.',
    },
    emptyBatteryTitle: 'If your phone dies',
    otherPhone: {
      title: 'Use another phone',
      text: 'Sign in to Anyspoke with your email on any phone. Your ride is there, and you can end it.',
    },
    timeout: {
      booked:
        'Your booked time costs nothing extra. After it, we stop the meter if the lock reports that the bike has stood still for 30 minutes.',
      paused:
        'The bike is locked and the meter has stopped. The ride ends by itself after a 24-hour pause.',
      active:
        'Leave the bike parked. We stop the meter once its lock reports that it has stood still for 30 minutes. You pay for those minutes.',
    },
    positionTitle: 'Your location',
  },
  sync: {
    queuedTitle: 'Waiting to sync',
    // `events` is a comma-separated list of `eventName` texts.
    queuedMessage:
      'Saved on this phone: {{events}}. The wait doesn’t change what you pay.',
    syncNow: 'Sync now',
    eventName: {
      unlock: 'unlock',
      pause: 'pause',
      resume: 'resume',
      end: 'end of ride',
      cancel: 'cancellation',
      report_fault: 'problem report',
      report_lock_status: 'lock status',
    },
    rejectedTitle: {
      unlock: 'We couldn’t record your unlock',
      pause: 'We couldn’t record your pause',
      resume: 'We couldn’t record your resume',
      end: 'We couldn’t record your end of ride',
      cancel: 'We couldn’t record your cancellation',
      report_fault: 'We couldn’t record your problem report',
      report_lock_status: 'We couldn’t record your lock status',
    },
  },
} as const;
