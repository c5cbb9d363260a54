import type {CameraOutput} from 'react-native-vision-camera';

/** A camera output that decodes QR codes. Metro selects the file for the platform. */
export function useQrCodeOutput(
  onCodeScanned: (value: string) => void,
): CameraOutput;
