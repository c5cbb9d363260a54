import type {Catalogue} from '../catalogue';

export const map: Catalogue['map'] = {
  marker: {
    ownBike: 'Tu bici',
    slowZone: 'Despacio',
    cluster_one: '{{bikeCount}} bicis, {{count}} disponible',
    cluster_other: '{{bikeCount}} bicis, {{count}} disponibles',
    stale: 'Puede no estar al día',
    lowBattery: 'Batería baja',
  },
  distance: 'a {{distance}}',
  availability: {
    available: 'Disponible',
    reserved: 'Reservada',
    in_use: 'En uso',
    maintenance: 'En reparación',
    closed: 'Flota cerrada',
  },
  fleet: {
    privateName: '{{name}} (privada)',
    closed: 'Cerrado · abre el {{weekdayTime}}',
    closingSoon: 'Cierra a las {{time}}; inicia antes el viaje.',
  },
  filter: {
    allFleets: 'Todas las flotas',
    otherCities: 'Otras ciudades',
    bikeType: 'Tipo de bici',
    allTypes: 'Todas las bicis',
    shortLabel: {
      all: 'Todas',
      ebike: 'Eléc.',
      bike: 'Bici',
      cargo: 'Carga',
    },
  },
  button: {
    nearbyBikes: 'Más baratas cerca',
    locate: 'Mostrar mi ubicación',
  },
  feed: {
    offline: 'Sin conexión: la disponibilidad puede variar',
    error: 'Sin actualizar: la disponibilidad puede variar',
  },
  location: {
    denied: 'Activa la ubicación para ver bicis cerca.',
    enable: 'Activar',
    unknown: 'Aún no encontramos tu ubicación.',
  },
  hint: {
    loading: 'Buscando bicis…',
    noBikes: 'Aquí no hay bicis. Mueve el mapa.',
    fleetOutOfView: 'Esta flota no está aquí',
    showFleet: 'Mostrar',
    noFleets: 'Aquí no hay flotas',
    showNearestFleet: 'Ver la más cercana',
    chooseFleet: 'Elegir una flota',
  },
  area: {
    parking: 'Zona de aparcamiento de {{fleet}}',
    speedLimit: 'Zona lenta, {{speed}}',
    rule: {
      no_parking: 'Prohibido aparcar',
      no_riding: 'Prohibido circular',
      slow: 'Zona lenta',
    },
    description: {
      no_parking: 'Los viajes de {{fleet}} no pueden finalizar aquí.',
      no_riding: 'No circules con bicis de {{fleet}} ni las dejes aquí.',
      slow: 'Circula despacio aquí con las bicis de {{fleet}}.',
    },
  },
  cluster: {
    title_one: '{{count}} bici aquí',
    title_other: '{{count}} bicis aquí',
    subtitle: 'Comprueba el código de la bici',
  },
  bikeRow: {
    idRequired: 'Requiere identificación',
    coupons: 'Con {{codes}}',
    battery: 'Batería: {{battery}}',
    lowBattery: 'Batería baja: {{battery}}',
  },
  sheet: {
    title: 'Bici',
    unavailable: {
      title: 'Bici no disponible.',
      message: 'Elige otra en el mapa.',
    },
  },
  condition: {
    fault: '{{category}}: problema notificado {{age}}',
    pedalOnly: 'Sin motor',
    battery: 'Batería {{charge}}',
    batteryUnknown: 'Sin datos de batería',
    lockBattery: 'Batería del candado {{charge}}',
    lockState: {
      locked: 'Bloqueada',
      unlocked: 'Desbloqueada',
      unknown: 'Estado del candado desconocido',
    },
  },
  parking: {
    atArea: 'Aparcada en {{name}}',
    nearArea: 'Aparcada a {{distance}} de {{name}}',
    anywhere: 'Aparca donde quieras dentro del área',
    outOfAreaFee:
      'Déjala gratis en los aparcamientos de esta flota, o por {{fee}} en el resto del área de servicio.',
  },
  rate: {
    unlockFee: 'Desbloqueo',
    perMinute: 'Por minuto',
    dailyCap: 'Tope diario',
    noUnlockFee: 'Gratis',
    noDailyCap: 'Sin tope',
    terms: {
      freeUnlock: 'Desbloqueo gratis',
      unlockFee: 'Desbloqueo {{fee}}',
      dailyCap: 'Tope diario {{cap}}',
    },
    tax: {
      none: 'Operador: {{operator}}',
      included: 'Incluye {{taxRate}} de {{taxLabel}} · {{operator}}',
      added: '{{operator}} añade un {{taxRate}} de {{taxLabel}}',
    },
  },
  booking: {
    included: 'Incluido',
    terms: 'Hasta {{deadline}}; después, {{rate}}',
    lateRate: 'Tiempo extra: {{rate}}',
    skip: 'Viajar sin usar el alquiler',
    apply: 'Usar tu alquiler',
  },
  offer: {
    reservationDuration: 'Reserva gratis durante {{minutes}} min.',
    reservationDeadline: 'Resérvala hasta las {{time}} sin coste.',
    faultWaiverMinutes:
      'Si devuelves una bici averiada en los primeros {{minutes}} min, no pagas nada, hasta {{limit}} veces al día.',
    faultWaiverSeconds:
      'Si devuelves una bici averiada en los primeros {{seconds}} s, no pagas nada, hasta {{limit}} veces al día.',
  },
  action: {
    reserve: 'Reservar',
    book: 'Alquilar',
    addPaymentMethod: 'Añadir método de pago',
    takePhotoFirst: 'Foto primero',
    start: 'Iniciar viaje',
    unlock: 'Desbloquear',
  },
  blocker: {
    reserved: 'Esta bici está reservada.',
    maintenance: 'Esta bici está en reparación.',
    idPending: 'Aún estamos verificando tu identidad.',
    offline: 'Necesitas conexión para iniciar un viaje.',
  },
  confirmation: {
    distance: 'Esta bici está a {{distance}}',
    notAtBike: 'Aún no estás junto a la bici',
    positionUnknown: '{{bike}}: ¿estás a su lado?',
    warning:
      'Al desbloquearla, empiezas a pagar y cualquiera puede llevársela.',
    bookedWarning: 'Al desbloquearla, cualquiera puede llevársela.',
    startAnyway: 'Iniciar de todos modos',
    confirmPosition: 'Sí, estoy a su lado',
    cancel: 'Aún no',
  },
  reservation: {
    active: 'Reservada para ti',
    activeWithDistance: 'Reservada · a {{distance}}',
    remainingTime: 'Tiempo restante: {{time}}',
    showBikeHint: 'Muestra la bici en el mapa',
    start: 'Iniciar',
    startLabel: 'Iniciar viaje con la bici reservada',
    unlockLabel: 'Desbloquear la bici reservada',
    cancel: 'Cancelar',
    cancelLabel: 'Cancelar reserva',
    cancelled: 'Reserva cancelada.',
    rateLimited:
      'Puedes reservar {{limit}} veces por hora. Vuelve a intentarlo en {{delay}}.',
    expired: {
      title: 'Reserva caducada',
      message: '{{bike}} ya no está reservada para ti.',
    },
    revoked: {
      title: 'Reserva finalizada',
      message: '{{bike}} ya no está disponible.',
    },
    reminder: {
      title_one: 'Tu reserva termina en {{count}} minuto',
      title_other: 'Tu reserva termina en {{count}} minutos',
      body: '{{bike}} quedará entonces libre para cualquiera.',
    },
  },
  nearby: {
    title: 'Bicis cercanas',
    sortOrder: {
      cheapest: 'Más baratas',
      nearest: 'Más cercanas',
    },
    pricesWithCoupons:
      'Precios por {{minutes}} minutos, con impuestos y tus cupones.',
    pricesWithoutCoupons:
      'Precios por {{minutes}} minutos, con impuestos y sin cupones.',
    mapCenterOrigin: 'Distancias desde el centro del mapa.',
    filter: 'Solo: {{filter}}',
    clearFilter: 'Ver todas',
    empty: {
      title: 'No hay bicis cerca',
      message: 'Ahora no hay ninguna disponible a menos de {{distance}}.',
    },
  },
  fleetList: {
    title: 'Elige una flota',
    searchLabel: 'Nombre de la flota',
    searchPlaceholder: 'Buscar',
    atPosition: 'En tu zona',
    empty: {
      title: 'Aún no hay flotas',
      message: 'Las flotas aparecen aquí en cuanto un operador abre una.',
    },
    noMatch: {
      title: 'Ninguna flota se llama así',
      message: 'Prueba con el nombre que lleva la bici.',
    },
    clearSearch: 'Ver todas las flotas',
  },
  scanner: {
    title: 'Escanear una bici',
    instruction: 'Apunta al QR de la bici',
    turnTorchOn: 'Encender la linterna',
    turnTorchOff: 'Apagar la linterna',
    cameraDenied: 'Permite usar la cámara para escanear, o escribe el código.',
    cameraUnavailable:
      'La cámara no está disponible. Escribe el código de la bici.',
    codeLabel: 'Código de la bici',
    codeHint: 'Está debajo del código QR',
    submit: 'Buscar',
    invalidCode: 'Ese código QR no es de una bici.',
    ambiguousCode: {
      title: '¿Qué bici es?',
      subtitle: 'Varias flotas usan este código',
    },
  },
  bikeLink: {
    title: 'Bici {{code}}',
    ambiguousCode: 'Varias flotas usan este código. ¿Qué bici es?',
    failed: 'No podemos mostrar esta bici',
  },
};
