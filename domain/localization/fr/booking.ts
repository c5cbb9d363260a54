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
      'Non remboursable, sauf si aucun vélo n’est disponible ou si un déverrouillage échoue.',
    idRequired:
      'Chaque participant doit avoir une identité vérifiée pour déverrouiller.',
    idPending: 'Vous pourrez déverrouiller une fois votre identité vérifiée.',
    idMissing: 'Il faut une identité vérifiée pour déverrouiller.',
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
    freeBikeCount_one: 'Un vélo est pour vous. Il reste {{count}} place.',
    freeBikeCount_other: 'Un vélo est pour vous. Il reste {{count}} places.',
    title: 'Participants',
    add: 'Inviter',
    emailsLabel: 'E-mails des participants',
    emailsHint:
      'Saisissez ou collez une liste. Chaque personne reçoit une invitation et n’a pas besoin de carte bancaire.',
    emailsPlaceholder: 'nom@example.com',
    sendInvites: 'Envoyer les invitations',
    inviteState: {
      sent: 'Sans réponse',
      accepted: 'A accepté',
      declined: 'A refusé',
    },
    resend: 'Réinviter',
    resendLabel: 'Réinviter : {{email}}',
    inviteSent: 'Invitation envoyée à {{email}}.',
    removeLabel: 'Retirer {{email}}',
    removed: 'Vous avez retiré {{email}}.',
    removal: {
      title: 'Retirer cette personne ?',
      message:
        '{{email}} ne pourra pas déverrouiller de vélo. Le vélo reste loué : vous pouvez inviter quelqu’un d’autre.',
      confirm: 'Retirer la personne',
    },
  },
  action: {
    book: 'Louer un vélo',
    change: 'Modifier la location',
    scan: 'Scanner',
    scanLabel: 'Scanner un vélo',
  },
  state: {
    pending_payment: 'Paiement en cours',
    confirmed: 'Confirmée',
    active: 'En cours',
    completed: 'Terminée',
    cancelled: 'Annulée',
    invited: 'Invitation reçue',
    declined: 'Vous avez refusé',
  },
  list: {
    title: 'Locations',
    upcoming: 'À venir',
    past: 'Passées',
    emptyTitle: 'Pas encore de location',
    emptyMessage:
      'Louez à l’avance, pour vous ou un groupe : vos vélos vous attendront.',
  },
  bikeBanner: {
    included: 'Inclus dans votre location jusqu’à {{deadline}}',
    startsSoon:
      'Votre location commence à {{time}}. Si vous démarrez maintenant, vous payez le tarif habituel d’ici là.',
    startsSoonUnpaid:
      'Votre location commence à {{time}} et n’est pas encore payée. Si vous démarrez maintenant, vous payez tout le trajet.',
    unlockCharge:
      'En déverrouillant, vous payez votre location : {{amount}}, moins vos codes promo et votre crédit.',
    inviteOffer:
      '{{organizerName}} a loué un vélo pour vous. Acceptez d’abord, sinon ce trajet sera à votre charge.',
  },
  summary: {
    lengthInFleetTime: '{{length}}, à l’heure locale de la flotte',
    bikes: 'Vélos',
    fleet: 'Flotte',
    operator: 'Opérateur',
    organizer: 'Loué par',
  },
  payment: {
    title: 'Paiement',
    atUnlockTitle: 'Vous payez au premier déverrouillage',
    atUnlockMessage:
      'Le total sera de {{amount}} au maximum, moins les codes promo et le crédit dont vous disposerez alors. Si personne ne roule, vous ne payez rien.',
    notCharged: 'Rien n’a été débité pour cette location.',
  },
  form: {
    noFleetsTitle: 'Aucune flotte à proximité',
    noFleetsMessage:
      'Choisissez la flotte du lieu où vous roulerez, puis louez l’un de ses vélos.',
    chooseFleet: 'Choisir une flotte',
    unbookableFleet:
      'Cette flotte ne propose pas de location. Choisissez-en une autre ou déverrouillez un vélo depuis la carte.',
    bikeMissing: 'Choisissez une flotte et un type de vélo.',
    bikeTitle: 'Flotte et vélo',
    allFleets: 'Toutes les flottes',
    privateFleetLabel: '{{fleetName}}, flotte privée',
    periodTitle: 'Créneau',
    kind: {
      half_day: 'Demi-journée',
      full_day: 'Journée',
      multi_day: 'Plusieurs jours',
    },
    halfDayPrice: '{{price}} par vélo pour {{hourCount}} heures',
    fullDayPrice: '{{price}} par vélo jusqu’à minuit',
    multiDayPrice:
      '{{firstDayPrice}} par vélo, puis {{extraDayPrice}} par jour',
    previousMonth: 'Mois précédent',
    nextMonth: 'Mois suivant',
    startTimeTitle: 'Heure de début',
    noStartTime:
      'Aucun horaire n’est proposé ce jour-là. Choisissez un autre jour.',
    dayPart: {
      earlyMorning: 'Tôt le matin',
      morning: 'Matin',
      afternoon: 'Après-midi',
      evening: 'Soir',
    },
    groupTitle: 'Participants',
    includingYours: 'Le vôtre compris',
    remainingCount_one: '{{count}} restant',
    remainingCount_other: '{{count}} restants',
    remainingAtLeast: '{{minCount}}+ restants',
    priceBeforeTax: '{{price}} HT',
    review: 'Vérifier la location',
    missingRiders: {
      title: 'Qui prend les autres vélos ?',
      message:
        'Vous ne pouvez déverrouiller qu’un vélo. Chaque participant a besoin de son téléphone, de son compte Anyspoke et de votre invitation.',
      confirm: 'Inviter plus tard',
    },
  },
  confirm: {
    title: 'Confirmer la location',
    bookAndPay: 'Louer et payer {{amount}}',
    useAnotherCard: 'Utiliser une autre carte',
    quoteFailed: 'Location impossible pour l’instant',
    pickupHint:
      'Au début de votre location, la carte indique où sont les vélos.',
    cancellationTitle: 'Annulation',
    cancellationTerms: {
      at_unlock: 'Annulation gratuite jusqu’au premier déverrouillage.',
      prepaid:
        'Annulez avant le début, ou dans les 10 minutes suivant la confirmation, pour un remboursement intégral. Ensuite, seulement si aucun vélo n’est disponible ou si un déverrouillage échoue. Après un trajet, la location ne peut plus être annulée.',
    },
    extraChargesTitle: 'Suppléments',
    lateRate: 'Après {{deadline}}, ce tarif s’applique : {{rate}}.',
    cappedLateRate:
      'Après {{deadline}}, ce tarif s’applique : {{rate}}, dans la limite de {{dailyCap}} par jour.',
    outOfAreaFee:
      'Terminer un trajet hors d’une zone de stationnement coûte {{fee}}.',
    organizerPaysExtras:
      'Vous payez aussi ces suppléments pour les personnes invitées.',
  },
  detail: {
    title: 'Location',
    unavailableTitle: 'Cette location n’est pas disponible',
    unavailableMessage:
      'Vous n’y participez pas. Demandez une invitation à l’organisateur.',
    failedUnlockTitle: 'Un vélo ne s’est pas déverrouillé',
    failedUnlockMessage:
      'Personne n’a roulé : vous pouvez annuler avec un remboursement intégral.',
    seeOnMap: 'Voir sur la carte',
    organizerPays:
      'L’organisateur paie votre vélo : vous n’avez pas besoin de carte bancaire.',
  },
  statusBanner: {
    cardDeclinedTitle: 'Votre carte a été refusée',
    declinedAtBooking: '{{declineReason}} Rien n’a été débité.',
    declinedAtUnlock:
      '{{declineReason}} Choisissez une autre carte, puis déverrouillez à nouveau.',
    changeCard: 'Changer de carte',
    overdue:
      'La location est terminée et un trajet est encore en cours. Le dépassement est facturé au tarif habituel.',
    paymentPendingTitle: 'Vos vélos sont mis de côté',
    paymentPendingMessage:
      'Nous attendons le prestataire de paiement. Inutile de louer à nouveau.',
    notStarted: '« Déverrouiller » apparaîtra ici au début de la location.',
    enableReminder: 'Activer un rappel',
    active: 'Roulez autant que vous voulez jusqu’à {{deadline}}.',
  },
  cancellation: {
    open: 'Annuler la location',
    title: 'Annuler cette location ?',
    started:
      'Elle a commencé : vous ne pouvez annuler que si aucun vélo n’est disponible.',
    fullRefund: 'Tout ce que vous avez payé vous est remboursé.',
    noCharge: 'Rien n’a été débité, et rien ne le sera.',
    confirm: 'Oui, annuler',
    keep: 'Garder la location',
    toPaymentMethod: 'Sur {{paymentMethod}}',
    toWallet: 'Sur votre cagnotte',
    toPromotions: 'Dans vos promotions',
  },
  invite: {
    title: 'Invitation',
    accept: 'Accepter',
    acceptInvite: 'Accepter l’invitation',
    accepting: 'Acceptation…',
    accepted: 'Invitation acceptée.',
    decline: 'Refuser',
    declineInvite: 'Refuser l’invitation',
    declined: 'Invitation refusée.',
    declinePrompt: {
      title: 'Refuser cette invitation ?',
      message:
        'L’organisateur sera prévenu et pourra proposer votre vélo à quelqu’un d’autre.',
      confirm: 'Oui, refuser',
      keep: 'Garder l’invitation',
    },
    otherAccount: {
      title: 'Cette invitation est destinée à un autre compte',
      message:
        'Vous utilisez le compte {{email}}. Connectez-vous avec l’adresse qui a reçu l’invitation.',
      switch: 'Changer de compte',
    },
    failure: {
      cancelled: 'Cette sortie est annulée',
      ended: 'Cette sortie est terminée',
      full: 'Ce groupe est complet',
      notFound: 'Invitation introuvable',
      other: 'Impossible d’ouvrir cette invitation',
    },
  },
  payMode: {
    prepaid: {
      title: 'Payer maintenant',
      description: 'Vos codes promo et votre crédit s’appliquent aujourd’hui.',
    },
    at_unlock: {
      title: 'Payer au déverrouillage',
      description:
        'Votre carte enregistrée est débitée au déverrouillage du premier vélo.',
    },
  },
};
