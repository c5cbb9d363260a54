const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');

// Firestore's React Native build needs XMLHttpRequest, which Node lacks, and
// firebase-admin's copies of uuid have a CommonJS build only for Node.
const NODE_BUILD_PATTERN = /^(@firebase\/(firestore|util)|uuid)$/;

module.exports = function resolveModule(request, options) {
  return resolveForReactNative(
    request,
    NODE_BUILD_PATTERN.test(request)
      ? {...options, conditions: ['node', 'require']}
      : options,
  );
};
