import {renderHook} from '@testing-library/react-native';
import {useQrCodeOutput} from './useQrCodeOutput.android';

const mockUseBarcodeScannerOutput = jest.fn();

jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: (options: object) =>
    mockUseBarcodeScannerOutput(options),
}));

it('reports the value of a QR code on Android', () => {
  const onCodeScanned = jest.fn();
  renderHook(() => useQrCodeOutput(onCodeScanned));
  const [options] = mockUseBarcodeScannerOutput.mock.lastCall;

  options.onBarcodeScanned([]);
  options.onBarcodeScanned([{rawValue: undefined}]);
  options.onBarcodeScanned([{rawValue: '04217'}]);

  expect(options.barcodeFormats).toEqual(['qr-code']);
  expect(onCodeScanned.mock.calls).toEqual([['04217']]);
});
