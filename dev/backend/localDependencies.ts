import {getApps, initializeApp} from 'firebase-admin/app';
import {parseConfiguration} from '../../functions/src/core/configuration';
import {
  createDependencies,
  type Dependencies,
} from '../../functions/src/core/dependencies';
import {getClockPath, readClockTimeMs} from '../clock/clockFile';
import type {BackendAddresses} from './addresses';
import {
  DEVELOPMENT_SECRETS,
  getEmulatorEnvironment,
  getServerEnvironment,
} from './serverEnvironment';

interface LocalOptions {
  currency?: string;
  getCurrentTimeMs?(): number;
}

/** The server's dependencies, for calling handlers outside the Functions emulator. */
export function createLocalDependencies(
  addresses: BackendAddresses,
  {
    currency,
    getCurrentTimeMs = () => readClockTimeMs(getClockPath(addresses.basePort)),
  }: LocalOptions = {},
): Dependencies {
  Object.assign(process.env, getEmulatorEnvironment(addresses));
  const {projectId} = addresses;
  return createDependencies(
    getApps().find(({name}) => name === projectId) ??
      initializeApp({projectId}, projectId),
    parseConfiguration({
      ...getServerEnvironment(addresses, currency),
      ...DEVELOPMENT_SECRETS,
    }),
    getCurrentTimeMs,
  );
}
