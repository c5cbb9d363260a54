import type {StyleProp, ViewStyle} from 'react-native';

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
