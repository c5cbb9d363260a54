import type {Catalogue} from '../catalogue';

export const account: Catalogue['account'] = {
  language: {
    title: 'Idioma',
    ownName: 'Español',
    followPhone: 'Idioma del teléfono',
    note: 'Tus correos y notificaciones también usan este idioma. Los números, las horas y las unidades siguen los ajustes de tu teléfono.',
  },
};
