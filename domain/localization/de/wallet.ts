import type {Catalogue} from '../catalogue';

export const wallet: Catalogue['wallet'] = {
  cardEntry: {
    loading: 'Kartenformular wird geladen',
  },
  platformPay: {
    sheetItem: 'Kartenprüfung, keine Abbuchung',
  },
};
