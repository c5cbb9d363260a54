import type {Catalogue} from '../catalogue';

export const history: Catalogue['history'] = {
  receipt: {
    title: 'Reçu',
    operatedBy: 'Exploité par {{operatorName}}',
    cardDeclined: 'La carte a été refusée. {{declineReason}}',
    send: 'Recevoir par e-mail',
    sent: 'Reçu envoyé à {{email}}.',
    lastSent: 'Dernier envoi : {{dateTime}}',
    partiesTitle: 'Pour vos archives',
    addBillingDetails: 'Ajouter des coordonnées de facturation',
    editBillingDetails: 'Modifier les coordonnées de facturation',
    rideTitle: 'Votre trajet',
    notFoundTitle: 'Aucun reçu',
    notFoundMessage:
      'Rien n’a encore été facturé, ou le reçu appartient à un autre compte.',
  },
  list: {
    title: 'Historique',
    emptyTitle: 'Pas encore de trajet',
    emptyMessage: 'Vos trajets et leurs reçus apparaîtront ici.',
    billedOn: 'Facturé le {{date}}',
  },
  paymentSplit: {
    coupon: 'Code promo {{amount}}',
    wallet: 'Cagnotte {{amount}}',
    card: 'Carte {{amount}}',
    topUp: 'Ajouté à la cagnotte {{amount}}',
    waived: 'Offert {{amount}}',
  },
  statement: {
    send: 'Recevoir le relevé',
    sendLabel: 'Recevoir le relevé par e-mail, {{month}}',
    sent: 'Relevé pour {{month}} envoyé à {{email}}.',
  },
  photo: {
    start: 'Avant le trajet',
    end: 'Après le trajet',
    viewLabel: 'Voir la photo : {{label}}',
    loadLabel: 'Charger la photo : {{label}}',
  },
  missingReceipt: {
    preparing: {
      title: 'Reçu en préparation',
      message:
        'Le compteur est arrêté. Vous pouvez quitter cet écran : le reçu sera dans l’historique.',
    },
    awaiting_sync: {
      title: 'Envoi en attente',
      message:
        'Le compteur est arrêté. Votre reçu suivra dès que votre téléphone pourra nous joindre, et l’attente ne coûte rien.',
    },
    paid_by_organizer: {
      title: 'Rien à payer',
      message:
        'Ce trajet fait partie d’une location, payée par l’organisateur.',
    },
    ride_open: {
      title: 'Trajet en cours',
      message: 'Votre reçu sera ici à la fin du trajet.',
    },
    ride_failed: {
      title: 'Rien à payer',
      message: 'Ce trajet n’a pas démarré : rien ne vous a été facturé.',
    },
  },
  unsettledRide: {
    noCharge: 'Gratuit',
    subtotal: 'Avant codes promo et taxes',
    started: 'Début',
    ended: 'Fin',
  },
  help: {
    booking: 'Obtenir de l’aide pour cette location',
    ride: 'Obtenir de l’aide pour ce trajet',
    title: 'Quel est le problème ?',
    reason: {
      parkingFee: 'Frais hors zone',
      wrongTime: 'Durée incorrecte',
      endFailed: 'Impossible de terminer',
    },
    otherReason: 'Autre chose',
  },
};
