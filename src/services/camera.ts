export type CameraLens = 'back' | 'front';

export type CaptureResult =
  | {kind: 'captured'; jpegBase64: string}
  | {kind: 'cancelled'}
  | {kind: 'failed'};

export interface CameraService {
  /** Opens the system camera. The caller holds the camera permission. */
  capturePhoto(lens: CameraLens): Promise<CaptureResult>;
}
