import type {Catalogue} from '../catalogue';

export const messages: Catalogue['messages'] = {
  emailCode: {
    subject: '{{code}} ist dein Anyspoke-Code',
    heading: 'Dein Code lautet {{code}}',
    signIn:
      'Gib ihn in der Anyspoke-App ein, um dich anzumelden. Er gilt einmal und läuft in {{minutes}} Minuten ab.',
    emailChange:
      'Gib ihn in der Anyspoke-App ein, um deine neue E-Mail-Adresse zu bestätigen. Er gilt einmal und läuft in {{minutes}} Minuten ab.',
    warning:
      'Wir bitten dich nie, diesen Code weiterzugeben. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.',
  },
};
