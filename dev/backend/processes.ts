import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createWriteStream, mkdirSync} from 'node:fs';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {stripVTControlCharacters} from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const STOP_TIMEOUT_MS = 15_000;

interface ProcessOptions {
  /** Names the log file, `build/logs/<name>.log`. */
  name: string;
  command: string;
  args: string[];
  /** Matches the output line that reports readiness. */
  readyPattern: RegExp;
  cwd?: string;
  env?: Record<string, string>;
}

export interface RunningProcess {
  stop(): Promise<void>;
}

/** Resolves once the process is ready. It is interrupted when this process exits. */
export async function startProcess({
  name,
  command,
  args,
  readyPattern,
  cwd = PROJECT_DIRECTORY,
  env,
}: ProcessOptions): Promise<RunningProcess> {
  const logPath = path.join(PROJECT_DIRECTORY, 'build/logs', `${name}.log`);
  mkdirSync(path.dirname(logPath), {recursive: true});
  const log = createWriteStream(logPath);

  // A separate process group receives exactly one SIGINT, from this process.
  // The Firebase CLI abandons its Java child when it receives a second one.
  const child = spawn(command, args, {
    cwd,
    env: {...process.env, ...env},
    detached: true,
  });
  const exited = once(child, 'exit');
  const interruptChild = () => child.kill('SIGINT');
  process.once('exit', interruptChild);

  await new Promise<void>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({input}).on('line', rawLine => {
        const line = stripVTControlCharacters(rawLine);
        log.write(`${line}\n`);
        if (readyPattern.test(line)) {
          resolve();
        }
      });
    }
    exited.then(
      ([code]) =>
        reject(new Error(`${name} exited with code ${code}; see ${logPath}`)),
      reject,
    );
  });

  return {
    async stop() {
      process.off('exit', interruptChild);
      interruptChild();
      const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
      await exited;
      clearTimeout(timer);
    },
  };
}

export function combineProcesses(processes: RunningProcess[]): RunningProcess {
  return {
    async stop() {
      await Promise.all(processes.map(child => child.stop()));
    },
  };
}

/** Without a handler, a signal ends the process without running its exit listeners. */
export function exitOnSignal(): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit(130));
  }
}
