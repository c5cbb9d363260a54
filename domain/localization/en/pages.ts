export const pages = {
  openApp: 'Open in Anyspoke',
  appStore: 'Get it for iPhone',
  playStore: 'Get it for Android',
  notFound: {
    heading: 'This link doesn’t work',
    body: 'It may be incomplete. If it was an invite, the organizer may have withdrawn it.',
  },
  cardEntry: {
    heading: 'Almost done',
    body: 'Return to the Anyspoke app to finish adding your card.',
  },
  appLink: {
    heading: 'Continue in the app',
    body: 'Open this page on your phone to continue in the Anyspoke app.',
  },
  bike: {
    instruction: 'To ride it, scan the sticker with the Anyspoke app.',
    operator: 'Operator',
    price: '{{minutes}} minutes, with tax',
    ambiguous: {
      heading: 'Several bikes have this code',
      body: 'These are their prices for {{minutes}} minutes, with tax. To ride, scan the sticker with the Anyspoke app.',
    },
    unknown: {
      heading: 'We can’t find this bike',
      body: 'Check the code on the sticker. If your fleet is for members only, open the bike in the Anyspoke app.',
    },
    rateLimited: {
      heading: 'Try again later',
      body: 'Too many bikes were looked up from your network. The Anyspoke app can still open this one.',
    },
  },
  invite: {
    heading: '{{organizerName}} invited you to ride',
    install:
      'No app yet? Install Anyspoke on your phone and sign in with the address that got the invite. It will be waiting under Trips.',
    cancelled: {
      heading: 'This ride was cancelled',
      body: 'The booking was cancelled.',
    },
    ended: {
      heading: 'This ride has ended',
      body: 'The time of the booking has passed.',
    },
  },
} as const;
