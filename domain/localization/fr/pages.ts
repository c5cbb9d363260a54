import type {Catalogue} from '../catalogue';

export const pages: Catalogue['pages'] = {
  openApp: 'Ouvrir dans Anyspoke',
  appStore: 'Obtenir pour iPhone',
  playStore: 'Obtenir pour Android',
  notFound: {
    heading: 'Ce lien ne fonctionne pas',
    body: 'Il est peut-être incomplet. S’il s’agissait d’une invitation, elle a pu être retirée.',
  },
  cardEntry: {
    heading: 'Presque fini',
    body: 'Revenez dans l’appli Anyspoke pour terminer l’ajout de votre carte.',
  },
  appLink: {
    heading: 'Continuez dans l’appli',
    body: 'Ouvrez cette page sur votre téléphone pour continuer dans l’appli Anyspoke.',
  },
  bike: {
    instruction:
      'Pour l’utiliser, scannez l’autocollant avec l’appli Anyspoke.',
    operator: 'Opérateur',
    price: '{{minutes}} minutes, TTC',
    ambiguous: {
      heading: 'Plusieurs vélos ont ce code',
      body: 'Voici leurs prix TTC pour {{minutes}} minutes. Pour partir, scannez l’autocollant avec l’appli Anyspoke.',
    },
    unknown: {
      heading: 'Ce vélo est introuvable',
      body: 'Vérifiez le code sur l’autocollant. Si votre flotte est réservée aux membres, ouvrez ce vélo dans l’appli Anyspoke.',
    },
    rateLimited: {
      heading: 'Réessayez plus tard',
      body: 'Trop de vélos ont été recherchés depuis votre réseau. Vous pouvez toujours ouvrir celui-ci dans l’appli Anyspoke.',
    },
  },
  invite: {
    heading: '{{organizerName}} vous invite à une sortie à vélo',
    install:
      'Pas encore l’appli ? Installez Anyspoke sur votre téléphone et connectez-vous avec l’adresse qui a reçu l’invitation. Elle vous attendra dans Trajets.',
    cancelled: {
      heading: 'Cette sortie a été annulée',
      body: 'La location a été annulée.',
    },
    ended: {
      heading: 'Cette sortie est terminée',
      body: 'Le créneau de la location est passé.',
    },
  },
};
