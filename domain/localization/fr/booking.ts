import type {Catalogue} from '../catalogue';

export const booking: Catalogue['booking'] = {
  allDay: '{{day}}, toute la journée',
  length: {
    halfDay: 'Demi-journée',
    fullDay: 'Journée',
    days_one: '{{count}} jour',
    days_other: '{{count}} jours',
  },
  deadline: {
    today: 'aujourd’hui {{time}}',
    todayMidnight: 'ce soir minuit',
    tomorrow: 'demain {{time}}',
    tomorrowMidnight: 'demain minuit',
    weekdayMidnight: '{{weekday}} minuit',
    day: '{{dayTime}}',
    dayMidnight: '{{day}} minuit',
  },
  pickup: {
    bike: 'Prenez n’importe quel vélo {{fleetName}}',
    ebike: 'Prenez n’importe quel vélo électrique {{fleetName}}',
    cargo: 'Prenez n’importe quel vélo cargo {{fleetName}}',
  },
  conditions: {
    closed: 'La flotte est fermée jusqu’à la fin de cette location.',
    opens: 'Ouverture de la flotte : {{openingTime}}.',
    closes: 'Déverrouillez avant la fermeture de la flotte ({{closingTime}}).',
    opensAndCloses:
      'Déverrouillez entre l’ouverture ({{openingTime}}) et la fermeture de la flotte ({{closingTime}}).',
    full_day: {
      minutesLeft_one:
        'Il reste {{count}} minute : la location se termine ce soir à minuit.',
      minutesLeft_other:
        'Il reste {{count}} minutes : la location se termine ce soir à minuit.',
      hoursLeft_one:
        'Il reste {{count}} heure : la location se termine ce soir à minuit.',
      hoursLeft_other:
        'Il reste {{count}} heures : la location se termine ce soir à minuit.',
    },
    multi_day: {
      minutesLeft_one:
        'Il reste {{count}} minute du premier jour, qui se termine ce soir à minuit.',
      minutesLeft_other:
        'Il reste {{count}} minutes du premier jour, qui se termine ce soir à minuit.',
      hoursLeft_one:
        'Il reste {{count}} heure du premier jour, qui se termine ce soir à minuit.',
      hoursLeft_other:
        'Il reste {{count}} heures du premier jour, qui se termine ce soir à minuit.',
    },
    unlockDeadline:
      'Annulée sans frais si personne ne déverrouille avant {{deadline}}.',
    refundDeadline: 'Non remboursable après {{deadline}}.',
    notRefundable:
      'Non remboursable, sauf si aucun vélo n’est disponible ou si l’un d’eux ne se déverrouille pas.',
    idRequired:
      'Chaque participant doit avoir une identité vérifiée pour déverrouiller.',
  },
  reminder: {
    startTitle: 'Votre location approche',
    startBody: '{{fleetName}} : {{window}}',
    endTitle: 'Votre location se termine bientôt',
    endBody:
      'Terminez votre trajet avant {{deadline}}. Au-delà, le tarif habituel s’applique.',
  },
  riders: {
    inviteeCount_one: '{{count}} personne à inviter',
    inviteeCount_other: '{{count}} personnes à inviter',
    freeBikeCount_one: 'Un vélo est pour vous. Il reste {{count}} place.',
    freeBikeCount_other: 'Un vélo est pour vous. Il reste {{count}} places.',
  },
};
