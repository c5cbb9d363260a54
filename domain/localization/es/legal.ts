import type {Catalogue} from '../catalogue';

export const legal: Catalogue['legal'] = {
  agreement: {
    title: 'Condiciones y contrato de alquiler',
    introduction:
      'Anyspoke te permite alquilar bicis de operadores independientes con una sola cuenta. Estas condiciones rigen entre tú y Anyspoke. Cada alquiler se celebra entre tú y el operador indicado en la bici, con estas mismas condiciones.',
    account: {
      heading: '1. Tu cuenta',
      body: 'Debes tener al menos 18 años y poder circular con seguridad. Mantén tus datos al día y no compartas tus códigos de acceso. Solo tú puedes usar la bici que desbloquees, y solo puedes tener un viaje abierto a la vez.\nAlgunas flotas son privadas, y algunas te piden verificar tu identidad o fotografiar la bici antes y después del viaje.',
    },
    costs: {
      heading: '2. Cuánto cuesta un viaje',
      body: 'Pagas los precios que se muestran antes de empezar: una tarifa de desbloqueo más la tarifa del operador por cada minuto o tramo iniciado desde que el candado se abre hasta que se cierra. Si el operador tiene un tope diario, no pagas más que ese importe por cada 24 horas. La app indica si el impuesto del operador está incluido o se añade.\nEl tiempo en pausa es gratis y la bici sigue reservada para ti. Un viaje que pasa 24 horas en pausa finaliza tras un aviso. Si el candado no se abre, no pagas nada.',
    },
    returning: {
      heading: '3. Devolución de la bici',
      body: 'Finaliza el viaje en una zona de aparcamiento del mapa. En otros lugares del área de servicio, el operador puede cobrar un recargo fuera de zona, aparte del tope diario. Antes verás ese recargo y lo confirmarás. Un viaje no puede finalizar fuera del área de servicio ni donde esté prohibido aparcar o circular.\nSi el candado no se cierra, notifícalo desde la pantalla del viaje. El contador se para si el candado confirma la avería y, dos veces cada 30 días, solo con tu aviso. Si no, sigue hasta que el candado se cierre.',
    },
    bookings: {
      heading: '4. Alquileres anticipados',
      body: 'Un alquiler cubre todos los viajes dentro de su periodo. Pagas al contratarlo o en el primer desbloqueo, como prefieras. Un alquiler con pago al desbloquear que nadie usa en las 24 horas siguientes a su inicio se cancela sin coste.\nSi cancelas antes de que empiece el periodo, o en los 10 minutos siguientes a contratarlo si no ha empezado ningún viaje, te reembolsamos todo por el mismo medio de pago. Después también, si no ha empezado ningún viaje y no hay bicis disponibles o ha fallado un desbloqueo.\nEl tiempo posterior al periodo se cobra a la tarifa habitual, hasta el tope diario si lo hay. Si organizas un grupo, pagas las bicis, el tiempo extra y los recargos fuera de zona de todos. Cada participante necesita su propia cuenta.',
    },
    paying: {
      heading: '5. Pago',
      body: 'Primero se aplican los cupones válidos y después el saldo de tu cartera. Nos autorizas a cobrar el resto en tu método de pago guardado, en nombre del operador. Un importe inferior al cobro mínimo con tarjeta no se cobra, hasta cuatro veces cada 30 días. Después cobramos el mínimo y añadimos la diferencia a tu cartera. Cada cobro tiene un recibo detallado.\nSi se rechaza un pago, sigues debiéndolo y no puedes iniciar otro viaje hasta pagarlo. Los cupones y el saldo no se pueden transferir ni canjear por dinero. Si un cobro te parece incorrecto, abre su recibo y pide ayuda.',
    },
    care: {
      heading: '6. Conducción y cuidado de la bici',
      body: 'Comprueba los frenos, las ruedas y las luces antes de salir, y si la bici está averiada, notifícalo en vez de usarla. Respeta las normas de tráfico, lleva casco donde la ley lo exija y no circules nunca bajo los efectos del alcohol o las drogas. Lleva pasajeros o carga solo en una bici hecha para ello.\nLa bici está a tu cargo hasta que finaliza el viaje. Avísanos cuanto antes de cualquier accidente, robo o daño. El operador puede reclamarte las multas y las pérdidas o daños que causes de forma intencionada o por negligencia, pero no el desgaste normal. Estas reclamaciones nunca se cobran automáticamente.',
    },
    liability: {
      heading: '7. Riesgo y responsabilidad',
      body: 'Ir en bici conlleva riesgo de lesiones, y el alquiler no incluye ningún seguro de Anyspoke. Los operadores son responsables del mantenimiento de sus bicis. No podemos garantizar que siempre haya una bici disponible. Nada de lo aquí dispuesto limita tus derechos como consumidor ni ninguna responsabilidad que la ley no permita limitar.',
    },
    changes: {
      heading: '8. Cambios y cierre de tu cuenta',
      body: 'Cuando estas condiciones cambien, te pediremos que firmes de nuevo antes de tu próximo viaje. Puedes eliminar tu cuenta en Perfil cuando no tengas ningún viaje, alquiler o pago abierto. Podemos cerrar una cuenta que incumpla estas condiciones de forma grave o reiterada.',
    },
  },
  privacy: {
    title: 'Privacidad',
    introduction:
      'Anyspoke recoge lo necesario para alquilarte una bici y cobrarte el importe correcto. No vendemos tus datos, y la app no tiene rastreadores de publicidad ni de analítica.',
    account: {
      heading: 'Tu cuenta',
      body: 'Guardamos tu correo, tu nombre, tus ajustes de idioma y región, tu teléfono y tus datos de facturación si los indicas, y tu firma de cada versión del contrato. También conservamos tus viajes, alquileres, los correos a los que invitas o con los que compartes un viaje, tus recibos, cartera, cupones, notificaciones, valoraciones, avisos de problemas y conversaciones con soporte.\nPara evitar abusos, contamos durante un breve periodo las solicitudes de inicio de sesión de tu dirección IP.',
    },
    location: {
      heading: 'Tu ubicación',
      body: 'La app usa tu ubicación para mostrar bicis cercanas y comprobar dónde finaliza un viaje. Guardamos dónde empieza y termina cada viaje, pero no tu ruta. Nadie más ve tu bici en el mapa mientras viajas.\nSi compartes un viaje, la persona que elijas ve tu nombre y tu última posición hasta que dejes de compartir o finalice el viaje.',
    },
    photos: {
      heading: 'Tus fotos',
      body: 'Las fotos de una bici dejan constancia de su estado y de cómo se aparcó. Las fotos de tu documento de identidad y tu selfi solo las ve quien las revisa. No se pueden abrir en la app y las eliminamos tras la revisión. Solo se conserva el resultado, con el motivo en caso de rechazo.',
    },
    payments: {
      heading: 'Tus pagos',
      body: 'Introduces los datos de la tarjeta en la página de nuestro proveedor de pagos, o usas Apple Pay o Google Pay. Nunca vemos el número completo de tu tarjeta. Guardamos una referencia al método de pago y los datos que te ayudan a reconocerlo, como sus cuatro últimos dígitos.',
    },
    recipients: {
      heading: 'Quién más ve tus datos',
      body: 'El operador de una bici ve lo que necesita para gestionar tu alquiler, incluidas tus fotos de la bici, valoraciones y avisos de problemas. Los avisos se le envían por correo sin tu nombre ni tus datos de contacto.\nLas personas a las que invitas a un alquiler ven tu nombre. Si te unes a uno, quien lo organiza ve tu correo y recibe los recibos de tus viajes en él, sin tus fotos ni el lugar donde aparcaste.\nGoogle aloja nuestro servicio y proporciona el mapa. Nuestro proveedor de pagos gestiona los cobros y nuestro proveedor de correo entrega los mensajes.',
    },
    choices: {
      heading: 'Tus opciones',
      body: 'En Perfil puedes corregir tus datos, elegir tus notificaciones, pedir a soporte una copia de tus datos o eliminar tu cuenta. El acceso a la ubicación, la cámara y el Bluetooth se puede desactivar en los ajustes del teléfono.\nConservamos tus datos hasta que elimines tu cuenta. Después solo guardamos los registros contables, sin tu nombre ni tus datos de contacto. Nuestro proveedor de pagos conserva sus propios registros, y no podemos retirar los correos ya enviados.',
    },
  },
  deletion: {
    title: 'Eliminar tu cuenta de Anyspoke',
    introduction:
      'En la app de Anyspoke, abre Perfil y elige «Eliminar cuenta». Si ya no tienes la app, instálala en cualquier teléfono e inicia sesión con tu correo. La eliminación es inmediata y no se puede deshacer.',
    removed: {
      heading: 'Qué eliminamos',
      body: 'Tu nombre, correo, teléfono, datos de facturación y firmas, tu verificación de identidad, las fotos que guardamos y los lugares de inicio y fin de tus viajes.\nTus métodos de pago, cupones, notificaciones, invitaciones, valoraciones, avisos de problemas, conversaciones con soporte, ubicaciones compartidas y accesos a flotas privadas. Se libera la bici que tengas reservada, sales de los grupos a los que te hayas unido y pierdes el saldo sin usar.',
    },
    kept: {
      heading: 'Qué conservamos',
      body: 'Los recibos, pagos, reembolsos, movimientos de la cartera y los viajes y alquileres correspondientes, porque los operadores los necesitan a efectos fiscales y contables. Conservan la marca y los cuatro últimos dígitos de la tarjeta usada, pero no tu nombre ni tus datos de contacto.\nNuestro proveedor de pagos guarda su propio registro de tus tarjetas y pagos. No podemos retirar los correos ya enviados, como una invitación o un aviso de problema con su foto.',
    },
    requirements: {
      heading: 'Antes de eliminarla',
      body: 'Finaliza tu viaje, cancela los próximos alquileres que organices y paga cualquier importe pendiente. Los pagos y reembolsos en curso deben terminar antes.',
    },
  },
};
