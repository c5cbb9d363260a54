import {View} from 'react-native';
import type {QrScannerProps} from '../../../src/services/camera';
import type {FakeScanner} from '../fakeScanner';
import {useFakeScanner} from '../useFakeScanner';

interface FakeQrScannerProps extends QrScannerProps {
  scanner: FakeScanner;
}

export function FakeQrScanner({scanner, ...props}: FakeQrScannerProps) {
  useFakeScanner(scanner, props);
  return (
    <View testID="qr-scanner" style={props.style}>
      {props.isTorchOn && <View testID="qr-scanner-torch" />}
    </View>
  );
}
