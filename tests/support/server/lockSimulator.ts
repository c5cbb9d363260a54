import {createLockControlClient} from '../../../dev/lockGateway/controlClient';
import type {LockSettings} from '../../../dev/lockGateway/lockSettings';
import type {TestBackend} from './backend';

export function configureLock(
  {addresses}: TestBackend,
  bleId: string,
  settings: Partial<LockSettings>,
): Promise<void> {
  const client = createLockControlClient(addresses.lockGatewayUrl);
  return client.configureLock(bleId, settings);
}

/** Moves the clock of each lock that is in a ride, until that ride ends. */
export function advanceLockClocks(
  {addresses}: TestBackend,
  durationMs: number,
): Promise<void> {
  const client = createLockControlClient(addresses.lockGatewayUrl);
  return client.advanceRideTime(durationMs);
}
