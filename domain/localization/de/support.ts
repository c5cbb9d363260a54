import type {Catalogue} from '../catalogue';

export const support: Catalogue['support'] = {
  feedback: {
    starCount_one: '{{count}} Stern',
    starCount_other: '{{count}} Sterne',
    title: 'Wie war die Fahrt?',
    skip: 'Überspringen',
    total: {
      label: 'Fahrpreis',
      offline: 'Sobald online',
      loading: 'Wird berechnet…',
    },
    rating: {
      label: 'Bewertung',
      none: 'Zum Bewerten tippen',
      oneStar: 'Schlecht',
      twoStars: 'Nicht so gut',
      threeStars: 'Okay',
      fourStars: 'Gut',
      fiveStars: 'Super',
    },
    tagsLabel: 'Gab es ein Problem mit dem Rad?',
    tagsHint: 'Wir sagen es dem Anbieter, damit es behoben wird.',
    noteLabel: 'Anmerkung (optional)',
    notePlaceholder: 'Erzähl uns mehr',
    noteHint: 'Wir leiten sie ohne deinen Namen an den Anbieter weiter.',
    submit: 'Bewertung senden',
  },
  title: 'Kundenservice',
  notFoundMessage: 'Sie gehört vielleicht zu einem anderen Konto.',
  state: {
    open: 'Offen',
    answered: 'Beantwortet',
    closed: 'Geschlossen',
    sent: 'Gesendet',
    forwarded: 'Weitergeleitet',
    resolved: 'Behoben',
  },
  tickets: {
    tab: 'Anfragen',
    updated: 'Aktualisiert am {{dateTime}}',
    empty: {
      title: 'Noch keine Anfragen',
      message:
        'Fragen zu einer Fahrt, einer Zahlung oder deinem Konto? Schreib uns.',
    },
  },
  newTicket: {
    title: 'Neue Anfrage',
    ride: {
      subject: 'Hilfe zu einer Fahrt',
      attached: 'Die Daten deiner Fahrt sind angehängt.',
    },
    booking: {
      subject: 'Hilfe zu einer Buchung',
      attached: 'Die Daten deiner Buchung sind angehängt.',
    },
    subjectLabel: 'Betreff',
    subjectPlaceholder: 'Worum geht es?',
    bodyLabel: 'Wie können wir helfen?',
    bodyHint:
      'Wir antworten hier und per E-Mail. Sende nie deine Kartennummer.',
    submit: 'Anfrage senden',
  },
  thread: {
    title: 'Anfrage',
    notFound: 'Anfrage nicht gefunden',
    attachedRide: 'Fahrt mit Rad {{bikeCode}}',
    attachedBooking: 'Buchung bei {{fleetName}}',
    showEarlier: 'Frühere Nachrichten anzeigen',
    caption: {
      user: 'Du · {{dayTime}}',
      staff: 'Kundenservice · {{dayTime}}',
    },
    closedHint: 'Geschlossen. Eine neue Nachricht öffnet sie wieder.',
    messageLabel: 'Nachricht',
    messagePlaceholder: 'Deine Nachricht',
    send: 'Nachricht senden',
  },
  reports: {
    tab: 'Meldungen',
    empty: {
      title: 'Noch keine Meldungen',
      message:
        'Stimmt etwas mit einem Rad nicht? Öffne es auf der Karte und wähle „Problem melden“.',
    },
  },
  newReport: {
    title: 'Problem melden',
    question: 'Was stimmt mit Rad {{bikeCode}} nicht?',
    questionWithoutCode: 'Was stimmt mit diesem Rad nicht?',
    detailsLabel: 'Details',
    detailsPlaceholder: 'Was sollte die Werkstatt wissen?',
    photoLabel: 'Foto',
    submit: 'Meldung senden',
  },
  report: {
    title: 'Deine Meldung',
    notFound: 'Meldung nicht gefunden',
    noteHeading: 'Anmerkung · Rad {{bikeCode}}',
    categoryHeading: '{{category}} · Rad {{bikeCode}}',
    completedStepLabel: '{{state}}: erledigt',
    pendingStepLabel: '{{state}}: noch nicht',
    sent: {
      title: 'Meldung gesendet',
      message: 'Danke. Wir leiten sie an den Anbieter weiter.',
    },
    forwarded: {
      title: 'Meldung weitergeleitet',
      message: 'Danke. Der Anbieter hat deine Meldung.',
    },
    resolved: {
      title: 'Problem behoben',
      message:
        'Der Anbieter hat sich darum gekümmert. Danke für deinen Hinweis.',
    },
  },
};
