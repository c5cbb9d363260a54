import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// The preset's frames take 0 ms, which makes each animation a busy loop.
globalThis.requestAnimationFrame = onFrame =>
  setTimeout(() => onFrame(jest.now()), 16);
