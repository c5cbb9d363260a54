import type {Catalogue} from '../catalogue';

export const support: Catalogue['support'] = {
  feedback: {
    starCount_one: '{{count}} étoile',
    starCount_other: '{{count}} étoiles',
  },
};
