import type {Catalogue} from '../catalogue';

export const map: Catalogue['map'] = {
  marker: {
    ownBike: 'Votre vélo',
    slowZone: 'Ralentir',
  },
};
