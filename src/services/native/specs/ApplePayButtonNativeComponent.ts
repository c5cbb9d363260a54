import {
  codegenNativeComponent,
  type CodegenTypes,
  type ViewProps,
} from 'react-native';

interface NativeProps extends ViewProps {
  cornerRadius: CodegenTypes.Float;
}

/** PassKit's `PKPaymentButton`. Codegen requires this file name and a default export. */
export default codegenNativeComponent<NativeProps>('ApplePayButton');
