import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {usePermission} from '../usePermission';

export type ScannerCamera = ReturnType<typeof useScannerCamera>;

export function useScannerCamera() {
  const isFocused = useIsFocused();
  const {status, requestPermission, enablePermission} = usePermission('camera');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isUnavailable, setIsUnavailable] = useState(false);

  useEffect(() => {
    if (status === 'requestable') {
      requestPermission();
    }
  }, [requestPermission, status]);

  if (!isFocused && isTorchOn) {
    setIsTorchOn(false);
  }

  return {
    isUsable: status === 'granted' && !isUnavailable,
    isDenied: status === 'requestable' || status === 'blocked',
    isUnavailable,
    isActive: isFocused,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(isOn => !isOn),
    handleUnavailable: () => setIsUnavailable(true),
    retryCamera: () => setIsUnavailable(false),
    enablePermission,
  };
}
