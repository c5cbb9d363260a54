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
    bike: 'Nimm dir ein Fahrrad von {{fleetName}}',
    ebike: 'Nimm dir ein E-Bike von {{fleetName}}',
    cargo: 'Nimm dir ein Lastenrad von {{fleetName}}',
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
    idPending: 'Entsperren geht erst nach deiner Ausweisprüfung.',
    idMissing: 'Zum Entsperren brauchst du einen geprüften Ausweis.',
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
      'Ein Rad ist für dich. Es ist noch Platz für {{count}} Person.',
    freeBikeCount_other:
      'Ein Rad ist für dich. Es ist noch Platz für {{count}} Personen.',
    title: 'Gruppe',
    add: 'Personen einladen',
    emailsLabel: 'E-Mail-Adressen der anderen',
    emailsHint:
      'Gib eine Liste ein oder füge sie ein. Alle bekommen eine Einladung und brauchen keine Zahlungskarte.',
    emailsPlaceholder: 'name@example.com',
    sendInvites: 'Einladungen senden',
    inviteState: {
      sent: 'Noch keine Antwort',
      accepted: 'Angenommen',
      declined: 'Abgelehnt',
    },
    resend: 'Erneut einladen',
    resendLabel: 'Erneut einladen: {{email}}',
    inviteSent: 'Einladung an {{email}} gesendet.',
    removeLabel: '{{email}} entfernen',
    removed: '{{email}} wurde entfernt.',
    removal: {
      title: 'Diese Person entfernen?',
      message:
        '{{email}} kann dann kein Rad entsperren. Das Rad bleibt gebucht, du kannst also jemand anderen einladen.',
      confirm: 'Person entfernen',
    },
  },
  action: {
    book: 'Rad buchen',
    change: 'Buchung ändern',
    scan: 'Scannen',
    scanLabel: 'Rad scannen',
  },
  state: {
    pending_payment: 'Zahlung läuft',
    confirmed: 'Bestätigt',
    active: 'Läuft',
    completed: 'Beendet',
    cancelled: 'Storniert',
    invited: 'Eingeladen',
    declined: 'Du hast abgelehnt',
  },
  list: {
    title: 'Buchungen',
    upcoming: 'Anstehend',
    past: 'Vergangen',
    emptyTitle: 'Noch keine Buchungen',
    emptyMessage:
      'Buche im Voraus für dich oder eine Gruppe, und die Räder stehen bereit.',
  },
  bikeBanner: {
    included: 'Bis {{deadline}} in deiner Buchung enthalten',
    startsSoon:
      'Deine Buchung beginnt um {{time}}. Wenn du jetzt startest, zahlst du bis dahin den normalen Tarif.',
    startsSoonUnpaid:
      'Deine Buchung beginnt um {{time}} und ist noch nicht bezahlt. Wenn du jetzt startest, zahlst du die ganze Fahrt.',
    unlockCharge:
      'Mit dem Entsperren bezahlst du deine Buchung: {{amount}}, abzüglich Gutscheinen und Guthaben.',
    inviteOffer:
      '{{organizerName}} hat ein Rad für dich gebucht. Nimm zuerst die Einladung an, sonst zahlst du diese Fahrt selbst.',
  },
  summary: {
    lengthInFleetTime: '{{length}}, in der Ortszeit der Flotte',
    bikes: 'Räder',
    fleet: 'Flotte',
    operator: 'Anbieter',
    organizer: 'Gebucht von',
  },
  payment: {
    title: 'Zahlung',
    atUnlockTitle: 'Du zahlst beim ersten Entsperren',
    atUnlockMessage:
      'Es sind höchstens {{amount}}, abzüglich der Gutscheine und des Guthabens, die du dann hast. Fährt niemand, zahlst du nichts.',
    notCharged: 'Für diese Buchung wurde nichts berechnet.',
  },
  form: {
    noFleetsTitle: 'Keine Flotten in der Nähe',
    noFleetsMessage:
      'Wähle eine Flotte dort, wo du fahren möchtest, und buche eines ihrer Räder.',
    chooseFleet: 'Flotte wählen',
    unbookableFleet:
      'Diese Flotte nimmt keine Buchungen an. Wähle eine andere oder entsperre ein Rad über die Karte.',
    bikeMissing: 'Wähle eine Flotte und einen Radtyp.',
    bikeTitle: 'Flotte und Rad',
    allFleets: 'Alle Flotten',
    privateFleetLabel: '{{fleetName}}, private Flotte',
    periodTitle: 'Zeitraum',
    kind: {
      half_day: 'Halber Tag',
      full_day: 'Ganzer Tag',
      multi_day: 'Mehrere Tage',
    },
    halfDayPrice: '{{price}} pro Rad für {{hourCount}} Stunden',
    fullDayPrice: '{{price}} pro Rad bis Mitternacht',
    multiDayPrice: '{{firstDayPrice}} pro Rad, dann {{extraDayPrice}} pro Tag',
    previousMonth: 'Vorheriger Monat',
    nextMonth: 'Nächster Monat',
    startTimeTitle: 'Startzeit',
    noStartTime:
      'An diesem Tag gibt es keine Startzeit. Wähle einen anderen Tag.',
    dayPart: {
      earlyMorning: 'Früher Morgen',
      morning: 'Vormittag',
      afternoon: 'Nachmittag',
      evening: 'Abend',
    },
    groupTitle: 'Wer fährt mit?',
    includingYours: 'Deins mitgezählt',
    remainingCount_one: '{{count}} frei',
    remainingCount_other: '{{count}} frei',
    remainingAtLeast: '{{minCount}}+ frei',
    priceBeforeTax: '{{price}} zzgl. Steuern',
    review: 'Buchung prüfen',
    missingRiders: {
      title: 'Wer fährt die anderen Räder?',
      message:
        'Du kannst nur ein Rad entsperren. Jede Person braucht ein eigenes Handy, ein Anyspoke-Konto und deine Einladung.',
      confirm: 'Später einladen',
    },
  },
  confirm: {
    title: 'Buchung bestätigen',
    bookAndPay: 'Buchen und {{amount}} zahlen',
    useAnotherCard: 'Andere Karte verwenden',
    quoteFailed: 'Buchung noch nicht möglich',
    pickupHint:
      'Wenn deine Buchung beginnt, zeigt die Karte, wo die Räder stehen.',
    cancellationTitle: 'Stornierung',
    cancellationTerms: {
      at_unlock:
        'Bis zum ersten Entsperren kannst du jederzeit kostenlos stornieren.',
      prepaid:
        'Stornierst du vor Beginn oder innerhalb von 10 Minuten nach dem Buchen, bekommst du alles zurück. Danach geht das nur, wenn kein Rad verfügbar ist oder sich eines nicht entsperren lässt. Sobald jemand gefahren ist, kannst du nicht mehr stornieren.',
    },
    extraChargesTitle: 'Zusatzkosten',
    lateRate: 'Die Buchung läuft bis {{deadline}}, danach gilt: {{rate}}.',
    cappedLateRate:
      'Die Buchung läuft bis {{deadline}}, danach gilt: {{rate}}, höchstens {{dailyCap}} pro Tag.',
    outOfAreaFee:
      'Das Beenden einer Fahrt außerhalb einer Parkzone kostet {{fee}}.',
    organizerPaysExtras: 'Das zahlst du auch für alle, die du einlädst.',
  },
  detail: {
    title: 'Buchung',
    unavailableTitle: 'Diese Buchung ist nicht verfügbar',
    unavailableMessage:
      'Du gehörst nicht zur Gruppe. Bitte die buchende Person um eine Einladung.',
    failedUnlockTitle: 'Ein Rad ließ sich nicht entsperren',
    failedUnlockMessage:
      'Da niemand gefahren ist, kannst du stornieren und bekommst alles zurück.',
    seeOnMap: 'Auf der Karte zeigen',
    organizerPays:
      'Die buchende Person zahlt dein Rad, du brauchst also keine Zahlungskarte.',
  },
  statusBanner: {
    cardDeclinedTitle: 'Deine Karte wurde abgelehnt',
    declinedAtBooking: '{{declineReason}} Es wurde nichts abgebucht.',
    declinedAtUnlock:
      '{{declineReason}} Wähle eine andere Karte und entsperre dann erneut.',
    changeCard: 'Karte wechseln',
    overdue:
      'Die Buchung ist vorbei und ein Rad ist noch unterwegs. Für die überzogene Zeit gilt der normale Tarif.',
    paymentPendingTitle: 'Deine Räder sind vorgemerkt',
    paymentPendingMessage:
      'Wir warten auf die Bestätigung der Zahlung. Du musst nicht erneut buchen.',
    notStarted: '„Entsperren“ erscheint hier, sobald die Buchung beginnt.',
    enableReminder: 'Erinnerung aktivieren',
    active: 'Fahre bis {{deadline}}, so oft du willst.',
  },
  cancellation: {
    open: 'Buchung stornieren',
    title: 'Buchung stornieren?',
    started:
      'Sie hat begonnen, daher kannst du nur stornieren, wenn kein Rad verfügbar ist.',
    fullRefund: 'Du bekommst alles zurück, was du bezahlt hast.',
    noCharge: 'Es wurde nichts abgebucht, und dabei bleibt es.',
    confirm: 'Ja, stornieren',
    keep: 'Buchung behalten',
    toPaymentMethod: 'Auf {{paymentMethod}}',
    toWallet: 'Als Guthaben',
    toPromotions: 'Zurück zu „Aktionen“',
  },
  invite: {
    title: 'Einladung',
    accept: 'Annehmen',
    acceptInvite: 'Einladung annehmen',
    accepting: 'Wird angenommen…',
    accepted: 'Einladung angenommen.',
    decline: 'Ablehnen',
    declineInvite: 'Einladung ablehnen',
    declined: 'Einladung abgelehnt.',
    declinePrompt: {
      title: 'Einladung ablehnen?',
      message:
        'Die buchende Person wird informiert und kann dein Rad an jemand anderen vergeben.',
      confirm: 'Ja, ablehnen',
      keep: 'Einladung behalten',
    },
    otherAccount: {
      title: 'Diese Einladung gilt für ein anderes Konto',
      message:
        'Du bist als {{email}} angemeldet. Melde dich mit der Adresse an, an die die Einladung ging.',
      switch: 'Konto wechseln',
    },
    failure: {
      cancelled: 'Diese Fahrt fällt aus',
      ended: 'Diese Fahrt ist vorbei',
      full: 'Diese Gruppe ist voll',
      notFound: 'Einladung nicht gefunden',
      other: 'Die Einladung ließ sich nicht öffnen',
    },
  },
  payMode: {
    prepaid: {
      title: 'Jetzt bezahlen',
      description: 'Gutscheine und Guthaben werden heute angerechnet.',
    },
    at_unlock: {
      title: 'Beim Entsperren bezahlen',
      description:
        'Deine gespeicherte Karte wird belastet, wenn das erste Rad entsperrt wird.',
    },
  },
};
