import {spawnSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

let rootDirectory: string;

function runCheck(buildSettings: Record<string, string>) {
  const {status, stdout} = spawnSync('ios/check-release-settings.sh', {
    encoding: 'utf8',
    env: {
      PATH: process.env.PATH,
      SRCROOT: join(rootDirectory, 'ios'),
      CONFIGURATION: 'Release',
      ...buildSettings,
    },
  });
  return {status, stdout};
}

beforeEach(() => {
  rootDirectory = mkdtempSync(join(tmpdir(), 'anyspoke-settings-'));
  mkdirSync(join(rootDirectory, 'ios'));
  writeFileSync(join(rootDirectory, '.env.example'), '# Comment\nLINK_HOST=\n');
});

afterEach(() => rmSync(rootDirectory, {recursive: true}));

it('passes a debug build without .env', () => {
  expect(runCheck({CONFIGURATION: 'Debug'}).status).toBe(0);
});

it('fails a release build with the name of a missing value', () => {
  expect(runCheck({})).toEqual({
    status: 1,
    stdout: 'error: LINK_HOST is missing in .env\n',
  });
});

it('fails a release build whose build setting is outdated', () => {
  writeFileSync(join(rootDirectory, '.env'), 'LINK_HOST=new.example\n');

  expect(runCheck({LINK_HOST: 'old.example'})).toEqual({
    status: 1,
    stdout:
      'error: LINK_HOST differs from its value in .env; run pod install\n',
  });
});

it('passes a release build whose settings match .env', () => {
  writeFileSync(join(rootDirectory, '.env'), 'LINK_HOST=links.example\n');

  expect(runCheck({LINK_HOST: 'links.example'}).status).toBe(0);
});
