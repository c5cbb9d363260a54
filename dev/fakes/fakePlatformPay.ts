import type {
  PlatformPayProvider,
  PlatformPayService,
} from '../../src/services/platformPay';

interface FakePlatformPay extends PlatformPayService {
  /** Defaults to `apple_pay`. */
  setProvider(provider: PlatformPayProvider | null): void;
  /** True makes the rider dismiss each later payment sheet. */
  setCancelled(isCancelled: boolean): void;
}

export const PLATFORM_PAY_TEST_TOKEN = 'platform-pay-test-token';

export function createFakePlatformPay(): FakePlatformPay {
  let currentProvider: PlatformPayProvider | null = 'apple_pay';
  let shouldCancel = false;
  return {
    getAvailableProvider: async () => currentProvider,
    requestPaymentToken: async () =>
      shouldCancel ? null : PLATFORM_PAY_TEST_TOKEN,
    setProvider(provider) {
      currentProvider = provider;
    },
    setCancelled(isCancelled) {
      shouldCancel = isCancelled;
    },
  };
}
