import type {Catalogue} from '../catalogue';

export const wallet: Catalogue['wallet'] = {
  cardEntry: {
    loading: 'Cargando el formulario de la tarjeta',
  },
  platformPay: {
    sheetItem: 'Comprobación de la tarjeta, sin cargo',
  },
};
