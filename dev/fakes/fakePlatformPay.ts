import type {PlatformPayService} from '../../src/services/payments';

export const PLATFORM_PAY_TEST_TOKEN = 'platform-pay-test-token';

export function createFakePlatformPay(): PlatformPayService {
  return {
    getAvailableProvider: async () => 'apple_pay',
    requestPaymentToken: async () => PLATFORM_PAY_TEST_TOKEN,
  };
}
