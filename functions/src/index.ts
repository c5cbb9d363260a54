import {once} from 'es-toolkit';
import {initializeApp} from 'firebase-admin/app';
import {createCloudFunctions} from './cloudFunctions';
import {parseConfiguration} from './core/configuration';
import {createDependencies} from './core/dependencies';

// Lazy, because secrets are absent while deployment loads this module.
const getDependencies = once(() =>
  createDependencies(
    initializeApp(),
    parseConfiguration(process.env),
    Date.now,
  ),
);

export = createCloudFunctions(getDependencies);
