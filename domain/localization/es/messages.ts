import type {Catalogue} from '../catalogue';

export const messages: Catalogue['messages'] = {
  emailCode: {
    subject: '{{code}} es tu código de Anyspoke',
    heading: 'Tu código es {{code}}',
    signIn:
      'Introdúcelo en la app de Anyspoke para iniciar sesión. Solo sirve una vez y caduca en {{minutes}} minutos.',
    emailChange:
      'Introdúcelo en la app de Anyspoke para confirmar tu nuevo correo. Solo sirve una vez y caduca en {{minutes}} minutos.',
    warning:
      'Nunca te pediremos que compartas este código. Si no lo has solicitado, puedes ignorar este correo.',
  },
  greeting: 'Hola, {{name}}:',
  labeledValue: '{{label}}: {{value}}',
  emailChanged: {
    subject: 'Se ha cambiado tu correo de Anyspoke',
    heading: 'Se ha cambiado tu correo',
    body: 'Tu cuenta de Anyspoke usa ahora {{email}}. Los códigos de acceso y los recibos llegarán a esa dirección.',
    warning:
      'Si no has sido tú, abre la app en un teléfono donde sigas con la sesión iniciada, restablece la dirección en Perfil y avísanos en Soporte.',
  },
  idReview: {
    verified: {
      title: 'Tu identidad está verificada',
      body: 'Ya puedes usar todas las flotas que piden identificación.',
    },
    rejected: {
      title: 'No hemos podido verificar tu identidad',
      body: 'Consulta el motivo y vuelve a intentarlo con otras fotos.',
    },
    link: 'Abrir la app',
  },
  ride: {
    link: 'Abrir el viaje',
    ended: {
      title: 'Tu viaje ha finalizado',
    },
    lateUnlock: {
      title: 'Tu bici está desbloqueada',
      body: 'Al final, el candado de la bici {{bikeCode}} se ha abierto. El contador sigue en marcha hasta que se cierre.',
    },
    pauseWarning: {
      title: 'Tu viaje en pausa finaliza pronto',
      body: 'La bici {{bikeCode}} sigue en pausa. Reanuda o finaliza tu viaje antes de las {{endTime}} o lo finalizaremos por ti. El tiempo en pausa es gratis.',
    },
    inactivityWarning: {
      title: '¿Sigues en ruta?',
      body: 'El contador de la bici {{bikeCode}} sigue en marcha. Si has terminado, abre Anyspoke y finaliza tu viaje.',
    },
    idlePause: {
      title: 'Hemos pausado tu viaje',
      body: 'La bici {{bikeCode}} llevaba 30 minutos parada, así que la hemos bloqueado. El tiempo en pausa es gratis. Reanuda o finaliza tu viaje o lo finalizaremos en 24 horas.',
    },
  },
  rideReceipt: {
    title: 'Tu recibo está listo',
    body: '{{fleetName}}, bici {{bikeCode}}: {{total}}.',
    inviteeBody:
      '{{name}} ha pagado los cargos extra de tu viaje en la bici {{bikeCode}} de {{fleetName}}.',
    organizerTitle: 'Cargo extra en tu alquiler',
    organizerBody:
      'El viaje de {{name}} en la bici {{bikeCode}} de {{fleetName}} ha costado {{total}} más.',
  },
  locationShare: {
    title: '{{riderName}} está compartiendo un viaje contigo',
    body: 'Sigue su ubicación hasta que finalice el viaje.',
    link: 'Abrir el mapa en directo',
  },
  booking: {
    window: 'Cuándo',
    fleet: 'Flota',
    bikes: 'Bicis',
    pickup: '{{instruction}}. El mapa de la app muestra dónde están las bicis.',
    link: 'Abrir el alquiler',
    confirmed: {
      title: 'Tu alquiler está confirmado',
      prepaid:
        'Ya está pagado. Puedes cancelarlo hasta {{deadline}} con reembolso completo.',
      payAtUnlock:
        'Pagas con el primer desbloqueo. Hay tiempo hasta {{deadline}} para desbloquear una bici; si nadie lo hace, se cancela sin coste.',
    },
    cancelled: {
      title: 'Tu alquiler se ha cancelado',
      noShow:
        'Nadie ha desbloqueado una bici a tiempo, así que las bicis han quedado libres. No pagas nada.',
      refunded:
        'Te devolvemos todo por el mismo medio con el que pagaste. En la tarjeta, el reembolso puede tardar unos días en aparecer.',
      unpaid: 'No pagas nada.',
    },
    declined: {
      title: 'Se ha rechazado el pago de tu alquiler',
      prepaid:
        '{{declineReason}} Las bicis no se han alquilado y no se ha cobrado nada.',
      payAtUnlock:
        '{{declineReason}} Tu grupo no puede desbloquear hasta que esté pagado. Elige otra tarjeta en Cartera o desbloquea tú la primera bici.',
    },
  },
  invite: {
    title: 'Te han invitado a una salida en grupo',
    body: '{{organizerName}} ha alquilado una bici para ti en Anyspoke y se encarga del pago.',
    signIn: 'Inicia sesión en la app con {{email}} para unirte.',
    link: 'Abrir la invitación',
    cancelled: {
      title: 'Tu salida en grupo se ha cancelado',
      noShow:
        'Nadie ha desbloqueado una bici a tiempo, así que el alquiler ({{window}}) se ha cancelado.',
      byOrganizer:
        '{{organizerName}} ha cancelado el alquiler de tu bici ({{window}}).',
    },
    accepted: {
      title: 'Invitación aceptada',
      body: '{{email}} ha aceptado tu invitación ({{window}}).',
    },
    declined: {
      title: 'Invitación rechazada',
      body: '{{email}} ha rechazado tu invitación ({{window}}).',
    },
  },
  declineReason: {
    noPaymentMethod: 'No hay ningún método de pago guardado.',
    invalidRequest: 'No se ha podido procesar el pago.',
  },
  paymentDeclined: {
    title: 'Se ha rechazado tu pago',
    body: 'No hemos podido cobrar {{amount}} por un viaje con {{fleetName}}. {{declineReason}}',
    instruction:
      'Antes de tu próximo viaje, paga el importe pendiente en Cartera con esta tarjeta o con otra.',
    link: 'Abrir la cartera',
  },
  refund: {
    title: 'Reembolso de {{fleetName}}',
    debtTitle: '{{fleetName}} ha anulado un importe pendiente',
    debt: 'Tu importe pendiente se reduce en {{amount}}.',
    card: 'Un reembolso de {{amount}} va de camino a {{paymentMethod}}. Tu banco puede tardar unos días en mostrarlo.',
    wallet: 'Hemos devuelto {{amount}} a tu cartera.',
    failed: {
      title: 'Tu reembolso ha ido a tu cartera',
      body: '{{paymentMethod}} no ha podido recibir tu reembolso de {{amount}} de {{fleetName}}, así que lo hemos añadido a tu cartera.',
    },
    link: 'Ver el recibo',
  },
  credit: {
    title: 'Hemos añadido {{amount}} a tu cartera',
    forDebt: 'Este saldo se aplica primero a tu importe pendiente.',
    forNextTrip: 'Este saldo se aplicará a tu próximo viaje o alquiler.',
  },
  receipt: {
    subject: 'Tu recibo de {{operatorName}}, {{date}}',
    heading: 'Tu recibo',
    fleet: '{{fleetName}}, un servicio de {{operatorName}}',
    status: 'Estado: {{status}}',
    rideHeading: 'Tu viaje',
    startPhotoFilename: 'viaje-inicio.jpg',
    endPhotoFilename: 'viaje-fin.jpg',
    link: 'Abrir en Anyspoke',
  },
  statement: {
    title: 'Tu extracto de {{month}}',
    receiptCount_one:
      'Tienes {{count}} recibo de este mes. Figura con su vendedor en el archivo CSV adjunto.',
    receiptCount_other:
      'Tienes {{count}} recibos de este mes. Cada uno figura con su vendedor en el archivo CSV adjunto.',
    explanation:
      'Los importes incluyen todos los reembolsos hasta hoy. El neto y los impuestos suman lo que has pagado.',
    billed: 'Facturado',
    refunded: 'Reembolsado',
    waived: 'Sin cobrar o anulado',
    unpaid: 'Pendiente de pago',
    paid: 'Pagado',
    net: 'Neto',
    tax: 'Impuestos',
  },
  statementColumn: {
    number: 'Número de recibo',
    issueDate: 'Fecha de emisión',
    description: 'Descripción',
    fleet: 'Flota',
    start: 'Inicio',
    end: 'Fin',
    timezone: 'Zona horaria',
    status: 'Estado',
    currency: 'Moneda',
    taxLabel: 'Impuesto',
    taxRate: 'Tipo impositivo (%)',
    billedNet: 'Neto facturado',
    billedTax: 'Impuestos facturados',
    billed: 'Facturado',
    refunded: 'Reembolsado',
    waived: 'Sin cobrar o anulado',
    unpaid: 'Pendiente de pago',
    paid: 'Pagado',
    paidNet: 'Neto pagado',
    paidTax: 'Impuestos pagados',
    card: 'Tarjeta',
    seller: 'Vendedor',
    sellerAddress: 'Dirección del vendedor',
    sellerTaxId: 'NIF del vendedor',
    buyer: 'Facturado a',
    buyerAddress: 'Dirección de facturación',
    buyerTaxId: 'NIF de facturación',
  },
  support: {
    reply: {
      title: 'Soporte ha respondido',
      subject: 'Soporte ha respondido: {{subject}}',
      link: 'Responder en la app',
    },
    reportResolved: {
      title: 'Tu aviso está resuelto',
      body: 'El problema de la bici {{bikeCode}} se ha solucionado.',
    },
    stuckLock: {
      subject: 'El candado no cierra',
      body: 'El candado de la bici {{bikeCode}} no se cerró cuando finalicé mi viaje.',
    },
    report: {
      failedUnlock: 'El candado no se abrió.',
      faultyBike: 'Esta bici tenía un problema al inicio de mi viaje.',
      feedbackNote: 'Escrito tras un viaje valorado con {{stars}} de 5.',
      feedbackIssues:
        'Notificado tras un viaje valorado con {{stars}} de 5: {{issues}}.',
    },
  },
};
