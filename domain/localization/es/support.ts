import type {Catalogue} from '../catalogue';

export const support: Catalogue['support'] = {
  feedback: {
    starCount_one: '{{count}} estrella',
    starCount_other: '{{count}} estrellas',
  },
};
