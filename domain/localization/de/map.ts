import type {Catalogue} from '../catalogue';

export const map: Catalogue['map'] = {
  marker: {
    ownBike: 'Dein Rad',
    slowZone: 'Langsam',
  },
};
