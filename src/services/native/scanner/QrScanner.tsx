import {useState} from 'react';
import {Camera} from 'react-native-vision-camera';
import type {QrScannerProps} from '../../camera';
import {useQrCodeOutput} from './useQrCodeOutput';

type SessionState = 'starting' | 'running' | 'stopped';

export function QrScanner({
  isActive,
  isTorchOn,
  style,
  onCodeScanned,
  onUnavailable,
}: QrScannerProps) {
  const [sessionState, setSessionState] = useState<SessionState>('starting');
  const output = useQrCodeOutput(onCodeScanned);
  const torchMode = isTorchOn ? 'on' : 'off';

  function handleError(error: Error): void {
    // Later errors, such as a missing torch, leave the camera usable.
    if (sessionState === 'starting') {
      onUnavailable();
    } else {
      console.warn('Camera session error', error);
    }
  }

  return (
    <Camera
      style={style}
      device="back"
      isActive={isActive}
      outputs={[output]}
      // Android rejects a torch change while the session is not running.
      torchMode={sessionState === 'running' ? torchMode : undefined}
      // The default SurfaceView on Android does not support view layering.
      implementationMode="compatible"
      orientationSource="interface"
      onStarted={() => setSessionState('running')}
      onStopped={() => setSessionState('stopped')}
      onError={handleError}
    />
  );
}
