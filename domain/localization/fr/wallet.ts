import type {Catalogue} from '../catalogue';

export const wallet: Catalogue['wallet'] = {
  cardEntry: {
    loading: 'Chargement du formulaire de carte',
  },
  platformPay: {
    sheetItem: 'Vérification de la carte, sans débit',
  },
};
