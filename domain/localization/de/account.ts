import type {Catalogue} from '../catalogue';

export const account: Catalogue['account'] = {
  language: {
    title: 'Sprache',
    ownName: 'Deutsch',
    followPhone: 'Handysprache',
    note: 'Auch deine E-Mails und Mitteilungen kommen in dieser Sprache. Zahlen, Uhrzeiten und Einheiten richten sich nach deinem Handy.',
  },
  signIn: {
    headline: 'Räder an jeder Ecke.',
    tagline: 'Ein Konto.',
    privacy: 'Datenschutz',
    emailLabel: 'E-Mail',
    emailHint: 'Ob neu oder nicht: Wir mailen dir einen Code.',
    emailPlaceholder: 'name@example.com',
    sendCode: 'Code senden',
    enterExistingCode: 'Ich habe schon einen Code',
  },
  codeEntry: {
    title: 'Schau in dein Postfach',
    instruction_one:
      'Gib den Code ein, den wir an {{email}} gesendet haben. Er gilt {{count}} Minute.',
    instruction_other:
      'Gib den Code ein, den wir an {{email}} gesendet haben. Er gilt {{count}} Minuten.',
    label: 'Code',
    spamHint: 'Keine E-Mail? Schau im Spam nach.',
    resend: 'Code erneut senden',
    resendCountdown: 'Code in {{seconds}} s erneut senden',
    resent: 'Wir haben dir einen neuen Code gesendet.',
    signIn: 'Anmelden',
    confirm: 'Bestätigen',
  },
  onboarding: {
    step: '{{stepNumber}} von {{stepCount}}',
    progressLabel: 'Kontoeinrichtung',
  },
  contactInfo: {
    title: 'Über dich',
    description: 'Einmal angeben und bei allen Anbietern nutzen.',
    nameLabel: 'Vor- und Nachname',
    phoneLabel: 'Telefon (optional)',
    phoneHint: 'Nur für Rückfragen zu einer Fahrt.',
  },
  agreement: {
    title: 'Mietvertrag',
    description: 'Version {{version}}. Lies ihn und unterschreibe am Ende.',
    updated:
      'Wir haben den Vertrag aktualisiert. Unterschreibe die neue Version, um weiterhin zu fahren.',
    summary: {
      price:
        'Du zahlst den angezeigten Preis vom Entsperren bis zum Abschließen. Pausen sind kostenlos.',
      parking:
        'Stelle das Rad in einer Parkzone ab. Eine Gebühr bestätigst du immer vorher.',
      cancellation:
        'Stornierst du eine Buchung vor Beginn, bekommst du alles zurück.',
    },
    signatureLabel: 'Unterschrift',
    signatureHint: 'Die Eingabe deines vollen Namens gilt als Unterschrift.',
    consent:
      'Ich habe die Bedingungen und den Mietvertrag gelesen und stimme zu.',
    submit: 'Unterschreiben',
    signedBy: 'Unterschrift',
    signedOn: 'Datum',
    signedLanguage: 'Sprache',
    version: 'Version',
    newerVersion: 'Der Text unten ist eine neuere Version.',
  },
  safety: {
    title: 'Sicher unterwegs',
    tipsTitle: 'Sicher fahren',
    next: 'Weiter',
    finish: 'Losfahren',
    card: {
      helmet: {
        title: 'Trag einen Helm',
        message:
          'Er sollte gerade und fest sitzen, mit geschlossenem Riemen. Fahr im Dunkeln immer mit Licht.',
      },
      brakes: {
        title: 'Prüfe zuerst das Rad',
        message:
          'Teste beide Bremsen und die Reifen und stell den Sattel ein. Stimmt etwas nicht, melde es und nimm ein anderes Rad.',
      },
      trafficRules: {
        title: 'Beachte die Verkehrsregeln',
        message:
          'Fahr mit dem Verkehr, halte bei Rot und lass Menschen zu Fuß vor. Starte sanft, denn E-Bikes ziehen schnell an.',
      },
      parking: {
        title: 'Parke mit Rücksicht',
        message:
          'Stelle das Rad aufrecht in einer Parkzone ab, die auf der Karte steht. Halte Gehwege, Rampen und Eingänge frei.',
      },
    },
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Dein Konto bleibt, wie es ist. Mit einem Code per E-Mail kannst du dich jederzeit wieder anmelden.',
    unsentDataMessage:
      'Eine Bewertung oder Fotos einer Fahrt wurden noch nicht gesendet. Wenn du dich jetzt abmeldest, gehen sie verloren.',
    confirm: 'Ja, abmelden',
    unfinishedRide: {
      title: 'Beende zuerst deine Fahrt',
      message:
        'Du kannst dich abmelden, sobald deine Fahrt beendet ist und dieses Handy sie online übertragen hat.',
      confirm: 'OK',
    },
  },
  profile: {
    title: 'Profil',
    editLabel: 'Profil bearbeiten: {{name}}, {{email}}',
    paymentMethods: 'Zahlungsmethoden',
    support: 'Kundenservice',
    privacy: 'Datenschutz',
  },
  editProfile: {
    title: 'Profil bearbeiten',
    emailLabel: 'E-Mail',
    emailHint: 'Für Anmeldecodes und Belege.',
    changeEmail: 'Ändern',
    saved: 'Profil gespeichert.',
  },
  changeEmail: {
    title: 'E-Mail ändern',
    introduction:
      'Du meldest dich mit {{email}} an. Wenn du die Adresse änderst, bleiben deine Fahrten, Karten und dein Guthaben erhalten.',
    label: 'Neue E-Mail-Adresse',
    hint: 'Zur Bestätigung senden wir einen Code dorthin.',
    changed: 'E-Mail-Adresse geändert.',
  },
  billingDetails: {
    title: 'Rechnungsdaten',
    introduction:
      'Diese Daten stehen auf all deinen Belegen und Monatsübersichten, auch auf früheren. Leere alle Felder, um sie zu entfernen.',
    nameLabel: 'Name oder Firma',
    addressLabel: 'Adresse (optional)',
    taxIdLabel: 'Steuer-Nr. oder USt-ID (optional)',
    saved: 'Rechnungsdaten gespeichert.',
  },
  idCheck: {
    title: 'Ausweisprüfung',
    requiredForRide:
      'Diese Flotte verlangt vor deiner ersten Fahrt einen Ausweis.',
    introduction:
      'Eine Prüfung gilt für alle Flotten. Nur die prüfende Person sieht die beiden Fotos. Danach löschen wir sie.',
    frontLabel: 'Vorderseite des Ausweises',
    frontHint:
      'Führerschein, Ausweis oder Reisepass. Zeige alle vier Ecken, ohne Spiegelung.',
    selfieLabel: 'Selfie',
    selfieHint:
      'Schau bei gutem Licht in die Kamera, ohne Sonnenbrille oder Helm.',
    submit: 'Zur Prüfung senden',
    uploadStep: {
      front: 'Foto 1 von 2 wird hochgeladen',
      selfie: 'Foto 2 von 2 wird hochgeladen',
      submission: 'Wird zur Prüfung gesendet',
    },
    backToBike: 'Zurück zum Rad',
    pending: {
      badge: 'In Prüfung',
      title: 'Wir prüfen deinen Ausweis',
      message:
        'Das Ergebnis bekommst du hier und per E-Mail. Bis dahin kannst du Flotten nutzen, die keinen Ausweis verlangen.',
    },
    verified: {
      badge: 'Bestätigt',
      title: 'Ausweis bestätigt',
      message:
        'Das gilt für alle Flotten, die einen Ausweis verlangen. Deine Fotos wurden gelöscht.',
    },
    rejected: {
      badge: 'Erneut versuchen',
      title: 'Dein Ausweis wurde nicht akzeptiert',
      message: 'Versuche es mit neuen Fotos erneut.',
    },
  },
  deletion: {
    title: 'Konto löschen',
    introduction:
      'Damit schließt du dein Konto bei allen Anbietern. Das lässt sich nicht rückgängig machen.',
    walletLoss: 'Dein Guthaben von {{amount}} verfällt.',
    unfinishedRide:
      'Du kannst dein Konto löschen, sobald deine Fahrt beendet ist und dieses Handy sie online übertragen hat.',
    submit: 'Mein Konto löschen',
    dialog: {
      title: 'Dein Konto löschen?',
      message: 'Das Konto für {{email}} wird endgültig gelöscht.',
      confirm: 'Ja, löschen',
      cancel: 'Konto behalten',
    },
    deleted: 'Dein Konto wurde gelöscht.',
  },
  notifications: {
    title: 'Mitteilungen',
    unreadLabel: 'Mitteilungen, ungelesen',
    unreadBadge: 'Neu',
    openSettings: 'Einstellungen für Mitteilungen',
    markAllRead: 'Als gelesen markieren',
    empty: {
      title: 'Noch keine Mitteilungen',
      message:
        'Neues zu deinen Fahrten, Buchungen und Anfragen erscheint hier.',
      action: 'Mitteilungen wählen',
    },
  },
  notificationSettings: {
    title: 'Mitteilungen',
    category: {
      ride: {
        label: 'Fahrten',
        description: 'Zahlungen, Erinnerungen und geteilte Fahrten',
      },
      booking: {
        label: 'Buchungen',
        description: 'Einladungen, Änderungen und Erinnerungen',
      },
      promotions: {
        label: 'Aktionen',
        description: 'Angebote und Gutscheine',
      },
      support: {
        label: 'Service',
        description: 'Antworten, Meldungen und Ausweisprüfung',
      },
    },
    note: 'Während einer Fahrt siehst du immer die Mitteilung mit Zeit und Kosten. Die Schalter gelten nicht für E-Mails, etwa zu Einladungen, Antworten des Kundenservice und abgelehnten Zahlungen.',
    permission: {
      title: 'Mitteilungen sind aus',
      message: 'Bis du sie erlaubst, erscheinen sie nur in der App.',
      allow: 'Mitteilungen erlauben',
    },
  },
};
