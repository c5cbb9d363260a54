import type {Catalogue} from '../catalogue';

export const wallet: Catalogue['wallet'] = {
  cardEntry: {
    loading: 'Chargement du formulaire de carte',
    title: 'Ajouter une carte',
    outcomeUnknown: 'Vérification de votre carte',
    failed: 'Carte non ajoutée',
    restart: 'Essayer une autre carte',
  },
  platformPay: {
    sheetItem: 'Vérification de la carte, sans débit',
    hint: '{{providerName}} affiche {{amount}} pour vérifier votre carte. Rien n’est débité.',
    pendingLabel: 'Ajout en cours',
    failed: '{{providerName}} n’a pas abouti. Réessayez ou ajoutez une carte.',
  },
  title: 'Cagnotte',
  balance: {
    label: 'Solde de la cagnotte',
    hint: 'Utilisé avant votre carte, chez tous les opérateurs.',
  },
  outstandingBalance: {
    label: 'Impayé',
    pendingPayment:
      'Votre paiement de {{amount}} avec {{paymentMethod}} est toujours en cours. Pour éviter un double débit, il doit se terminer avant que vous utilisiez une autre carte.',
    finishPayment: 'Finaliser ce paiement',
    instruction: 'Payez pour rouler à nouveau.',
    methodDeclined:
      'Le paiement avec {{paymentMethod}} a été refusé. {{declineReason}} Payez pour rouler à nouveau.',
    paymentDeclined:
      'Le paiement a été refusé. {{declineReason}} Payez pour rouler à nouveau.',
    creditHint: 'Votre cagnotte est utilisée en premier.',
    methodLabel: 'Payer avec',
    pay: 'Payer {{amount}}',
    changeCard: 'Utiliser une autre carte',
    addCard: 'Ajouter une carte pour payer',
    paid: 'C’est payé. Vous pouvez rouler.',
  },
  activity: {
    title: 'Activité',
    ride: 'Trajet',
    unpaidRide: 'Trajet impayé',
    booking: 'Location',
    refund: 'Remboursement',
    topUp: 'Ajouté à la cagnotte',
    promoCredit: 'Crédit promo',
    goodwillCredit: 'Geste commercial',
    couponUsed: 'Code promo utilisé',
    couponUsedDetail: '{{amount}} de réduction avec {{code}}',
    couponReturned: 'Code promo restitué',
    couponReturnedDetail: '{{code}} est de retour dans Promotions',
    noCard: 'Aucune carte',
    empty: {
      title: 'Aucune activité',
      message: 'Chaque débit, remboursement et crédit apparaîtra ici.',
    },
  },
  paymentMethods: {
    title: 'Moyens de paiement',
    introduction:
      'Votre moyen par défaut règle les trajets et locations chez tous les opérateurs.',
    add: 'Ajouter un moyen de paiement',
    expires: 'Expire fin {{monthAndYear}}',
    expired: 'Expirée fin {{monthAndYear}}',
    defaultWithExpiry: 'Par défaut · {{expiry}}',
    removeLabel: 'Retirer {{paymentMethod}}',
    processorNote:
      'Les paiements sont traités par {{processorName}}. Anyspoke ne voit jamais votre numéro de carte.',
    processorNoteWithoutName:
      'Les paiements sont traités par notre prestataire de paiement. Anyspoke ne voit jamais votre numéro de carte.',
    empty: {
      title: 'Aucun moyen de paiement',
      message: 'Ajoutez-en un pour commencer à rouler.',
    },
    removal: {
      title: 'Retirer cette carte ?',
      message: 'Vous pourrez l’ajouter à nouveau à tout moment.',
      lastMethodMessage:
        'Il vous en faudra une autre avant votre prochain trajet.',
    },
    unfinishedRide: {
      title: 'Votre trajet a besoin de cette carte',
      message:
        'Ajoutez d’abord un autre moyen de paiement, ou retirez celui-ci une fois votre trajet terminé et synchronisé.',
      confirm: 'OK',
    },
    link: 'Moyens de paiement',
  },
  addMethod: {
    title: 'Moyen de paiement',
    introduction:
      'Rien n’est débité maintenant. Le moyen ajouté devient votre moyen par défaut, chez tous les opérateurs.',
    cardTitle: 'Carte bancaire',
    cardHint: 'À saisir sur une page sécurisée.',
    added: 'Moyen de paiement ajouté.',
  },
  authentication: {
    title: 'Contrôle de sécurité',
    cancel: 'Annuler le paiement',
    loadError: {
      title: 'La page de votre banque ne s’est pas chargée',
      message: 'Vérifiez votre connexion et réessayez.',
    },
  },
  promotions: {
    title: 'Promotions',
    codeLabel: 'Code promo',
    codePlaceholder: 'Votre code',
    codeHint:
      'Votre meilleur code s’applique automatiquement au paiement. Certains opérateurs permettent de les cumuler.',
    saveLabel: 'Enregistrer le code',
    saved: 'Le code {{code}} est enregistré.',
    group: {
      saved: 'Enregistrés',
      used: 'Utilisés',
      expired: 'Expirés',
    },
    empty: {
      title: 'Aucun code promo',
      message: 'Vous avez un code promo ? Saisissez-le ci-dessus.',
    },
  },
  coupon: {
    discount: '−{{discount}}',
    singleOperator: 'Uniquement chez {{operatorName}}',
    anyOperator: 'Tous les opérateurs',
    minimumSpend: 'À partir de {{amount}}',
    validUntil: 'Valable jusqu’au {{date}}',
    used: 'Utilisé · Voir le reçu',
    expired: 'Expiré le {{date}}',
  },
};
