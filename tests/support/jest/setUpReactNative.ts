// Registers Jest hooks, so it must load before the first test.
import '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Each export of react-native is a getter that calls `require`, which is slow in Jest.
jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  const getExport = require('es-toolkit').memoize(
    (name: string) => reactNative[name],
  );
  return new Proxy(reactNative, {get: (_target, name) => getExport(name)});
});

// The preset wraps these in class components, which doubles the number of elements.
jest.mock('react-native/Libraries/Components/View/View', () => ({
  __esModule: true,
  default: 'View',
}));
jest.mock('react-native/Libraries/Text/Text', () => ({
  __esModule: true,
  default: 'Text',
}));

// No test reads the native props of an illustration.
jest.mock('react-native-svg', () => ({
  __esModule: true,
  default: 'Svg',
  ...Object.fromEntries(
    [
      ...['Circle', 'Defs', 'Ellipse', 'G', 'Line', 'LinearGradient'],
      ...['Path', 'Polygon', 'Polyline', 'Rect', 'Stop', 'Svg'],
    ].map(name => [name, name]),
  ),
}));

// Tests run as iOS, where Modal calls onDismiss after it is hidden. The preset's mock does not.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const PresetModal = jest.requireActual(
    '@react-native/jest-preset/jest/mocks/Modal',
  ).default;
  class Modal extends PresetModal {
    componentDidUpdate(previousProps: {visible: boolean}) {
      if (previousProps.visible && !this.props.visible) {
        this.props.onDismiss?.();
      }
    }
  }
  return {__esModule: true, default: Modal};
});

// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// The preset's frames take 0 ms, which makes each animation a busy loop.
globalThis.requestAnimationFrame = onFrame =>
  setTimeout(() => onFrame(jest.now()), 16);

// The preset's `performance.now` is a mock function, which records each of React's calls.
performance.now = Date.now;
