import type {StyleProp, ViewStyle} from 'react-native';

export type CameraLens = 'back' | 'front';

export type CaptureResult =
  | {kind: 'captured'; jpegBase64: string}
  | {kind: 'cancelled'}
  | {kind: 'failed'};

export interface CameraService {
  /** Opens the system camera. The caller holds the camera permission. */
  capturePhoto(lens: CameraLens): Promise<CaptureResult>;
}

/** A camera preview. The caller holds the camera permission. */
export interface QrScannerProps {
  isActive: boolean;
  isTorchOn: boolean;
  style?: StyleProp<ViewStyle>;
  /** Called for each frame that contains a code, so values repeat. */
  onCodeScanned(value: string): void;
  /** Called when the phone has no usable camera. */
  onUnavailable(): void;
}
