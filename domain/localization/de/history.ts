import type {Catalogue} from '../catalogue';

export const history: Catalogue['history'] = {
  receipt: {
    title: 'Beleg',
    operatedBy: 'Betrieben von {{operatorName}}',
    cardDeclined: 'Die Karte wurde abgelehnt. {{declineReason}}',
    send: 'Beleg mailen',
    sent: 'Beleg an {{email}} gesendet.',
    lastSent: 'Zuletzt gesendet: {{dateTime}}',
    partiesTitle: 'Für deine Unterlagen',
    addBillingDetails: 'Rechnungsdaten hinzufügen',
    editBillingDetails: 'Rechnungsdaten bearbeiten',
    rideTitle: 'Deine Fahrt',
    notFoundTitle: 'Kein Beleg vorhanden',
    notFoundMessage:
      'Es wurde noch nichts berechnet, oder der Beleg gehört zu einem anderen Konto.',
  },
  list: {
    title: 'Verlauf',
    emptyTitle: 'Noch keine Fahrten',
    emptyMessage: 'Hier erscheinen deine Fahrten und ihre Belege.',
    billedOn: 'Abgerechnet am {{date}}',
  },
  paymentSplit: {
    coupon: 'Gutschein {{amount}}',
    wallet: 'Guthaben {{amount}}',
    card: 'Karte {{amount}}',
    topUp: 'Gutschrift {{amount}}',
    waived: 'Erlassen {{amount}}',
  },
  statement: {
    send: 'Übersicht mailen',
    sendLabel: 'Übersicht mailen, {{month}}',
    sent: 'Monatsübersicht für {{month}} an {{email}} gesendet.',
  },
  photo: {
    start: 'Vor der Fahrt',
    end: 'Nach der Fahrt',
    viewLabel: 'Foto ansehen: {{label}}',
    loadLabel: 'Foto laden: {{label}}',
  },
  missingReceipt: {
    preparing: {
      title: 'Beleg wird erstellt',
      message:
        'Der Zähler ist gestoppt. Du kannst diese Seite verlassen: Den Beleg findest du dann im Verlauf.',
    },
    awaiting_sync: {
      title: 'Senden steht aus',
      message:
        'Der Zähler ist gestoppt. Dein Beleg folgt, sobald dein Handy uns erreicht. Das Warten kostet nichts.',
    },
    paid_by_organizer: {
      title: 'Nichts zu zahlen',
      message:
        'Diese Fahrt gehört zu einer Buchung und wird von der buchenden Person bezahlt.',
    },
    ride_open: {
      title: 'Fahrt läuft',
      message: 'Deinen Beleg findest du nach der Fahrt hier.',
    },
    ride_failed: {
      title: 'Nichts zu zahlen',
      message: 'Diese Fahrt hat nicht begonnen, daher wurde nichts berechnet.',
    },
  },
  unsettledRide: {
    noCharge: 'Kostenlos',
    subtotal: 'Vor Gutscheinen und Steuern',
    started: 'Gestartet',
    ended: 'Beendet',
  },
  help: {
    booking: 'Hilfe zu dieser Buchung',
    ride: 'Hilfe zu dieser Fahrt',
    title: 'Worum geht es?',
    reason: {
      parkingFee: 'Abstellgebühr',
      wrongTime: 'Falsche Fahrzeit',
      endFailed: 'Beenden nicht möglich',
    },
    otherReason: 'Etwas anderes',
  },
};
