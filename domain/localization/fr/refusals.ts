import type {Catalogue} from '../catalogue';

export const refusals: Catalogue['refusals'] = {
  no_connection: 'Vous êtes hors ligne. Vérifiez votre connexion et réessayez.',
  no_reply: 'Impossible de joindre Anyspoke. Réessayez.',
  not_sent:
    'Vous êtes hors ligne : rien n’a été envoyé. Réessayez une fois en ligne.',
  outcome_unknown:
    'Pas encore de réponse : votre demande a peut-être abouti. Vous pouvez réessayer sans risque.',
  unexpected: 'Une erreur est survenue. Réessayez.',
  unauthenticated:
    'Nous n’avons pas pu confirmer que c’est bien vous. Réessayez.',
  invalid_input:
    'Une information saisie n’est pas valide. Vérifiez-la et réessayez.',
  rate_limited: 'Trop de tentatives. Réessayez dans {{delay}}.',
  server_busy: 'Anyspoke est très sollicité. Réessayez dans un instant.',
  account_not_found: 'Ce compte n’existe plus.',
  fleet_not_found: 'Vous n’avez pas accès à cette flotte.',
  fleet_unavailable:
    'Cette flotte est indisponible tant que son opérateur n’a pas corrigé ses informations. Essayez-en une autre.',
  pricing_unavailable:
    'Ce type de vélo est indisponible tant que son opérateur n’a pas corrigé son prix. Essayez un autre vélo.',
  agreement_outdated:
    'Il existe un contrat plus récent. Mettez l’appli à jour pour le lire et le signer.',
  id_check_pending: 'Nous vérifions déjà votre identité.',
  id_already_verified: 'Votre identité est déjà vérifiée.',
  deletion_booking_open:
    'Vous avez une location à venir. Annulez-la dans Trajets ou attendez qu’elle se termine.',
  deletion_balance_unpaid:
    'Vous avez un impayé. Réglez-le d’abord dans Cagnotte.',
  deletion_payment_pending:
    'Un paiement ou un remboursement est encore en cours. Réessayez une fois qu’il sera terminé.',
  code_not_sent:
    'Nous n’avons pas pu envoyer l’e-mail. Vérifiez l’adresse et réessayez dans 30 secondes.',
  code_incorrect_one: 'Ce code est incorrect. Il reste {{count}} essai.',
  code_incorrect_other: 'Ce code est incorrect. Il reste {{count}} essais.',
  code_expired: 'Ce code a expiré. Demandez-en un nouveau.',
  code_used: 'Ce code a déjà été utilisé. Demandez-en un nouveau.',
  code_void: 'Trop d’essais incorrects. Demandez un nouveau code.',
  email_unchanged: 'C’est déjà votre adresse e-mail.',
  email_in_use:
    'Un autre compte Anyspoke utilise cette adresse. Choisissez-en une autre.',
  bike_needed_for_booking:
    'Les derniers vélos de ce type sont retenus pour une location. Essayez un autre type ou une autre flotte.',
  booking_bike_mismatch:
    'Votre location concerne une autre flotte ou un autre type de vélo.',
  booking_bikes_in_use:
    'Tous les vélos de cette location sont en cours d’utilisation.',
  booking_cancelled: 'Cette location a été annulée.',
  booking_capacity_exceeded_zero:
    'Il ne reste aucun vélo de ce type sur ce créneau. Essayez un autre créneau ou un autre type.',
  booking_capacity_exceeded_one:
    'Il ne reste que {{count}} vélo sur ce créneau. Louez-en moins ou essayez un autre créneau.',
  booking_capacity_exceeded_other:
    'Il ne reste que {{count}} vélos sur ce créneau. Louez-en moins ou essayez un autre créneau.',
  booking_day_count_invalid:
    'Une location de plusieurs jours dure de 2 à {{limit}} jours.',
  booking_ended: 'Cette location est terminée.',
  booking_in_past: 'Ce créneau est passé. Choisissez-en un plus tard.',
  booking_not_cancellable:
    'Cette location a commencé. Elle n’est annulable que si personne n’a roulé et qu’aucun vélo n’est disponible ou qu’un déverrouillage a échoué.',
  booking_not_found: 'Vous n’avez pas accès à cette location.',
  booking_not_started: 'Votre location n’a pas encore commencé.',
  booking_outside_hours:
    'La flotte est fermée à ce moment-là. Choisissez un autre créneau.',
  booking_payment_pending:
    'Le paiement de cette location est en cours de confirmation. Réessayez dans une minute.',
  booking_time_skipped:
    'Cette heure n’existe pas cette nuit-là, à cause du changement d’heure. Choisissez-en une autre.',
  booking_too_far_ahead:
    'Vous pouvez louer jusqu’à {{limit}} jours à l’avance.',
  booking_total_changed:
    'Le total a changé : rien n’a été loué ni débité. Vérifiez-le et confirmez à nouveau.',
  booking_type_not_offered:
    'Cette flotte ne propose pas de location pour ce type de vélo.',
  invite_for_other_account:
    'Cette invitation a été envoyée à une autre adresse e-mail.',
  invite_limit_reached:
    'Tous les vélos de cette location sont attribués. L’un d’eux revient à l’organisateur.',
  invite_not_found: 'Cette invitation a été retirée, ou le lien est incomplet.',
  invitee_is_organizer:
    'Un vélo est déjà pour vous. Invitez les autres participants.',
  invitee_without_access: '{{email}} n’a pas accès à cette flotte privée.',
  invitee_without_access_unnamed:
    'Cette personne n’a pas accès à cette flotte privée.',
  no_show_limit_reached:
    'Deux de vos locations n’ont pas été utilisées ces 30 derniers jours : celle-ci doit être payée tout de suite. Choisissez « Payer maintenant ».',
  organizer_payment_failed:
    'La carte de l’organisateur n’a pas pu être débitée. {{declineReason}} Nous lui avons demandé d’en changer.',
  organizer_payment_failed_unexplained:
    'La carte de l’organisateur n’a pas pu être débitée. Nous lui avons demandé d’en changer.',
  pending_booking_limit_reached:
    'Les paiements de vos dernières locations sont en cours de confirmation. Réessayez dans quelques minutes.',
  unpaid_booking_limit_reached:
    'Vous avez déjà {{limit}} locations non payées. Payez celle-ci maintenant ou annulez l’une des autres.',
  payment_method_required: 'Ajoutez d’abord un moyen de paiement.',
  balance_outstanding: 'Réglez d’abord votre impayé dans Cagnotte.',
  card_declined: 'La carte a été refusée. {{declineReason}}',
  card_declined_unexplained: 'La carte a été refusée. Essayez-en une autre.',
  authentication_required:
    'Votre banque vous demande de confirmer ce paiement. Réessayez.',
  processor_timeout: 'Le prestataire de paiement n’a pas répondu. Réessayez.',
  card_token_invalid:
    'Nous n’avons pas pu enregistrer cette carte. Saisissez-la à nouveau.',
  payment_method_not_found: 'Ce moyen de paiement n’est plus enregistré.',
  payment_method_limit_reached:
    'Vous pouvez enregistrer jusqu’à {{limit}} moyens de paiement. Retirez-en un d’abord.',
  payment_method_needed_by_booking:
    'Votre location nécessite un moyen de paiement. Ajoutez-en un autre, ou retirez celui-ci après la location.',
  coupon_not_found: 'Ce code est inconnu. Vérifiez-le et réessayez.',
  coupon_expired: 'Ce code a expiré.',
  coupon_already_saved: 'Vous avez déjà enregistré ce code.',
  coupon_already_used: 'Vous avez déjà utilisé ce code.',
  coupon_limit_reached:
    'Vous pouvez garder jusqu’à {{limit}} codes. Utilisez-en un d’abord.',
  receipt_not_found: 'Ce reçu est introuvable.',
  statement_empty: 'Vous n’avez aucun reçu pour ce mois.',
  agreement_required: 'Signez le contrat de location pour rouler.',
  id_required: 'Cette flotte exige une identité vérifiée.',
  fleet_closed: 'Cette flotte est fermée pour le moment.',
  bike_unavailable: 'Vélo indisponible.',
  bike_code_unknown: 'Aucun vélo ne porte ce code. Vérifiez-le et réessayez.',
  start_photo_required: 'Prenez le vélo en photo avant de partir.',
  ride_in_progress: 'Terminez d’abord votre trajet en cours.',
  ride_unsettled:
    'Un de vos trajets n’a pas encore été facturé. Réessayez quand son reçu sera arrivé.',
  ride_not_found: 'Ce trajet est introuvable.',
  ride_event_invalid:
    'Nous n’avons pas pu vérifier cette étape. Votre trajet est facturé d’après le journal du cadenas.',
  fault_waiver_unavailable:
    'Il est trop tard pour terminer ce trajet gratuitement.',
  outside_boundary:
    'Vous êtes hors de la zone de service. Revenez-y pour terminer votre trajet.',
  no_parking_zone:
    'Le stationnement est interdit ici. Déplacez le vélo vers un endroit autorisé pour terminer votre trajet.',
  out_of_area_fee_unconfirmed:
    'Vous êtes hors d’une zone de stationnement. Rejoignez-en une ou acceptez les frais.',
  reservation_not_offered: 'Ce vélo ne peut pas être réservé.',
  reservation_exists: 'Annulez d’abord votre autre réservation.',
  reservation_not_found: 'Cette réservation est déjà terminée.',
  share_not_found: 'Vous ne partagez plus votre position avec cette personne.',
  share_ride_not_underway:
    'Vous ne pouvez partager votre position que pendant un trajet.',
  share_viewer_not_found:
    'Personne n’utilise Anyspoke avec cette adresse. Vérifiez-la, ou demandez à la personne de s’inscrire.',
  share_viewer_is_rider:
    'C’est votre propre adresse. Saisissez celle de l’autre personne.',
  share_viewer_limit_reached:
    'Vous pouvez partager avec {{limit}} personnes au plus. Arrêtez d’abord un partage.',
  bluetooth_unauthorized:
    'Anyspoke a besoin du Bluetooth pour joindre le cadenas sans réseau. Autorisez-le dans les réglages.',
  bluetooth_powered_off: 'Le Bluetooth est désactivé. Activez-le et réessayez.',
  bluetooth_location_off:
    'Ce téléphone a besoin de la localisation pour trouver le cadenas. Activez-la et réessayez.',
  bluetooth_lock_not_found:
    'Cadenas introuvable. Placez-vous à côté du vélo et réessayez.',
  bluetooth_no_reply:
    'Le cadenas n’a pas répondu. Restez à côté du vélo et réessayez.',
  lock_unreachable: 'Impossible de joindre le cadenas par le réseau.',
  lock_tokens_missing:
    'Ce téléphone doit se connecter une fois à Internet avant d’utiliser le Bluetooth pour ce trajet.',
  lock_did_not_open:
    'Le cadenas ne s’est pas ouvert. Bougez un peu la roue et réessayez.',
  lock_did_not_close:
    'Le cadenas ne s’est pas fermé. Vérifiez que rien ne le bloque et réessayez.',
  lock_in_motion:
    'Le vélo roule : le cadenas reste ouvert et votre trajet continue. Arrêtez-vous, puis réessayez.',
  lock_closes_by_hand: 'Fermez le cadenas à la main jusqu’au clic.',
  lock_refused: 'Le cadenas a refusé la commande. Réessayez.',
  bike_not_found: 'Ce vélo ne fait plus partie de la flotte.',
  ticket_not_found: 'Cette demande est introuvable.',
  ride_not_ended: 'Vous pourrez noter ce trajet une fois terminé.',
  photo_too_large:
    'Cette photo est trop lourde pour être envoyée. Reprenez-la.',
  photo_invalid: 'Cette photo est illisible. Reprenez-la.',
  photo_not_found: 'Votre photo ne nous est pas parvenue. Reprenez-la.',
};
