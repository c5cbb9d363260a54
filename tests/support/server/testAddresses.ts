import {randomUUID} from 'node:crypto';
import {getBackendAddresses} from '../../../dev/backend/addresses';

const DEFAULT_TEST_BASE_PORT = 9500;

/** Set TEST_BACKEND_PORT to use a backend that `npm run test:backend` keeps running. */
export const testAddresses = getBackendAddresses(
  Number(process.env.TEST_BACKEND_PORT ?? DEFAULT_TEST_BASE_PORT),
);

export function createProjectId(): string {
  return `demo-${randomUUID().slice(0, 8)}`;
}
