import type {Catalogue} from '../catalogue';

export const validation: Catalogue['validation'] = {
  tooLong: 'Usa {{maxLength}} caracteres como máximo.',
  emailInvalid: 'Escribe un correo como nombre@example.com.',
  emailEntryInvalid: '«{{entry}}» no es una dirección de correo.',
  phoneInvalid:
    'Escribe un teléfono con su prefijo de país, como +34 612 34 56 78.',
  nameRequired: 'Escribe tu nombre.',
  billingNameRequired: 'Escribe el nombre o la empresa de facturación.',
  signatureRequired: 'Escribe tu nombre completo para firmar.',
  consentRequired: 'Marca la casilla para aceptar.',
  bikeCodeInvalid:
    'Escribe las letras y los números que hay bajo el código QR.',
  couponCodeRequired: 'Escribe el código del cupón.',
  couponCodeInvalid: 'Un código tiene hasta 32 letras y números.',
  dayRequired: 'Elige un día.',
  firstDayRequired: 'Elige el primer día.',
  lastDayRequired: 'Elige el último día.',
  startTimeRequired: 'Elige una hora de inicio.',
  inviteeRequired: 'Escribe el correo de otra persona.',
  tooFewBikes_one:
    'Hacen falta {{bikeCount}} bicis para ti y {{count}} persona más. Añade bicis o quita participantes.',
  tooFewBikes_other:
    'Hacen falta {{bikeCount}} bicis para ti y {{count}} personas más. Añade bicis o quita participantes.',
  tooManyInvitees_one: 'Queda sitio para {{count}} persona más.',
  tooManyInvitees_other: 'Queda sitio para {{count}} personas más.',
  starsRequired: 'Elige de 1 a 5 estrellas.',
  problemCategoryRequired: 'Elige qué falla.',
  problemTextRequired: 'Cuéntanos qué falla.',
  subjectRequired: 'Escribe un asunto.',
  messageRequired: 'Escribe un mensaje.',
};
