import type {Catalogue} from '../catalogue';

export const wallet: Catalogue['wallet'] = {
  cardEntry: {
    loading: 'Cargando el formulario de la tarjeta',
    title: 'Añadir tarjeta',
    outcomeUnknown: 'Comprobando tu tarjeta',
    failed: 'Tarjeta no añadida',
    restart: 'Probar otra tarjeta',
  },
  platformPay: {
    sheetItem: 'Comprobación de la tarjeta, sin cargo',
    hint: '{{providerName}} muestra {{amount}} para comprobar tu tarjeta. No se te cobra nada.',
    pendingLabel: 'Añadiendo',
    failed:
      'No se ha podido completar con {{providerName}}. Vuelve a intentarlo o añade una tarjeta.',
  },
  title: 'Cartera',
  balance: {
    label: 'Saldo de la cartera',
    hint: 'Se usa antes que tu tarjeta, en todos los operadores.',
  },
  outstandingBalance: {
    label: 'Importe pendiente',
    pendingPayment:
      'Tu pago de {{amount}} con {{paymentMethod}} sigue en curso. Para no cobrarte dos veces, debe terminar antes de que uses otra tarjeta.',
    finishPayment: 'Completar este pago',
    instruction: 'Paga para volver a viajar.',
    methodDeclined:
      'Se ha rechazado el pago con {{paymentMethod}}. {{declineReason}} Paga para volver a viajar.',
    paymentDeclined:
      'Se ha rechazado el pago. {{declineReason}} Paga para volver a viajar.',
    creditHint: 'Primero se usa tu saldo.',
    methodLabel: 'Pagar con',
    pay: 'Pagar {{amount}}',
    changeCard: 'Usar otra tarjeta',
    addCard: 'Añadir tarjeta para pagar',
    paid: 'Pagado. Ya puedes viajar.',
  },
  activity: {
    title: 'Movimientos',
    ride: 'Viaje',
    unpaidRide: 'Viaje sin pagar',
    booking: 'Alquiler',
    refund: 'Reembolso',
    topUp: 'Añadido a la cartera',
    promoCredit: 'Saldo de regalo',
    goodwillCredit: 'Saldo de cortesía',
    couponUsed: 'Cupón usado',
    couponUsedDetail: '{{amount}} de descuento con {{code}}',
    couponReturned: 'Cupón devuelto',
    couponReturnedDetail: '{{code}} vuelve a estar en Promociones',
    noCard: 'Sin tarjeta',
    empty: {
      title: 'Aún no hay movimientos',
      message: 'Aquí verás cada cargo, reembolso y abono.',
    },
  },
  paymentMethods: {
    title: 'Métodos de pago',
    introduction:
      'Con tu método principal pagas los viajes y alquileres de todos los operadores.',
    add: 'Añadir método de pago',
    expires: 'Caduca en {{monthAndYear}}',
    expired: 'Caducó en {{monthAndYear}}',
    defaultWithExpiry: 'Principal · {{expiry}}',
    removeLabel: 'Quitar {{paymentMethod}}',
    processorNote:
      '{{processorName}} procesa los pagos. Anyspoke nunca ve tu número de tarjeta.',
    processorNoteWithoutName:
      'Nuestro proveedor de pagos procesa los cobros. Anyspoke nunca ve tu número de tarjeta.',
    empty: {
      title: 'Aún no hay método de pago',
      message: 'Añade uno para empezar a viajar.',
    },
    removal: {
      title: '¿Quitar esta tarjeta?',
      message: 'Puedes volver a añadirla cuando quieras.',
      lastMethodMessage: 'Necesitarás otra antes de tu próximo viaje.',
    },
    unfinishedRide: {
      title: 'Tu viaje necesita esta tarjeta',
      message:
        'Añade antes otro método de pago, o quita este cuando el viaje haya finalizado y se haya sincronizado.',
      confirm: 'Aceptar',
    },
    link: 'Métodos de pago',
  },
  addMethod: {
    title: 'Método de pago',
    introduction:
      'Ahora no se cobra nada. El método que añadas será el principal y valdrá para todos los operadores.',
    cardTitle: 'Tarjeta de crédito o débito',
    cardHint: 'Introdúcela en una página segura.',
    added: 'Método de pago añadido.',
  },
  authentication: {
    title: 'Control de seguridad',
    cancel: 'Cancelar pago',
    loadError: {
      title: 'La página de tu banco no se ha cargado',
      message: 'Comprueba tu conexión y vuelve a intentarlo.',
    },
  },
  promotions: {
    title: 'Promociones',
    codeLabel: 'Código del cupón',
    codePlaceholder: 'Tu código',
    codeHint:
      'Tu mejor cupón se aplica automáticamente al pagar. Algunos operadores permiten combinarlos.',
    saveLabel: 'Guardar código',
    saved: 'Se ha guardado {{code}}.',
    group: {
      saved: 'Guardados',
      used: 'Usados',
      expired: 'Caducados',
    },
    empty: {
      title: 'Aún no hay cupones',
      message: '¿Tienes un código? Introdúcelo arriba.',
    },
  },
  coupon: {
    discount: '−{{discount}}',
    singleOperator: 'Solo con {{operatorName}}',
    anyOperator: 'Cualquier operador',
    minimumSpend: 'Gasto mínimo de {{amount}}',
    validUntil: 'Válido hasta el {{date}}',
    used: 'Usado · Ver recibo',
    expired: 'Caducó el {{date}}',
  },
};
