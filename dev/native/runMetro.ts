// Entry point of the Metro process. Its arguments are the host and the port.
// `react-native start` serves the same middleware, but at each start it also
// queries GitHub and downloads the DevTools desktop app, with no opt-out.
import {createDevServerMiddleware} from '@react-native-community/cli-server-api';
import {createDevMiddleware} from '@react-native/dev-middleware';
import {loadConfig, runServer} from 'metro';

async function runMetro(host: string, port: number) {
  const configuration = await loadConfig({port});
  const serverApi = createDevServerMiddleware({
    host,
    port,
    watchFolders: configuration.watchFolders,
  });
  const debuggerApi = createDevMiddleware({
    serverBaseUrl: `http://${host}:${port}`,
    logger: console,
    // DevTools then opens in the browser.
    unstable_experiments: {enableStandaloneFuseboxShell: false},
  });
  await runServer(configuration, {
    host,
    unstable_extraMiddleware: [serverApi.middleware, debuggerApi.middleware],
    websocketEndpoints: {
      ...serverApi.websocketEndpoints,
      ...debuggerApi.websocketEndpoints,
    },
  });
  console.info('Metro is listening');
}

runMetro(String(process.argv[2]), Number(process.argv[3]));
