module.exports = {
  project: {ios: {automaticPodsInstallation: true}},
  dependencies: {
    // iOS decodes QR codes itself, and ML Kit has no build for the arm64 simulator.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
