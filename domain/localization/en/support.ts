export const support = {
  feedback: {
    starCount_one: '{{count}} star',
    starCount_other: '{{count}} stars',
    title: 'How was your ride?',
    skip: 'Skip',
    total: {
      label: 'Ride total',
      offline: 'Once online',
      loading: 'Calculating…',
    },
    rating: {
      label: 'Rating',
      none: 'Tap to rate',
      oneStar: 'Bad',
      twoStars: 'Not great',
      threeStars: 'Okay',
      fourStars: 'Good',
      fiveStars: 'Great',
    },
    tagsLabel: 'Anything wrong with the bike?',
    tagsHint: 'We’ll tell the operator, so it gets fixed.',
    noteLabel: 'Note (optional)',
    notePlaceholder: 'Tell us more',
    noteHint: 'We pass it on to the operator, without your name.',
    submit: 'Send feedback',
  },
  title: 'Support',
  notFoundMessage: 'It may belong to another account.',
  state: {
    // The first three describe a ticket, the others a problem report.
    open: 'Open',
    answered: 'Answered',
    closed: 'Closed',
    sent: 'Sent',
    forwarded: 'Forwarded',
    resolved: 'Resolved',
  },
  tickets: {
    tab: 'Tickets',
    updated: 'Updated {{dateTime}}',
    empty: {
      title: 'No tickets yet',
      message: 'Need help with a ride, a charge or your account? Write to us.',
    },
  },
  newTicket: {
    title: 'New ticket',
    ride: {
      subject: 'Help with a ride',
      attached: 'Your ride’s details are attached.',
    },
    booking: {
      subject: 'Help with a booking',
      attached: 'Your booking’s details are attached.',
    },
    subjectLabel: 'Subject',
    subjectPlaceholder: 'What’s it about?',
    bodyLabel: 'How can we help?',
    bodyHint: 'We reply here and by email. Never send your card number.',
    submit: 'Send ticket',
  },
  thread: {
    title: 'Ticket',
    notFound: 'We couldn’t find this ticket',
    attachedRide: 'Ride on bike {{bikeCode}}',
    attachedBooking: 'Booking with {{fleetName}}',
    showEarlier: 'Show earlier messages',
    caption: {
      user: 'You · {{dayTime}}',
      staff: 'Support · {{dayTime}}',
    },
    closedHint: 'Closed. A new message reopens it.',
    messageLabel: 'Message',
    messagePlaceholder: 'Write a message',
    send: 'Send message',
  },
  reports: {
    tab: 'Reports',
    empty: {
      title: 'No reports yet',
      // Names the button common.action.reportProblem.
      message:
        'Something wrong with a bike? Open it on the map and choose Report problem.',
    },
  },
  newReport: {
    title: 'Report a problem',
    question: 'What’s wrong with bike {{bikeCode}}?',
    questionWithoutCode: 'What’s wrong with this bike?',
    detailsLabel: 'Details',
    detailsPlaceholder: 'What should the mechanic know?',
    photoLabel: 'Photo',
    submit: 'Send report',
  },
  report: {
    title: 'Your report',
    notFound: 'We couldn’t find this report',
    noteHeading: 'Note · Bike {{bikeCode}}',
    categoryHeading: '{{category}} · Bike {{bikeCode}}',
    completedStepLabel: '{{state}}: done',
    pendingStepLabel: '{{state}}: not yet',
    sent: {
      title: 'Report sent',
      message: 'Thank you. We’re passing it on to the operator.',
    },
    forwarded: {
      title: 'Report forwarded',
      message: 'Thank you. The operator has your report.',
    },
    resolved: {
      title: 'Problem resolved',
      message: 'The operator has dealt with it. Thanks for telling us.',
    },
  },
} as const;
