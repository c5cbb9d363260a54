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
  },
} as const;
