import type {Catalogue} from '../catalogue';

export const booking: Catalogue['booking'] = {
  allDay: '{{day}}, todo el día',
  length: {
    halfDay: 'Medio día',
    fullDay: 'Día completo',
    days_one: '{{count}} día',
    days_other: '{{count}} días',
  },
  deadline: {
    today: 'hoy a las {{time}}',
    todayMidnight: 'hoy a medianoche',
    tomorrow: 'mañana a las {{time}}',
    tomorrowMidnight: 'mañana a medianoche',
    weekdayMidnight: 'el {{weekday}} a medianoche',
    day: 'el {{dayTime}}',
    dayMidnight: 'el final del {{day}}',
  },
  pickup: {
    bike: 'Usa cualquier bici de {{fleetName}}',
    ebike: 'Usa cualquier bici eléctrica de {{fleetName}}',
    cargo: 'Usa cualquier bici de carga de {{fleetName}}',
  },
  conditions: {
    closed: 'La flota está cerrada durante el resto de este alquiler.',
    opens: 'Apertura de la flota: {{openingTime}}.',
    closes: 'Desbloquea antes del cierre de la flota ({{closingTime}}).',
    opensAndCloses:
      'Desbloquea entre la apertura ({{openingTime}}) y el cierre de la flota ({{closingTime}}).',
    full_day: {
      minutesLeft_one: 'Queda {{count}} minuto: termina hoy a medianoche.',
      minutesLeft_other: 'Quedan {{count}} minutos: termina hoy a medianoche.',
      hoursLeft_one: 'Queda {{count}} hora: termina hoy a medianoche.',
      hoursLeft_other: 'Quedan {{count}} horas: termina hoy a medianoche.',
    },
    multi_day: {
      minutesLeft_one:
        'Queda {{count}} minuto del primer día, que termina hoy a medianoche.',
      minutesLeft_other:
        'Quedan {{count}} minutos del primer día, que termina hoy a medianoche.',
      hoursLeft_one:
        'Queda {{count}} hora del primer día, que termina hoy a medianoche.',
      hoursLeft_other:
        'Quedan {{count}} horas del primer día, que termina hoy a medianoche.',
    },
    unlockDeadline:
      'Se puede desbloquear hasta {{deadline}}; si nadie lo hace, se cancela sin coste.',
    refundDeadline: 'Solo es reembolsable hasta {{deadline}}.',
    notRefundable:
      'No es reembolsable, salvo que no haya bicis disponibles o alguna no se desbloquee.',
    idRequired:
      'Cada participante necesita tener la identidad verificada para desbloquear.',
    idPending: 'No podrás desbloquear hasta que se verifique tu identidad.',
    idMissing: 'Necesitas verificar tu identidad para desbloquear.',
  },
  reminder: {
    startTitle: 'Tu alquiler empieza pronto',
    startBody: '{{fleetName}}: {{window}}',
    endTitle: 'Tu alquiler termina pronto',
    endBody:
      'Tienes hasta {{deadline}} para finalizar el viaje. Después se aplica la tarifa habitual.',
  },
  riders: {
    inviteeCount_one: '{{count}} persona por invitar',
    inviteeCount_other: '{{count}} personas por invitar',
    freeBikeCount_one:
      'Una bici es para ti. Queda sitio para {{count}} persona más.',
    freeBikeCount_other:
      'Una bici es para ti. Queda sitio para {{count}} personas más.',
    title: 'Participantes',
    add: 'Invitar',
    emailsLabel: 'Correos de participantes',
    emailsHint:
      'Escribe o pega una lista. Cada persona recibe una invitación y no necesita tarjeta.',
    emailsPlaceholder: 'nombre@example.com',
    sendInvites: 'Enviar invitaciones',
    inviteState: {
      sent: 'Sin respuesta',
      accepted: 'Ha aceptado',
      declined: 'Ha rechazado',
    },
    resend: 'Volver a invitar',
    resendLabel: 'Volver a invitar: {{email}}',
    inviteSent: 'Invitación enviada a {{email}}.',
    removeLabel: 'Quitar a {{email}}',
    removed: 'Has quitado a {{email}}.',
    removal: {
      title: '¿Quitar a esta persona?',
      message:
        '{{email}} no podrá desbloquear una bici. La bici sigue alquilada, así que puedes invitar a otra persona.',
      confirm: 'Quitar participante',
    },
  },
  action: {
    book: 'Alquilar una bici',
    change: 'Modificar alquiler',
    scan: 'Escanear',
    scanLabel: 'Escanear una bici',
  },
  state: {
    pending_payment: 'Confirmando el pago',
    confirmed: 'Confirmado',
    active: 'En curso',
    completed: 'Finalizado',
    cancelled: 'Cancelado',
    invited: 'Invitación recibida',
    declined: 'Invitación rechazada',
  },
  list: {
    title: 'Alquileres',
    upcoming: 'Próximos',
    past: 'Anteriores',
    emptyTitle: 'Aún no tienes alquileres',
    emptyMessage:
      'Alquila con antelación para ti o para un grupo y las bicis te estarán esperando.',
  },
  bikeBanner: {
    included: 'Incluido en tu alquiler hasta {{deadline}}',
    startsSoon:
      'Si inicias el viaje ahora, pagas la tarifa habitual hasta que empiece tu alquiler ({{time}}).',
    startsSoonUnpaid:
      'Tu alquiler empieza más tarde ({{time}}) y aún no está pagado. Si inicias el viaje ahora, lo pagas entero.',
    unlockCharge:
      'Al desbloquear pagas tu alquiler: {{amount}}, menos tus cupones y tu saldo.',
    inviteOffer:
      '{{organizerName}} ha alquilado una bici para ti. Acepta primero o pagarás tú este viaje.',
  },
  summary: {
    lengthInFleetTime: '{{length}}, en la hora local de la flota',
    bikes: 'Bicis',
    fleet: 'Flota',
    operator: 'Operador',
    organizer: 'Organiza',
  },
  payment: {
    title: 'Pago',
    atUnlockTitle: 'Pagas en el primer desbloqueo',
    atUnlockMessage:
      'El total será de {{amount}} como máximo, menos los cupones y el saldo que tengas entonces. Si nadie usa una bici, no pagas nada.',
    notCharged: 'No se ha cobrado nada por este alquiler.',
  },
  form: {
    noFleetsTitle: 'No hay flotas cerca',
    noFleetsMessage:
      'Elige la flota del lugar por donde te moverás y alquila una de sus bicis.',
    chooseFleet: 'Elegir una flota',
    unbookableFleet:
      'Esta flota no admite alquileres. Elige otra o desbloquea una bici desde el mapa.',
    bikeMissing: 'Elige una flota y un tipo de bici.',
    bikeTitle: 'Flota y bici',
    allFleets: 'Todas las flotas',
    privateFleetLabel: '{{fleetName}}, flota privada',
    periodTitle: 'Periodo',
    kind: {
      half_day: 'Medio día',
      full_day: 'Día completo',
      multi_day: 'Varios días',
    },
    halfDayPrice: '{{price}} por bici durante {{hourCount}} horas',
    fullDayPrice: '{{price}} por bici hasta medianoche',
    multiDayPrice:
      '{{firstDayPrice}} por bici y después {{extraDayPrice}} al día',
    previousMonth: 'Mes anterior',
    nextMonth: 'Mes siguiente',
    startTimeTitle: 'Hora de inicio',
    noStartTime: 'Ese día no hay horas de inicio. Elige otro día.',
    dayPart: {
      earlyMorning: 'Primera hora',
      morning: 'Por la mañana',
      afternoon: 'Mediodía y tarde',
      evening: 'Tarde y noche',
    },
    groupTitle: 'Participantes',
    includingYours: 'Incluida la tuya',
    remainingCount_one: 'Queda {{count}}',
    remainingCount_other: 'Quedan {{count}}',
    remainingAtLeast: 'Quedan {{minCount}}+',
    priceBeforeTax: '{{price}} + impuestos',
    review: 'Revisar alquiler',
    missingRiders: {
      title: '¿Quién usará las otras bicis?',
      message:
        'Solo puedes desbloquear una bici. Cada participante necesita su teléfono, su cuenta de Anyspoke y una invitación tuya.',
      confirm: 'Invitar más tarde',
    },
  },
  confirm: {
    title: 'Confirmar alquiler',
    bookAndPay: 'Alquilar y pagar {{amount}}',
    useAnotherCard: 'Usar otra tarjeta',
    quoteFailed: 'Aún no se puede alquilar',
    pickupHint:
      'Cuando empiece tu alquiler, el mapa mostrará dónde están las bicis.',
    cancellationTitle: 'Cancelación',
    cancellationTerms: {
      at_unlock:
        'Cancela gratis en cualquier momento antes del primer desbloqueo.',
      prepaid:
        'Cancela antes del inicio, o en los 10 minutos siguientes a confirmar, y te lo reembolsamos todo. Después, solo si no hay bicis disponibles o alguna no se desbloquea. Un alquiler con algún viaje ya no se puede cancelar.',
    },
    extraChargesTitle: 'Cargos extra',
    lateRate:
      'El alquiler dura hasta {{deadline}}; después se aplica esta tarifa: {{rate}}.',
    cappedLateRate:
      'El alquiler dura hasta {{deadline}}; después se aplica esta tarifa: {{rate}}, con un máximo de {{dailyCap}} al día.',
    outOfAreaFee:
      'Finalizar un viaje fuera de una zona de aparcamiento cuesta {{fee}}.',
    organizerPaysExtras:
      'También pagas estos cargos por las personas que invites.',
  },
  detail: {
    title: 'Alquiler',
    unavailableTitle: 'Este alquiler no está disponible',
    unavailableMessage:
      'No participas en él. Pide una invitación a quien lo organiza.',
    failedUnlockTitle: 'Una bici no se ha desbloqueado',
    failedUnlockMessage:
      'Nadie ha hecho un viaje, así que puedes cancelar con reembolso completo.',
    seeOnMap: 'Ver en el mapa',
    organizerPays: 'Quien organiza paga tu bici, así que no necesitas tarjeta.',
  },
  statusBanner: {
    cardDeclinedTitle: 'Tu tarjeta ha sido rechazada',
    declinedAtBooking: '{{declineReason}} No se ha cobrado nada.',
    declinedAtUnlock:
      '{{declineReason}} Elige otra tarjeta y vuelve a desbloquear.',
    changeCard: 'Cambiar tarjeta',
    overdue:
      'El alquiler ha terminado y aún hay una bici en uso. El tiempo extra se cobra a la tarifa habitual.',
    paymentPendingTitle: 'Te guardamos las bicis',
    paymentPendingMessage:
      'Estamos esperando al proveedor de pagos. No hace falta volver a alquilar.',
    notStarted: '«Desbloquear» aparecerá aquí cuando empiece el alquiler.',
    enableReminder: 'Recordármelo',
    active: 'Tienes hasta {{deadline}} para hacer los viajes que quieras.',
  },
  cancellation: {
    open: 'Cancelar alquiler',
    title: '¿Cancelar este alquiler?',
    started:
      'Ya ha empezado, así que solo puedes cancelar si no hay bicis disponibles.',
    fullRefund: 'Te devolvemos todo lo que has pagado.',
    noCharge: 'No se ha cobrado nada ni se cobrará.',
    confirm: 'Sí, cancelar',
    keep: 'Mantener alquiler',
    toPaymentMethod: 'A {{paymentMethod}}',
    toWallet: 'A tu cartera',
    toPromotions: 'A tus promociones',
  },
  invite: {
    title: 'Invitación',
    accept: 'Aceptar',
    acceptInvite: 'Aceptar invitación',
    accepting: 'Aceptando…',
    accepted: 'Invitación aceptada.',
    decline: 'Rechazar',
    declineInvite: 'Rechazar invitación',
    declined: 'Invitación rechazada.',
    declinePrompt: {
      title: '¿Rechazar esta invitación?',
      message:
        'Avisaremos a quien organiza, que podrá dar tu bici a otra persona.',
      confirm: 'Sí, rechazar',
      keep: 'Mantener invitación',
    },
    otherAccount: {
      title: 'Esta invitación es para otra cuenta',
      message:
        'Has iniciado sesión como {{email}}. Inicia sesión con la dirección que recibió la invitación.',
      switch: 'Usar otra cuenta',
    },
    failure: {
      cancelled: 'Esta salida se ha cancelado',
      ended: 'Esta salida ha terminado',
      full: 'Este grupo está completo',
      notFound: 'No encontramos esta invitación',
      other: 'No hemos podido abrir esta invitación',
    },
  },
  payMode: {
    prepaid: {
      title: 'Pagar ahora',
      description: 'Tus cupones y tu saldo se aplican hoy.',
    },
    at_unlock: {
      title: 'Pagar al desbloquear',
      description:
        'Se cobra en tu tarjeta guardada al desbloquear la primera bici.',
    },
  },
};
