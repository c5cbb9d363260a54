import type {Catalogue} from '../catalogue';

export const history: Catalogue['history'] = {
  receipt: {
    title: 'Recibo',
    operatedBy: 'Operado por {{operatorName}}',
    cardDeclined: 'La tarjeta ha sido rechazada. {{declineReason}}',
    send: 'Recibir por correo',
    sent: 'Recibo enviado a {{email}}.',
    lastSent: 'Último envío: {{dateTime}}',
    partiesTitle: 'Para tus registros',
    addBillingDetails: 'Añadir datos de facturación',
    editBillingDetails: 'Editar datos de facturación',
    rideTitle: 'Tu viaje',
    notFoundTitle: 'No hay ningún recibo',
    notFoundMessage:
      'Aún no se ha cobrado nada, o el recibo es de otra cuenta.',
  },
  list: {
    title: 'Historial',
    emptyTitle: 'Aún no tienes viajes',
    emptyMessage: 'Aquí aparecerán tus viajes y sus recibos.',
    billedOn: 'Facturado el {{date}}',
  },
  paymentSplit: {
    coupon: 'Cupón {{amount}}',
    wallet: 'Cartera {{amount}}',
    card: 'Tarjeta {{amount}}',
    topUp: 'Añadido a la cartera {{amount}}',
    waived: 'Sin cobrar {{amount}}',
  },
  statement: {
    send: 'Recibir extracto',
    sendLabel: 'Recibir extracto por correo, {{month}}',
    sent: 'Extracto de {{month}} enviado a {{email}}.',
  },
  photo: {
    start: 'Antes del viaje',
    end: 'Después del viaje',
    viewLabel: 'Ver foto: {{label}}',
    loadLabel: 'Cargar foto: {{label}}',
  },
  missingReceipt: {
    preparing: {
      title: 'Preparando tu recibo',
      message:
        'El contador se ha parado. Puedes salir de esta pantalla: el recibo estará en Historial.',
    },
    awaiting_sync: {
      title: 'Envío pendiente',
      message:
        'El contador se ha parado. El recibo llegará cuando tu teléfono se conecte con nosotros, y la espera no cuesta nada.',
    },
    paid_by_organizer: {
      title: 'Nada que pagar',
      message:
        'Este viaje forma parte de un alquiler y lo paga quien organiza.',
    },
    ride_open: {
      title: 'Viaje en curso',
      message: 'Tu recibo estará aquí cuando finalice el viaje.',
    },
    ride_failed: {
      title: 'Nada que pagar',
      message: 'Este viaje no llegó a iniciarse, así que no se te ha cobrado.',
    },
  },
  unsettledRide: {
    noCharge: 'Sin cargo',
    subtotal: 'Antes de cupones e impuestos',
    started: 'Inicio',
    ended: 'Fin',
  },
  help: {
    booking: 'Obtener ayuda con este alquiler',
    ride: 'Obtener ayuda con este viaje',
    title: '¿Qué ha pasado?',
    reason: {
      parkingFee: 'Recargo fuera de zona',
      wrongTime: 'Duración incorrecta',
      endFailed: 'No pude finalizar',
    },
    otherReason: 'Otra cosa',
  },
};
