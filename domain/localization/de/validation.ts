import type {Catalogue} from '../catalogue';

export const validation: Catalogue['validation'] = {
  tooLong: 'Verwende höchstens {{maxLength}} Zeichen.',
  emailInvalid: 'Gib eine E-Mail-Adresse wie name@example.com ein.',
  emailEntryInvalid: '„{{entry}}“ ist keine E-Mail-Adresse.',
  phoneInvalid:
    'Gib eine Telefonnummer mit Ländervorwahl ein, etwa +49 30 23125 142.',
  nameRequired: 'Gib deinen Namen ein.',
  billingNameRequired: 'Gib den Namen oder die Firma für die Rechnung ein.',
  signatureRequired: 'Gib zum Unterschreiben deinen vollständigen Namen ein.',
  consentRequired: 'Setze das Häkchen, um zuzustimmen.',
  bikeCodeInvalid: 'Gib die Buchstaben und Ziffern unter dem QR-Code ein.',
  couponCodeRequired: 'Gib einen Gutscheincode ein.',
  couponCodeInvalid: 'Ein Code hat bis zu 32 Buchstaben und Ziffern.',
  dayRequired: 'Wähle einen Tag.',
  firstDayRequired: 'Wähle den ersten Tag.',
  lastDayRequired: 'Wähle den letzten Tag.',
  startTimeRequired: 'Wähle eine Startzeit.',
  inviteeRequired: 'Gib die E-Mail-Adresse einer anderen Person ein.',
  tooFewBikes_one:
    'Für dich und {{count}} weitere Person sind {{bikeCount}} Räder nötig. Füge Räder hinzu oder entferne Personen.',
  tooFewBikes_other:
    'Für dich und {{count}} weitere Personen sind {{bikeCount}} Räder nötig. Füge Räder hinzu oder entferne Personen.',
  tooManyInvitees_one: 'Es ist noch Platz für {{count}} Person.',
  tooManyInvitees_other: 'Es ist noch Platz für {{count}} Personen.',
  starsRequired: 'Vergib 1 bis 5 Sterne.',
  problemCategoryRequired: 'Wähle aus, was nicht stimmt.',
  problemTextRequired: 'Beschreibe, was nicht stimmt.',
  subjectRequired: 'Gib einen Betreff ein.',
  messageRequired: 'Schreibe eine Nachricht.',
};
