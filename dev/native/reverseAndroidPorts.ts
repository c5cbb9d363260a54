import {execFileSync} from 'node:child_process';
import {join} from 'node:path';
import {DEVELOPMENT_BASE_PORT, getBackendAddresses} from '../backend/addresses';

// Maps 127.0.0.1 on each connected Android device to the backend of `npm run dev`.

const {ANDROID_HOME} = process.env;
const adbPath = ANDROID_HOME
  ? join(ANDROID_HOME, 'platform-tools', 'adb')
  : 'adb';

function runAdb(...adbArguments: string[]): string {
  return execFileSync(adbPath, adbArguments, {encoding: 'utf8'});
}

const {auth, firestore, functions, cardProcessor, lockGateway} =
  getBackendAddresses(DEVELOPMENT_BASE_PORT).ports;

for (const serial of runAdb('devices').match(/^\S+(?=\tdevice)/gm) ?? []) {
  for (const port of [auth, firestore, functions, cardProcessor, lockGateway]) {
    runAdb('-s', serial, 'reverse', `tcp:${port}`, `tcp:${port}`);
  }
  console.log(`Reversed the backend ports on ${serial}`);
}
