import type {Catalogue} from '../catalogue';

export const support: Catalogue['support'] = {
  feedback: {
    starCount_one: '{{count}} Stern',
    starCount_other: '{{count}} Sterne',
  },
};
