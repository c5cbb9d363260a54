import type {Catalogue} from '../catalogue';

export const pages: Catalogue['pages'] = {
  openApp: 'Abrir en Anyspoke',
  appStore: 'Descargar para iPhone',
  playStore: 'Descargar para Android',
  notFound: {
    heading: 'Este enlace no funciona',
    body: 'Puede que esté incompleto. Si era una invitación, quizá la haya retirado quien organiza.',
  },
  cardEntry: {
    heading: 'Ya casi está',
    body: 'Vuelve a la app de Anyspoke para terminar de añadir tu tarjeta.',
  },
  appLink: {
    heading: 'Continúa en la app',
    body: 'Abre esta página en tu teléfono para continuar en la app de Anyspoke.',
  },
  bike: {
    instruction: 'Para usarla, escanea la pegatina con la app de Anyspoke.',
    operator: 'Operador',
    price: '{{minutes}} minutos, impuestos incluidos',
    ambiguous: {
      heading: 'Varias bicis tienen este código',
      body: 'Estos son sus precios por {{minutes}} minutos, impuestos incluidos. Para usar una, escanea la pegatina con la app de Anyspoke.',
    },
    unknown: {
      heading: 'No encontramos esta bici',
      body: 'Comprueba el código de la pegatina. Si tu flota es solo para miembros, abre la bici en la app de Anyspoke.',
    },
    rateLimited: {
      heading: 'Vuelve a intentarlo más tarde',
      body: 'Se han consultado demasiadas bicis desde tu red. Aún puedes abrir esta en la app de Anyspoke.',
    },
  },
  invite: {
    heading: '{{organizerName}} te invita a salir en bici',
    install:
      '¿Aún no tienes la app? Instala Anyspoke en tu teléfono e inicia sesión con el correo que recibió la invitación. La encontrarás en Viajes.',
    cancelled: {
      heading: 'Esta salida se ha cancelado',
      body: 'El alquiler se ha cancelado.',
    },
    ended: {
      heading: 'Esta salida ha terminado',
      body: 'El periodo del alquiler ya ha pasado.',
    },
  },
};
