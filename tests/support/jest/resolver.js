const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');

// The React Native builds of these packages need XMLHttpRequest, which Node lacks.
const NODE_BUILD_PATTERN = /^@firebase\/(firestore|util)$/;

module.exports = function resolveModule(request, options) {
  return resolveForReactNative(
    request,
    NODE_BUILD_PATTERN.test(request)
      ? {...options, conditions: ['node', 'require']}
      : options,
  );
};
