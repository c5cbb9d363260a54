import type {Catalogue} from '../catalogue';

export const support: Catalogue['support'] = {
  feedback: {
    starCount_one: '{{count}} estrella',
    starCount_other: '{{count}} estrellas',
    title: '¿Qué tal el viaje?',
    skip: 'Omitir',
    total: {
      label: 'Total del viaje',
      offline: 'Al conectarte',
      loading: 'Calculando…',
    },
    rating: {
      label: 'Puntuación',
      none: 'Toca para puntuar',
      oneStar: 'Mal',
      twoStars: 'Regular',
      threeStars: 'Aceptable',
      fourStars: 'Bien',
      fiveStars: 'Genial',
    },
    tagsLabel: '¿Algún problema con la bici?',
    tagsHint: 'Avisaremos al operador para que lo arregle.',
    noteLabel: 'Comentario (opcional)',
    notePlaceholder: 'Cuéntanos más',
    noteHint: 'Se lo remitimos al operador, sin tu nombre.',
    submit: 'Enviar valoración',
  },
  title: 'Soporte',
  notFoundMessage: 'Puede que pertenezca a otra cuenta.',
  state: {
    open: 'Abierta',
    answered: 'Respondida',
    closed: 'Cerrada',
    sent: 'Enviado',
    forwarded: 'Remitido',
    resolved: 'Resuelto',
  },
  tickets: {
    tab: 'Consultas',
    updated: 'Actualizada el {{dateTime}}',
    empty: {
      title: 'Aún no hay consultas',
      message:
        '¿Necesitas ayuda con un viaje, un cargo o tu cuenta? Escríbenos.',
    },
  },
  newTicket: {
    title: 'Nueva consulta',
    ride: {
      subject: 'Ayuda con un viaje',
      attached: 'Se adjuntan los datos de tu viaje.',
    },
    booking: {
      subject: 'Ayuda con un alquiler',
      attached: 'Se adjuntan los datos de tu alquiler.',
    },
    subjectLabel: 'Asunto',
    subjectPlaceholder: '¿De qué se trata?',
    bodyLabel: '¿Cómo podemos ayudarte?',
    bodyHint:
      'Respondemos aquí y por correo. No envíes nunca tu número de tarjeta.',
    submit: 'Enviar consulta',
  },
  thread: {
    title: 'Consulta',
    notFound: 'No encontramos esta consulta',
    attachedRide: 'Viaje en la bici {{bikeCode}}',
    attachedBooking: 'Alquiler con {{fleetName}}',
    showEarlier: 'Ver mensajes anteriores',
    caption: {
      user: 'Tú · {{dayTime}}',
      staff: 'Soporte · {{dayTime}}',
    },
    closedHint: 'Cerrada. Un mensaje nuevo la reabre.',
    messageLabel: 'Mensaje',
    messagePlaceholder: 'Escribe un mensaje',
    send: 'Enviar mensaje',
  },
  reports: {
    tab: 'Avisos',
    empty: {
      title: 'Aún no hay avisos',
      message:
        '¿Algo falla en una bici? Ábrela en el mapa y elige «Notificar problema».',
    },
  },
  newReport: {
    title: 'Notificar problema',
    question: '¿Qué le pasa a la bici {{bikeCode}}?',
    questionWithoutCode: '¿Qué le pasa a esta bici?',
    detailsLabel: 'Detalles',
    detailsPlaceholder: '¿Qué debe saber el taller?',
    photoLabel: 'Foto',
    submit: 'Enviar aviso',
  },
  report: {
    title: 'Tu aviso',
    notFound: 'No encontramos este aviso',
    noteHeading: 'Comentario · Bici {{bikeCode}}',
    categoryHeading: '{{category}} · Bici {{bikeCode}}',
    completedStepLabel: '{{state}}: hecho',
    pendingStepLabel: '{{state}}: todavía no',
    sent: {
      title: 'Aviso enviado',
      message: 'Gracias. Se lo remitimos al operador.',
    },
    forwarded: {
      title: 'Aviso remitido',
      message: 'Gracias. El operador ya tiene tu aviso.',
    },
    resolved: {
      title: 'Problema resuelto',
      message: 'El operador ya se ha ocupado. Gracias por avisarnos.',
    },
  },
};
