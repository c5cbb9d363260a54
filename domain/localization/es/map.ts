import type {Catalogue} from '../catalogue';

export const map: Catalogue['map'] = {
  marker: {
    ownBike: 'Tu bici',
    slowZone: 'Despacio',
  },
};
