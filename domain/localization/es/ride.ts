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
};
