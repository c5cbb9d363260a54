import {act, render, screen} from '@testing-library/react-native';
import {Camera} from 'react-native-vision-camera';
import {QrScanner} from './QrScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  isScannedCode: (object: object) => 'value' in object,
  useObjectOutput: (options: object) => options,
}));

function renderScanner() {
  const callbacks = {onCodeScanned: jest.fn(), onUnavailable: jest.fn()};
  render(<QrScanner isActive isTorchOn {...callbacks} />);
  return callbacks;
}

function getCameraProps() {
  return screen.UNSAFE_getByType(Camera).props;
}

it('reports the value of a QR code on iOS', () => {
  const {onCodeScanned} = renderScanner();
  const [output] = getCameraProps().outputs;

  output.onObjectsScanned([]);
  output.onObjectsScanned([{type: 'qr', value: undefined}]);
  output.onObjectsScanned([{type: 'qr', value: '04217'}]);

  expect(output.types).toEqual(['qr']);
  expect(onCodeScanned.mock.calls).toEqual([['04217']]);
});

it('sets the torch only while the session is running', () => {
  renderScanner();
  expect(getCameraProps().torchMode).toBeUndefined();

  act(() => getCameraProps().onStarted());
  expect(getCameraProps().torchMode).toBe('on');

  act(() => getCameraProps().onStopped());
  expect(getCameraProps().torchMode).toBeUndefined();
});

it('reports a camera that does not start as unavailable', () => {
  const {onUnavailable} = renderScanner();

  getCameraProps().onError(new Error('No camera device'));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('stays available after an error in a running session', () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const {onUnavailable} = renderScanner();
  act(() => getCameraProps().onStarted());

  getCameraProps().onError(new Error('The device has no torch'));

  expect(onUnavailable).not.toHaveBeenCalled();
});
