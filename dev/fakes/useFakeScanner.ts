import {useEffect} from 'react';
import type {QrScannerProps} from '../../src/services/camera';
import type {FakeScanner} from './fakeScanner';

/** Passes each code of `scanner` to an active QrScanner's `onCodeScanned`. */
export function useFakeScanner(
  scanner: FakeScanner,
  {isActive, onCodeScanned}: QrScannerProps,
) {
  useEffect(
    () => (isActive ? scanner.onCodeScanned(onCodeScanned) : undefined),
    [scanner, isActive, onCodeScanned],
  );
}
