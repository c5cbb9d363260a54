import {
  GooglePayButton,
  GooglePayButtonConstants,
} from '@google/react-native-make-payment';
import type {ComponentType} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import type {PlatformPaySettings} from '../../config/appSettings';
import {radii, sizes} from '../../constants/theme';
import type {PlatformPayButtonProps} from '../payments';
import {SUPPORTED_NETWORKS} from './platformPay';
import ApplePayButton from './specs/ApplePayButtonNativeComponent';

/** The clear space that the library puts around Google's button. */
const GOOGLE_PAY_MARGIN = 8;

export function createPlatformPayButton(
  settings: PlatformPaySettings,
): ComponentType<PlatformPayButtonProps> {
  const allowedPaymentMethods = [createGooglePayMethod(settings)];

  return function PlatformPayButton({provider, isDisabled, onPress}) {
    if (provider === 'apple_pay') {
      return (
        <Pressable
          role="button"
          aria-label="Apple Pay"
          disabled={isDisabled}
          onPress={onPress}
          style={({pressed}) => (pressed || isDisabled) && styles.dimmed}>
          <ApplePayButton cornerRadius={radii.md} style={styles.applePay} />
        </Pressable>
      );
    }
    // The constants come from a native module, so they are undefined on iOS.
    return (
      GooglePayButtonConstants && (
        <GooglePayButton
          allowedPaymentMethods={allowedPaymentMethods}
          type={GooglePayButtonConstants.Types.Plain}
          theme={GooglePayButtonConstants.Themes.Light}
          radius={radii.md}
          disabled={isDisabled}
          onPress={onPress}
          style={styles.googlePay}
        />
      )
    );
  };
}

function createGooglePayMethod(settings: PlatformPaySettings) {
  return {
    type: 'CARD',
    parameters: {
      allowedAuthMethods: ['PAN_ONLY', 'CRYPTOGRAM_3DS'],
      allowedCardNetworks: SUPPORTED_NETWORKS.map(name => name.toUpperCase()),
    },
    tokenizationSpecification: {
      type: 'PAYMENT_GATEWAY',
      parameters: {
        gateway: settings.googlePayGateway,
        gatewayMerchantId: settings.googlePayGatewayMerchantId,
      },
    },
  };
}

const styles = StyleSheet.create({
  applePay: {height: sizes.control},
  dimmed: {opacity: 0.6},
  googlePay: {width: 'auto', marginHorizontal: -GOOGLE_PAY_MARGIN},
});
