import {NativeModules} from 'react-native';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import {setPlatform} from '../../../tests/support/app/nativeSystem';
import {createNativePlatformPay} from './platformPay';

// The library's JavaScript runs; only its native module is mocked.
jest.mock('@rnw-community/react-native-payments', () => {
  require('react-native').NativeModules.Payments = {
    canMakePayments: jest.fn(),
    show: jest.fn(),
    complete: jest.fn(),
  };
  return jest.requireActual('@rnw-community/react-native-payments');
});
jest.mock('validator/es/lib/isDecimal', () =>
  jest.requireActual('validator/lib/isDecimal'),
);

const {Payments} = NativeModules;

function createPlatformPay(os: 'android' | 'ios') {
  setPlatform(os);
  return createNativePlatformPay({
    countryCode: 'DE',
    applePayMerchantId: 'merchant.example',
    googlePayEnvironment: 'PRODUCTION',
    googlePayGateway: 'processor',
    googlePayGatewayMerchantId: 'merchant-7',
  });
}

it.each([
  ['ios', true, 'apple_pay'],
  ['android', true, 'google_pay'],
  ['ios', false, null],
] as const)(
  'on %s with canMakePayments=%s offers %s',
  async (os, canMakePayments, expectedProvider) => {
    Payments.canMakePayments.mockResolvedValue(canMakePayments);

    expect(await createPlatformPay(os).getAvailableProvider()).toBe(
      expectedProvider,
    );
  },
);

it('offers no provider without Google Play services', async () => {
  Payments.canMakePayments.mockRejectedValue({
    code: 'E_UNSUPPORTED_ANDROID_PAY',
  });

  expect(await createPlatformPay('android').getAvailableProvider()).toBeNull();
});

describe('Apple Pay', () => {
  beforeEach(() => {
    Payments.show.mockResolvedValue(
      JSON.stringify({
        token: {
          transactionIdentifier: 'T1',
          paymentData: '{"version":"EC_v1"}',
        },
      }),
    );
  });

  it('passes the merchant settings and the currency to the sheet', async () => {
    await createPlatformPay('ios').requestPaymentToken(DEFAULT_LOCALE, 'EUR');

    expect(JSON.parse(Payments.show.mock.lastCall[0])).toMatchObject({
      merchantIdentifier: 'merchant.example',
      countryCode: 'DE',
      currencyCode: 'EUR',
    });
  });

  it('returns the token as JSON and closes the sheet', async () => {
    const token = await createPlatformPay('ios').requestPaymentToken(
      DEFAULT_LOCALE,
      'EUR',
    );

    expect(token).toBe(
      '{"transactionIdentifier":"T1","paymentData":{"version":"EC_v1"}}',
    );
    expect(Payments.complete).toHaveBeenLastCalledWith('success');
  });
});

describe('Google Pay', () => {
  const SIGNED_TOKEN = '{"signature": "S", "signedMessage": "{}"}';

  beforeEach(() => {
    Payments.show.mockResolvedValue(
      JSON.stringify({
        paymentMethodData: {info: {}, tokenizationData: {token: SIGNED_TOKEN}},
      }),
    );
  });

  it('passes the gateway settings and the environment to the sheet', async () => {
    await createPlatformPay('android').requestPaymentToken(
      DEFAULT_LOCALE,
      'EUR',
    );

    const [methodData, details] = Payments.show.mock.lastCall;
    expect(
      JSON.parse(methodData).allowedPaymentMethods[0].tokenizationSpecification,
    ).toEqual({
      type: 'PAYMENT_GATEWAY',
      parameters: {gateway: 'processor', gatewayMerchantId: 'merchant-7'},
    });
    expect(details.environment).toBe('PRODUCTION');
  });

  it('returns the signed token unchanged', async () => {
    expect(
      await createPlatformPay('android').requestPaymentToken(
        DEFAULT_LOCALE,
        'EUR',
      ),
    ).toBe(SIGNED_TOKEN);
  });
});

it.each([
  ['ios', 'payment_error'],
  ['android', 'E_CANCELLED_BY_USER'],
] as const)(
  'returns null when the rider dismisses the sheet on %s',
  async (os, code) => {
    Payments.show.mockRejectedValue({code});

    expect(
      await createPlatformPay(os).requestPaymentToken(DEFAULT_LOCALE, 'EUR'),
    ).toBeNull();
  },
);

it('rejects when the sheet fails', async () => {
  Payments.show.mockRejectedValue({code: 'no_view_controller'});

  await expect(
    createPlatformPay('ios').requestPaymentToken(DEFAULT_LOCALE, 'EUR'),
  ).rejects.toEqual({code: 'no_view_controller'});
});
