import type {Catalogue} from '../catalogue';

export const ride: Catalogue['ride'] = {
  endReason: {
    locked: 'Vélo verrouillé. Le compteur est arrêté.',
    cancelled:
      'Le cadenas s’était déjà ouvert : le trajet compte donc jusqu’à sa fermeture.',
    stuck_lock:
      'Le compteur est arrêté. Nous signalerons le cadenas à l’opérateur.',
    idle: 'Nous avons arrêté le compteur, car le vélo n’avait pas bougé depuis 30 minutes. Si possible, fermez son cadenas à la main.',
    inactivity_timeout:
      'Nous avons arrêté le compteur après 24 heures sans pause ni fin de trajet.',
    pause_timeout:
      'Votre trajet a pris fin, car il est resté en pause pendant 24 heures.',
    operator: 'L’opérateur a mis fin à votre trajet. Le compteur est arrêté.',
  },
  ongoingNotification: {
    riding: 'En route · {{bike}}',
    paused: 'Trajet en pause · {{bike}}',
    checkingLock: 'Vérification du cadenas · {{bike}}',
    body: '{{minutes}} min · coût à {{time}} : {{cost}} · {{rate}}',
  },
};
