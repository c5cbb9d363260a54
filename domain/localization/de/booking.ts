import type {Catalogue} from '../catalogue';

export const booking: Catalogue['booking'] = {
  allDay: '{{day}}, ganztägig',
  length: {
    halfDay: 'Halber Tag',
    fullDay: 'Ganzer Tag',
    days_one: '{{count}} Tag',
    days_other: '{{count}} Tage',
  },
  deadline: {
    today: 'heute {{time}}',
    todayMidnight: 'heute Mitternacht',
    tomorrow: 'morgen {{time}}',
    tomorrowMidnight: 'morgen Mitternacht',
    weekdayMidnight: '{{weekday}} Mitternacht',
    day: '{{dayTime}}',
    dayMidnight: 'einschließlich {{day}}',
  },
  pickup: {
    bike: 'Nimm ein beliebiges Fahrrad von {{fleetName}}',
    ebike: 'Nimm ein beliebiges E-Bike von {{fleetName}}',
    cargo: 'Nimm ein beliebiges Lastenrad von {{fleetName}}',
  },
  conditions: {
    closed: 'Die Flotte ist für den Rest dieser Buchung geschlossen.',
    opens: 'Die Flotte ist ab {{openingTime}} geöffnet.',
    closes: 'Entsperre bis {{closingTime}}, dann schließt die Flotte.',
    opensAndCloses:
      'Entsperre zwischen {{openingTime}} und {{closingTime}}, dann schließt die Flotte.',
    full_day: {
      minutesLeft_one:
        'Noch {{count}} Minute: Die Buchung endet heute um Mitternacht.',
      minutesLeft_other:
        'Noch {{count}} Minuten: Die Buchung endet heute um Mitternacht.',
      hoursLeft_one:
        'Noch {{count}} Stunde: Die Buchung endet heute um Mitternacht.',
      hoursLeft_other:
        'Noch {{count}} Stunden: Die Buchung endet heute um Mitternacht.',
    },
    multi_day: {
      minutesLeft_one:
        'Noch {{count}} Minute am ersten Tag, der heute um Mitternacht endet.',
      minutesLeft_other:
        'Noch {{count}} Minuten am ersten Tag, der heute um Mitternacht endet.',
      hoursLeft_one:
        'Noch {{count}} Stunde am ersten Tag, der heute um Mitternacht endet.',
      hoursLeft_other:
        'Noch {{count}} Stunden am ersten Tag, der heute um Mitternacht endet.',
    },
    unlockDeadline:
      'Wird kostenlos storniert, wenn bis {{deadline}} niemand entsperrt.',
    refundDeadline: 'Nur bis {{deadline}} erstattbar.',
    notRefundable:
      'Nur erstattbar, wenn kein Rad verfügbar ist oder sich eines nicht entsperren lässt.',
    idRequired: 'Zum Entsperren braucht jede Person einen geprüften Ausweis.',
  },
  reminder: {
    startTitle: 'Deine Buchung beginnt bald',
    startBody: '{{fleetName}}: {{window}}',
    endTitle: 'Deine Buchung endet bald',
    endBody:
      'Beende deine Fahrt bis {{deadline}}. Danach gilt der normale Tarif.',
  },
  riders: {
    inviteeCount_one: '{{count}} Person wird eingeladen',
    inviteeCount_other: '{{count}} Personen werden eingeladen',
    freeBikeCount_one:
      'Ein Rad ist für dich. Es ist noch Platz für {{count}} Person.',
    freeBikeCount_other:
      'Ein Rad ist für dich. Es ist noch Platz für {{count}} Personen.',
  },
};
