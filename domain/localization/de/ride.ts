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
};
