import type {Catalogue} from '../catalogue';

export const wallet: Catalogue['wallet'] = {
  cardEntry: {
    loading: 'Kartenformular wird geladen',
    title: 'Karte hinzufügen',
    outcomeUnknown: 'Wir prüfen deine Karte',
    failed: 'Karte nicht hinzugefügt',
    restart: 'Andere Karte versuchen',
  },
  platformPay: {
    sheetItem: 'Kartenprüfung, keine Abbuchung',
    hint: '{{providerName}} zeigt {{amount}} an, um deine Karte zu prüfen. Es wird nichts abgebucht.',
    pendingLabel: 'Wird hinzugefügt',
    failed:
      'Mit {{providerName}} hat es nicht geklappt. Versuche es erneut oder füge eine Karte hinzu.',
  },
  title: 'Guthaben',
  balance: {
    label: 'Dein Guthaben',
    hint: 'Wird bei allen Anbietern vor deiner Karte genutzt.',
  },
  outstandingBalance: {
    label: 'Offener Betrag',
    pendingPayment:
      'Deine Zahlung von {{amount}} mit {{paymentMethod}} läuft noch. Erst danach kannst du eine andere Karte nutzen, damit nichts doppelt abgebucht wird.',
    finishPayment: 'Zahlung abschließen',
    instruction: 'Bezahle, um wieder zu fahren.',
    methodDeclined:
      '{{paymentMethod}} wurde abgelehnt. {{declineReason}} Bezahle, um wieder zu fahren.',
    paymentDeclined:
      'Die Zahlung wurde abgelehnt. {{declineReason}} Bezahle, um wieder zu fahren.',
    creditHint: 'Dein Guthaben wird zuerst genutzt.',
    methodLabel: 'Karte',
    pay: '{{amount}} bezahlen',
    changeCard: 'Andere Karte verwenden',
    addCard: 'Karte hinzufügen',
    paid: 'Bezahlt. Du kannst wieder fahren.',
  },
  activity: {
    title: 'Umsätze',
    ride: 'Fahrt',
    unpaidRide: 'Unbezahlte Fahrt',
    booking: 'Buchung',
    refund: 'Erstattung',
    topUp: 'Gutschrift',
    promoCredit: 'Bonus',
    goodwillCredit: 'Kulanz',
    couponUsed: 'Gutschein eingelöst',
    couponUsedDetail: '{{amount}} Rabatt mit {{code}}',
    couponReturned: 'Gutschein zurück',
    couponReturnedDetail: '{{code}} ist wieder unter „Aktionen“ verfügbar',
    noCard: 'Keine Karte',
    empty: {
      title: 'Noch keine Umsätze',
      message:
        'Hier erscheinen alle Abbuchungen, Erstattungen und Gutschriften.',
    },
  },
  paymentMethods: {
    title: 'Zahlungsmethoden',
    introduction:
      'Mit deiner Standardmethode bezahlst du Fahrten und Buchungen bei allen Anbietern.',
    add: 'Zahlungsmethode hinzufügen',
    expires: 'Gültig bis {{monthAndYear}}',
    expired: 'Abgelaufen {{monthAndYear}}',
    defaultWithExpiry: 'Standard · {{expiry}}',
    removeLabel: '{{paymentMethod}} entfernen',
    processorNote:
      'Zahlungen wickelt {{processorName}} ab. Anyspoke sieht deine Kartennummer nie.',
    processorNoteWithoutName:
      'Zahlungen wickelt unser Zahlungsdienstleister ab. Anyspoke sieht deine Kartennummer nie.',
    empty: {
      title: 'Noch keine Zahlungsmethode',
      message: 'Füge eine hinzu, um loszufahren.',
    },
    removal: {
      title: 'Diese Karte entfernen?',
      message: 'Du kannst sie jederzeit wieder hinzufügen.',
      lastMethodMessage: 'Vor deiner nächsten Fahrt brauchst du eine andere.',
    },
    unfinishedRide: {
      title: 'Deine Fahrt braucht diese Karte',
      message:
        'Füge zuerst eine andere Zahlungsmethode hinzu oder entferne diese, wenn deine Fahrt beendet und übertragen ist.',
      confirm: 'OK',
    },
    link: 'Deine Karten',
  },
  addMethod: {
    title: 'Zahlungsmethode',
    introduction:
      'Jetzt wird nichts abgebucht. Die neue Methode wird dein Standard und gilt bei allen Anbietern.',
    cardTitle: 'Kredit- oder Debitkarte',
    cardHint: 'Gib sie auf einer sicheren Seite ein.',
    added: 'Zahlungsmethode hinzugefügt.',
  },
  authentication: {
    title: 'Sicherheitsprüfung',
    cancel: 'Zahlung abbrechen',
    loadError: {
      title: 'Die Seite deiner Bank wurde nicht geladen',
      message: 'Prüfe deine Verbindung und versuche es erneut.',
    },
  },
  promotions: {
    title: 'Aktionen',
    codeLabel: 'Gutscheincode',
    codePlaceholder: 'Dein Code',
    codeHint:
      'Dein bester Gutschein wird beim Bezahlen automatisch eingelöst. Bei manchen Anbietern sind Gutscheine kombinierbar.',
    saveLabel: 'Code speichern',
    saved: '{{code}} ist gespeichert.',
    group: {
      saved: 'Gespeichert',
      used: 'Eingelöst',
      expired: 'Abgelaufen',
    },
    empty: {
      title: 'Noch keine Gutscheine',
      message: 'Du hast einen Code? Gib ihn oben ein.',
    },
  },
  coupon: {
    discount: '−{{discount}}',
    singleOperator: 'Nur bei {{operatorName}}',
    anyOperator: 'Alle Anbieter',
    minimumSpend: 'Mindestbetrag {{amount}}',
    validUntil: 'Gültig bis {{date}}',
    used: 'Eingelöst · Zum Beleg',
    expired: 'Abgelaufen am {{date}}',
  },
};
