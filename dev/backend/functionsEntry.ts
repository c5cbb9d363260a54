// The emulator's entry point. It differs from functions/src/index.ts in its clock and two triggers.
import {omit, once} from 'es-toolkit';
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

// A GBFS feed writes thousands of areas, all with complete `cells`. Their events would
// delay every callable, because the emulator runs all functions in one process.
module.exports = omit<Record<string, unknown>, string>(
  createCloudFunctions(getDependencies),
  ['repairParkingAreaCells', 'repairZoneCells'],
);
