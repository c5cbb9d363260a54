import {existsSync} from 'node:fs';
import {MINUTE_MS} from '../../../domain/time';
import {waitUntil} from '../waitUntil';

const START_TIMEOUT_MS = 5 * MINUTE_MS;

beforeAll(
  () =>
    waitUntil(
      () => existsSync(String(process.env.TEST_BACKEND_READY_PATH)),
      START_TIMEOUT_MS,
    ),
  START_TIMEOUT_MS,
);
