import {readFileSync, renameSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
  type ClockSetting,
  clockSettingSchema,
  getClockTimeMs,
} from './clockClient';

/** A backend's processes share their clock through a file, because `getCurrentTimeMs` is synchronous. */
export function getClockPath(basePort: number): string {
  return path.join(tmpdir(), `anyspoke-clock-${basePort}.json`);
}

export function readClockSetting(clockPath: string): ClockSetting {
  return clockSettingSchema.parse(JSON.parse(readFileSync(clockPath, 'utf8')));
}

export function readClockTimeMs(clockPath: string): number {
  return getClockTimeMs(readClockSetting(clockPath));
}

export function writeClockSetting(clockPath: string, setting: ClockSetting) {
  // The rename is atomic, so no reader sees a partial file.
  writeFileSync(`${clockPath}.next`, JSON.stringify(setting));
  renameSync(`${clockPath}.next`, clockPath);
}
