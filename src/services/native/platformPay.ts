import {
  EnvironmentEnum,
  PaymentComplete,
  PaymentMethodNameEnum,
  PaymentRequest,
  SupportedNetworkEnum,
} from '@rnw-community/react-native-payments';
import {Platform} from 'react-native';
import {z} from 'zod';
import {getCentsPerUnit, getDecimalCount} from '../../../domain/billing/money';
import type {PlatformPaySettings} from '../../config/appSettings';
import {type PlatformPayService, SHEET_TOTAL_CENTS} from '../payments';

export const SUPPORTED_NETWORKS = [
  SupportedNetworkEnum.Visa,
  SupportedNetworkEnum.Mastercard,
  SupportedNetworkEnum.Amex,
  SupportedNetworkEnum.Discover,
];

// PaymentRequest requires a currency, which the availability check does not use.
const AVAILABILITY_CHECK_CURRENCY = 'USD';

/** iOS uses the code `payment_error` only for a dismissed sheet. */
const cancellationSchema = z.object({
  code: z.enum(['payment_error', 'E_CANCELLED_BY_USER']),
});

export function createNativePlatformPay(
  settings: PlatformPaySettings,
): PlatformPayService {
  const provider = Platform.OS === 'ios' ? 'apple_pay' : 'google_pay';
  return {
    async getAvailableProvider() {
      const request = createPaymentRequest(
        settings,
        AVAILABILITY_CHECK_CURRENCY,
      );
      // Without Google Play services, Android rejects instead of resolving with false.
      const isAvailable = await request.canMakePayment().catch(() => false);
      return isAvailable ? provider : null;
    },
    async requestPaymentToken({t}, currency) {
      try {
        const response = await createPaymentRequest(settings, currency, [
          t('wallet.platformPay.sheetItem'),
        ]).show();
        // The Apple Pay sheet stays open until the response is completed.
        await response.complete(PaymentComplete.SUCCESS);
        return provider === 'apple_pay'
          ? JSON.stringify(response.details.applePayToken)
          : response.details.androidPayToken.rawToken;
      } catch (error) {
        if (cancellationSchema.safeParse(error).success) {
          return null;
        }
        throw error;
      }
    },
  };
}

function createPaymentRequest(
  settings: PlatformPaySettings,
  currency: string,
  itemLabels: string[] = [],
): PaymentRequest {
  const commonData = {
    countryCode: settings.countryCode,
    currencyCode: currency,
    supportedNetworks: SUPPORTED_NETWORKS,
  };
  const total = SHEET_TOTAL_CENTS / getCentsPerUnit(currency);
  const amount = {currency, value: total.toFixed(getDecimalCount(currency))};
  return new PaymentRequest(
    [
      {
        supportedMethods: PaymentMethodNameEnum.ApplePay,
        data: {...commonData, merchantIdentifier: settings.applePayMerchantId},
      },
      {
        supportedMethods: PaymentMethodNameEnum.AndroidPay,
        data: {
          ...commonData,
          environment: EnvironmentEnum[settings.googlePayEnvironment],
          gatewayConfig: {
            gateway: settings.googlePayGateway,
            gatewayMerchantId: settings.googlePayGatewayMerchantId,
          },
        },
      },
    ],
    {
      displayItems: itemLabels.map(label => ({label, amount})),
      total: {label: 'Anyspoke', amount},
    },
  );
}
