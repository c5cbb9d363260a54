/** Why a message was not exchanged. `no_reply` is an unknown outcome. */
export type BluetoothFailureReason =
  | 'unauthorized'
  | 'powered_off'
  | 'location_off'
  | 'lock_not_found'
  | 'no_reply';

export type BluetoothExchangeResult =
  | {kind: 'reply'; message: string}
  | {kind: 'failure'; reason: BluetoothFailureReason};

export interface BluetoothLockService {
  /** Sends one protocol message to the lock that advertises `bleId`. */
  exchangeMessage(
    bleId: string,
    message: string,
  ): Promise<BluetoothExchangeResult>;
}
