import type {Catalogue} from '../catalogue';

export const map: Catalogue['map'] = {
  marker: {
    ownBike: 'Dein Rad',
    slowZone: 'Langsam',
    cluster_one: '{{bikeCount}} Räder, {{count}} verfügbar',
    cluster_other: '{{bikeCount}} Räder, {{count}} verfügbar',
    stale: 'Eventuell nicht aktuell',
    lowBattery: 'Akku schwach',
  },
  distance: '{{distance}} entfernt',
  availability: {
    available: 'Verfügbar',
    reserved: 'Reserviert',
    in_use: 'Unterwegs',
    maintenance: 'In Reparatur',
    closed: 'Flotte geschlossen',
  },
  fleet: {
    privateName: '{{name}} (privat)',
    closed: 'Geschlossen · öffnet {{weekdayTime}}',
    closingSoon: 'Schließt um {{time}}. Starte vorher.',
  },
  filter: {
    allFleets: 'Alle Flotten',
    otherCities: 'Andere Städte',
    bikeType: 'Radtyp',
    allTypes: 'Alle Typen',
    shortLabel: {
      all: 'Alle',
      ebike: 'E-Bike',
      bike: 'Rad',
      cargo: 'Cargo',
    },
  },
  button: {
    nearbyBikes: 'Günstig in der Nähe',
    locate: 'Meinen Standort anzeigen',
  },
  feed: {
    offline: 'Offline – Daten evtl. veraltet',
    error: 'Nicht aktualisiert – Verfügbarkeit evtl. veraltet',
  },
  location: {
    denied: 'Mit Standort siehst du Räder in der Nähe.',
    enable: 'Erlauben',
    unknown: 'Wir finden deinen Standort noch nicht.',
  },
  hint: {
    loading: 'Räder werden gesucht…',
    noBikes: 'Keine Räder. Verschiebe die Karte.',
    fleetOutOfView: 'Diese Flotte ist woanders',
    showFleet: 'Zeigen',
    noFleets: 'Keine Flotten hier',
    showNearestFleet: 'Zur nächsten',
    chooseFleet: 'Flotte wählen',
  },
  area: {
    parking: 'Parkzone von {{fleet}}',
    speedLimit: 'Langsamfahrzone, {{speed}}',
    rule: {
      no_parking: 'Parkverbot',
      no_riding: 'Fahrverbot',
      slow: 'Langsamfahrzone',
    },
    description: {
      no_parking: 'Fahrten mit {{fleet}} kannst du hier nicht beenden.',
      no_riding: 'Räder von {{fleet}} hier nicht fahren oder abstellen.',
      slow: 'Fahre hier mit Rädern von {{fleet}} langsam.',
    },
  },
  cluster: {
    title_one: '{{count}} Rad hier',
    title_other: '{{count}} Räder hier',
    subtitle: 'Vergleiche den Code am Rad',
  },
  bikeRow: {
    idRequired: 'Ausweis nötig',
    coupons: 'Mit {{codes}}',
    battery: 'Akku: {{battery}}',
    lowBattery: 'Akku schwach: {{battery}}',
  },
  sheet: {
    title: 'Rad',
    unavailable: {
      title: 'Rad nicht verfügbar.',
      message: 'Wähle ein anderes auf der Karte.',
    },
  },
  condition: {
    fault: '{{category}}: Problem {{age}} gemeldet',
    pedalOnly: 'Ohne Motor',
    battery: 'Akku {{charge}}',
    batteryUnknown: 'Keine Akkudaten',
    lockBattery: 'Schlossakku {{charge}}',
    lockState: {
      locked: 'Schloss zu',
      unlocked: 'Schloss offen',
      unknown: 'Schloss-Status unbekannt',
    },
  },
  parking: {
    atArea: 'Standort: {{name}}',
    nearArea: 'Steht {{distance}} von {{name}} entfernt',
    anywhere: 'Überall im Geschäftsgebiet parken',
    outOfAreaFee:
      'Parkzonen dieser Flotte: gratis.\nÜbriges Geschäftsgebiet: {{fee}}.',
  },
  rate: {
    unlockFee: 'Entsperren',
    perMinute: 'Pro Minute',
    dailyCap: 'Max. pro Tag',
    noUnlockFee: 'Gratis',
    noDailyCap: 'Keins',
    terms: {
      freeUnlock: 'Entsperren gratis',
      unlockFee: 'Entsperren {{fee}}',
      dailyCap: 'Max. {{cap}} pro Tag',
    },
    tax: {
      none: 'Anbieter: {{operator}}',
      included: 'Inkl. {{taxRate}} {{taxLabel}} · {{operator}}',
      added: 'Zzgl. {{taxRate}} {{taxLabel}} · {{operator}}',
    },
  },
  booking: {
    included: 'Inklusive',
    terms: 'Bis {{deadline}}, danach {{rate}}',
    lateRate: 'Überzogene Zeit: {{rate}}',
    skip: 'Ohne die Buchung fahren',
    apply: 'Deine Buchung nutzen',
  },
  offer: {
    reservationDuration: '{{minutes}} min kostenlos reservierbar.',
    reservationDeadline: 'Bis {{time}} kostenlos reservierbar.',
    faultWaiverMinutes:
      'Gibst du ein defektes Rad innerhalb von {{minutes}} min zurück, zahlst du nichts (bis zu {{limit}}-mal am Tag).',
    faultWaiverSeconds:
      'Gibst du ein defektes Rad innerhalb von {{seconds}} s zurück, zahlst du nichts (bis zu {{limit}}-mal am Tag).',
  },
  action: {
    reserve: 'Reservieren',
    book: 'Buchen',
    addPaymentMethod: 'Zahlung einrichten',
    takePhotoFirst: 'Erst ein Foto',
    start: 'Starten',
    unlock: 'Entsperren',
  },
  blocker: {
    reserved: 'Dieses Rad ist reserviert.',
    maintenance: 'Dieses Rad ist in Reparatur.',
    idPending: 'Dein Ausweis wird noch geprüft.',
    offline: 'Zum Starten brauchst du eine Verbindung.',
  },
  confirmation: {
    distance: 'Dieses Rad ist {{distance}} entfernt',
    notAtBike: 'Du bist noch nicht am Rad',
    positionUnknown: 'Stehst du bei {{bike}}?',
    warning:
      'Sobald du es entsperrst, zahlst du, und andere können damit wegfahren.',
    bookedWarning: 'Sobald du es entsperrst, können andere damit wegfahren.',
    startAnyway: 'Trotzdem starten',
    confirmPosition: 'Ja, ich bin am Rad',
    cancel: 'Noch nicht',
  },
  reservation: {
    active: 'Für dich reserviert',
    activeWithDistance: 'Reserviert · {{distance}}',
    remainingTime: 'Noch {{time}}',
    showBikeHint: 'Zeigt das Rad auf der Karte',
    start: 'Starten',
    startLabel: 'Mit reserviertem Rad starten',
    unlockLabel: 'Reserviertes Rad entsperren',
    cancel: 'Stornieren',
    cancelLabel: 'Reservierung stornieren',
    cancelled: 'Reservierung storniert.',
    rateLimited:
      'Du kannst {{limit}}-mal pro Stunde reservieren. Versuche es in {{delay}} erneut.',
    expired: {
      title: 'Reservierung abgelaufen',
      message: '{{bike}} ist nicht mehr für dich reserviert.',
    },
    revoked: {
      title: 'Reservierung beendet',
      message: '{{bike}} ist nicht mehr verfügbar.',
    },
    reminder: {
      title_one: 'Deine Reservierung endet in {{count}} Minute',
      title_other: 'Deine Reservierung endet in {{count}} Minuten',
      body: 'Danach ist {{bike}} wieder für alle frei.',
    },
  },
  nearby: {
    title: 'Räder in der Nähe',
    sortOrder: {
      cheapest: 'Nach Preis',
      nearest: 'Nach Nähe',
    },
    pricesWithCoupons:
      'Preise für {{minutes}} Minuten, inkl. Steuern und deiner Gutscheine.',
    pricesWithoutCoupons:
      'Preise für {{minutes}} Minuten, inkl. Steuern, ohne Gutscheine.',
    mapCenterOrigin: 'Entfernungen gelten ab Kartenmitte.',
    filter: 'Nur: {{filter}}',
    clearFilter: 'Alle zeigen',
    empty: {
      title: 'Keine Räder in der Nähe',
      message: 'Im Umkreis von {{distance}} ist gerade keines verfügbar.',
    },
  },
  fleetList: {
    title: 'Flotte wählen',
    searchLabel: 'Name der Flotte',
    searchPlaceholder: 'Suchen',
    atPosition: 'In deiner Umgebung',
    empty: {
      title: 'Noch keine Flotten',
      message: 'Flotten erscheinen hier, sobald ein Anbieter eine eröffnet.',
    },
    noMatch: {
      title: 'Keine Flotte mit diesem Namen',
      message: 'Versuche es mit dem Namen auf dem Rad.',
    },
    clearSearch: 'Alle Flotten anzeigen',
  },
  scanner: {
    title: 'Rad scannen',
    instruction: 'Scanne den QR-Code am Rad',
    turnTorchOn: 'Taschenlampe einschalten',
    turnTorchOff: 'Taschenlampe ausschalten',
    cameraDenied: 'Erlaube die Kamera zum Scannen oder gib den Code ein.',
    cameraUnavailable:
      'Die Kamera ist nicht verfügbar. Gib den Code des Rads ein.',
    codeLabel: 'Code des Rads',
    codeHint: 'Steht unter dem QR-Code',
    submit: 'Suchen',
    invalidCode: 'Dieser QR-Code gehört zu keinem Rad.',
    ambiguousCode: {
      title: 'Welches Rad ist es?',
      subtitle: 'Mehrere Flotten nutzen den Code',
    },
  },
  bikeLink: {
    title: 'Rad {{code}}',
    ambiguousCode: 'Mehrere Flotten nutzen diesen Code. Welches Rad ist es?',
    failed: 'Wir können dieses Rad nicht anzeigen',
  },
};
