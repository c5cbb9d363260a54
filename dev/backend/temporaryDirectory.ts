import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

/** The directory is removed when this process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'anyspoke-'));
  process.once('exit', () => rmSync(directory, {force: true, recursive: true}));
  return directory;
}
