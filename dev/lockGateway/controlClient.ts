import type {Position} from '../../domain/schemas/common';
import type {LockSettings} from './lockSettings';

/** Controls a simulator that runs in another process. */
export function createLockControlClient(lockGatewayUrl: string) {
  async function postControl(path: string, body: object = {}): Promise<void> {
    const {ok, status} = await fetch(`${lockGatewayUrl}/simulator/${path}`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    });
    if (!ok) {
      throw new Error(`POST /simulator/${path} returned status ${status}`);
    }
  }

  return {
    configureLock: (bleId: string, settings: Partial<LockSettings>) =>
      postControl(`locks/${encodeURIComponent(bleId)}/settings`, settings),
    configureLocksInRide: (settings: Partial<LockSettings>) =>
      postControl('rides/settings', settings),
    closeLocksByHand: () => postControl('rides/close-by-hand'),
    reportPhonePosition: (position: Position) =>
      postControl('rides/phone-position', position),
  };
}
