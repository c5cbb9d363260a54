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
  greeting: 'Bonjour {{name}},',
  labeledValue: '{{label}} : {{value}}',
  emailChanged: {
    subject: 'Votre adresse e-mail Anyspoke a été modifiée',
    heading: 'Votre adresse e-mail a été modifiée',
    body: 'Votre compte Anyspoke utilise désormais {{email}}. Les codes de connexion et les reçus seront envoyés à cette adresse.',
    warning:
      'Si ce n’était pas vous, ouvrez l’appli sur un téléphone où votre session est encore ouverte, rétablissez l’adresse dans Profil et prévenez-nous dans Assistance.',
  },
  idReview: {
    verified: {
      title: 'Votre identité est vérifiée',
      body: 'Vous avez maintenant accès à toutes les flottes qui exigent une pièce d’identité.',
    },
    rejected: {
      title: 'Nous n’avons pas pu vérifier votre identité',
      body: 'Consultez le motif et réessayez avec de nouvelles photos.',
    },
    link: 'Ouvrir l’appli',
  },
  ride: {
    link: 'Ouvrir le trajet',
    ended: {
      title: 'Votre trajet est terminé',
    },
    lateUnlock: {
      title: 'Votre vélo est déverrouillé',
      body: 'Le cadenas du vélo {{bikeCode}} s’est finalement ouvert. Le compteur tourne jusqu’à sa fermeture.',
    },
    pauseWarning: {
      title: 'Votre trajet en pause se termine bientôt',
      body: 'Le vélo {{bikeCode}} est toujours en pause. Reprenez ou terminez votre trajet avant {{endTime}}, sinon nous le terminerons pour vous. La pause est gratuite.',
    },
    inactivityWarning: {
      title: 'Toujours en route ?',
      body: 'Le compteur du vélo {{bikeCode}} tourne toujours. Si vous avez fini, ouvrez Anyspoke et terminez votre trajet.',
    },
    idlePause: {
      title: 'Nous avons mis votre trajet en pause',
      body: 'Le vélo {{bikeCode}} n’avait pas bougé depuis 30 minutes, nous l’avons donc verrouillé. La pause est gratuite. Reprenez ou terminez votre trajet, sinon nous le terminerons dans 24 heures.',
    },
  },
  rideReceipt: {
    title: 'Votre reçu est prêt',
    body: '{{fleetName}}, vélo {{bikeCode}} : {{total}}.',
    inviteeBody:
      '{{name}} a payé les suppléments de votre trajet avec le vélo {{fleetName}} {{bikeCode}}.',
    organizerTitle: 'Supplément sur votre location',
    organizerBody:
      'Le trajet effectué par {{name}} avec le vélo {{fleetName}} {{bikeCode}} a coûté {{total}} de plus.',
  },
  locationShare: {
    title: '{{riderName}} partage un trajet avec vous',
    body: 'Suivez sa position jusqu’à la fin du trajet.',
    link: 'Suivre sur la carte',
  },
  booking: {
    window: 'Quand',
    fleet: 'Flotte',
    bikes: 'Vélos',
    pickup: '{{instruction}}. La carte de l’appli indique où sont les vélos.',
    link: 'Ouvrir la location',
    confirmed: {
      title: 'Votre location est confirmée',
      prepaid:
        'Elle est payée. Vous pouvez l’annuler jusqu’à {{deadline}} avec un remboursement intégral.',
      payAtUnlock:
        'Vous payez au premier déverrouillage. Si aucun vélo n’est déverrouillé avant {{deadline}}, la location est annulée sans frais.',
    },
    cancelled: {
      title: 'Votre location a été annulée',
      noShow:
        'Personne n’a déverrouillé de vélo à temps, les vélos ont donc été libérés. Vous ne payez rien.',
      refunded:
        'Tout ce que vous avez payé est remboursé sur le moyen de paiement d’origine. Sur une carte, cela peut prendre quelques jours.',
      unpaid: 'Vous ne payez rien.',
    },
    declined: {
      title: 'Le paiement de votre location a été refusé',
      prepaid:
        '{{declineReason}} Les vélos n’ont pas été loués et rien n’a été débité.',
      payAtUnlock:
        '{{declineReason}} Votre groupe ne peut rien déverrouiller avant le paiement. Choisissez une autre carte dans Cagnotte, ou déverrouillez vous-même le premier vélo.',
    },
  },
  invite: {
    title: 'Invitation à une sortie à vélo',
    body: '{{organizerName}} a loué un vélo pour vous sur Anyspoke et se charge du paiement.',
    signIn: 'Connectez-vous à l’appli avec {{email}} pour participer.',
    link: 'Ouvrir l’invitation',
    cancelled: {
      title: 'Votre sortie à vélo a été annulée',
      noShow:
        'Personne n’a déverrouillé de vélo à temps, la location ({{window}}) a donc été annulée.',
      byOrganizer:
        '{{organizerName}} a annulé la location de votre vélo ({{window}}).',
    },
    accepted: {
      title: 'Invitation acceptée',
      body: '{{email}} a accepté votre invitation ({{window}}).',
    },
    declined: {
      title: 'Invitation refusée',
      body: '{{email}} a refusé votre invitation ({{window}}).',
    },
  },
  declineReason: {
    noPaymentMethod: 'Aucun moyen de paiement n’est enregistré.',
    invalidRequest: 'Le paiement n’a pas pu être traité.',
  },
  paymentDeclined: {
    title: 'Votre paiement a été refusé',
    body: 'Nous n’avons pas pu débiter {{amount}} pour un trajet avec {{fleetName}}. {{declineReason}}',
    instruction:
      'Avant votre prochain trajet, réglez l’impayé dans Cagnotte, avec cette carte ou une autre.',
    link: 'Ouvrir la cagnotte',
  },
  refund: {
    title: 'Remboursement {{fleetName}}',
    debtTitle: '{{fleetName}} a annulé un impayé',
    debt: 'Votre impayé est réduit de {{amount}}.',
    card: 'Un remboursement de {{amount}} est en cours sur {{paymentMethod}}. Votre banque peut mettre quelques jours à l’afficher.',
    wallet: 'Votre cagnotte a été recréditée de {{amount}}.',
    failed: {
      title: 'Votre remboursement a été versé dans votre cagnotte',
      body: 'Votre remboursement {{fleetName}} de {{amount}} n’a pas pu être versé sur {{paymentMethod}}, nous l’avons donc ajouté à votre cagnotte.',
    },
    link: 'Voir le reçu',
  },
  credit: {
    title: 'Cagnotte créditée de {{amount}}',
    forDebt: 'Ce crédit sert d’abord à régler votre impayé.',
    forNextTrip:
      'Ce crédit servira pour votre prochain trajet ou votre prochaine location.',
  },
  receipt: {
    subject: 'Votre reçu {{operatorName}} du {{date}}',
    heading: 'Votre reçu',
    fleet: '{{fleetName}}, un service exploité par {{operatorName}}',
    status: 'Statut : {{status}}',
    rideHeading: 'Votre trajet',
    startPhotoFilename: 'trajet-debut.jpg',
    endPhotoFilename: 'trajet-fin.jpg',
    link: 'Ouvrir dans Anyspoke',
  },
  statement: {
    title: 'Votre relevé pour {{month}}',
    receiptCount_one:
      'Vous avez {{count}} reçu pour ce mois. Il figure avec son vendeur dans le fichier CSV joint.',
    receiptCount_other:
      'Vous avez {{count}} reçus pour ce mois. Chacun figure avec son vendeur dans le fichier CSV joint.',
    explanation:
      'Les montants tiennent compte de tous les remboursements à ce jour. Le montant HT et les taxes composent ce que vous avez payé.',
    billed: 'Facturé',
    refunded: 'Remboursé',
    waived: 'Offert ou annulé',
    unpaid: 'Reste à payer',
    paid: 'Payé',
    net: 'Montant HT',
    tax: 'Taxes',
  },
  statementColumn: {
    number: 'Numéro du reçu',
    issueDate: 'Date d’émission',
    description: 'Description',
    fleet: 'Flotte',
    start: 'Début',
    end: 'Fin',
    timezone: 'Fuseau horaire',
    status: 'Statut',
    currency: 'Devise',
    taxLabel: 'Nom de la taxe',
    taxRate: 'Taux de taxe (%)',
    billedNet: 'Facturé HT',
    billedTax: 'Taxes facturées',
    billed: 'Facturé TTC',
    refunded: 'Remboursé',
    waived: 'Offert ou annulé',
    unpaid: 'Reste à payer',
    paid: 'Payé TTC',
    paidNet: 'Payé HT',
    paidTax: 'Taxes payées',
    card: 'Carte',
    seller: 'Vendeur',
    sellerAddress: 'Adresse du vendeur',
    sellerTaxId: 'N° fiscal du vendeur',
    buyer: 'Facturé à',
    buyerAddress: 'Adresse de facturation',
    buyerTaxId: 'N° fiscal de facturation',
  },
  support: {
    reply: {
      title: 'L’assistance a répondu',
      subject: 'L’assistance a répondu : {{subject}}',
      link: 'Répondre dans l’appli',
    },
    reportResolved: {
      title: 'Votre signalement est traité',
      body: 'Le problème du vélo {{bikeCode}} a été réglé.',
    },
    stuckLock: {
      subject: 'Le cadenas ne ferme pas',
      body: 'Le cadenas du vélo {{bikeCode}} ne s’est pas fermé quand j’ai terminé mon trajet.',
    },
    report: {
      failedUnlock: 'Le cadenas ne s’est pas ouvert.',
      faultyBike: 'Ce vélo avait un problème au début de mon trajet.',
      feedbackNote: 'Écrit après un trajet noté {{stars}} sur 5.',
      feedbackIssues:
        'Signalé après un trajet noté {{stars}} sur 5 : {{issues}}.',
    },
  },
};
