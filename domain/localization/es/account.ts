import type {Catalogue} from '../catalogue';

export const account: Catalogue['account'] = {
  language: {
    title: 'Idioma',
    ownName: 'Español',
    followPhone: 'Idioma del teléfono',
    note: 'Tus correos y notificaciones también usan este idioma. Los números, las horas y las unidades siguen los ajustes de tu teléfono.',
  },
  signIn: {
    headline: 'Bicis por todas partes.',
    tagline: 'Una sola cuenta.',
    privacy: 'Privacidad',
    emailLabel: 'Correo',
    emailHint: 'Tengas cuenta o no, te enviamos un código.',
    emailPlaceholder: 'nombre@example.com',
    sendCode: 'Enviar código',
    enterExistingCode: 'Ya tengo un código',
  },
  codeEntry: {
    title: 'Revisa tu correo',
    instruction_one:
      'Introduce el código que hemos enviado a {{email}}. Es válido durante {{count}} minuto.',
    instruction_other:
      'Introduce el código que hemos enviado a {{email}}. Es válido durante {{count}} minutos.',
    label: 'Código',
    spamHint: '¿No llega? Mira en la carpeta de spam.',
    resend: 'Reenviar código',
    resendCountdown: 'Reenviar código en {{seconds}} s',
    resent: 'Te hemos enviado un código nuevo.',
    signIn: 'Iniciar sesión',
    confirm: 'Confirmar',
  },
  onboarding: {
    step: '{{stepNumber}} de {{stepCount}}',
    progressLabel: 'Configuración de la cuenta',
  },
  contactInfo: {
    title: 'Tus datos',
    description: 'Indícalos una vez y valdrán para todos los operadores.',
    nameLabel: 'Nombre completo',
    phoneLabel: 'Teléfono (opcional)',
    phoneHint: 'Solo para contactarte por un viaje.',
  },
  agreement: {
    title: 'Contrato de alquiler',
    description: 'Versión {{version}}. Léelo y firma al final.',
    updated:
      'Hemos actualizado el contrato. Firma la nueva versión para seguir viajando.',
    summary: {
      price:
        'Pagas el precio indicado, del desbloqueo al bloqueo. Las pausas son gratis.',
      parking:
        'Deja la bici en una zona de aparcamiento. Si hay recargo, lo confirmas antes.',
      cancellation:
        'Cancela un alquiler antes de que empiece y te lo reembolsamos todo.',
    },
    signatureLabel: 'Firma',
    signatureHint: 'Escribir tu nombre completo equivale a firmar.',
    consent: 'He leído y acepto las condiciones y el contrato de alquiler.',
    submit: 'Firmar y continuar',
    signedBy: 'Firmado por',
    signedOn: 'Fecha',
    signedLanguage: 'Idioma',
    version: 'Versión',
    newerVersion: 'El texto de abajo es una versión más reciente.',
  },
  safety: {
    title: 'Tu seguridad',
    tipsTitle: 'Consejos de seguridad',
    next: 'Siguiente',
    finish: 'Empezar a pedalear',
    card: {
      helmet: {
        title: 'Ponte el casco',
        message:
          'Debe quedar recto, ajustado y abrochado. De noche, comprueba que llevas las luces encendidas.',
      },
      brakes: {
        title: 'Revisa antes la bici',
        message:
          'Prueba los dos frenos y las ruedas, y ajusta el sillín. Si algo falla, notifícalo y elige otra bici.',
      },
      trafficRules: {
        title: 'Respeta las normas de tráfico',
        message:
          'Sigue el sentido del tráfico, para en rojo y cede ante los peatones. En bici eléctrica, arranca con suavidad.',
      },
      parking: {
        title: 'Aparca con cuidado',
        message:
          'Deja la bici de pie en una zona de aparcamiento del mapa. No bloquees aceras, rampas ni portales.',
      },
    },
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Tu cuenta se queda como está. Vuelve a entrar cuando quieras con un código por correo.',
    unsentDataMessage:
      'Hay una valoración o fotos de un viaje sin enviar. Si cierras sesión ahora, se perderán.',
    confirm: 'Sí, cerrar sesión',
    unfinishedRide: {
      title: 'Finaliza antes tu viaje',
      message:
        'Podrás cerrar sesión cuando el viaje haya finalizado y este teléfono se haya conectado para enviarlo.',
      confirm: 'Aceptar',
    },
  },
  profile: {
    title: 'Perfil',
    editLabel: 'Editar perfil: {{name}}, {{email}}',
    paymentMethods: 'Métodos de pago',
    support: 'Soporte',
    privacy: 'Privacidad',
  },
  editProfile: {
    title: 'Editar perfil',
    emailLabel: 'Correo',
    emailHint: 'Para códigos de acceso y recibos.',
    changeEmail: 'Cambiar',
    saved: 'Perfil guardado.',
  },
  changeEmail: {
    title: 'Cambiar correo',
    introduction:
      'Inicias sesión con {{email}}. Si lo cambias, conservas tus viajes, tus tarjetas y tu cartera.',
    label: 'Nuevo correo',
    hint: 'Te enviaremos un código para confirmar que es tuyo.',
    changed: 'Dirección de correo cambiada.',
  },
  billingDetails: {
    title: 'Datos de facturación',
    introduction:
      'Aparecen en todos tus recibos y extractos, también en los anteriores. Vacía todos los campos para quitarlos.',
    nameLabel: 'Nombre o empresa',
    addressLabel: 'Dirección (opcional)',
    taxIdLabel: 'NIF o n.º de IVA (opcional)',
    saved: 'Datos de facturación guardados.',
  },
  idCheck: {
    title: 'Verificación de identidad',
    requiredForRide:
      'Esta flota pide un documento de identidad antes de tu primer viaje.',
    introduction:
      'Una verificación vale para todas las flotas. Solo quien la revisa ve estas dos fotos, y después las borramos.',
    frontLabel: 'Anverso del documento',
    frontHint:
      'Carné de conducir, DNI o pasaporte. Que se vean las cuatro esquinas, sin reflejos.',
    selfieLabel: 'Selfi',
    selfieHint: 'Mira a la cámara con buena luz, sin gafas de sol ni casco.',
    submit: 'Enviar a revisión',
    uploadStep: {
      front: 'Subiendo foto 1 de 2',
      selfie: 'Subiendo foto 2 de 2',
      submission: 'Enviando a revisión',
    },
    backToBike: 'Volver a la bici',
    pending: {
      badge: 'En revisión',
      title: 'Estamos revisando tu documento',
      message:
        'Recibirás el resultado aquí y por correo. Mientras tanto, puedes usar las flotas que no piden documento.',
    },
    verified: {
      badge: 'Verificada',
      title: 'Identidad verificada',
      message:
        'Vale para todas las flotas que piden documento. Hemos borrado tus fotos.',
    },
    rejected: {
      badge: 'Reintentar',
      title: 'No hemos podido aceptar tu documento',
      message: 'Vuelve a intentarlo con fotos nuevas.',
    },
  },
  deletion: {
    title: 'Eliminar cuenta',
    introduction:
      'Tu cuenta se cerrará en todos los operadores. No se puede deshacer.',
    walletLoss: 'Perderás tu saldo de {{amount}}.',
    unfinishedRide:
      'Podrás eliminar tu cuenta cuando el viaje haya finalizado y este teléfono se haya conectado para enviarlo.',
    submit: 'Eliminar mi cuenta',
    dialog: {
      title: '¿Eliminar tu cuenta?',
      message: 'La cuenta de {{email}} se eliminará para siempre.',
      confirm: 'Sí, eliminarla',
      cancel: 'Conservar mi cuenta',
    },
    deleted: 'Tu cuenta se ha eliminado.',
  },
  notifications: {
    title: 'Notificaciones',
    unreadLabel: 'Notificaciones sin leer',
    unreadBadge: 'Nueva',
    openSettings: 'Ajustes de notificaciones',
    markAllRead: 'Marcar todo como leído',
    empty: {
      title: 'Aún no hay notificaciones',
      message:
        'Aquí verás las novedades de tus viajes, alquileres y consultas.',
      action: 'Elegir notificaciones',
    },
  },
  notificationSettings: {
    title: 'Notificaciones',
    category: {
      ride: {
        label: 'Viajes',
        description: 'Pagos, recordatorios y viajes compartidos',
      },
      booking: {
        label: 'Alquileres',
        description: 'Invitaciones, cambios y recordatorios',
      },
      promotions: {
        label: 'Promociones',
        description: 'Ofertas y cupones',
      },
      support: {
        label: 'Soporte',
        description: 'Respuestas, avisos y verificaciones de identidad',
      },
    },
    note: 'Durante un viaje, siempre se muestra la notificación con el tiempo y el coste. Estos ajustes no afectan a los correos, como invitaciones, respuestas de soporte y pagos rechazados.',
    permission: {
      title: 'Notificaciones desactivadas',
      message: 'Hasta que las permitas, solo se verán dentro de la app.',
      allow: 'Permitir notificaciones',
    },
  },
};
