import type {Catalogue} from '../catalogue';

export const account: Catalogue['account'] = {
  language: {
    title: 'Langue',
    ownName: 'Français',
    followPhone: 'Langue du téléphone',
    note: 'Vos e-mails et notifications utilisent aussi cette langue. Les nombres, les heures et les unités suivent les réglages de votre téléphone.',
  },
};
