import type {Catalogue} from '../catalogue';

export const support: Catalogue['support'] = {
  feedback: {
    starCount_one: '{{count}} étoile',
    starCount_other: '{{count}} étoiles',
    title: 'Comment était votre trajet ?',
    skip: 'Passer',
    total: {
      label: 'Total du trajet',
      offline: 'Une fois en ligne',
      loading: 'Calcul…',
    },
    rating: {
      label: 'Note',
      none: 'Touchez pour noter',
      oneStar: 'Mauvais',
      twoStars: 'Pas terrible',
      threeStars: 'Correct',
      fourStars: 'Bien',
      fiveStars: 'Excellent',
    },
    tagsLabel: 'Un problème avec le vélo ?',
    tagsHint: 'Nous préviendrons l’opérateur pour qu’il le répare.',
    noteLabel: 'Commentaire (facultatif)',
    notePlaceholder: 'Dites-nous-en plus',
    noteHint: 'Nous le transmettons à l’opérateur, sans votre nom.',
    submit: 'Envoyer l’avis',
  },
  title: 'Assistance',
  notFoundMessage: 'Cet élément appartient peut-être à un autre compte.',
  state: {
    open: 'En cours',
    answered: 'Réponse reçue',
    closed: 'Clôturée',
    sent: 'Envoyé',
    forwarded: 'Transmis',
    resolved: 'Résolu',
  },
  tickets: {
    tab: 'Demandes',
    updated: 'Mise à jour le {{dateTime}}',
    empty: {
      title: 'Aucune demande',
      message:
        'Une question sur un trajet, un paiement ou votre compte ? Écrivez-nous.',
    },
  },
  newTicket: {
    title: 'Nouvelle demande',
    ride: {
      subject: 'Aide pour un trajet',
      attached: 'Les détails de votre trajet sont joints.',
    },
    booking: {
      subject: 'Aide pour une location',
      attached: 'Les détails de votre location sont joints.',
    },
    subjectLabel: 'Objet',
    subjectPlaceholder: 'De quoi s’agit-il ?',
    bodyLabel: 'Comment pouvons-nous vous aider ?',
    bodyHint:
      'Nous répondons ici et par e-mail. N’envoyez jamais votre numéro de carte.',
    submit: 'Envoyer la demande',
  },
  thread: {
    title: 'Demande',
    notFound: 'Demande introuvable',
    attachedRide: 'Trajet avec le vélo {{bikeCode}}',
    attachedBooking: 'Location chez {{fleetName}}',
    showEarlier: 'Voir les messages précédents',
    caption: {
      user: 'Vous · {{dayTime}}',
      staff: 'Assistance · {{dayTime}}',
    },
    closedHint: 'Clôturée. Un nouveau message la rouvre.',
    messageLabel: 'Message',
    messagePlaceholder: 'Votre message',
    send: 'Envoyer le message',
  },
  reports: {
    tab: 'Signalements',
    empty: {
      title: 'Aucun signalement',
      message:
        'Un souci avec un vélo ? Ouvrez-le sur la carte et choisissez « Signaler un problème ».',
    },
  },
  newReport: {
    title: 'Signaler un problème',
    question: 'Quel est le problème du vélo {{bikeCode}} ?',
    questionWithoutCode: 'Quel est le problème de ce vélo ?',
    detailsLabel: 'Détails',
    detailsPlaceholder: 'Que doit savoir l’atelier ?',
    photoLabel: 'Photo',
    submit: 'Envoyer le signalement',
  },
  report: {
    title: 'Votre signalement',
    notFound: 'Signalement introuvable',
    noteHeading: 'Commentaire · Vélo {{bikeCode}}',
    categoryHeading: '{{category}} · Vélo {{bikeCode}}',
    completedStepLabel: '{{state}} : fait',
    pendingStepLabel: '{{state}} : pas encore',
    sent: {
      title: 'Signalement envoyé',
      message: 'Merci. Nous le transmettons à l’opérateur.',
    },
    forwarded: {
      title: 'Signalement transmis',
      message: 'Merci. L’opérateur a reçu votre signalement.',
    },
    resolved: {
      title: 'Problème résolu',
      message: 'L’opérateur s’en est occupé. Merci de nous avoir prévenus.',
    },
  },
};
