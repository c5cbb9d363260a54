import type {Catalogue} from '../catalogue';

export const pages: Catalogue['pages'] = {
  openApp: 'In Anyspoke öffnen',
  appStore: 'Für iPhone laden',
  playStore: 'Für Android laden',
  notFound: {
    heading: 'Dieser Link funktioniert nicht',
    body: 'Vielleicht ist er unvollständig. Falls es eine Einladung war, wurde sie möglicherweise zurückgezogen.',
  },
  cardEntry: {
    heading: 'Fast geschafft',
    body: 'Kehre zur Anyspoke-App zurück, um deine Karte zu speichern.',
  },
  appLink: {
    heading: 'Weiter in der App',
    body: 'Öffne diese Seite auf deinem Handy, um in der Anyspoke-App weiterzumachen.',
  },
  bike: {
    instruction: 'Scanne den Aufkleber mit der Anyspoke-App, um loszufahren.',
    operator: 'Anbieter',
    price: '{{minutes}} Minuten, inkl. Steuern',
    ambiguous: {
      heading: 'Mehrere Räder haben diesen Code',
      body: 'Das sind ihre Preise für {{minutes}} Minuten, inkl. Steuern. Scanne den Aufkleber mit der Anyspoke-App, um loszufahren.',
    },
    unknown: {
      heading: 'Wir finden dieses Rad nicht',
      body: 'Prüfe den Code auf dem Aufkleber. Wenn deine Flotte nur für Mitglieder ist, rufe das Rad in der Anyspoke-App auf.',
    },
    rateLimited: {
      heading: 'Versuche es später erneut',
      body: 'Aus deinem Netzwerk wurden zu viele Räder abgefragt. In der Anyspoke-App kannst du dieses trotzdem aufrufen.',
    },
  },
  invite: {
    heading: '{{organizerName}} lädt dich zum Radfahren ein',
    install:
      'Noch keine App? Installiere Anyspoke auf deinem Handy und melde dich mit der Adresse an, an die die Einladung ging. Du findest sie dann unter „Fahrten“.',
    cancelled: {
      heading: 'Diese Fahrt fällt aus',
      body: 'Die Buchung wurde storniert.',
    },
    ended: {
      heading: 'Diese Fahrt ist vorbei',
      body: 'Der Zeitraum der Buchung ist abgelaufen.',
    },
  },
};
