// Entry point of the process that hosts the card processor, the lock gateway
// and the operator page. Its arguments are the backend's base port and currency.
import {once} from 'node:events';
import {createCardProcessorSimulator} from '../cardProcessor/simulator';
import {clockSettingSchema} from '../clock/clockClient';
import {
  getClockPath,
  readClockSetting,
  writeClockSetting,
} from '../clock/clockFile';
import {createLockGatewaySimulator} from '../lockGateway/simulator';
import {createOperatorApp} from '../operator/operatorApp';
import {getBackendAddresses} from './addresses';
import {createLocalDependencies} from './localDependencies';

const addresses = getBackendAddresses(Number(process.argv[2]));
const {basePort, host, ports} = addresses;
const clockPath = getClockPath(basePort);
const dependencies = createLocalDependencies(addresses, {
  currency: process.argv[3],
});

const cardProcessor = createCardProcessorSimulator(
  dependencies.getCurrentTimeMs,
);
const lockGateway = createLockGatewaySimulator({
  getCurrentTimeMs: dependencies.getCurrentTimeMs,
  advanceTime(durationMs) {
    const {frozenTimeMs, offsetMs} = readClockSetting(clockPath);
    writeClockSetting(clockPath, {
      frozenTimeMs,
      offsetMs: offsetMs + durationMs,
    });
  },
});
lockGateway.app.all('/simulator/clock', ({method, body}, response) => {
  if (method === 'POST') {
    writeClockSetting(clockPath, clockSettingSchema.parse(body));
  }
  response.json(readClockSetting(clockPath));
});

const servers = [
  cardProcessor.app.listen(ports.cardProcessor, host),
  lockGateway.app.listen(ports.lockGateway, host),
  createOperatorApp(dependencies).listen(ports.operatorPage, host),
];

Promise.all(servers.map(server => once(server, 'listening'))).then(() =>
  console.info('Local servers are listening'),
);
