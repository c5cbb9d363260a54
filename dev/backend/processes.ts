import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {appendFileSync, mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {stripVTControlCharacters} from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const STOP_TIMEOUT_MS = 15_000;
const INTERRUPTED_EXIT_CODE = 130;
/** The watchers and the Functions emulator keep running after their code fails to load. */
const LOAD_FAILURE_PATTERN = /^\w*Error\b.*:|\[ERROR\]|Failed to load function/;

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

const runningProcesses = new Set<RunningProcess>();
let isShuttingDown = false;

/** Resolves once the process is ready. If it fails to load, or exits without `stop`, this process shuts down. */
export function startProcess({
  name,
  command,
  args,
  readyPattern,
  cwd = PROJECT_DIRECTORY,
  env,
}: ProcessOptions): Promise<RunningProcess> {
  const logPath = path.join(PROJECT_DIRECTORY, 'build/logs', `${name}.log`);
  mkdirSync(path.dirname(logPath), {recursive: true});
  writeFileSync(logPath, '');

  // A separate process group receives exactly one SIGINT, from this process.
  // The Firebase CLI abandons its Java child when it receives a second one.
  const child = spawn(command, args, {
    cwd,
    env: {...process.env, ...env},
    detached: true,
  });
  const interruptChild = () => child.killed || child.kill('SIGINT');
  // An uncaught exception ends this process without `shutDown`.
  process.once('exit', interruptChild);

  const exited = once(child, 'exit').then(([code, signal]) => {
    killProcessGroup(child);
    runningProcesses.delete(runningProcess);
    process.off('exit', interruptChild);
    if (!child.killed) {
      shutDown(1, `${name} exited with ${code ?? signal}; see ${logPath}`);
    }
  });
  const runningProcess: RunningProcess = {
    async stop() {
      interruptChild();
      const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
      await exited;
      clearTimeout(timer);
    },
  };
  runningProcesses.add(runningProcess);

  let isReady = false;
  return new Promise(resolve => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({input}).on('line', rawLine => {
        const line = stripVTControlCharacters(rawLine);
        appendFileSync(logPath, `${line}\n`);
        if (readyPattern.test(line) && !child.killed) {
          isReady = true;
          resolve(runningProcess);
        } else if (!isReady && LOAD_FAILURE_PATTERN.test(line)) {
          shutDown(1, `${name} failed to load: ${line.trim()}; see ${logPath}`);
        }
      });
    }
  });
}

/** Interrupted during start-up, the Firebase CLI leaves its function discovery process running. */
function killProcessGroup({pid}: ChildProcess) {
  try {
    if (pid) {
      process.kill(-pid, 'SIGKILL');
    }
  } catch {
    // The group has no process left.
  }
}

export function combineProcesses(processes: RunningProcess[]): RunningProcess {
  return {
    async stop() {
      await Promise.all(processes.map(child => child.stop()));
    },
  };
}

/** Exits once every child has stopped, so that their ports are free. Later calls do nothing. */
export async function shutDown(
  exitCode: number,
  errorMessage?: string,
): Promise<void> {
  if (isShuttingDown) {
    return;
  }
  isShuttingDown = true;
  if (errorMessage) {
    console.error(errorMessage);
  }
  // A start-up that is still running can add a process.
  while (runningProcesses.size > 0) {
    await combineProcesses([...runningProcesses]).stop();
  }
  process.exit(exitCode);
}

export function exitOnSignal(): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => shutDown(INTERRUPTED_EXIT_CODE));
  }
}
