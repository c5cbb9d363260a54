import type {Catalogue} from '../catalogue';

export const legal: Catalogue['legal'] = {
  agreement: {
    title: 'Bedingungen und Mietvertrag',
    introduction:
      'Mit Anyspoke mietest du Räder unabhängiger Anbieter über ein einziges Konto. Diese Bedingungen gelten zwischen dir und Anyspoke. Jede Miete kommt zu denselben Bedingungen zwischen dir und dem auf dem Rad genannten Anbieter zustande.',
    account: {
      heading: '1. Dein Konto',
      body: 'Du musst mindestens 18 Jahre alt sein und sicher Rad fahren können. Halte deine Angaben aktuell und deine Anmeldecodes geheim. Ein Rad, das du entsperrst, darfst nur du fahren, und du kannst jeweils nur eine laufende Fahrt haben.\nManche Flotten sind privat, und manche verlangen eine Ausweisprüfung oder ein Foto des Rads vor und nach der Fahrt.',
    },
    costs: {
      heading: '2. Was eine Fahrt kostet',
      body: 'Du zahlst die vor dem Start angezeigten Preise: eine Entsperrgebühr und den Tarif des Anbieters für jede angefangene Minute oder jeden angefangenen Zeitblock vom Öffnen bis zum Schließen des Schlosses. Hat der Anbieter einen Tageshöchstpreis, zahlst du je 24 Stunden nicht mehr als diesen. Die App zeigt, ob die Steuer des Anbieters enthalten ist oder hinzukommt.\nPausen sind kostenlos, und das Rad bleibt für dich reserviert. Eine Fahrt, die 24 Stunden lang pausiert ist, wird nach einer Warnung beendet. Öffnet sich das Schloss nicht, zahlst du nichts.',
    },
    returning: {
      heading: '3. Rückgabe des Rads',
      body: 'Beende deine Fahrt in einer Parkzone auf der Karte. An anderen Orten im Geschäftsgebiet kann der Anbieter eine Abstellgebühr berechnen, zusätzlich zu einem etwaigen Tageshöchstpreis. Du siehst und bestätigst diese Gebühr vorher. Außerhalb des Geschäftsgebiets und in Park- oder Fahrverbotszonen kann eine Fahrt nicht enden.\nSchließt das Schloss nicht, melde das in der Fahrtansicht. Der Zähler stoppt, wenn das Schloss den Defekt bestätigt, und zweimal in 30 Tagen allein auf deine Meldung hin. Sonst läuft er, bis das Schloss schließt.',
    },
    bookings: {
      heading: '4. Buchungen',
      body: 'Eine Buchung deckt alle Fahrten in ihrem Zeitraum ab. Du zahlst wahlweise beim Buchen oder beim ersten Entsperren. Eine Buchung mit Zahlung beim Entsperren wird kostenlos storniert, wenn sie 24 Stunden nach Beginn niemand genutzt hat.\nStornierst du vor Beginn des Zeitraums oder, solange keine Fahrt begonnen hat, bis 10 Minuten nach dem Buchen, erhältst du den vollen Betrag auf demselben Zahlungsweg zurück. Das gilt auch danach, wenn noch keine Fahrt begonnen hat und kein Rad verfügbar ist oder das Entsperren fehlgeschlagen ist.\nNach Ende des Zeitraums gilt der übliche Tarif, bis zu einem etwaigen Tageshöchstpreis. Buchst du für eine Gruppe, zahlst du die Räder, die überzogene Zeit und die Abstellgebühren aller. Jede Person braucht ein eigenes Konto.',
    },
    paying: {
      heading: '5. Bezahlung',
      body: 'Zuerst werden passende Gutscheine angerechnet, dann dein Guthaben. Du erlaubst uns, den Rest im Namen des Anbieters über deine gespeicherte Zahlungsmethode abzubuchen. Beträge unter dem Mindestbetrag für Karten erlassen wir viermal in 30 Tagen. Danach buchen wir den Mindestbetrag ab und schreiben dir die Differenz gut. Zu jeder Abbuchung gibt es einen aufgeschlüsselten Beleg.\nWird eine Zahlung abgelehnt, bleibt der Betrag fällig, und du kannst bis zur Zahlung keine weitere Fahrt starten. Gutscheine und Guthaben sind nicht übertragbar und werden nicht ausgezahlt. Scheint eine Abbuchung falsch, öffne ihren Beleg und bitte um Hilfe.',
    },
    care: {
      heading: '6. Fahren und Umgang mit dem Rad',
      body: 'Prüfe vor der Fahrt Bremsen, Reifen und Licht, und melde ein defektes Rad, statt damit zu fahren. Halte dich an die Verkehrsregeln, trage einen Helm, wo er vorgeschrieben ist, und fahre nie unter Alkohol- oder Drogeneinfluss. Befördere Personen oder Lasten nur auf einem dafür gebauten Rad.\nBis zum Ende der Fahrt ist das Rad in deiner Obhut. Melde uns Unfälle, Diebstahl oder Schäden so bald wie möglich. Der Anbieter kann von dir Ersatz für Bußgelder sowie für vorsätzlich oder fahrlässig verursachte Verluste oder Schäden verlangen, nicht aber für normale Abnutzung. Solche Forderungen werden nie automatisch abgebucht.',
    },
    liability: {
      heading: '7. Risiko und Haftung',
      body: 'Radfahren birgt ein Verletzungsrisiko, und die Miete enthält keine Versicherung von Anyspoke. Die Anbieter sind für die Wartung ihrer Räder verantwortlich. Wir können nicht zusagen, dass immer ein Rad verfügbar ist. Deine Verbraucherrechte und jede Haftung, die sich gesetzlich nicht beschränken lässt, bleiben unberührt.',
    },
    changes: {
      heading: '8. Änderungen und Kontoschließung',
      body: 'Ändern sich diese Bedingungen, bitten wir dich vor der nächsten Fahrt erneut um deine Unterschrift. Du kannst dein Konto unter „Profil“ löschen, sobald keine Fahrt, Buchung oder Zahlung mehr offen ist. Bei schweren oder wiederholten Verstößen gegen diese Bedingungen können wir ein Konto schließen.',
    },
  },
  privacy: {
    title: 'Datenschutz',
    introduction:
      'Anyspoke erhebt, was nötig ist, um dir ein Rad zu vermieten und richtig abzurechnen. Wir verkaufen deine Daten nicht, und die App enthält keine Werbe- oder Analyse-Tracker.',
    account: {
      heading: 'Dein Konto',
      body: 'Wir speichern deine E-Mail-Adresse, deinen Namen, deine Sprach- und Regionseinstellungen, deine Telefonnummer und Rechnungsdaten, falls du sie angibst, und deine Unterschrift zu jeder Fassung des Vertrags. Außerdem speichern wir deine Fahrten, Buchungen, die E-Mail-Adressen, die du einlädst oder mit denen du eine Fahrt teilst, deine Belege, dein Guthaben, deine Gutscheine, Mitteilungen, Bewertungen, Problemmeldungen und Anfragen an den Kundenservice.\nUm Missbrauch zu verhindern, zählen wir kurzzeitig die Anmeldeanfragen von deiner IP-Adresse.',
    },
    location: {
      heading: 'Dein Standort',
      body: 'Die App nutzt deinen Standort, um Räder in der Nähe zu zeigen und zu prüfen, wo eine Fahrt endet. Wir speichern Start und Ende jeder Fahrt, aber nicht deine Route. Während du fährst, sehen andere dein Rad nicht auf der Karte.\nTeilst du eine Fahrt, sieht die gewählte Person deinen Namen und deinen letzten Standort, bis du das Teilen beendest oder die Fahrt endet.',
    },
    photos: {
      heading: 'Deine Fotos',
      body: 'Fotos eines Rads halten fest, in welchem Zustand es ist und wie es abgestellt wurde. Die Fotos deines Ausweises und dein Selfie sieht nur die Person, die sie prüft. Sie lassen sich in der App nicht öffnen, und wir löschen sie nach der Prüfung. Es bleibt nur das Ergebnis, bei einer Ablehnung mit dem Grund.',
    },
    payments: {
      heading: 'Deine Zahlungen',
      body: 'Du gibst Kartendaten auf der Seite unseres Zahlungsdienstleisters ein oder nutzt Apple Pay oder Google Pay. Deine vollständige Kartennummer sehen wir nie. Wir speichern einen Verweis auf die Zahlungsmethode und Angaben, an denen du sie erkennst, etwa die letzten vier Ziffern.',
    },
    recipients: {
      heading: 'Wer deine Daten noch sieht',
      body: 'Der Anbieter eines Rads sieht, was er für deine Miete braucht, auch deine Fotos des Rads, Bewertungen und Problemmeldungen. Meldungen gehen ohne deinen Namen und deine Kontaktdaten per E-Mail an den Anbieter.\nPersonen, die du zu einer Buchung einlädst, sehen deinen Namen. Nimmst du an einer Buchung teil, sieht die buchende Person deine E-Mail-Adresse und erhält die Belege deiner zugehörigen Fahrten, ohne deine Fotos und deinen Abstellort.\nGoogle hostet unseren Dienst und stellt die Karte bereit. Unser Zahlungsdienstleister wickelt Zahlungen ab, und unser E-Mail-Dienstleister stellt E-Mails zu.',
    },
    choices: {
      heading: 'Deine Möglichkeiten',
      body: 'Unter „Profil“ kannst du deine Angaben korrigieren, Mitteilungen auswählen, beim Kundenservice eine Kopie deiner Daten anfordern oder dein Konto löschen. Den Zugriff auf Standort, Kamera und Bluetooth kannst du in den Einstellungen deines Handys abschalten.\nWir speichern deine Daten, bis du dein Konto löschst. Danach behalten wir nur Buchhaltungsunterlagen, ohne deinen Namen und deine Kontaktdaten. Unser Zahlungsdienstleister führt eigene Aufzeichnungen, und bereits gesendete E-Mails können wir nicht zurückholen.',
    },
  },
  deletion: {
    title: 'Dein Anyspoke-Konto löschen',
    introduction:
      'Öffne in der Anyspoke-App „Profil“ und wähle „Konto löschen“. Wenn du die App nicht mehr hast, installiere sie auf einem beliebigen Handy und melde dich mit deiner E-Mail-Adresse an. Die Löschung wirkt sofort und lässt sich nicht rückgängig machen.',
    removed: {
      heading: 'Was wir löschen',
      body: 'Deinen Namen, deine E-Mail-Adresse, Telefonnummer, Rechnungsdaten und Unterschriften, deine Ausweisprüfung, deine bei uns gespeicherten Fotos sowie Start- und Endorte deiner Fahrten.\nDeine gespeicherten Zahlungsmethoden, Gutscheine, Mitteilungen, Einladungen, Bewertungen, Problemmeldungen, Anfragen an den Kundenservice, geteilten Standorte und Zugänge zu privaten Flotten. Ein reserviertes Rad wird freigegeben, du verlässt alle Gruppenfahrten, und ungenutztes Guthaben verfällt.',
    },
    kept: {
      heading: 'Was wir behalten',
      body: 'Belege, Zahlungen, Erstattungen, Guthabenbewegungen und die zugehörigen Fahrten und Buchungen, weil die Anbieter sie für Steuer und Buchhaltung brauchen. Sie enthalten Marke und letzte vier Ziffern der verwendeten Karte, aber weder deinen Namen noch deine Kontaktdaten.\nUnser Zahlungsdienstleister führt eigene Aufzeichnungen über deine Karten und Zahlungen. Bereits gesendete E-Mails, etwa eine Einladung oder eine Problemmeldung mit Foto, können wir nicht zurückholen.',
    },
    requirements: {
      heading: 'Vor dem Löschen',
      body: 'Beende deine Fahrt, storniere deine bevorstehenden Buchungen und bezahle offene Beträge. Laufende Zahlungen und Erstattungen müssen erst abgeschlossen sein.',
    },
  },
};
