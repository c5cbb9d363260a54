// The emulator's entry point. It differs from functions/src/index.ts only in its clock.
import {once} from 'es-toolkit';
import {initializeApp} from 'firebase-admin/app';
import {createCloudFunctions} from '../../functions/src/cloudFunctions';
import {parseConfiguration} from '../../functions/src/core/configuration';
import {createDependencies} from '../../functions/src/core/dependencies';
import {readClockTimeMs} from '../clock/clockFile';

const getDependencies = once(() =>
  createDependencies(initializeApp(), parseConfiguration(process.env), () =>
    readClockTimeMs(String(process.env.CLOCK_PATH)),
  ),
);

module.exports = createCloudFunctions(getDependencies);
