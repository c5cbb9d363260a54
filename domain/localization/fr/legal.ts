import type {Catalogue} from '../catalogue';

export const legal: Catalogue['legal'] = {
  agreement: {
    title: 'Conditions et contrat de location',
    introduction:
      'Anyspoke vous permet de louer des vélos auprès d’opérateurs indépendants avec un seul compte. Les présentes conditions vous lient à Anyspoke. Chaque location est conclue entre vous et l’opérateur indiqué sur le vélo, aux mêmes conditions.',
    account: {
      heading: '1. Votre compte',
      body: 'Vous devez avoir au moins 18 ans et être en état de rouler en sécurité. Tenez vos informations à jour et gardez vos codes de connexion pour vous. Personne d’autre que vous ne peut utiliser un vélo que vous déverrouillez, et vous ne pouvez avoir qu’un trajet en cours à la fois.\nCertaines flottes sont privées, et certaines vous demandent de faire vérifier votre identité ou de photographier le vélo avant et après un trajet.',
    },
    costs: {
      heading: '2. Le prix d’un trajet',
      body: 'Vous payez les prix affichés avant le départ : des frais de déverrouillage, plus le tarif de l’opérateur pour chaque minute ou tranche entamée entre l’ouverture et la fermeture du cadenas. Si l’opérateur applique un plafond journalier, vous ne payez pas plus par période de 24 heures. L’appli indique si la taxe de l’opérateur est incluse ou s’y ajoute.\nLe temps de pause est gratuit et le vélo vous reste réservé. Un trajet resté en pause pendant 24 heures prend fin après un avertissement. Si le cadenas ne s’ouvre pas, vous ne payez rien.',
    },
    returning: {
      heading: '3. Le retour du vélo',
      body: 'Terminez votre trajet dans une zone de stationnement indiquée sur la carte. Ailleurs dans la zone de service, l’opérateur peut facturer des frais hors zone, en plus de l’éventuel plafond journalier. Vous voyez ces frais et les confirmez au préalable. Un trajet ne peut pas se terminer hors de la zone de service, ni là où le stationnement ou la circulation sont interdits.\nSi le cadenas ne se ferme pas, signalez-le depuis l’écran du trajet. Le compteur s’arrête si le cadenas confirme la panne et, deux fois en 30 jours, sur votre seule déclaration. Sinon, il tourne jusqu’à la fermeture du cadenas.',
    },
    bookings: {
      heading: '4. Les locations à l’avance',
      body: 'Une location couvre tous les trajets effectués pendant son créneau. Vous payez, au choix, à la commande ou au premier déverrouillage. Une location payable au déverrouillage que personne n’utilise dans les 24 heures suivant son début est annulée sans frais.\nAnnulez avant le début du créneau, ou dans les 10 minutes suivant la commande si aucun trajet n’a commencé, pour un remboursement intégral sur le moyen de paiement utilisé. Le remboursement reste intégral ensuite si aucun trajet n’a commencé et qu’aucun vélo n’est disponible ou qu’un déverrouillage a échoué.\nLe temps écoulé après le créneau est facturé au tarif habituel, dans la limite de l’éventuel plafond journalier. Si vous organisez une sortie en groupe, vous payez les vélos, les dépassements et les frais hors zone de tous. Chaque participant doit avoir son propre compte.',
    },
    paying: {
      heading: '5. Le paiement',
      body: 'Les codes promo éligibles s’appliquent d’abord, puis le solde de votre cagnotte. Vous nous autorisez à débiter le reste sur votre moyen de paiement enregistré, pour le compte de l’opérateur. Un montant inférieur au débit minimum par carte est offert quatre fois en 30 jours. Au-delà, nous débitons le minimum et versons la différence dans votre cagnotte. Chaque débit donne lieu à un reçu détaillé.\nSi un paiement est refusé, la somme reste due et vous ne pouvez pas commencer d’autre trajet avant de l’avoir réglée. Les codes promo et le crédit de la cagnotte ne sont ni cessibles ni échangeables contre de l’argent. Si un débit vous semble erroné, ouvrez son reçu et demandez de l’aide.',
    },
    care: {
      heading: '6. La conduite et le soin du vélo',
      body: 'Vérifiez les freins, les pneus et l’éclairage avant de partir, et signalez un vélo défectueux au lieu de l’utiliser. Respectez le code de la route, portez un casque là où la loi l’impose et ne roulez jamais sous l’emprise de l’alcool ou de drogues. Ne transportez de passagers ou de charges que sur un vélo conçu pour cela.\nLe vélo est sous votre garde jusqu’à la fin du trajet. Prévenez-nous dès que possible en cas d’accident, de vol ou de dommage. L’opérateur peut vous réclamer les amendes, ainsi que les pertes ou dommages que vous causez volontairement ou par négligence, mais pas l’usure normale. Ces sommes ne sont jamais débitées automatiquement.',
    },
    liability: {
      heading: '7. Risques et responsabilité',
      body: 'Le vélo comporte un risque de blessure, et la location n’inclut aucune assurance d’Anyspoke. Les opérateurs sont responsables de l’entretien de leurs vélos. Nous ne pouvons pas garantir qu’un vélo soit toujours disponible. Rien ici ne limite vos droits de consommateur, ni une responsabilité que la loi interdit de limiter.',
    },
    changes: {
      heading: '8. Modifications et clôture du compte',
      body: 'Lorsque ces conditions changent, nous vous demandons de signer à nouveau avant votre prochain trajet. Vous pouvez supprimer votre compte dans Profil dès qu’aucun trajet, aucune location ni aucun paiement n’est en cours. Nous pouvons clôturer un compte en cas de manquement grave ou répété à ces conditions.',
    },
  },
  privacy: {
    title: 'Confidentialité',
    introduction:
      'Anyspoke collecte ce qu’il lui faut pour vous louer un vélo et facturer le bon montant. Nous ne vendons pas vos données, et l’appli ne contient aucun traceur publicitaire ou de mesure d’audience.',
    account: {
      heading: 'Votre compte',
      body: 'Nous conservons votre adresse e-mail, votre nom, vos réglages de langue et de région, votre numéro de téléphone et vos coordonnées de facturation si vous les indiquez, ainsi que votre signature de chaque version du contrat. Nous gardons aussi vos trajets, vos locations, les adresses e-mail que vous invitez ou avec lesquelles vous partagez un trajet, vos reçus, votre cagnotte, vos codes promo, notifications, avis, signalements et échanges avec l’assistance.\nPour prévenir les abus, nous comptons brièvement les demandes de connexion provenant de votre adresse IP.',
    },
    location: {
      heading: 'Votre position',
      body: 'L’appli utilise votre position pour afficher les vélos proches et vérifier où un trajet se termine. Nous conservons le départ et l’arrivée de chaque trajet, mais pas votre itinéraire. Les autres ne voient pas votre vélo sur la carte pendant votre trajet.\nSi vous partagez un trajet, la personne choisie voit votre nom et votre dernière position jusqu’à l’arrêt du partage ou la fin du trajet.',
    },
    photos: {
      heading: 'Vos photos',
      body: 'Les photos d’un vélo attestent de son état et de son stationnement. Les photos de votre pièce d’identité et votre selfie ne sont vus que par la personne qui les vérifie. Ils ne peuvent pas être ouverts dans l’appli, et nous les supprimons après la vérification. Seul le résultat est conservé, avec le motif d’un éventuel refus.',
    },
    payments: {
      heading: 'Vos paiements',
      body: 'Vous saisissez votre carte sur la page de notre prestataire de paiement, ou utilisez Apple Pay ou Google Pay. Nous ne voyons jamais votre numéro de carte complet. Nous conservons une référence au moyen de paiement et de quoi le reconnaître, comme ses quatre derniers chiffres.',
    },
    recipients: {
      heading: 'Qui d’autre voit vos données',
      body: 'L’opérateur d’un vélo voit ce qu’il lui faut pour gérer votre location, y compris vos photos du vélo, vos avis et vos signalements. Les signalements lui sont envoyés par e-mail sans votre nom ni vos coordonnées.\nLes personnes que vous invitez à une location voient votre nom. Si vous rejoignez une location, son organisateur voit votre adresse e-mail et reçoit les reçus de vos trajets dans ce cadre, sans vos photos ni votre lieu de stationnement.\nGoogle héberge notre service et fournit la carte. Notre prestataire de paiement traite les paiements, et notre prestataire de messagerie achemine les e-mails.',
    },
    choices: {
      heading: 'Vos choix',
      body: 'Dans Profil, vous pouvez corriger vos informations, choisir vos notifications, demander une copie de vos données à l’assistance ou supprimer votre compte. L’accès à la position, à l’appareil photo et au Bluetooth se désactive dans les réglages de votre téléphone.\nNous conservons vos données jusqu’à la suppression de votre compte. Ensuite, nous ne gardons que les pièces comptables, sans votre nom ni vos coordonnées. Notre prestataire de paiement conserve ses propres archives, et nous ne pouvons pas rappeler les e-mails déjà envoyés.',
    },
  },
  deletion: {
    title: 'Supprimer votre compte Anyspoke',
    introduction:
      'Dans l’appli Anyspoke, ouvrez Profil et choisissez « Supprimer le compte ». Si vous n’avez plus l’appli, installez-la sur n’importe quel téléphone et connectez-vous avec votre adresse e-mail. La suppression est immédiate et irréversible.',
    removed: {
      heading: 'Ce que nous supprimons',
      body: 'Votre nom, votre adresse e-mail, votre numéro de téléphone, vos coordonnées de facturation et vos signatures, votre vérification d’identité, les photos que nous conservons pour vous, ainsi que le départ et l’arrivée de vos trajets.\nVos moyens de paiement, codes promo, notifications, invitations, avis, signalements, échanges avec l’assistance, positions partagées et accès aux flottes privées. Un vélo réservé est libéré, vous quittez les sorties en groupe que vous avez rejointes, et le crédit restant de votre cagnotte est perdu.',
    },
    kept: {
      heading: 'Ce que nous conservons',
      body: 'Les reçus, paiements, remboursements, mouvements de la cagnotte et les trajets et locations correspondants, car les opérateurs en ont besoin pour leurs obligations fiscales et comptables. Ils gardent la marque et les quatre derniers chiffres de la carte utilisée, mais pas votre nom ni vos coordonnées.\nNotre prestataire de paiement conserve sa propre trace de vos cartes et paiements. Nous ne pouvons pas rappeler les e-mails déjà envoyés, comme une invitation ou un signalement avec sa photo.',
    },
    requirements: {
      heading: 'Avant la suppression',
      body: 'Terminez votre trajet, annulez les locations à venir que vous organisez et réglez tout impayé. Les paiements et remboursements en cours doivent d’abord aboutir.',
    },
  },
};
