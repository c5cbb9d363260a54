import type {Catalogue} from '../catalogue';

export const map: Catalogue['map'] = {
  marker: {
    ownBike: 'Votre vélo',
    slowZone: 'Ralentir',
    cluster_one: '{{bikeCount}} vélos, {{count}} disponible',
    cluster_other: '{{bikeCount}} vélos, {{count}} disponibles',
    stale: 'Peut ne pas être à jour',
    lowBattery: 'Batterie faible',
  },
  distance: 'à {{distance}}',
  availability: {
    available: 'Disponible',
    reserved: 'Réservé',
    in_use: 'En trajet',
    maintenance: 'En réparation',
    closed: 'Flotte fermée',
  },
  fleet: {
    privateName: '{{name}} (privée)',
    closed: 'Fermé · ouvre {{weekdayTime}}',
    closingSoon: 'Ferme à {{time}}. Démarrez avant.',
  },
  filter: {
    allFleets: 'Toutes les flottes',
    otherCities: 'Autres villes',
    bikeType: 'Type de vélo',
    allTypes: 'Tous les types',
    shortLabel: {
      all: 'Tous',
      ebike: 'Élec.',
      bike: 'Vélo',
      cargo: 'Cargo',
    },
  },
  button: {
    nearbyBikes: 'Meilleurs prix ici',
    locate: 'Afficher ma position',
  },
  feed: {
    offline: 'Hors ligne – disponibilité incertaine',
    error: 'Actualisation impossible – disponibilité incertaine',
  },
  location: {
    denied: 'Activez la localisation pour voir les vélos proches.',
    enable: 'Activer',
    unknown: 'Nous ne trouvons pas encore votre position.',
  },
  hint: {
    loading: 'Recherche de vélos…',
    noBikes: 'Aucun vélo ici. Déplacez la carte.',
    fleetOutOfView: 'Cette flotte est ailleurs',
    showFleet: 'Afficher',
    noFleets: 'Aucune flotte ici',
    showNearestFleet: 'Voir la plus proche',
    chooseFleet: 'Choisir une flotte',
  },
  area: {
    parking: 'Zone de stationnement {{fleet}}',
    speedLimit: 'Zone lente, {{speed}}',
    rule: {
      no_parking: 'Stationnement interdit',
      no_riding: 'Circulation interdite',
      slow: 'Zone lente',
    },
    description: {
      no_parking: 'Les trajets {{fleet}} ne peuvent pas se terminer ici.',
      no_riding:
        'Ne roulez pas ici avec un vélo {{fleet}} et ne l’y laissez pas.',
      slow: 'Roulez lentement ici avec les vélos {{fleet}}.',
    },
  },
  cluster: {
    title_one: '{{count}} vélo ici',
    title_other: '{{count}} vélos ici',
    subtitle: 'Vérifiez le code sur le vélo',
  },
  bikeRow: {
    idRequired: 'Identité à vérifier',
    coupons: 'Avec {{codes}}',
    battery: 'Batterie : {{battery}}',
    lowBattery: 'Batterie faible : {{battery}}',
  },
  sheet: {
    title: 'Vélo',
    unavailable: {
      title: 'Vélo indisponible.',
      message: 'Choisissez-en un autre sur la carte.',
    },
  },
  condition: {
    fault: '{{category}} : problème signalé {{age}}',
    pedalOnly: 'Sans assistance',
    battery: 'Batterie {{charge}}',
    batteryUnknown: 'Charge inconnue',
    lockBattery: 'Batterie du cadenas {{charge}}',
    lockState: {
      locked: 'Verrouillé',
      unlocked: 'Déverrouillé',
      unknown: 'État du cadenas inconnu',
    },
  },
  parking: {
    atArea: 'Stationné : {{name}}',
    nearArea: 'Stationné à {{distance}} de {{name}}',
    anywhere: 'Stationnement libre dans la zone',
    outOfAreaFee:
      'Retour gratuit aux stationnements de cette flotte, {{fee}} ailleurs dans la zone de service.',
  },
  rate: {
    unlockFee: 'Déverrouillage',
    perMinute: 'Par minute',
    dailyCap: 'Plafond/jour',
    noUnlockFee: 'Gratuit',
    noDailyCap: 'Aucun',
    terms: {
      freeUnlock: 'Déverrouillage gratuit',
      unlockFee: 'Déverrouillage {{fee}}',
      dailyCap: 'Plafond journalier {{cap}}',
    },
    tax: {
      none: 'Exploité par {{operator}}',
      included: 'TTC ({{taxLabel}} {{taxRate}}) · {{operator}}',
      added: '{{operator}} ajoute {{taxRate}} de {{taxLabel}}',
    },
  },
  booking: {
    included: 'Inclus',
    terms: 'Jusqu’à {{deadline}}, puis {{rate}}',
    lateRate: 'Dépassement : {{rate}}',
    skip: 'Rouler sans la location',
    apply: 'Utiliser votre location',
  },
  offer: {
    reservationDuration: 'Réservation gratuite pendant {{minutes}} min.',
    reservationDeadline: 'Réservation gratuite jusqu’à {{time}}.',
    faultWaiverMinutes:
      'Un vélo défectueux rendu sous {{minutes}} min ne vous coûte rien, jusqu’à {{limit}} fois par jour.',
    faultWaiverSeconds:
      'Un vélo défectueux rendu sous {{seconds}} s ne vous coûte rien, jusqu’à {{limit}} fois par jour.',
  },
  action: {
    reserve: 'Réserver',
    book: 'Louer',
    addPaymentMethod: 'Configurer le paiement',
    takePhotoFirst: 'Photo d’abord',
    start: 'Démarrer',
    unlock: 'Déverrouiller',
  },
  blocker: {
    reserved: 'Ce vélo est réservé.',
    maintenance: 'Ce vélo est en réparation.',
    idPending: 'Votre identité est en cours de vérification.',
    offline: 'Il faut une connexion pour démarrer un trajet.',
  },
  confirmation: {
    distance: 'Ce vélo est à {{distance}}',
    notAtBike: 'Vous n’êtes pas encore près du vélo',
    positionUnknown: '{{bike}} : êtes-vous à côté ?',
    warning:
      'Dès le déverrouillage, vous payez et n’importe qui peut le prendre.',
    bookedWarning: 'Dès le déverrouillage, n’importe qui peut le prendre.',
    startAnyway: 'Démarrer quand même',
    confirmPosition: 'Oui, je suis à côté',
    cancel: 'Pas encore',
  },
  reservation: {
    active: 'Réservé pour vous',
    activeWithDistance: 'Réservé · à {{distance}}',
    remainingTime: 'Temps restant : {{time}}',
    showBikeHint: 'Affiche le vélo sur la carte',
    start: 'Démarrer',
    startLabel: 'Démarrer avec le vélo réservé',
    unlockLabel: 'Déverrouiller le vélo réservé',
    cancel: 'Annuler',
    cancelLabel: 'Annuler la réservation',
    cancelled: 'Réservation annulée.',
    rateLimited:
      'Vous pouvez réserver {{limit}} fois par heure. Réessayez dans {{delay}}.',
    expired: {
      title: 'Réservation expirée',
      message: '{{bike}} ne vous est plus réservé.',
    },
    revoked: {
      title: 'Réservation terminée',
      message: '{{bike}} n’est plus disponible.',
    },
    reminder: {
      title_one: 'Votre réservation expire dans {{count}} minute',
      title_other: 'Votre réservation expire dans {{count}} minutes',
      body: '{{bike}} sera ensuite disponible pour tout le monde.',
    },
  },
  nearby: {
    title: 'Vélos à proximité',
    sortOrder: {
      cheapest: 'Moins chers',
      nearest: 'Plus proches',
    },
    pricesWithCoupons:
      'Prix TTC pour {{minutes}} minutes, codes promo déduits.',
    pricesWithoutCoupons:
      'Prix TTC pour {{minutes}} minutes, hors codes promo.',
    mapCenterOrigin: 'Distances depuis le centre de la carte.',
    filter: 'Uniquement : {{filter}}',
    clearFilter: 'Tout voir',
    empty: {
      title: 'Aucun vélo à proximité',
      message: 'Aucun n’est disponible à moins de {{distance}} pour le moment.',
    },
  },
  fleetList: {
    title: 'Choisir une flotte',
    searchLabel: 'Nom de la flotte',
    searchPlaceholder: 'Rechercher',
    atPosition: 'Autour de vous',
    empty: {
      title: 'Pas encore de flotte',
      message: 'Les flottes apparaissent ici dès qu’un opérateur en ouvre une.',
    },
    noMatch: {
      title: 'Aucune flotte de ce nom',
      message: 'Essayez le nom inscrit sur le vélo.',
    },
    clearSearch: 'Voir toutes les flottes',
  },
  scanner: {
    title: 'Scanner un vélo',
    instruction: 'Visez le QR code du vélo',
    turnTorchOn: 'Allumer la lampe',
    turnTorchOff: 'Éteindre la lampe',
    cameraDenied:
      'Autorisez l’appareil photo pour scanner, ou saisissez le code.',
    cameraUnavailable:
      'L’appareil photo est indisponible. Saisissez le code du vélo.',
    codeLabel: 'Code du vélo',
    codeHint: 'Inscrit sous le QR code',
    submit: 'Chercher',
    invalidCode: 'Ce QR code n’est pas celui d’un vélo.',
    ambiguousCode: {
      title: 'Quel est votre vélo ?',
      subtitle: 'Plusieurs flottes utilisent ce code',
    },
  },
  bikeLink: {
    title: 'Vélo {{code}}',
    ambiguousCode: 'Plusieurs flottes utilisent ce code. Quel est votre vélo ?',
    failed: 'Impossible d’afficher ce vélo',
  },
};
