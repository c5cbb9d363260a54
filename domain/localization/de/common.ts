import type {Catalogue} from '../catalogue';

export const common: Catalogue['common'] = {
  action: {
    allow: 'Erlauben',
    back: 'Zurück',
    backToMap: 'Zurück zur Karte',
    cancel: 'Abbrechen',
    changePaymentMethod: 'Zahlungsmethode ändern',
    close: 'Schließen',
    continue: 'Weiter',
    dismiss: 'Ausblenden',
    done: 'Fertig',
    findBike: 'Rad finden',
    openSettings: 'Einstellungen öffnen',
    payNow: 'Jetzt bezahlen',
    remove: 'Entfernen',
    reportProblem: 'Problem melden',
    save: 'Speichern',
    showMore: 'Mehr anzeigen',
    startRide: 'Fahrt starten',
    takePhoto: 'Foto aufnehmen',
    tryAgain: 'Erneut versuchen',
    unlock: 'Entsperren',
    unlockBike: 'Rad entsperren',
    verifyId: 'Ausweis prüfen lassen',
  },
  tab: {
    map: 'Karte',
    trips: 'Fahrten',
    scan: 'Scannen',
    wallet: 'Guthaben',
    profile: 'Profil',
  },
  bikeCount_one: '{{count}} Rad',
  bikeCount_other: '{{count}} Räder',
  pagePosition: 'Seite {{page}} von {{pageCount}}',
  bikeType: {
    ebike: 'E-Bike',
    bike: 'Fahrrad',
    cargo: 'Lastenrad',
  },
  battery: {
    range: 'Ca. {{range}}',
    chargeAndRange: '{{charge}} · ca. {{range}}',
  },
  serviceAge: {
    unknown: 'Wartungsdatum unbekannt',
    today: 'Heute gewartet',
    days_one: 'Vor {{count}} Tag gewartet',
    days_other: 'Vor {{count}} Tagen gewartet',
  },
  problemCategory: {
    brakes: 'Bremsen',
    tires: 'Reifen',
    gears: 'Schaltung',
    battery: 'Akku',
    lock: 'Schloss',
    lights: 'Licht',
    seat: 'Sattel',
    other: 'Sonstiges',
  },
  load: {
    loading: 'Wird geladen',
    offline: {
      title: 'Du bist offline',
      message: 'Prüfe deine Verbindung und versuche es erneut.',
      stale: 'Offline. Eventuell nicht aktuell.',
    },
    error: {
      title: 'Laden fehlgeschlagen',
      message: 'Bitte versuche es gleich noch einmal.',
      stale: 'Aktualisieren fehlgeschlagen.',
    },
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Eine laufende Fahrt bleibt erhalten. Versuche es erneut, um zu ihr zurückzukehren.',
  },
  photo: {
    optionalLabel: '{{label}} (optional)',
    retake: 'Neues Foto',
    takeLabel: 'Foto aufnehmen: {{label}}',
    retakeLabel: 'Neues Foto: {{label}}',
    removeLabel: 'Foto entfernen: {{label}}',
    cameraBlocked:
      'Der Kamerazugriff ist aus. Erlaube ihn in den Einstellungen, um dieses Foto aufzunehmen.',
    cameraDenied: 'Erlaube den Kamerazugriff, um dieses Foto aufzunehmen.',
    cameraFailed: 'Die Kamera konnte kein Foto aufnehmen. Versuche es erneut.',
  },
  stepper: {
    decrease: 'Weniger: {{label}}',
    increase: 'Mehr: {{label}}',
  },
  submit: {
    resending: 'Wir prüfen, was du zuvor gesendet hast.',
    unsent: {
      title: 'Eingaben verwerfen?',
      message: 'Sie gehen verloren, wenn du die Seite jetzt verlässt.',
      confirm: 'Verwerfen',
      cancel: 'Weiter bearbeiten',
    },
    outcomeUnknown: {
      title: 'Ohne Antwort verlassen?',
      message:
        'Vielleicht hat es schon geklappt. Das Verlassen macht es nicht rückgängig.',
      confirm: 'Verlassen',
      cancel: 'Bleiben',
    },
  },
  notificationChannel: {
    'ongoing-ride': 'Laufende Fahrt',
    ride: 'Infos zu Fahrten',
    booking: 'Buchungen',
    promotions: 'Aktionen',
    support: 'Kundenservice',
  },
  fallbackName: {
    operator: 'Radverleih',
    parkingArea: 'Parkzone',
    tax: 'Steuer',
  },
};
