export const DEVELOPMENT_BASE_PORT = 9400;

/** Every server of one backend listens on loopback, at an offset from `basePort`. */
export function getBackendAddresses(basePort: number) {
  const host = '127.0.0.1';
  const ports = {
    preview: basePort,
    inbox: basePort + 1,
    operatorPage: basePort + 2,
    cardProcessor: basePort + 3,
    lockGateway: basePort + 4,
    smtp: basePort + 5,
    auth: basePort + 6,
    firestore: basePort + 7,
    functions: basePort + 8,
    functionsInspector: basePort + 9,
    firestoreWebsocket: basePort + 10,
    hub: basePort + 11,
    logging: basePort + 12,
    eventarc: basePort + 13,
    tasks: basePort + 14,
  };
  const getUrl = (port: number) => `http://${host}:${port}`;
  return {
    // The demo- prefix stops the emulators from contacting Google.
    projectId: 'demo-anyspoke',
    basePort,
    host,
    ports,
    previewUrl: getUrl(ports.preview),
    inboxUrl: getUrl(ports.inbox),
    operatorPageUrl: getUrl(ports.operatorPage),
    cardProcessorUrl: getUrl(ports.cardProcessor),
    lockGatewayUrl: getUrl(ports.lockGateway),
    authUrl: getUrl(ports.auth),
    firestoreUrl: getUrl(ports.firestore),
    functionsUrl: getUrl(ports.functions),
  };
}

export type BackendAddresses = ReturnType<typeof getBackendAddresses>;
