import type {Position} from '../../domain/schemas/common';
import type {BackendAddresses} from '../backend/addresses';
import {type RunningProcess, startProcess} from '../backend/processes';

/** Serves the side panel at `previewUrl`, and the app alone at /phone.html. */
export function startPreview(
  {basePort, host, ports}: BackendAddresses,
  startPosition: Position,
): Promise<RunningProcess> {
  return startProcess({
    name: `preview-${basePort}`,
    command: process.execPath,
    args: [
      'node_modules/.bin/vite',
      '--config=dev/preview/vite.config.mts',
      `--host=${host}`,
      `--port=${ports.preview}`,
      '--strictPort',
    ],
    readyPattern: /ready in/,
    env: {
      // Jest sets NODE_ENV=test, which would reach the libraries in the page.
      NODE_ENV: 'development',
      VITE_BACKEND_BASE_PORT: String(basePort),
      VITE_START_POSITION: JSON.stringify(startPosition),
    },
  });
}
