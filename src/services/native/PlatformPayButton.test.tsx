import {fireEvent, render, screen} from '@testing-library/react-native';
import type {PlatformPayProvider} from '../payments';
import {createPlatformPayButton} from './PlatformPayButton';

// The libraries' JavaScript runs; only their native modules are mocked.
jest.mock('@google/react-native-make-payment', () => {
  require('react-native').NativeModules.GooglePayButtonConstantsModule = {
    loadConstants: () => ({Themes: {Light: 2}, Types: {Plain: 8}}),
  };
  return jest.requireActual('@google/react-native-make-payment');
});
jest.mock('@rnw-community/react-native-payments', () => {
  require('react-native').NativeModules.Payments = {};
  return jest.requireActual('@rnw-community/react-native-payments');
});
jest.mock('validator/es/lib/isDecimal', () => jest.fn());

const PlatformPayButton = createPlatformPayButton({
  countryCode: 'DE',
  applePayMerchantId: 'merchant.example',
  googlePayEnvironment: 'PRODUCTION',
  googlePayGateway: 'processor',
  googlePayGatewayMerchantId: 'merchant-7',
});

function renderButton(provider: PlatformPayProvider, isDisabled = false) {
  const onPress = jest.fn();
  render(
    <PlatformPayButton
      provider={provider}
      isDisabled={isDisabled}
      onPress={onPress}
    />,
  );
  return onPress;
}

function getNativeView(name: string) {
  return screen.root.find(({type}) => type === name);
}

describe.each([
  ['apple_pay', 'ApplePayButton'],
  ['google_pay', 'GooglePayButtonComponent'],
] as const)('for %s', (provider, viewName) => {
  it(`calls onPress for a press on ${viewName}`, () => {
    const onPress = renderButton(provider);

    fireEvent.press(getNativeView(viewName));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('is disabled when isDisabled is true', () => {
    renderButton(provider, true);

    expect(getNativeView(viewName)).toBeDisabled();
  });
});

it("passes the card networks and the gateway to Google's button", () => {
  renderButton('google_pay');

  expect(
    getNativeView('GooglePayButtonComponent').props.allowedPaymentMethods,
  ).toMatchObject([
    {
      parameters: {
        allowedCardNetworks: ['VISA', 'MASTERCARD', 'AMEX', 'DISCOVER'],
      },
      tokenizationSpecification: {
        parameters: {gateway: 'processor', gatewayMerchantId: 'merchant-7'},
      },
    },
  ]);
});
