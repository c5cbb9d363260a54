import type {Unsubscribe} from '../../src/services/device';
import {createEmitter} from './emitter';

export interface FakeScanner {
  /** Only a mounted, active QrScanner receives `value`. */
  scanCode(value: string): void;
  onCodeScanned(listener: (value: string) => void): Unsubscribe;
}

export function createFakeScanner(): FakeScanner {
  const codes = createEmitter<string>();
  return {
    scanCode: codes.emit,
    onCodeScanned: codes.subscribe,
  };
}
