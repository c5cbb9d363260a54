import type {Unsubscribe} from '../../src/services/subscription';
import {createEmitter} from './emitter';

export interface FakeScanner {
  /** Only a mounted, active QrScanner receives `value`. */
  scanCode(value: string): void;
  onCodeScanned(listener: (value: string) => void): Unsubscribe;
  isAvailable(): boolean;
  /** False makes each QrScanner that mounts later call `onUnavailable`. */
  setAvailable(isAvailable: boolean): void;
}

export function createFakeScanner(): FakeScanner {
  const codes = createEmitter<string>();
  let hasCamera = true;
  return {
    scanCode: codes.emit,
    onCodeScanned: codes.subscribe,
    isAvailable: () => hasCamera,
    setAvailable(isAvailable) {
      hasCamera = isAvailable;
    },
  };
}
