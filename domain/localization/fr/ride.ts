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
  start: {
    findAnotherBike: 'Trouver un autre vélo',
    bikeUnavailable: 'Vélo indisponible.',
    progressTitle: 'Démarrage du trajet',
    progressMessage: 'Restez à côté du vélo.',
    photoLabel: 'Vélo avant le trajet',
    photoHint:
      'Cadrez tout le vélo pour qu’aucun dégât existant ne vous soit attribué.',
    paymentMethod: 'Moyen de paiement',
    paymentHint:
      'Débit après le trajet. Codes promo et crédit sont utilisés en premier.',
    blockerAction: {
      openRide: 'Voir le trajet',
      showIdStatus: 'Statut',
      addPaymentMethod: 'Ajouter',
    },
  },
  unlocking: {
    pendingTitle: 'Déverrouillage du vélo',
    cancellingTitle: 'Annulation du trajet',
    failureTitle: 'Pas encore déverrouillé',
    message:
      'Restez à côté du vélo. Vous ne payez rien avant l’ouverture du cadenas.',
    bookedMessage:
      'Restez à côté du vélo. Ce trajet fait partie de votre location.',
    meterWarning:
      'Si le cadenas s’est déjà ouvert, le compteur tourne jusqu’à sa fermeture, même si vous annulez.',
    cancelRide: 'Annuler le trajet',
  },
  failedUnlock: {
    title: 'Le vélo ne s’est pas déverrouillé',
    cancelledTitle: 'Trajet annulé',
    message:
      'Rien ne vous a été facturé. Vous pouvez prendre un autre vélo tout de suite.',
    bookedMessage:
      'Votre location est maintenue. Vous pouvez déverrouiller un autre vélo tout de suite.',
    lockOpen: {
      title: 'Le cadenas a fini par s’ouvrir',
      message:
        'Fermez-le si vous êtes encore près du vélo. Nous avons prévenu l’opérateur.',
      meterRunningMessage:
        'Le compteur tourne tant que le cadenas est ouvert. Fermez-le à la main ou par Bluetooth.',
    },
    scanAnotherBike: 'Scanner un autre vélo',
    reportProblem: 'Signaler un problème',
  },
  lock: {
    checking: 'Vérification du cadenas',
    offlineTitle: 'Vous êtes hors ligne',
    noReplyTitle: 'Anyspoke est injoignable',
    delayTitle: 'C’est plus long que prévu',
    bluetoothOffer:
      'Approchez-vous du vélo et utilisez le Bluetooth. Il fonctionne sans réseau.',
    bluetoothDenied: {
      title: 'Accès au Bluetooth désactivé',
      message:
        'Anyspoke n’utilise le Bluetooth que pour joindre le cadenas quand le réseau est faible. Autorisez-le ou réessayez par le réseau.',
    },
    closeByHand: {
      title: 'Cadenas à fermeture manuelle',
      confirm: 'Je l’ai fermé',
    },
    viaBluetooth: {
      unlock: 'Déverrouiller par Bluetooth',
      pause: 'Pause par Bluetooth',
      resume: 'Reprendre par Bluetooth',
      end: 'Verrouiller par Bluetooth',
      cancel: 'Annuler par Bluetooth',
    },
    progress: {
      unlock: 'Déverrouillage…',
      pause: 'Mise en pause…',
      resume: 'Reprise…',
      end: 'Verrouillage…',
      cancel: 'Annulation…',
    },
  },
  stuckLock: {
    report: 'Cadenas bloqué',
    endAnyway: 'Terminer quand même',
    meterStops: {
      title: 'Terminer avec le cadenas ouvert ?',
      message:
        'Nous allons réessayer de le fermer. S’il reste ouvert, nous arrêterons le compteur et demanderons à l’opérateur de récupérer le vélo. Laissez-le en lieu sûr.',
      confirm: 'Terminer et signaler',
    },
    meterRuns: {
      title: 'Le compteur continue de tourner',
      message:
        'Nous vous avons déjà fait confiance deux fois en 30 jours : le compteur tourne jusqu’à ce que le cadenas se ferme ou confirme une panne. Nous allons réessayer, et l’assistance peut corriger le montant.',
      confirm: 'Créer une demande',
    },
    paused: {
      title: 'Terminer sans réponse du cadenas ?',
      message:
        'Le vélo a été verrouillé à la mise en pause. Nous réessaierons de joindre le cadenas, puis terminerons votre trajet pour que vous puissiez en démarrer un autre.',
      confirm: 'Terminer et signaler',
    },
  },
  end: {
    title: 'Terminer le trajet',
    keepRiding: 'Continuer à rouler',
    pauseRide: 'Pause',
    locating: {
      title: 'Localisation du vélo',
      message: 'Cela prend quelques secondes.',
    },
    unknownPosition: {
      title: 'Êtes-vous près du vélo ?',
      message:
        'Nous ne savons pas où il a été verrouillé. Si vous êtes à côté, nous utiliserons votre position.',
      atBike: 'Je suis près du vélo',
      notAtBike: 'Je suis ailleurs',
    },
    forbidden: {
      title: 'Impossible de terminer ici',
      pausedMessage: {
        outside_boundary:
          'Le vélo est en pause hors de la zone de service. Reprenez le trajet pour l’y ramener.',
        no_parking_zone:
          'Le vélo est en pause là où le stationnement est interdit. Reprenez le trajet et déplacez-le vers un endroit autorisé.',
      },
    },
    outOfArea: {
      title: 'Vous êtes hors zone de stationnement',
      pausedTitle: 'Le vélo est hors zone de stationnement',
      uncertainTitle: 'Vous êtes peut-être hors zone de stationnement',
      fee: 'Terminer ici ajoute {{fee}} de frais hors zone.',
      feePlusTax: 'Terminer ici ajoute {{fee}} HT de frais hors zone.',
      uncertainFee: 'Terminer ici peut ajouter {{fee}} de frais hors zone.',
      uncertainFeePlusTax:
        'Terminer ici peut ajouter {{fee}} HT de frais hors zone.',
      organizerPays: 'L’organisateur de la location paie ces frais.',
      acceptFee: 'Accepter {{fee}} de frais',
      feeAccepted: 'Vous avez accepté {{fee}} de frais hors zone.',
      noFee:
        'Vous êtes hors zone de stationnement. Avec cette flotte, c’est sans frais.',
    },
    photo: {
      label: 'Vélo garé',
      hint: 'Cadrez tout le vélo, debout et sans gêner le passage.',
      skip: 'Terminer sans photo',
    },
    confirm: 'Verrouiller et terminer',
    locking: {
      pendingTitle: 'Verrouillage du vélo',
      failureTitle: 'Pas encore terminé',
      message: 'Restez près du vélo jusqu’à la confirmation du cadenas.',
    },
  },
  fault: {
    offer: {
      title: 'Ce vélo a un problème',
      subtitle: 'Terminez ici sans rien payer',
    },
    limitReached: {
      title: 'Plus de retour gratuit aujourd’hui',
      subtitle: 'Si ce vélo est aussi défectueux, dites-le dans votre avis.',
    },
    message:
      'Verrouillez le vélo ici maintenant et vous ne paierez rien. Nous préviendrons {{operator}}.',
    categoryHeading: 'Quel est le problème ?',
    confirm: 'Terminer sans frais',
    expired: {
      title: 'Votre trajet n’est pas terminé',
      message:
        'Il est trop tard pour terminer ce trajet sans frais. Le tarif habituel s’applique.',
    },
  },
  active: {
    pause: 'Pause',
    resume: 'Reprendre',
    end: 'Terminer',
    dismissAttempt: 'Plus tard',
    locationRationale: 'Autorisez la localisation pour voir où vous garer.',
    idlePauseTitle: 'En pause après 30 minutes à l’arrêt',
    pauseTimeout:
      'Ce trajet prendra fin {{endTime}} si vous ne le reprenez pas.',
  },
  meter: {
    riding: 'En route',
    paused: 'En pause',
    batteryLabel: 'Batterie {{battery}}',
    priceRise: 'Passe à {{cost}} dans {{minuteCount}} min',
    priceRiseUnderMinute: 'Passe à {{cost}} dans moins d’une minute',
    rateIncludingTax: '{{rate}} · TTC',
    rateBeforeTax: '{{rate}} · HT',
    bookedUntil: 'Loué jusqu’à {{deadline}}, puis {{rate}}',
    lockUnconfirmed: 'Le compteur tourne si le cadenas s’est ouvert',
    freePause: 'La pause est gratuite',
    dailyCapApplied: 'Plafond journalier atteint',
    rideTime: 'Durée',
    beforeFees: 'Hors frais',
    beforeFeesAndTax: 'Hors frais et taxes',
  },
  card: {
    unlocking: 'Déverrouillage en attente',
    active: 'Trajet en cours',
    paused: 'Trajet en pause',
    finished: 'Dernier trajet',
    lockOpen: 'Votre vélo est déverrouillé',
    eventRejected: 'Action non enregistrée',
    eventQueued: 'Envoi en attente',
    hint: 'Ouvre votre trajet',
  },
  ended: {
    title: 'Trajet terminé',
    viewReceipt: 'Voir le reçu',
  },
  noRide: {
    title: 'Votre trajet',
    message: 'Aucun trajet en cours',
  },
  map: {
    title: 'Où se garer',
    expand: 'Agrandir la carte',
    recenter: 'Recentrer la carte',
    nearestParkingLabel: 'Stationnement le plus proche, {{name}}',
    nearestSpotLabel: 'Endroit autorisé le plus proche',
    zoneMessage: {
      no_parking: 'Vous pouvez passer, mais pas terminer ici.',
      no_riding: 'Descendez et poussez le vélo.',
      slow: 'Roulez doucement ici.',
    },
  },
  parking: {
    notLoaded: {
      title: 'Zones proches non chargées',
      subtitle:
        'Cherchez une zone de stationnement signalée. Y terminer est sans frais.',
    },
    unknownLocation: {
      title: 'Position inconnue',
      subtitle:
        'Vous pouvez quand même terminer. Laissez le vélo dans une zone de stationnement.',
      freeFloatingSubtitle:
        'Vous pouvez quand même terminer. Garez-vous où vous voulez dans la zone de service.',
    },
    forbiddenTitle: {
      outside_boundary: 'Hors de la zone de service',
      no_parking_zone: 'Stationnement interdit ici',
    },
    inParkingArea: 'En zone de stationnement',
    feeExempt: {
      title: 'Vous pouvez vous garer ici',
      subtitle: 'Terminer ici est sans frais.',
    },
    freeFloating: {
      title: 'Stationnement libre dans la zone',
      subtitle: 'Laissez le vélo debout, sans gêner le passage.',
    },
    nearest: 'Stationnement à {{distance}}',
    noneNearby: 'Aucun stationnement à proximité',
    feeHint: 'Vous verrez les frais éventuels avant de terminer.',
    otherOwner:
      'Ici, c’est une zone {{otherName}}. La zone {{ownName}} est à {{distance}}.',
    otherOwnerNoneNearby:
      'Ici, c’est une zone {{otherName}}. {{ownName}} n’en a pas à proximité.',
    moveBike: 'Déplacez le vélo pour terminer le trajet.',
    nearestSpot: 'Endroit autorisé le plus proche : {{offset}}',
    nearestNamedSpot: 'Endroit autorisé le plus proche : {{name}}, {{offset}}',
    offset: {
      north: 'à {{distance}} au nord',
      northEast: 'à {{distance}} au nord-est',
      east: 'à {{distance}} à l’est',
      southEast: 'à {{distance}} au sud-est',
      south: 'à {{distance}} au sud',
      southWest: 'à {{distance}} au sud-ouest',
      west: 'à {{distance}} à l’ouest',
      northWest: 'à {{distance}} au nord-ouest',
    },
  },
  share: {
    title: 'Partager ma position',
    subtitle: 'Laissez un proche suivre ce trajet',
    viewerCount_one: 'Partagée avec {{count}} personne',
    viewerCount_other: 'Partagée avec {{count}} personnes',
    description:
      'Une personne inscrite sur Anyspoke peut vous suivre en direct sur une carte. Le partage s’arrête à la fin du trajet.',
    locationRationale:
      'Autorisez la localisation, sinon on ne verra pas où vous êtes.',
    emailLabel: 'Son e-mail',
    emailPlaceholder: 'nom@example.com',
    start: 'Partager',
    viewersHeading: 'Partagée avec',
    noViewers: 'Pas encore partagée',
    stop: 'Arrêter',
    stopLabel: 'Arrêter le partage avec {{email}}',
  },
  sharedRide: {
    title: 'Position en direct',
    waiting: {
      title: 'En attendant {{riderName}}',
      message: 'La carte s’affiche dès que son téléphone envoie sa position.',
    },
    updated: 'Mise à jour {{age}}',
    stale: 'Peut-être pas à jour',
    markerLabel: 'Position partagée par {{riderName}}',
    centerLabel: 'Centrer sur {{riderName}}',
    ended: {
      title: 'Le partage est terminé',
      message: 'Le trajet est fini, ou la personne a arrêté de le partager.',
    },
  },
  reminder: {
    running: {
      title: 'Toujours en route ?',
      body: 'Votre trajet dure depuis une heure. Si vous avez fini, ouvrez Anyspoke pour le terminer.',
    },
    paused: {
      title: 'Votre trajet est toujours en pause',
      body: 'Le vélo vous attend depuis une heure. Reprenez votre trajet, ou terminez-le si vous avez fini.',
    },
  },
  help: {
    title: 'Aide sur le trajet',
    openLabel: 'Obtenir de l’aide pour ce trajet',
    writeToSupport: 'Écrire à l’assistance',
    callOperator: 'Appeler l’opérateur',
    noPhoneNumber: '{{operator}} n’indique aucun numéro.',
    callFailed:
      'L’appel n’a pas démarré. Vous pouvez composer le {{phoneNumber}} sur n’importe quel téléphone.',
    topic: {
      cannot_end: 'Impossible de terminer',
      bike_problem: 'Problème de vélo',
      crash: 'Accident',
      phone_battery: 'Téléphone presque à plat',
    },
    action: {
      end: 'Terminer le trajet',
      endForFree: 'Terminer sans frais',
      pause: 'Pause',
      call: 'Appeler le {{phoneNumber}}',
    },
    noSignal: {
      title: 'Pas de réseau',
      text: 'Approchez-vous du vélo, terminez le trajet et choisissez « Verrouiller par Bluetooth ». Le compteur s’arrête à la fermeture du cadenas.',
    },
    forbiddenLocation: {
      title: 'Interdit ici',
      text: 'Impossible de terminer hors de la zone de service, ou là où le stationnement ou la circulation sont interdits. « Terminer le trajet » indique l’endroit autorisé le plus proche. La pause est possible partout, gratuitement.',
    },
    unreachableLock: {
      title: 'Le cadenas ne répond pas',
      text: 'La pause est gratuite. Si vous n’arrivez pas à terminer, choisissez « Terminer quand même ».',
      noAllowanceText:
        'La pause est gratuite. Le trajet se termine tout seul après 24 heures de pause.',
    },
    stuckLock: {
      title: 'Le cadenas reste ouvert',
      text: 'Arrêtez-vous et vérifiez que rien ne gêne le cadenas. Si cela ne suffit pas, choisissez « Cadenas bloqué ». Nous arrêterons le compteur et préviendrons l’opérateur.',
      noAllowanceText:
        'Si vous n’arrivez pas à terminer, choisissez « Cadenas bloqué ». Nous vous avons déjà fait confiance deux fois en 30 jours : le compteur tourne jusqu’à ce que le cadenas se ferme ou confirme une panne. L’assistance peut corriger le montant.',
    },
    faultWaiver: {
      title: 'Rendez-le sans frais',
      text: 'Terminez le trajet maintenant, là où vous êtes, et vous ne paierez rien. Nous préviendrons {{operator}}.',
    },
    waiverDeadline: {
      title: 'Il reste {{remainingTime}}',
      text: 'Le retour gratuit n’est proposé qu’en début de trajet. Ensuite, le tarif habituel s’applique.',
    },
    unsafeBike: {
      title: 'Ne roulez pas sur un vélo dangereux',
      text: 'Arrêtez-vous en lieu sûr. La pause verrouille le vélo et arrête le compteur, le temps de vérifier.',
    },
    reportFault: {
      title: 'Terminez et prévenez-nous',
      text: 'Le tarif habituel s’applique, et vous verrez d’abord les éventuels frais hors zone. Signalez le problème en notant le trajet. {{operator}} le saura dès que vous aurez du réseau.',
    },
    refund: {
      title: 'Vélo défectueux facturé ?',
      text: 'Demandez un remboursement avec « Obtenir de l’aide » sur le reçu.',
    },
    injury: {
      title: 'Y a-t-il des blessés ?',
      text: 'Éloignez-vous de la circulation si possible et appelez le {{phoneNumber}}. L’appel passe sans données mobiles.',
    },
    unattendedBikeTitle: 'Le vélo peut attendre',
    afterCrash: {
      title: 'Une fois tout le monde en sécurité',
      text: 'Prenez des photos, notez le nom des personnes impliquées et prévenez {{operator}}. Ne roulez pas sur un vélo endommagé.',
    },
    lowBattery: {
      title: 'Terminez tant que c’est possible',
      text: 'Le trajet continue si votre téléphone s’éteint. Mieux vaut vous garer et le terminer maintenant.',
    },
    emptyBatteryTitle: 'Si votre téléphone s’éteint',
    otherPhone: {
      title: 'Utilisez un autre téléphone',
      text: 'Connectez-vous à Anyspoke avec votre e-mail sur n’importe quel téléphone. Vous y retrouverez votre trajet et pourrez le terminer.',
    },
    timeout: {
      booked:
        'Votre créneau ne coûte rien de plus. Ensuite, nous arrêtons le compteur si le cadenas indique que le vélo est immobile depuis 30 minutes.',
      paused:
        'Le vélo est verrouillé et le compteur est arrêté. Le trajet se termine tout seul après 24 heures de pause.',
      active:
        'Laissez le vélo garé. Nous arrêtons le compteur dès que le cadenas indique 30 minutes d’immobilité. Ces minutes vous sont facturées.',
    },
    positionTitle: 'Votre position',
  },
  sync: {
    queuedTitle: 'Envoi en attente',
    queuedMessage:
      'Enregistré sur ce téléphone : {{events}}. L’attente ne change rien au prix.',
    syncNow: 'Envoyer maintenant',
    eventName: {
      unlock: 'déverrouillage',
      pause: 'pause',
      resume: 'reprise',
      end: 'fin du trajet',
      cancel: 'annulation',
      report_fault: 'signalement',
      report_lock_status: 'état du cadenas',
    },
    rejectedTitle: {
      unlock: 'Déverrouillage non enregistré',
      pause: 'Pause non enregistrée',
      resume: 'Reprise non enregistrée',
      end: 'Fin du trajet non enregistrée',
      cancel: 'Annulation non enregistrée',
      report_fault: 'Signalement non enregistré',
      report_lock_status: 'État du cadenas non enregistré',
    },
  },
};
