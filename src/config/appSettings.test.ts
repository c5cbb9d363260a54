import {parseAppSettings} from './appSettings';

const ENVIRONMENT = {
  FIREBASE_API_KEY: 'api-key',
  FIREBASE_PROJECT_ID: 'project',
  MERCHANT_COUNTRY_CODE: ' de ',
  APPLE_PAY_MERCHANT_ID: 'merchant.example',
  GOOGLE_PAY_ENVIRONMENT: 'PRODUCTION',
  GOOGLE_PAY_GATEWAY: 'processor',
  GOOGLE_PAY_GATEWAY_MERCHANT_ID: 'merchant-7',
};

it('converts a complete environment to settings', () => {
  expect(parseAppSettings(ENVIRONMENT)).toEqual({
    firebaseOptions: {apiKey: 'api-key', projectId: 'project'},
    platformPay: {
      countryCode: 'DE',
      applePayMerchantId: 'merchant.example',
      googlePayEnvironment: 'PRODUCTION',
      googlePayGateway: 'processor',
      googlePayGatewayMerchantId: 'merchant-7',
    },
  });
});

it('names each missing, blank or invalid variable', () => {
  expect(() =>
    parseAppSettings({
      ...ENVIRONMENT,
      FIREBASE_API_KEY: undefined,
      FIREBASE_PROJECT_ID: ' ',
      MERCHANT_COUNTRY_CODE: 'DEU',
    }),
  ).toThrow(
    'Invalid .env: FIREBASE_API_KEY is missing; FIREBASE_PROJECT_ID is missing; MERCHANT_COUNTRY_CODE must be two letters',
  );
});
