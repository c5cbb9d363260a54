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
