import type {Catalogue} from '../catalogue';

export const ride: Catalogue['ride'] = {
  endReason: {
    locked: 'Bici bloqueada. El contador se ha parado.',
    cancelled:
      'El candado ya se había abierto, así que el viaje cuenta hasta que se cerró.',
    stuck_lock:
      'El contador se ha parado. Avisaremos al operador del fallo del candado.',
    idle: 'Hemos parado el contador porque la bici llevaba 30 minutos sin moverse. Si puedes, cierra el candado a mano.',
    inactivity_timeout:
      'Hemos parado el contador tras 24 horas sin pausar ni finalizar el viaje.',
    pause_timeout: 'Tu viaje ha finalizado porque llevaba 24 horas en pausa.',
    operator: 'El operador ha finalizado tu viaje. El contador se ha parado.',
  },
  ongoingNotification: {
    riding: 'En marcha · {{bike}}',
    paused: 'Viaje en pausa · {{bike}}',
    checkingLock: 'Comprobando el candado · {{bike}}',
    body: '{{minutes}} min · coste a las {{time}}: {{cost}} · {{rate}}',
  },
  start: {
    findAnotherBike: 'Buscar otra bici',
    bikeUnavailable: 'Bici no disponible.',
    progressTitle: 'Iniciando el viaje',
    progressMessage: 'Ponte junto a la bici.',
    photoLabel: 'Bici antes del viaje',
    photoHint: 'Saca la bici entera para que no te atribuyan daños anteriores.',
    paymentMethod: 'Método de pago',
    paymentHint:
      'Se cobra tras el viaje. Antes se aplican los cupones y el saldo.',
    blockerAction: {
      openRide: 'Ver viaje',
      showIdStatus: 'Estado',
      addPaymentMethod: 'Añadir',
    },
  },
  unlocking: {
    pendingTitle: 'Desbloqueando la bici',
    cancellingTitle: 'Cancelando el viaje',
    failureTitle: 'Aún sin desbloquear',
    message:
      'Ponte junto a la bici. No pagas nada hasta que se abra el candado.',
    bookedMessage:
      'Ponte junto a la bici. Este viaje forma parte de tu alquiler.',
    meterWarning:
      'Si el candado ya se ha abierto, el contador sigue hasta que se cierre, aunque canceles.',
    cancelRide: 'Cancelar viaje',
  },
  failedUnlock: {
    title: 'La bici no se ha desbloqueado',
    cancelledTitle: 'Viaje cancelado',
    message: 'No te hemos cobrado nada. Ya puedes usar otra bici.',
    bookedMessage: 'Tu alquiler sigue en pie. Ya puedes desbloquear otra bici.',
    lockOpen: {
      title: 'Al final se ha abierto el candado',
      message: 'Ciérralo si sigues junto a la bici. Hemos avisado al operador.',
      meterRunningMessage:
        'El contador sigue hasta que se cierre el candado. Ciérralo a mano o por Bluetooth.',
    },
    scanAnotherBike: 'Escanear otra bici',
    reportProblem: 'Notificar un problema',
  },
  lock: {
    checking: 'Comprobando el candado',
    offlineTitle: 'No tienes conexión',
    noReplyTitle: 'Anyspoke no responde',
    delayTitle: 'Está tardando más de lo normal',
    bluetoothOffer:
      'Ponte junto a la bici y usa el Bluetooth. Funciona sin cobertura.',
    bluetoothDenied: {
      title: 'Acceso a Bluetooth desactivado',
      message:
        'Anyspoke solo usa el Bluetooth para conectar con el candado si hay poca cobertura. Permítelo o sigue intentándolo por la red.',
    },
    closeByHand: {
      title: 'Candado de cierre manual',
      confirm: 'Ya lo he cerrado',
    },
    viaBluetooth: {
      unlock: 'Desbloquear por Bluetooth',
      pause: 'Pausar por Bluetooth',
      resume: 'Reanudar por Bluetooth',
      end: 'Bloquear por Bluetooth',
      cancel: 'Cancelar por Bluetooth',
    },
    progress: {
      unlock: 'Desbloqueando…',
      pause: 'Pausando…',
      resume: 'Reanudando…',
      end: 'Bloqueando…',
      cancel: 'Cancelando…',
    },
  },
  stuckLock: {
    report: 'No se cierra',
    endAnyway: 'Finalizar igualmente',
    meterStops: {
      title: '¿Finalizar con el candado abierto?',
      message:
        'Lo intentaremos una vez más. Si sigue abierto, pararemos el contador y pediremos al operador que recoja la bici. Déjala en un lugar seguro.',
      confirm: 'Finalizar y notificar',
    },
    meterRuns: {
      title: 'El contador sigue en marcha',
      message:
        'Ya hemos confiado en tu palabra dos veces en 30 días, así que el contador sigue hasta que el candado se cierre o confirme un fallo. Lo intentaremos de nuevo, y soporte puede corregir el importe.',
      confirm: 'Abrir una consulta',
    },
    paused: {
      title: '¿Finalizar sin respuesta del candado?',
      message:
        'La bici se bloqueó al pausar el viaje. Probaremos el candado una vez más y finalizaremos el viaje para que puedas iniciar otro.',
      confirm: 'Finalizar y notificar',
    },
  },
  end: {
    title: 'Finalizar viaje',
    keepRiding: 'Seguir el viaje',
    pauseRide: 'Pausar viaje',
    locating: {
      title: 'Localizando la bici',
      message: 'Solo serán unos segundos.',
    },
    unknownPosition: {
      title: '¿Estás junto a la bici?',
      message:
        'No sabemos dónde se bloqueó. Si estás a su lado, usaremos tu ubicación.',
      atBike: 'Estoy junto a la bici',
      notAtBike: 'Estoy en otro sitio',
    },
    forbidden: {
      title: 'No puedes finalizar aquí',
      pausedMessage: {
        outside_boundary:
          'La bici está en pausa fuera del área de servicio. Reanuda el viaje y llévala de vuelta.',
        no_parking_zone:
          'La bici está en pausa donde no se puede aparcar. Reanuda el viaje y llévala a un lugar permitido.',
      },
    },
    outOfArea: {
      title: 'No estás en una zona de aparcamiento',
      pausedTitle: 'La bici no está en una zona de aparcamiento',
      uncertainTitle: 'Puede que no estés en una zona de aparcamiento',
      fee: 'Finalizar aquí añade un recargo fuera de zona de {{fee}}.',
      feePlusTax:
        'Finalizar aquí añade un recargo fuera de zona de {{fee}} más impuestos.',
      uncertainFee:
        'Finalizar aquí puede añadir un recargo fuera de zona de {{fee}}.',
      uncertainFeePlusTax:
        'Finalizar aquí puede añadir un recargo fuera de zona de {{fee}} más impuestos.',
      organizerPays: 'Este recargo lo paga quien organiza el alquiler.',
      acceptFee: 'Aceptar recargo de {{fee}}',
      feeAccepted: 'Has aceptado el recargo fuera de zona de {{fee}}.',
      noFee:
        'No estás en una zona de aparcamiento. Esta flota no cobra recargo por ello.',
    },
    photo: {
      label: 'Bici aparcada',
      hint: 'Saca la bici entera, de pie y sin estorbar el paso.',
      skip: 'Finalizar sin foto',
    },
    confirm: 'Bloquear y finalizar',
    locking: {
      pendingTitle: 'Bloqueando la bici',
      failureTitle: 'Aún sin finalizar',
      message: 'Quédate junto a la bici hasta que el candado lo confirme.',
    },
  },
  fault: {
    offer: {
      title: 'A esta bici le pasa algo',
      subtitle: 'Finaliza aquí sin pagar nada',
    },
    limitReached: {
      title: 'Hoy no te quedan devoluciones gratis',
      subtitle: 'Si esta bici también falla, dínoslo en tu valoración.',
    },
    message:
      'Bloquea la bici aquí ahora y no pagarás nada. Avisaremos a {{operator}}.',
    categoryHeading: '¿Qué falla?',
    confirm: 'Bloquear y finalizar gratis',
    expired: {
      title: 'Tu viaje no ha finalizado',
      message:
        'Ya es tarde para finalizar este viaje gratis. Se aplica el precio habitual.',
    },
  },
  active: {
    pause: 'Pausar',
    resume: 'Reanudar',
    end: 'Finalizar',
    dismissAttempt: 'Ahora no',
    locationRationale: 'Permite la ubicación para ver dónde aparcar.',
    idlePauseTitle: 'En pausa tras 30 minutos sin moverse',
    pauseTimeout: 'Este viaje finalizará el {{endTime}} si no lo reanudas.',
  },
  meter: {
    riding: 'En marcha',
    paused: 'En pausa',
    batteryLabel: 'Batería {{battery}}',
    priceRise: 'Sube a {{cost}} en {{minuteCount}} min',
    priceRiseUnderMinute: 'Sube a {{cost}} en menos de un minuto',
    rateIncludingTax: '{{rate}} · impuestos incluidos',
    rateBeforeTax: '{{rate}} · impuestos aparte',
    bookedUntil: 'Alquilada hasta {{deadline}}; después, {{rate}}',
    lockUnconfirmed: 'El contador corre si se ha abierto el candado',
    freePause: 'La pausa es gratis',
    dailyCapApplied: 'Tope diario aplicado',
    rideTime: 'Duración',
    beforeFees: 'Cargos aparte',
    beforeFeesAndTax: 'Cargos e impuestos aparte',
  },
  card: {
    unlocking: 'Desbloqueo pendiente',
    active: 'Viaje en curso',
    paused: 'Viaje en pausa',
    finished: 'Último viaje',
    lockOpen: 'Tu bici está desbloqueada',
    eventRejected: 'Acción no registrada',
    eventQueued: 'Envío pendiente',
    hint: 'Abre tu viaje',
  },
  ended: {
    title: 'Viaje finalizado',
    viewReceipt: 'Ver recibo',
  },
  noRide: {
    title: 'Tu viaje',
    message: 'No hay ningún viaje en curso',
  },
  map: {
    title: 'Dónde aparcar',
    expand: 'Ampliar mapa',
    recenter: 'Centrar mapa',
    nearestParkingLabel: 'Aparcamiento más cercano, {{name}}',
    nearestSpotLabel: 'Lugar permitido más cercano',
    zoneMessage: {
      no_parking: 'Puedes pasar, pero no finalizar aquí.',
      no_riding: 'Bájate y lleva la bici a pie.',
      slow: 'Ve despacio por aquí.',
    },
  },
  parking: {
    notLoaded: {
      title: 'Zonas cercanas sin cargar',
      subtitle:
        'Busca una zona de aparcamiento señalizada. Allí no hay recargo.',
    },
    unknownLocation: {
      title: 'Ubicación desconocida',
      subtitle:
        'Puedes finalizar igualmente. Deja la bici en una zona de aparcamiento.',
      freeFloatingSubtitle:
        'Puedes finalizar igualmente. Aparca donde quieras dentro del área de servicio.',
    },
    forbiddenTitle: {
      outside_boundary: 'Fuera del área de servicio',
      no_parking_zone: 'Prohibido aparcar aquí',
    },
    inParkingArea: 'En zona de aparcamiento',
    feeExempt: {
      title: 'Puedes aparcar aquí',
      subtitle: 'Finalizar aquí no tiene recargo.',
    },
    freeFloating: {
      title: 'Aparca donde quieras dentro del área',
      subtitle: 'Deja la bici de pie y sin estorbar el paso.',
    },
    nearest: 'Aparcamiento a {{distance}}',
    noneNearby: 'No hay aparcamiento cerca',
    feeHint: 'Si hay recargo, lo verás antes de finalizar.',
    otherOwner:
      'Esta zona es de {{otherName}}. La de {{ownName}} está a {{distance}}.',
    otherOwnerNoneNearby:
      'Esta zona es de {{otherName}}. {{ownName}} no tiene ninguna cerca.',
    moveBike: 'Mueve la bici para finalizar el viaje.',
    nearestSpot: 'Lugar permitido más cercano: {{offset}}',
    nearestNamedSpot: 'Lugar permitido más cercano: {{name}}, {{offset}}',
    offset: {
      north: 'a {{distance}} al norte',
      northEast: 'a {{distance}} al noreste',
      east: 'a {{distance}} al este',
      southEast: 'a {{distance}} al sureste',
      south: 'a {{distance}} al sur',
      southWest: 'a {{distance}} al suroeste',
      west: 'a {{distance}} al oeste',
      northWest: 'a {{distance}} al noroeste',
    },
  },
  share: {
    title: 'Compartir ubicación',
    subtitle: 'Deja que alguien siga este viaje',
    viewerCount_one: 'Compartida con {{count}} persona',
    viewerCount_other: 'Compartida con {{count}} personas',
    description:
      'Otra persona con cuenta de Anyspoke puede seguirte en directo en un mapa. Dejarás de compartir al finalizar el viaje.',
    locationRationale: 'Permite la ubicación o no verán dónde estás.',
    emailLabel: 'Su correo',
    emailPlaceholder: 'nombre@example.com',
    start: 'Compartir',
    viewersHeading: 'Compartida con',
    noViewers: 'Aún sin compartir',
    stop: 'Detener',
    stopLabel: 'Dejar de compartir con {{email}}',
  },
  sharedRide: {
    title: 'Ubicación en directo',
    waiting: {
      title: 'Esperando a {{riderName}}',
      message: 'El mapa aparecerá en cuanto su teléfono envíe la ubicación.',
    },
    updated: 'Actualizada {{age}}',
    stale: 'Quizá desactualizada',
    markerLabel: 'Ubicación de {{riderName}}',
    centerLabel: 'Centrar en {{riderName}}',
    ended: {
      title: 'Ya no se comparte',
      message: 'El viaje ha finalizado o la persona ha dejado de compartirlo.',
    },
  },
  reminder: {
    running: {
      title: '¿Sigues en ruta?',
      body: 'Tu viaje lleva una hora en curso. Si has terminado, finalízalo en la app.',
    },
    paused: {
      title: 'Tu viaje sigue en pausa',
      body: 'La bici lleva una hora esperándote. Reanuda el viaje o finalízalo si has terminado.',
    },
  },
  help: {
    title: 'Ayuda con el viaje',
    openLabel: 'Obtener ayuda con este viaje',
    writeToSupport: 'Escribir a soporte',
    callOperator: 'Llamar al operador',
    noPhoneNumber: '{{operator}} no indica ningún teléfono.',
    callFailed:
      'No se ha iniciado la llamada. Puedes marcar el {{phoneNumber}} en cualquier teléfono.',
    topic: {
      cannot_end: 'No puedo finalizar',
      bike_problem: 'Problema con la bici',
      crash: 'Accidente',
      phone_battery: 'Poca batería en el teléfono',
    },
    action: {
      end: 'Finalizar viaje',
      endForFree: 'Finalizar gratis',
      pause: 'Pausar',
      call: 'Llamar al {{phoneNumber}}',
    },
    noSignal: {
      title: 'Sin cobertura',
      text: 'Ponte junto a la bici, finaliza el viaje y elige «Bloquear por Bluetooth». El contador se para al cerrarse el candado.',
    },
    forbiddenLocation: {
      title: 'Aquí no está permitido',
      text: 'No se puede finalizar fuera del área de servicio ni donde esté prohibido aparcar o circular. «Finalizar viaje» muestra el lugar permitido más cercano. Puedes pausar gratis en cualquier sitio.',
    },
    unreachableLock: {
      title: 'El candado no responde',
      text: 'En pausa no pagas nada. Si no consigues finalizar, elige «Finalizar igualmente».',
      noAllowanceText:
        'En pausa no pagas nada. El viaje finaliza automáticamente tras 24 horas de pausa.',
    },
    stuckLock: {
      title: 'El candado sigue abierto',
      text: 'Para la bici y comprueba que nada obstruya el candado. Si sigues sin poder finalizar, elige «No se cierra». Pararemos el contador y avisaremos al operador.',
      noAllowanceText:
        'Si no consigues finalizar, elige «No se cierra». Ya hemos confiado en tu palabra dos veces en 30 días, así que el contador sigue hasta que el candado se cierre o confirme un fallo. Soporte puede corregir el importe.',
    },
    faultWaiver: {
      title: 'Devuélvela gratis',
      text: 'Finaliza el viaje ahora, justo donde estás, y no pagarás nada. Avisaremos a {{operator}}.',
    },
    waiverDeadline: {
      title: 'Quedan {{remainingTime}}',
      text: 'La devolución gratis solo se ofrece al principio del viaje. Después se aplica el precio habitual.',
    },
    unsafeBike: {
      title: 'No uses una bici insegura',
      text: 'Para en un lugar seguro. La pausa bloquea la bici y detiene el contador mientras la revisas.',
    },
    reportFault: {
      title: 'Finaliza el viaje y avísanos',
      text: 'Se aplica el precio habitual y, si hay recargo, lo verás antes. Indica el problema al valorar el viaje. Llegará a {{operator}} en cuanto tengas cobertura.',
    },
    refund: {
      title: '¿Has pagado por una bici averiada?',
      text: 'Pide un reembolso con «Obtener ayuda» en el recibo.',
    },
    injury: {
      title: '¿Hay alguien herido?',
      text: 'Apártate del tráfico si puedes y llama al {{phoneNumber}}. No necesitas datos móviles.',
    },
    unattendedBikeTitle: 'La bici puede esperar',
    afterCrash: {
      title: 'Cuando nadie corra peligro',
      text: 'Haz fotos, anota los nombres de las personas implicadas y avisa a {{operator}}. No uses una bici dañada.',
    },
    lowBattery: {
      title: 'Finaliza mientras puedas',
      text: 'El viaje continúa aunque se apague el teléfono, así que es mejor aparcar y finalizarlo ahora.',
    },
    emptyBatteryTitle: 'Si se apaga el teléfono',
    otherPhone: {
      title: 'Usa otro teléfono',
      text: 'Inicia sesión en Anyspoke con tu correo en cualquier teléfono. Verás tu viaje y podrás finalizarlo.',
    },
    timeout: {
      booked:
        'El periodo alquilado no tiene coste extra. Después, paramos el contador si el candado indica que la bici lleva 30 minutos sin moverse.',
      paused:
        'La bici está bloqueada y el contador, parado. El viaje finaliza automáticamente tras 24 horas de pausa.',
      active:
        'Deja la bici aparcada. Paramos el contador cuando el candado indica que lleva 30 minutos sin moverse. Esos minutos se cobran.',
    },
    positionTitle: 'Tu ubicación',
  },
  sync: {
    queuedTitle: 'Envío pendiente',
    queuedMessage:
      'Guardado en este teléfono: {{events}}. La espera no cambia lo que pagas.',
    syncNow: 'Enviar ahora',
    eventName: {
      unlock: 'desbloqueo',
      pause: 'pausa',
      resume: 'reanudación',
      end: 'fin del viaje',
      cancel: 'cancelación',
      report_fault: 'aviso de problema',
      report_lock_status: 'estado del candado',
    },
    rejectedTitle: {
      unlock: 'Desbloqueo no registrado',
      pause: 'Pausa no registrada',
      resume: 'Reanudación no registrada',
      end: 'Fin del viaje no registrado',
      cancel: 'Cancelación no registrada',
      report_fault: 'Aviso no registrado',
      report_lock_status: 'Estado del candado no registrado',
    },
  },
};
