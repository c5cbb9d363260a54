import type {Catalogue} from '../catalogue';

export const validation: Catalogue['validation'] = {
  tooLong: 'Utilisez {{maxLength}} caractères au maximum.',
  emailInvalid: 'Saisissez une adresse e-mail comme nom@example.com.',
  emailEntryInvalid: '« {{entry}} » n’est pas une adresse e-mail.',
  phoneInvalid:
    'Saisissez un numéro avec son indicatif, comme +33 6 39 98 01 42.',
  nameRequired: 'Saisissez votre nom.',
  billingNameRequired: 'Saisissez le nom ou la société à facturer.',
  signatureRequired: 'Saisissez votre nom complet pour signer.',
  consentRequired: 'Cochez la case pour accepter.',
  bikeCodeInvalid: 'Saisissez les lettres et les chiffres sous le QR code.',
  couponCodeRequired: 'Saisissez un code promo.',
  couponCodeInvalid: 'Un code compte jusqu’à 32 lettres et chiffres.',
  dayRequired: 'Choisissez un jour.',
  firstDayRequired: 'Choisissez le premier jour.',
  lastDayRequired: 'Choisissez le dernier jour.',
  startTimeRequired: 'Choisissez une heure de début.',
  inviteeRequired: 'Saisissez l’adresse e-mail d’une autre personne.',
  tooFewBikes_one:
    'Il faut {{bikeCount}} vélos pour vous et {{count}} autre personne. Ajoutez des vélos ou retirez des participants.',
  tooFewBikes_other:
    'Il faut {{bikeCount}} vélos pour vous et {{count}} autres personnes. Ajoutez des vélos ou retirez des participants.',
  tooManyInvitees_one: 'Il reste {{count}} place.',
  tooManyInvitees_other: 'Il reste {{count}} places.',
  starsRequired: 'Choisissez de 1 à 5 étoiles.',
  problemCategoryRequired: 'Choisissez le problème.',
  problemTextRequired: 'Décrivez le problème.',
  subjectRequired: 'Saisissez un objet.',
  messageRequired: 'Écrivez un message.',
};
