import {z} from 'zod';
import type {
  BluetoothFailureReason,
  BluetoothLockService,
} from '../../src/services/bluetoothLock';

interface FakeBluetoothLock extends BluetoothLockService {
  getFailure(): BluetoothFailureReason | null;
  /** With `no_reply` the lock still receives the message and acts on it. */
  setFailure(reason: BluetoothFailureReason | null): void;
}

const replySchema = z.object({message: z.string()});

/** Exchanges messages with the simulated locks of the local lock gateway. */
export function createFakeBluetoothLock(
  lockGatewayUrl: string,
): FakeBluetoothLock {
  let failureReason: BluetoothFailureReason | null = null;
  return {
    async exchangeMessage(bleId, message) {
      const reason = failureReason;
      if (reason !== null && reason !== 'no_reply') {
        return {kind: 'failure', reason};
      }
      const response = await fetch(
        `${lockGatewayUrl}/simulator/bluetooth/${encodeURIComponent(bleId)}`,
        {
          method: 'POST',
          headers: {'Content-Type': 'application/json'},
          body: JSON.stringify({message}),
        },
      );
      const body = await response.text();
      if (response.status === 404) {
        return {kind: 'failure', reason: 'lock_not_found'};
      }
      if (reason === 'no_reply' || !response.ok) {
        return {kind: 'failure', reason: 'no_reply'};
      }
      return {kind: 'reply', ...replySchema.parse(JSON.parse(body))};
    },
    getFailure: () => failureReason,
    setFailure(reason) {
      failureReason = reason;
    },
  };
}
