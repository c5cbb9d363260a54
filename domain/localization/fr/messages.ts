import type {Catalogue} from '../catalogue';

export const messages: Catalogue['messages'] = {
  emailCode: {
    subject: '{{code}} est votre code Anyspoke',
    heading: 'Votre code est {{code}}',
    signIn:
      'Saisissez-le dans l’appli Anyspoke pour vous connecter. Il ne sert qu’une fois et expire dans {{minutes}} minutes.',
    emailChange:
      'Saisissez-le dans l’appli Anyspoke pour confirmer votre nouvelle adresse e-mail. Il ne sert qu’une fois et expire dans {{minutes}} minutes.',
    warning:
      'Nous ne vous demanderons jamais de communiquer ce code. Si vous ne l’avez pas demandé, ignorez cet e-mail.',
  },
};
