import {idSchema} from '../../../../domain/schemas/common';
import {
  type LockTokens,
  lockTokensSchema,
} from '../../../../domain/schemas/lock';
import type {KeychainService} from '../../../services/device';
import type {AppThunk} from '../../store';

const KEYCHAIN_KEY = 'lockTokens';

const storedTokensSchema = lockTokensSchema.extend({rideId: idSchema});

export function storeLockTokens(
  rideId: string,
  tokens: LockTokens,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {keychain}) =>
    keychain.setItem(KEYCHAIN_KEY, JSON.stringify({rideId, ...tokens}));
}

export async function loadLockTokens(
  keychain: KeychainService,
  rideId: string,
): Promise<LockTokens | null> {
  const json = await keychain.getItem(KEYCHAIN_KEY);
  const tokens = json ? storedTokensSchema.parse(JSON.parse(json)) : null;
  return tokens?.rideId === rideId ? tokens : null;
}

export function removeLockTokens(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {keychain}) =>
    keychain.removeItem(KEYCHAIN_KEY);
}
