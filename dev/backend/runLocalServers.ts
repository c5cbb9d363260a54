// Entry point of the process that hosts the card processor, the lock gateway
// and the operator page. Its one argument is the backend's base port.
import {once} from 'node:events';
import {createCardProcessorSimulator} from '../cardProcessor/simulator';
import {createLockGatewaySimulator} from '../lockGateway/simulator';
import {createOperatorApp} from '../operator/operatorApp';
import {getBackendAddresses} from './addresses';
import {createLocalDependencies} from './localDependencies';

const addresses = getBackendAddresses(Number(process.argv[2]));
const {host, ports} = addresses;

const servers = [
  createCardProcessorSimulator().app.listen(ports.cardProcessor, host),
  createLockGatewaySimulator(Date.now).app.listen(ports.lockGateway, host),
  createOperatorApp(createLocalDependencies(addresses)).listen(
    ports.operatorPage,
    host,
  ),
];

Promise.all(servers.map(server => once(server, 'listening'))).then(() =>
  console.info('Local servers are listening'),
);
