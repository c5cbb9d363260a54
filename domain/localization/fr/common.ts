import type {Catalogue} from '../catalogue';

export const common: Catalogue['common'] = {
  action: {
    allow: 'Autoriser',
    back: 'Retour',
    backToMap: 'Retour à la carte',
    cancel: 'Annuler',
    changePaymentMethod: 'Changer de moyen de paiement',
    close: 'Fermer',
    continue: 'Continuer',
    dismiss: 'Masquer',
    done: 'Terminé',
    findBike: 'Trouver un vélo',
    openSettings: 'Ouvrir les réglages',
    payNow: 'Payer maintenant',
    remove: 'Retirer',
    reportProblem: 'Signaler un problème',
    save: 'Enregistrer',
    showMore: 'Afficher plus',
    startRide: 'Démarrer le trajet',
    takePhoto: 'Prendre une photo',
    tryAgain: 'Réessayer',
    unlock: 'Déverrouiller',
    unlockBike: 'Déverrouiller le vélo',
    verifyId: 'Vérifier mon identité',
  },
  tab: {
    map: 'Carte',
    trips: 'Trajets',
    scan: 'Scanner',
    wallet: 'Cagnotte',
    profile: 'Profil',
  },
  bikeCount_one: '{{count}} vélo',
  bikeCount_other: '{{count}} vélos',
  pagePosition: 'Page {{page}} sur {{pageCount}}',
  bikeType: {
    ebike: 'Vélo électrique',
    bike: 'Vélo',
    cargo: 'Vélo cargo',
  },
  battery: {
    range: 'Environ {{range}}',
    chargeAndRange: '{{charge}} · environ {{range}}',
  },
  serviceAge: {
    unknown: 'Date de révision inconnue',
    today: 'Révisé aujourd’hui',
    days_one: 'Révisé il y a {{count}} jour',
    days_other: 'Révisé il y a {{count}} jours',
  },
  problemCategory: {
    brakes: 'Freins',
    tires: 'Pneus',
    gears: 'Vitesses',
    battery: 'Batterie',
    lock: 'Cadenas',
    lights: 'Éclairage',
    seat: 'Selle',
    other: 'Autre',
  },
  load: {
    loading: 'Chargement',
    offline: {
      title: 'Vous êtes hors ligne',
      message: 'Vérifiez votre connexion et réessayez.',
      stale: 'Hors ligne. Les données ont pu changer.',
    },
    error: {
      title: 'Chargement impossible',
      message: 'Réessayez dans un instant.',
      stale: 'Actualisation impossible.',
    },
  },
  crash: {
    title: 'Une erreur est survenue',
    message:
      'Si un trajet est en cours, il n’est pas perdu. Réessayez pour y revenir.',
  },
  photo: {
    optionalLabel: '{{label}} (facultatif)',
    retake: 'Reprendre',
    takeLabel: 'Prendre une photo : {{label}}',
    retakeLabel: 'Reprendre la photo : {{label}}',
    removeLabel: 'Retirer la photo : {{label}}',
    cameraBlocked:
      'L’accès à l’appareil photo est désactivé. Activez-le dans les réglages pour prendre cette photo.',
    cameraDenied:
      'Autorisez l’accès à l’appareil photo pour prendre cette photo.',
    cameraFailed: 'La photo n’a pas pu être prise. Réessayez.',
  },
  stepper: {
    decrease: 'Diminuer : {{label}}',
    increase: 'Augmenter : {{label}}',
  },
  submit: {
    resending: 'Nous vérifions votre envoi précédent.',
    unsent: {
      title: 'Abandonner votre saisie ?',
      message: 'Elle sera perdue si vous quittez cet écran.',
      confirm: 'Abandonner',
      cancel: 'Continuer la saisie',
    },
    outcomeUnknown: {
      title: 'Quitter sans réponse ?',
      message:
        'Votre demande a peut-être déjà abouti, et quitter ne l’annulera pas.',
      confirm: 'Quitter',
      cancel: 'Rester',
    },
  },
  notificationChannel: {
    'ongoing-ride': 'Trajet en cours',
    ride: 'Suivi des trajets',
    booking: 'Locations',
    promotions: 'Promotions',
    support: 'Assistance',
  },
  fallbackName: {
    operator: 'Loueur de vélos',
    parkingArea: 'Zone de stationnement',
    tax: 'Taxe',
  },
};
