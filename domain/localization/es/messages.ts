import type {Catalogue} from '../catalogue';

export const messages: Catalogue['messages'] = {
  emailCode: {
    subject: '{{code}} es tu código de Anyspoke',
    heading: 'Tu código es {{code}}',
    signIn:
      'Introdúcelo en la app de Anyspoke para iniciar sesión. Solo sirve una vez y caduca en {{minutes}} minutos.',
    emailChange:
      'Introdúcelo en la app de Anyspoke para confirmar tu nuevo correo. Solo sirve una vez y caduca en {{minutes}} minutos.',
    warning:
      'Nunca te pediremos que compartas este código. Si no lo has solicitado, puedes ignorar este correo.',
  },
};
