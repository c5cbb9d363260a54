import type {Catalogue} from '../catalogue';

export const account: Catalogue['account'] = {
  language: {
    title: 'Sprache',
    ownName: 'Deutsch',
    followPhone: 'Handysprache',
    note: 'Auch deine E-Mails und Mitteilungen kommen in dieser Sprache. Zahlen, Uhrzeiten und Einheiten richten sich nach deinem Handy.',
  },
};
