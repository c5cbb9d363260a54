import {z} from 'zod';

export interface PlatformPaySettings {
  /** The merchant's country, as an ISO 3166-1 alpha-2 code. */
  countryCode: string;
  applePayMerchantId: string;
  googlePayEnvironment: 'PRODUCTION' | 'TEST';
  googlePayGateway: string;
  googlePayGatewayMerchantId: string;
}

export interface AppSettings {
  firebaseOptions: {apiKey: string; projectId: string};
  platformPay: PlatformPaySettings;
}

const MISSING_MESSAGE = 'is missing';
const requiredSchema = z.string(MISSING_MESSAGE).trim().min(1, MISSING_MESSAGE);

const environmentSchema = z.object({
  FIREBASE_API_KEY: requiredSchema,
  FIREBASE_PROJECT_ID: requiredSchema,
  MERCHANT_COUNTRY_CODE: requiredSchema
    .toUpperCase()
    .pipe(z.string().regex(/^[A-Z]{2}$/, 'must be two letters')),
  APPLE_PAY_MERCHANT_ID: requiredSchema,
  GOOGLE_PAY_ENVIRONMENT: z.enum(
    ['PRODUCTION', 'TEST'],
    'must be PRODUCTION or TEST',
  ),
  GOOGLE_PAY_GATEWAY: requiredSchema,
  GOOGLE_PAY_GATEWAY_MERCHANT_ID: requiredSchema,
});

/** Throws an error that names each missing or invalid variable of `environment`. */
export function parseAppSettings(
  environment: Record<string, string | undefined>,
): AppSettings {
  const {data, error} = environmentSchema.safeParse(environment);
  if (error) {
    const messages = error.issues.map(
      ({path, message}) => `${path.join('.')} ${message}`,
    );
    throw new Error(`Invalid .env: ${messages.join('; ')}`);
  }
  return {
    firebaseOptions: {
      apiKey: data.FIREBASE_API_KEY,
      projectId: data.FIREBASE_PROJECT_ID,
    },
    platformPay: {
      countryCode: data.MERCHANT_COUNTRY_CODE,
      applePayMerchantId: data.APPLE_PAY_MERCHANT_ID,
      googlePayEnvironment: data.GOOGLE_PAY_ENVIRONMENT,
      googlePayGateway: data.GOOGLE_PAY_GATEWAY,
      googlePayGatewayMerchantId: data.GOOGLE_PAY_GATEWAY_MERCHANT_ID,
    },
  };
}
