import type {Catalogue} from '../catalogue';

export const refusals: Catalogue['refusals'] = {
  no_connection: 'No tienes conexión. Compruébala y vuelve a intentarlo.',
  no_reply: 'No hemos podido conectar con Anyspoke. Vuelve a intentarlo.',
  not_sent:
    'No tienes conexión, así que no se ha enviado nada. Conéctate y vuelve a intentarlo.',
  outcome_unknown:
    'Aún no hay respuesta, así que puede que se haya completado. Puedes reintentarlo sin riesgo.',
  unexpected: 'Algo ha salido mal. Vuelve a intentarlo.',
  unauthenticated:
    'No hemos podido confirmar que eres tú. Vuelve a intentarlo.',
  invalid_input: 'Algún dato no es válido. Revísalo y vuelve a intentarlo.',
  rate_limited: 'Demasiados intentos. Vuelve a probar en {{delay}}.',
  server_busy:
    'Anyspoke tiene mucha demanda. Vuelve a intentarlo en un momento.',
  account_not_found: 'Esta cuenta ya no existe.',
  fleet_not_found: 'Esta flota no está disponible para ti.',
  fleet_unavailable:
    'Esta flota no estará disponible hasta que su operador corrija sus datos. Prueba con otra.',
  pricing_unavailable:
    'Este tipo de bici no estará disponible hasta que su operador corrija el precio. Prueba con otra bici.',
  agreement_outdated:
    'Hay un contrato más reciente. Actualiza la app para leerlo y firmarlo.',
  id_check_pending: 'Ya estamos revisando tu identidad.',
  id_already_verified: 'Tu identidad ya está verificada.',
  deletion_booking_open:
    'Tienes un alquiler próximo. Cancélalo en Viajes o espera a que termine.',
  deletion_balance_unpaid:
    'Tienes un importe pendiente. Págalo primero en Cartera.',
  deletion_payment_pending:
    'Hay un pago o un reembolso en curso. Vuelve a intentarlo cuando termine.',
  code_not_sent:
    'No hemos podido enviar el correo. Revisa la dirección y vuelve a intentarlo en 30 segundos.',
  code_incorrect_one: 'El código no es correcto. Queda {{count}} intento.',
  code_incorrect_other: 'El código no es correcto. Quedan {{count}} intentos.',
  code_expired: 'El código ha caducado. Pide uno nuevo.',
  code_used: 'El código ya se ha usado. Pide uno nuevo.',
  code_void: 'Demasiados intentos fallidos. Pide un código nuevo.',
  email_unchanged: 'Ese ya es tu correo.',
  email_in_use: 'Otra cuenta de Anyspoke usa esa dirección. Elige otra.',
  bike_needed_for_booking:
    'Las últimas bicis de este tipo están apartadas para un alquiler. Prueba con otro tipo u otra flota.',
  booking_bike_mismatch: 'Tu alquiler es de otra flota u otro tipo de bici.',
  booking_bikes_in_use: 'Todas las bicis de este alquiler están en uso.',
  booking_cancelled: 'Este alquiler se ha cancelado.',
  booking_capacity_exceeded_zero:
    'No quedan bicis de este tipo en ese horario. Prueba con otro horario u otro tipo.',
  booking_capacity_exceeded_one:
    'Solo queda {{count}} bici en ese horario. Alquila menos o prueba con otro horario.',
  booking_capacity_exceeded_other:
    'Solo quedan {{count}} bicis en ese horario. Alquila menos o prueba con otro horario.',
  booking_day_count_invalid:
    'Un alquiler de varios días dura de 2 a {{limit}} días.',
  booking_ended: 'Este alquiler ha terminado.',
  booking_in_past: 'Esa hora ya ha pasado. Elige una posterior.',
  booking_not_cancellable:
    'Este alquiler ya ha empezado. Solo se puede cancelar si nadie ha viajado y no hay bicis disponibles o alguna no se ha desbloqueado.',
  booking_not_found: 'Este alquiler no está disponible para ti.',
  booking_not_started: 'Tu alquiler aún no ha empezado.',
  booking_outside_hours: 'La flota está cerrada a esa hora. Elige otra.',
  booking_payment_pending:
    'Aún estamos confirmando el pago de este alquiler. Vuelve a intentarlo en un minuto.',
  booking_time_skipped:
    'Esa hora no existe esa noche por el cambio de hora. Elige otra.',
  booking_too_far_ahead:
    'Puedes alquilar con hasta {{limit}} días de antelación.',
  booking_total_changed:
    'El total ha cambiado, así que no se ha alquilado ni cobrado nada. Revísalo y confirma de nuevo.',
  booking_type_not_offered:
    'Esta flota no ofrece alquileres de ese tipo de bici.',
  invite_for_other_account: 'Esta invitación se envió a otro correo.',
  invite_limit_reached:
    'Todas las bicis de este alquiler están asignadas. Una es para quien organiza.',
  invite_not_found:
    'Esta invitación se ha retirado o el enlace está incompleto.',
  invitee_is_organizer:
    'Una bici ya es para ti. Invita al resto de participantes.',
  invitee_without_access: '{{email}} no tiene acceso a esta flota privada.',
  invitee_without_access_unnamed:
    'Esa persona no tiene acceso a esta flota privada.',
  no_show_limit_reached:
    'No usaste dos de tus alquileres en los últimos 30 días, así que este hay que pagarlo ya. Elige «Pagar ahora».',
  organizer_payment_failed:
    'No se ha podido cobrar en la tarjeta de quien organiza. {{declineReason}} Le hemos pedido que la cambie.',
  organizer_payment_failed_unexplained:
    'No se ha podido cobrar en la tarjeta de quien organiza. Le hemos pedido que la cambie.',
  pending_booking_limit_reached:
    'Aún estamos confirmando los pagos de tus últimos alquileres. Vuelve a intentarlo en unos minutos.',
  unpaid_booking_limit_reached:
    'Ya tienes {{limit}} alquileres sin pagar. Paga este ahora o cancela uno de los otros.',
  payment_method_required: 'Añade primero un método de pago.',
  balance_outstanding: 'Paga primero tu importe pendiente en Cartera.',
  card_declined: 'La tarjeta ha sido rechazada. {{declineReason}}',
  card_declined_unexplained: 'La tarjeta ha sido rechazada. Prueba con otra.',
  authentication_required:
    'Tu banco necesita que confirmes este pago. Vuelve a intentarlo.',
  processor_timeout:
    'El proveedor de pagos no ha respondido. Vuelve a intentarlo.',
  card_token_invalid:
    'No hemos podido guardar la tarjeta. Introdúcela de nuevo.',
  payment_method_not_found: 'Este método de pago ya no está guardado.',
  payment_method_limit_reached:
    'Puedes guardar hasta {{limit}} métodos de pago. Quita uno primero.',
  payment_method_needed_by_booking:
    'Tu alquiler necesita un método de pago. Añade otro primero o quita este cuando termine el alquiler.',
  coupon_not_found:
    'No reconocemos ese código. Revísalo y vuelve a intentarlo.',
  coupon_expired: 'Este código ha caducado.',
  coupon_already_saved: 'Ya has guardado este código.',
  coupon_already_used: 'Ya has usado este código.',
  coupon_limit_reached:
    'Puedes guardar hasta {{limit}} códigos. Usa uno primero.',
  receipt_not_found: 'No hemos encontrado este recibo.',
  statement_empty: 'No tienes recibos de ese mes.',
  agreement_required: 'Firma el contrato de alquiler para viajar.',
  id_required: 'Esta flota exige verificar la identidad.',
  fleet_closed: 'Esta flota está cerrada ahora mismo.',
  bike_unavailable: 'Bici no disponible.',
  bike_code_unknown:
    'Ninguna bici tiene este código. Revísalo y vuelve a intentarlo.',
  start_photo_required: 'Haz una foto de la bici antes de empezar.',
  ride_in_progress: 'Finaliza primero tu viaje actual.',
  ride_unsettled:
    'Uno de tus viajes aún no se ha facturado. Vuelve a intentarlo cuando llegue su recibo.',
  ride_not_found: 'No hemos encontrado este viaje.',
  ride_event_invalid:
    'No hemos podido verificar este paso. Tu viaje se factura según el registro del candado.',
  fault_waiver_unavailable: 'Ya es tarde para finalizar este viaje gratis.',
  outside_boundary:
    'Estás fuera del área de servicio. Vuelve a ella para finalizar el viaje.',
  no_parking_zone:
    'La bici está en una zona donde no se puede aparcar. Llévala a un lugar permitido para finalizar el viaje.',
  out_of_area_fee_unconfirmed:
    'Estás fuera de una zona de aparcamiento. Ve a una o acepta el recargo.',
  reservation_not_offered: 'Esta bici no se puede reservar.',
  reservation_exists: 'Cancela primero tu otra reserva.',
  reservation_not_found: 'Esta reserva ya ha terminado.',
  share_not_found: 'Ya no compartes tu ubicación con esta persona.',
  share_ride_not_underway:
    'Solo puedes compartir tu ubicación durante un viaje.',
  share_viewer_not_found:
    'Nadie usa Anyspoke con ese correo. Revísalo o pide a esa persona que se registre.',
  share_viewer_is_rider:
    'Ese es tu propio correo. Escribe el de la otra persona.',
  share_viewer_limit_reached:
    'Puedes compartir con hasta {{limit}} personas. Deja de compartir con una primero.',
  bluetooth_unauthorized:
    'Anyspoke necesita el Bluetooth para conectar con el candado sin cobertura. Permítelo en Ajustes.',
  bluetooth_powered_off:
    'El Bluetooth está desactivado. Actívalo y vuelve a intentarlo.',
  bluetooth_location_off:
    'Este teléfono necesita la ubicación para encontrar el candado. Actívala y vuelve a intentarlo.',
  bluetooth_lock_not_found:
    'No hemos encontrado el candado. Ponte junto a la bici y vuelve a intentarlo.',
  bluetooth_no_reply:
    'El candado no ha respondido. Quédate junto a la bici y vuelve a intentarlo.',
  lock_unreachable: 'No hemos podido conectar con el candado por la red.',
  lock_tokens_missing:
    'Este teléfono necesita conectarse una vez antes de usar el Bluetooth en este viaje.',
  lock_did_not_open:
    'El candado no se ha abierto. Mueve un poco la rueda y vuelve a intentarlo.',
  lock_did_not_close:
    'El candado no se ha cerrado. Comprueba que nada lo obstruye y vuelve a intentarlo.',
  lock_in_motion:
    'La bici se está moviendo, así que el candado sigue abierto y el viaje continúa. Detente y vuelve a intentarlo.',
  lock_closes_by_hand: 'Cierra el candado a mano hasta que haga clic.',
  lock_refused: 'El candado no ha aceptado la orden. Vuelve a intentarlo.',
  bike_not_found: 'Esta bici ya no está en la flota.',
  ticket_not_found: 'No hemos encontrado esta consulta.',
  ride_not_ended: 'Podrás valorar este viaje cuando finalice.',
  photo_too_large: 'La foto es demasiado grande para enviarla. Repítela.',
  photo_invalid: 'No hemos podido leer la foto. Repítela.',
  photo_not_found: 'No hemos recibido tu foto. Repítela.',
};
