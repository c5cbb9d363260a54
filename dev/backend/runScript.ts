import {exitOnSignal, shutDown} from './processes';

/** Runs a command-line entry point, and reports its failure in one line. */
export function runScript(main: () => Promise<void>): void {
  exitOnSignal();
  main().catch((error: Error) => shutDown(1, error.message));
}
