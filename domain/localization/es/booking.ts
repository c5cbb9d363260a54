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
      'Una bici es para ti. Queda sitio para {{count}} persona más.',
    freeBikeCount_other:
      'Una bici es para ti. Queda sitio para {{count}} personas más.',
  },
};
