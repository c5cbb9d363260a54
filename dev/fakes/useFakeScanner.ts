import {useEffect, useEffectEvent} from 'react';
import type {QrScannerProps} from '../../src/services/qrScanner';
import type {FakeScanner} from './fakeScanner';

/** Calls a QrScanner's callbacks as `scanner` directs. */
export function useFakeScanner(
  scanner: FakeScanner,
  {isActive, onCodeScanned, onUnavailable}: QrScannerProps,
) {
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    if (!scanner.isAvailable()) {
      reportUnavailable();
    }
  }, [scanner]);

  useEffect(
    () => (isActive ? scanner.onCodeScanned(onCodeScanned) : undefined),
    [scanner, isActive, onCodeScanned],
  );
}
