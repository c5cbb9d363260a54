import type {Catalogue} from '../catalogue';

export const messages: Catalogue['messages'] = {
  emailCode: {
    subject: '{{code}} ist dein Anyspoke-Code',
    heading: 'Dein Code lautet {{code}}',
    signIn:
      'Gib ihn in der Anyspoke-App ein, um dich anzumelden. Er gilt einmal und läuft in {{minutes}} Minuten ab.',
    emailChange:
      'Gib ihn in der Anyspoke-App ein, um deine neue E-Mail-Adresse zu bestätigen. Er gilt einmal und läuft in {{minutes}} Minuten ab.',
    warning:
      'Wir bitten dich nie, diesen Code weiterzugeben. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.',
  },
  greeting: 'Hallo {{name}}!',
  labeledValue: '{{label}}: {{value}}',
  emailChanged: {
    subject: 'Deine E-Mail-Adresse bei Anyspoke wurde geändert',
    heading: 'Deine E-Mail-Adresse wurde geändert',
    body: 'Dein Anyspoke-Konto verwendet jetzt {{email}}. Anmeldecodes und Belege gehen ab sofort an diese Adresse.',
    warning:
      'Wenn du das nicht warst, öffne die App auf einem Handy, auf dem du noch angemeldet bist, ändere die Adresse im Profil zurück und schreib dem Kundenservice.',
  },
  idReview: {
    verified: {
      title: 'Dein Ausweis ist bestätigt',
      body: 'Du kannst jetzt mit allen Flotten fahren, die einen Ausweis verlangen.',
    },
    rejected: {
      title: 'Wir konnten deinen Ausweis nicht bestätigen',
      body: 'Sieh dir den Grund an und versuche es mit neuen Fotos erneut.',
    },
    link: 'App öffnen',
  },
  ride: {
    link: 'Fahrt öffnen',
    ended: {
      title: 'Deine Fahrt ist beendet',
    },
    lateUnlock: {
      title: 'Dein Rad ist entsperrt',
      body: 'Das Schloss von Rad {{bikeCode}} hat sich doch geöffnet. Der Zähler läuft, bis es geschlossen ist.',
    },
    pauseWarning: {
      title: 'Deine pausierte Fahrt endet bald',
      body: 'Deine Fahrt mit Rad {{bikeCode}} ist noch pausiert. Setze sie bis {{endTime}} fort oder beende sie, sonst beenden wir sie für dich. Pausen sind kostenlos.',
    },
    inactivityWarning: {
      title: 'Noch unterwegs?',
      body: 'Der Zähler von Rad {{bikeCode}} läuft noch. Wenn du fertig bist, öffne Anyspoke und beende deine Fahrt.',
    },
    idlePause: {
      title: 'Wir haben deine Fahrt pausiert',
      body: 'Rad {{bikeCode}} stand 30 Minuten still, daher haben wir es abgeschlossen. Pausen sind kostenlos. Setze die Fahrt fort oder beende sie, sonst beenden wir sie in 24 Stunden.',
    },
  },
  rideReceipt: {
    title: 'Dein Beleg ist da',
    body: '{{fleetName}}, Rad {{bikeCode}}: {{total}}.',
    inviteeBody:
      '{{name}} hat die Zusatzkosten deiner Fahrt mit Rad {{bikeCode}} von {{fleetName}} bezahlt.',
    organizerTitle: 'Zusatzkosten zu deiner Buchung',
    organizerBody:
      'Die Fahrt von {{name}} mit Rad {{bikeCode}} ({{fleetName}}) hat {{total}} zusätzlich gekostet.',
  },
  locationShare: {
    title: '{{riderName}} teilt eine Fahrt mit dir',
    body: 'Verfolge den Standort bis zum Ende der Fahrt.',
    link: 'Live-Karte öffnen',
  },
  booking: {
    window: 'Wann',
    fleet: 'Flotte',
    bikes: 'Räder',
    pickup: '{{instruction}}. Die Karte in der App zeigt, wo die Räder stehen.',
    link: 'Buchung öffnen',
    confirmed: {
      title: 'Deine Buchung ist bestätigt',
      prepaid:
        'Sie ist bezahlt. Du kannst bis {{deadline}} stornieren und bekommst alles zurück.',
      payAtUnlock:
        'Du bezahlst beim ersten Entsperren. Wenn bis {{deadline}} niemand ein Rad entsperrt, wird die Buchung kostenlos storniert.',
    },
    cancelled: {
      title: 'Deine Buchung wurde storniert',
      noShow:
        'Niemand hat rechtzeitig ein Rad entsperrt, daher wurden die Räder freigegeben. Du zahlst nichts.',
      refunded:
        'Du bekommst alles so zurück, wie du es bezahlt hast. Eine Erstattung auf die Karte kann einige Tage dauern.',
      unpaid: 'Du zahlst nichts.',
    },
    declined: {
      title: 'Die Zahlung für deine Buchung wurde abgelehnt',
      prepaid:
        '{{declineReason}} Die Buchung kam nicht zustande und es wurde nichts abgebucht.',
      payAtUnlock:
        '{{declineReason}} Deine Gruppe kann erst nach der Zahlung Räder entsperren. Wähle unter „Guthaben“ eine andere Karte oder entsperre das erste Rad selbst.',
    },
  },
  invite: {
    title: 'Du bist zu einer Gruppenfahrt eingeladen',
    body: '{{organizerName}} hat bei Anyspoke ein Rad für dich gebucht und übernimmt die Kosten.',
    signIn: 'Melde dich in der App mit {{email}} an, um mitzufahren.',
    link: 'Einladung öffnen',
    cancelled: {
      title: 'Deine Gruppenfahrt wurde storniert',
      noShow:
        'Niemand hat rechtzeitig ein Rad entsperrt, daher wurde die Buchung ({{window}}) storniert.',
      byOrganizer:
        '{{organizerName}} hat das für dich gebuchte Rad storniert ({{window}}).',
    },
    accepted: {
      title: 'Einladung angenommen',
      body: '{{email}} hat deine Einladung angenommen ({{window}}).',
    },
    declined: {
      title: 'Einladung abgelehnt',
      body: '{{email}} hat deine Einladung abgelehnt ({{window}}).',
    },
  },
  declineReason: {
    noPaymentMethod: 'Es ist keine Zahlungsmethode gespeichert.',
    invalidRequest: 'Die Zahlung konnte nicht verarbeitet werden.',
  },
  paymentDeclined: {
    title: 'Deine Zahlung wurde abgelehnt',
    body: 'Wir konnten {{amount}} für eine Fahrt mit {{fleetName}} nicht abbuchen. {{declineReason}}',
    instruction:
      'Bezahle den offenen Betrag vor deiner nächsten Fahrt unter „Guthaben“, mit dieser oder einer anderen Karte.',
    link: 'Guthaben öffnen',
  },
  refund: {
    title: 'Erstattung von {{fleetName}}',
    debtTitle: '{{fleetName}} hat dir einen offenen Betrag erlassen',
    debt: 'Dein offener Betrag verringert sich um {{amount}}.',
    card: 'Wir erstatten {{amount}} auf {{paymentMethod}}. Es kann einige Tage dauern, bis deine Bank den Betrag anzeigt.',
    wallet: 'Du hast {{amount}} als Guthaben zurückbekommen.',
    failed: {
      title: 'Du hast deine Erstattung als Guthaben erhalten',
      body: 'Die Erstattung von {{fleetName}} über {{amount}} war auf {{paymentMethod}} nicht möglich, daher haben wir sie dir als Guthaben gutgeschrieben.',
    },
    link: 'Beleg ansehen',
  },
  credit: {
    title: '{{amount}} Guthaben erhalten',
    forDebt: 'Es wird zuerst mit deinem offenen Betrag verrechnet.',
    forNextTrip: 'Es wird mit deiner nächsten Fahrt oder Buchung verrechnet.',
  },
  receipt: {
    subject: 'Dein Beleg von {{operatorName}}, {{date}}',
    heading: 'Dein Beleg',
    fleet: '{{fleetName}}, betrieben von {{operatorName}}',
    status: 'Status: {{status}}',
    rideHeading: 'Deine Fahrt',
    startPhotoFilename: 'fahrt-beginn.jpg',
    endPhotoFilename: 'fahrt-ende.jpg',
    link: 'In Anyspoke öffnen',
  },
  statement: {
    title: 'Deine Monatsübersicht für {{month}}',
    receiptCount_one:
      'Du hast {{count}} Beleg in diesem Monat. Die CSV-Datei im Anhang führt ihn mit seinem Anbieter auf.',
    receiptCount_other:
      'Du hast {{count}} Belege in diesem Monat. Die CSV-Datei im Anhang führt jeden mit seinem Anbieter auf.',
    explanation:
      'Die Beträge berücksichtigen alle Erstattungen bis heute. Netto und Steuer ergeben zusammen, was du bezahlt hast.',
    billed: 'Berechnet',
    refunded: 'Erstattet',
    waived: 'Erlassen oder storniert',
    unpaid: 'Noch offen',
    paid: 'Bezahlt',
    net: 'Netto',
    tax: 'Steuer',
  },
  statementColumn: {
    number: 'Belegnummer',
    issueDate: 'Belegdatum',
    description: 'Beschreibung',
    fleet: 'Flotte',
    start: 'Beginn',
    end: 'Ende',
    timezone: 'Zeitzone',
    status: 'Status',
    currency: 'Währung',
    taxLabel: 'Steuerart',
    taxRate: 'Steuersatz (%)',
    billedNet: 'Berechnet netto',
    billedTax: 'Berechnete Steuer',
    billed: 'Berechnet',
    refunded: 'Erstattet',
    waived: 'Erlassen oder storniert',
    unpaid: 'Noch offen',
    paid: 'Bezahlt',
    paidNet: 'Bezahlt netto',
    paidTax: 'Bezahlte Steuer',
    card: 'Karte',
    seller: 'Anbieter',
    sellerAddress: 'Adresse des Anbieters',
    sellerTaxId: 'Steuer-Nr. des Anbieters',
    buyer: 'Rechnung an',
    buyerAddress: 'Rechnungsadresse',
    buyerTaxId: 'Eigene Steuer-Nr.',
  },
  support: {
    reply: {
      title: 'Antwort vom Kundenservice',
      subject: 'Antwort vom Kundenservice: {{subject}}',
      link: 'In der App antworten',
    },
    reportResolved: {
      title: 'Deine Meldung ist erledigt',
      body: 'Das Problem mit Rad {{bikeCode}} wurde behoben.',
    },
    stuckLock: {
      subject: 'Schloss schließt nicht',
      body: 'Das Schloss von Rad {{bikeCode}} ließ sich am Ende meiner Fahrt nicht schließen.',
    },
    report: {
      failedUnlock: 'Das Schloss hat sich nicht geöffnet.',
      faultyBike: 'Mit diesem Rad stimmte zu Beginn meiner Fahrt etwas nicht.',
      feedbackNote: 'Nach einer Fahrt mit {{stars}} von 5 Sternen geschrieben.',
      feedbackIssues:
        'Nach einer Fahrt mit {{stars}} von 5 Sternen gemeldet: {{issues}}.',
    },
  },
};
