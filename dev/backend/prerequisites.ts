import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {createServer} from 'node:net';
import path from 'node:path';

export function findExecutable(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map(directory => path.join(directory, name))
    .find(candidatePath => existsSync(candidatePath));
}

export function assertPrerequisites(): void {
  if (!findExecutable('java')) {
    throw new Error('java is not on PATH: install Java 17 or later.');
  }
  if (!findExecutable('firebase')) {
    throw new Error(
      'firebase is not on PATH: run npm install --global firebase-tools@14.',
    );
  }
}

export async function assertPortsFree(
  host: string,
  portsByName: Record<string, number>,
): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch(() => {
      throw new Error(
        `Port ${port} (${name}) is in use: stop the process that listens on it.`,
      );
    });
    await once(server.close(), 'close');
  }
}
