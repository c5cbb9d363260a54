import type {Catalogue} from '../catalogue';

export const ride: Catalogue['ride'] = {
  endReason: {
    locked: 'Rad abgeschlossen. Der Zähler ist gestoppt.',
    cancelled:
      'Das Schloss war schon offen, daher zählt die Fahrt bis zum Abschließen.',
    stuck_lock: 'Der Zähler ist gestoppt. Wir melden das Schloss dem Anbieter.',
    idle: 'Wir haben den Zähler gestoppt, weil das Rad 30 Minuten lang stillstand. Schließe es von Hand ab, wenn du kannst.',
    inactivity_timeout:
      'Wir haben den Zähler nach 24 Stunden ohne Pause oder Fahrtende gestoppt.',
    pause_timeout:
      'Deine Fahrt wurde beendet, weil sie 24 Stunden lang pausiert war.',
    operator: 'Der Anbieter hat deine Fahrt beendet. Der Zähler ist gestoppt.',
  },
  ongoingNotification: {
    riding: 'Unterwegs · {{bike}}',
    paused: 'Fahrt pausiert · {{bike}}',
    checkingLock: 'Schloss wird geprüft · {{bike}}',
    body: '{{minutes}} min · Kosten um {{time}}: {{cost}} · {{rate}}',
  },
  start: {
    findAnotherBike: 'Anderes Rad finden',
    bikeUnavailable: 'Rad nicht verfügbar.',
    progressTitle: 'Fahrt wird gestartet',
    progressMessage: 'Stell dich neben das Rad.',
    photoLabel: 'Rad vor der Fahrt',
    photoHint:
      'Zeig das ganze Rad, damit dir keine alten Schäden angelastet werden.',
    paymentMethod: 'Zahlungsmethode',
    paymentHint:
      'Abbuchung nach der Fahrt. Gutscheine und Guthaben zählen zuerst.',
    blockerAction: {
      openRide: 'Zur Fahrt',
      showIdStatus: 'Status',
      addPaymentMethod: 'Hinzufügen',
    },
  },
  unlocking: {
    pendingTitle: 'Rad wird entsperrt',
    cancellingTitle: 'Fahrt wird abgebrochen',
    failureTitle: 'Noch nicht entsperrt',
    message:
      'Stell dich neben das Rad. Du zahlst erst, wenn das Schloss aufgeht.',
    bookedMessage:
      'Stell dich neben das Rad. Diese Fahrt gehört zu deiner Buchung.',
    meterWarning:
      'Ist das Schloss schon offen, läuft der Zähler bis zum Abschließen, auch wenn du abbrichst.',
    cancelRide: 'Abbrechen',
  },
  failedUnlock: {
    title: 'Das Rad wurde nicht entsperrt',
    cancelledTitle: 'Fahrt abgebrochen',
    message:
      'Dir wurde nichts berechnet. Du kannst sofort ein anderes Rad nehmen.',
    bookedMessage:
      'Deine Buchung bleibt bestehen. Du kannst sofort ein anderes Rad entsperren.',
    lockOpen: {
      title: 'Das Schloss ist doch offen',
      message:
        'Schließe es, wenn du noch am Rad bist. Wir haben den Anbieter informiert.',
      meterRunningMessage:
        'Der Zähler läuft, bis das Schloss zu ist. Schließe es von Hand oder per Bluetooth.',
    },
    scanAnotherBike: 'Anderes Rad scannen',
    reportProblem: 'Problem melden',
  },
  lock: {
    checking: 'Schloss wird geprüft',
    offlineTitle: 'Du bist offline',
    noReplyTitle: 'Anyspoke ist nicht erreichbar',
    delayTitle: 'Das dauert länger als sonst',
    bluetoothOffer:
      'Nutze Bluetooth direkt am Rad. Das geht auch ohne Empfang.',
    bluetoothDenied: {
      title: 'Bluetooth-Zugriff ist aus',
      message:
        'Anyspoke nutzt Bluetooth nur, um das Schloss bei schwachem Empfang zu erreichen. Erlaube es oder versuche es weiter übers Netz.',
    },
    closeByHand: {
      title: 'Schließe von Hand ab',
      confirm: 'Schloss ist zu',
    },
    viaBluetooth: {
      unlock: 'Per Bluetooth entsperren',
      pause: 'Per Bluetooth pausieren',
      resume: 'Per Bluetooth fortsetzen',
      end: 'Per Bluetooth abschließen',
      cancel: 'Per Bluetooth abbrechen',
    },
    progress: {
      unlock: 'Wird entsperrt…',
      pause: 'Wird pausiert…',
      resume: 'Wird fortgesetzt…',
      end: 'Wird abgeschlossen…',
      cancel: 'Wird abgebrochen…',
    },
  },
  stuckLock: {
    report: 'Schloss klemmt',
    endAnyway: 'Trotzdem beenden',
    meterStops: {
      title: 'Mit offenem Schloss beenden?',
      message:
        'Wir versuchen es noch einmal. Bleibt das Schloss offen, stoppen wir den Zähler und bitten den Anbieter, das Rad abzuholen. Stell es sicher ab.',
      confirm: 'Beenden und melden',
    },
    meterRuns: {
      title: 'Der Zähler läuft weiter',
      message:
        'Wir haben uns in 30 Tagen zweimal auf dein Wort verlassen. Daher läuft der Zähler, bis das Schloss schließt oder einen Defekt bestätigt. Wir versuchen es erneut, und der Kundenservice kann den Betrag korrigieren.',
      confirm: 'Anfrage stellen',
    },
    paused: {
      title: 'Ohne Antwort vom Schloss beenden?',
      message:
        'Das Rad wurde beim Pausieren abgeschlossen. Wir versuchen es noch einmal und beenden dann deine Fahrt, damit du eine neue starten kannst.',
      confirm: 'Beenden und melden',
    },
  },
  end: {
    title: 'Fahrt beenden',
    keepRiding: 'Weiterfahren',
    pauseRide: 'Pausieren',
    locating: {
      title: 'Rad wird geortet',
      message: 'Das dauert ein paar Sekunden.',
    },
    unknownPosition: {
      title: 'Bist du am Rad?',
      message:
        'Wir wissen nicht, wo es abgeschlossen wurde. Wenn du danebenstehst, nutzen wir deinen Standort.',
      atBike: 'Ich bin am Rad',
      notAtBike: 'Ich bin woanders',
    },
    forbidden: {
      title: 'Beenden ist hier nicht erlaubt',
      pausedMessage: {
        outside_boundary:
          'Das Rad steht außerhalb des Geschäftsgebiets. Setze die Fahrt fort und bring es zurück.',
        no_parking_zone:
          'Das Rad steht in einer Parkverbotszone. Setze die Fahrt fort und bring es an einen erlaubten Ort.',
      },
    },
    outOfArea: {
      title: 'Du bist in keiner Parkzone',
      pausedTitle: 'Das Rad steht in keiner Parkzone',
      uncertainTitle: 'Du bist vielleicht in keiner Parkzone',
      fee: 'Hier zu beenden kostet {{fee}} Abstellgebühr.',
      feePlusTax: 'Hier zu beenden kostet {{fee}} Abstellgebühr zzgl. Steuern.',
      uncertainFee: 'Hier zu beenden kann {{fee}} Abstellgebühr kosten.',
      uncertainFeePlusTax:
        'Hier zu beenden kann {{fee}} Abstellgebühr zzgl. Steuern kosten.',
      organizerPays: 'Die Gebühr zahlt die buchende Person.',
      acceptFee: '{{fee}} akzeptieren',
      feeAccepted: 'Du hast {{fee}} Abstellgebühr akzeptiert.',
      noFee:
        'Du bist in keiner Parkzone. Diese Flotte berechnet dafür keine Gebühr.',
    },
    photo: {
      label: 'Abgestelltes Rad',
      hint: 'Zeig das ganze Rad. Es soll aufrecht und nicht im Weg stehen.',
      skip: 'Ohne Foto beenden',
    },
    confirm: 'Abschließen und beenden',
    locking: {
      pendingTitle: 'Rad wird abgeschlossen',
      failureTitle: 'Noch nicht beendet',
      message: 'Bleib bis zur Bestätigung am Rad.',
    },
  },
  fault: {
    offer: {
      title: 'Mit dem Rad stimmt etwas nicht',
      subtitle: 'Hier kostenlos beenden',
    },
    limitReached: {
      title: 'Heute keine kostenlose Rückgabe mehr',
      subtitle: 'Ist auch dieses Rad defekt, sag es uns in deiner Bewertung.',
    },
    message:
      'Schließe das Rad jetzt hier ab und du zahlst nichts. Wir geben {{operator}} Bescheid.',
    categoryHeading: 'Was ist defekt?',
    confirm: 'Kostenlos beenden',
    expired: {
      title: 'Deine Fahrt ist nicht beendet',
      message:
        'Es ist zu spät, um diese Fahrt kostenlos zu beenden. Es gilt der normale Preis.',
    },
  },
  active: {
    pause: 'Pause',
    resume: 'Fortsetzen',
    end: 'Beenden',
    dismissAttempt: 'Später',
    locationRationale:
      'Gib den Standort frei, um die nächste Parkzone zu sehen.',
    idlePauseTitle: 'Nach 30 Minuten Stillstand pausiert',
    pauseTimeout: 'Diese Fahrt endet {{endTime}}, wenn du sie nicht fortsetzt.',
  },
  meter: {
    riding: 'Unterwegs',
    paused: 'Pausiert',
    batteryLabel: 'Akku {{battery}}',
    priceRise: 'Steigt in {{minuteCount}} min auf {{cost}}',
    priceRiseUnderMinute: 'Steigt in unter 1 min auf {{cost}}',
    rateIncludingTax: '{{rate}} · inkl. Steuern',
    rateBeforeTax: '{{rate}} · zzgl. Steuern',
    bookedUntil: 'Gebucht bis {{deadline}}, danach {{rate}}',
    lockUnconfirmed: 'Der Zähler läuft, falls das Schloss offen ist',
    freePause: 'Die Pause ist kostenlos',
    dailyCapApplied: 'Tageshöchstpreis erreicht',
    rideTime: 'Fahrzeit',
    beforeFees: 'Zzgl. Gebühren',
    beforeFeesAndTax: 'Zzgl. Gebühren und Steuern',
  },
  card: {
    unlocking: 'Entsperren steht aus',
    active: 'Laufende Fahrt',
    paused: 'Fahrt pausiert',
    finished: 'Letzte Fahrt',
    lockOpen: 'Dein Rad ist entsperrt',
    eventRejected: 'Aktion nicht erfasst',
    eventQueued: 'Senden steht aus',
    hint: 'Öffnet deine Fahrt',
  },
  ended: {
    title: 'Fahrt beendet',
    viewReceipt: 'Beleg ansehen',
  },
  noRide: {
    title: 'Deine Fahrt',
    message: 'Keine laufende Fahrt',
  },
  map: {
    title: 'Wo parken?',
    expand: 'Karte vergrößern',
    recenter: 'Karte zentrieren',
    nearestParkingLabel: 'Nächste Parkzone, {{name}}',
    nearestSpotLabel: 'Nächster erlaubter Ort',
    zoneMessage: {
      no_parking: 'Durchfahren ist erlaubt, Beenden nicht.',
      no_riding: 'Steig ab und schieb das Rad.',
      slow: 'Fahr hier langsam.',
    },
  },
  parking: {
    notLoaded: {
      title: 'Parkzonen hier nicht geladen',
      subtitle: 'Such eine markierte Parkzone. Dort fällt keine Gebühr an.',
    },
    unknownLocation: {
      title: 'Standort unbekannt',
      subtitle:
        'Du kannst die Fahrt trotzdem beenden. Stell das Rad in einer Parkzone ab.',
      freeFloatingSubtitle:
        'Du kannst die Fahrt trotzdem beenden. Parken geht im ganzen Geschäftsgebiet.',
    },
    forbiddenTitle: {
      outside_boundary: 'Außerhalb des Geschäftsgebiets',
      no_parking_zone: 'Im Parkverbot',
    },
    inParkingArea: 'In einer Parkzone',
    feeExempt: {
      title: 'Hier darfst du parken',
      subtitle: 'Hier fällt keine Gebühr an.',
    },
    freeFloating: {
      title: 'Parken im ganzen Geschäftsgebiet',
      subtitle: 'Stell das Rad aufrecht ab und halte Wege frei.',
    },
    nearest: 'Parkzone in {{distance}}',
    noneNearby: 'Keine Parkzone in der Nähe',
    feeHint: 'Mögliche Gebühren siehst du vor dem Beenden.',
    otherOwner:
      'Diese Parkzone gehört {{otherName}}. Die von {{ownName}} ist {{distance}} entfernt.',
    otherOwnerNoneNearby:
      'Diese Parkzone gehört {{otherName}}. {{ownName}} hat keine in der Nähe.',
    moveBike: 'Bring das Rad zum Beenden woandershin.',
    nearestSpot: 'Nächster erlaubter Ort: {{offset}}',
    nearestNamedSpot: 'Nächster erlaubter Ort: {{name}}, {{offset}}',
    offset: {
      north: '{{distance}} nördlich',
      northEast: '{{distance}} nordöstlich',
      east: '{{distance}} östlich',
      southEast: '{{distance}} südöstlich',
      south: '{{distance}} südlich',
      southWest: '{{distance}} südwestlich',
      west: '{{distance}} westlich',
      northWest: '{{distance}} nordwestlich',
    },
  },
  share: {
    title: 'Standort teilen',
    subtitle: 'Lass jemanden diese Fahrt verfolgen',
    viewerCount_one: 'Mit {{count}} Person geteilt',
    viewerCount_other: 'Mit {{count}} Personen geteilt',
    description:
      'Eine Person mit Anyspoke-Konto kann dir live auf der Karte folgen. Das Teilen endet mit deiner Fahrt.',
    locationRationale:
      'Gib den Standort frei, sonst sieht niemand, wo du bist.',
    emailLabel: 'E-Mail der Person',
    emailPlaceholder: 'name@example.com',
    start: 'Jetzt teilen',
    viewersHeading: 'Geteilt mit',
    noViewers: 'Noch nicht geteilt',
    stop: 'Stoppen',
    stopLabel: 'Teilen mit {{email}} stoppen',
  },
  sharedRide: {
    title: 'Live-Standort',
    waiting: {
      title: 'Warten auf {{riderName}}',
      message: 'Die Karte erscheint, sobald das Handy seinen Standort sendet.',
    },
    updated: 'Aktualisiert {{age}}',
    stale: 'Eventuell veraltet',
    markerLabel: 'Standort von {{riderName}}',
    centerLabel: 'Auf {{riderName}} zentrieren',
    ended: {
      title: 'Das Teilen ist beendet',
      message: 'Die Fahrt ist vorbei oder wird nicht mehr geteilt.',
    },
  },
  reminder: {
    running: {
      title: 'Noch unterwegs?',
      body: 'Deine Fahrt läuft seit einer Stunde. Wenn du fertig bist, beende sie in der App.',
    },
    paused: {
      title: 'Deine Fahrt ist noch pausiert',
      body: 'Das Rad wartet seit einer Stunde auf dich. Setze die Fahrt fort oder beende sie, wenn du fertig bist.',
    },
  },
  help: {
    title: 'Hilfe zur Fahrt',
    openLabel: 'Hilfe zu dieser Fahrt',
    writeToSupport: 'Anfrage schreiben',
    callOperator: 'Anbieter anrufen',
    noPhoneNumber: '{{operator}} gibt keine Nummer an.',
    callFailed:
      'Der Anruf wurde nicht gestartet. Du kannst die {{phoneNumber}} auf jedem Telefon wählen.',
    topic: {
      cannot_end: 'Beenden geht nicht',
      bike_problem: 'Problem am Rad',
      crash: 'Unfall',
      phone_battery: 'Handy fast leer',
    },
    action: {
      end: 'Fahrt beenden',
      endForFree: 'Kostenlos beenden',
      pause: 'Pausieren',
      call: '{{phoneNumber}} anrufen',
    },
    noSignal: {
      title: 'Kein Empfang',
      text: 'Stell dich neben das Rad, beende die Fahrt und wähle „Per Bluetooth abschließen“. Der Zähler stoppt, sobald das Schloss zu ist.',
    },
    forbiddenLocation: {
      title: 'Hier nicht erlaubt',
      text: 'Außerhalb des Geschäftsgebiets, im Parkverbot und im Fahrverbot kann keine Fahrt enden. „Fahrt beenden“ zeigt den nächsten erlaubten Ort. Pausieren kannst du überall kostenlos.',
    },
    unreachableLock: {
      title: 'Das Schloss antwortet nicht',
      text: 'In der Pause zahlst du nichts. Klappt das Beenden nicht, wähle „Trotzdem beenden“.',
      noAllowanceText:
        'In der Pause zahlst du nichts. Nach 24 Stunden Pause endet die Fahrt von selbst.',
    },
    stuckLock: {
      title: 'Das Schloss bleibt offen',
      text: 'Halte an und prüfe, ob etwas das Schloss blockiert. Klappt es dann noch nicht, wähle „Schloss klemmt“. Wir stoppen den Zähler und informieren den Anbieter.',
      noAllowanceText:
        'Klappt das Beenden nicht, wähle „Schloss klemmt“. Wir haben uns in 30 Tagen zweimal auf dein Wort verlassen. Daher läuft der Zähler, bis das Schloss schließt oder einen Defekt bestätigt. Der Kundenservice kann den Betrag korrigieren.',
    },
    faultWaiver: {
      title: 'Gib es kostenlos zurück',
      text: 'Beende die Fahrt jetzt gleich hier und du zahlst nichts. Wir geben {{operator}} Bescheid.',
    },
    waiverDeadline: {
      title: 'Noch {{remainingTime}}',
      text: 'Die kostenlose Rückgabe gibt es nur zu Beginn einer Fahrt. Danach gilt der normale Preis.',
    },
    unsafeBike: {
      title: 'Fahr kein unsicheres Rad',
      text: 'Halte an einem sicheren Ort. Eine Pause schließt das Rad ab und stoppt den Zähler, während du nachsiehst.',
    },
    reportFault: {
      title: 'Beende die Fahrt und sag uns Bescheid',
      text: 'Es gilt der normale Preis, und eine mögliche Abstellgebühr siehst du vorher. Melde das Problem in deiner Bewertung. Sie erreicht {{operator}}, sobald du Empfang hast.',
    },
    refund: {
      title: 'Für ein defektes Rad bezahlt?',
      text: 'Fordere über „Hilfe zu dieser Fahrt“ auf dem Beleg eine Erstattung an.',
    },
    injury: {
      title: 'Ist jemand verletzt?',
      text: 'Verlass die Fahrbahn, wenn du kannst, und ruf die {{phoneNumber}} an. Das geht ohne mobile Daten.',
    },
    unattendedBikeTitle: 'Das Rad kann warten',
    afterCrash: {
      title: 'Wenn alle in Sicherheit sind',
      text: 'Mach Fotos, notiere die Namen aller Beteiligten und gib {{operator}} Bescheid. Fahr kein beschädigtes Rad.',
    },
    lowBattery: {
      title: 'Beende rechtzeitig',
      text: 'Die Fahrt läuft weiter, wenn dein Handy ausgeht. Am besten parkst du jetzt und beendest sie.',
    },
    emptyBatteryTitle: 'Wenn dein Handy ausgeht',
    otherPhone: {
      title: 'Nutze ein anderes Handy',
      text: 'Melde dich auf einem beliebigen Handy mit deiner E-Mail bei Anyspoke an. Dort siehst du deine Fahrt und kannst sie beenden.',
    },
    timeout: {
      booked:
        'Deine gebuchte Zeit kostet nichts extra. Danach stoppen wir den Zähler, wenn das Schloss meldet, dass das Rad seit 30 Minuten stillsteht.',
      paused:
        'Das Rad ist abgeschlossen und der Zähler gestoppt. Nach 24 Stunden Pause endet die Fahrt von selbst.',
      active:
        'Lass das Rad stehen. Wir stoppen den Zähler, sobald das Schloss 30 Minuten Stillstand meldet. Diese Minuten bezahlst du.',
    },
    positionTitle: 'Dein Standort',
  },
  sync: {
    queuedTitle: 'Senden steht aus',
    queuedMessage:
      'Auf diesem Handy gespeichert: {{events}}. Das Warten ändert nichts am Preis.',
    syncNow: 'Jetzt senden',
    eventName: {
      unlock: 'Entsperren',
      pause: 'Pause',
      resume: 'Weiterfahrt',
      end: 'Fahrtende',
      cancel: 'Abbruch',
      report_fault: 'Problemmeldung',
      report_lock_status: 'Schloss-Status',
    },
    rejectedTitle: {
      unlock: 'Entsperren nicht erfasst',
      pause: 'Pause nicht erfasst',
      resume: 'Weiterfahrt nicht erfasst',
      end: 'Fahrtende nicht erfasst',
      cancel: 'Abbruch nicht erfasst',
      report_fault: 'Meldung nicht erfasst',
      report_lock_status: 'Schloss-Status nicht erfasst',
    },
  },
};
