import {createNativeServices} from '../../src/createNativeServices';
import type {Services} from '../../src/services';
import type {PermissionService} from '../../src/services/device';
import type {PlatformPayService} from '../../src/services/payments';
import {DEVELOPMENT_BASE_PORT, getBackendAddresses} from '../backend/addresses';
import {
  connectEmulators,
  DEVELOPMENT_FIREBASE_OPTIONS,
} from '../backend/connectEmulators';
import {createClockClient} from '../clock/clockClient';
import {createFakeBluetoothLock} from '../fakes/fakeBluetoothLock';
import {PLATFORM_PAY_TEST_TOKEN} from '../fakes/fakePlatformPay';

/** The phone's own services, with the backend, clock and simulated locks of `npm run dev`. */
export function createDebugServices(): Services {
  const addresses = getBackendAddresses(DEVELOPMENT_BASE_PORT);
  const services = createNativeServices({
    firebaseOptions: DEVELOPMENT_FIREBASE_OPTIONS,
    platformPay: {
      countryCode: 'US',
      applePayMerchantId: 'merchant.com.anyspoke.development',
      googlePayEnvironment: 'TEST',
      googlePayGateway: 'example',
      googlePayGatewayMerchantId: 'exampleGatewayMerchantId',
    },
  });
  connectEmulators(services.firebase, addresses);
  const clock = createClockClient(addresses.lockGatewayUrl);
  clock.startPolling();
  return {
    ...services,
    clock,
    bluetoothLock: createFakeBluetoothLock(addresses.lockGatewayUrl),
    permissions: grantBluetoothPermission(services.permissions),
    platformPay: substituteTestToken(services.platformPay),
  };
}

/** The iOS simulator has no Bluetooth, and a simulated lock needs none. */
function grantBluetoothPermission(
  permissions: PermissionService,
): PermissionService {
  return {
    ...permissions,
    getPermissionStatus: async permission =>
      permission === 'bluetooth'
        ? 'granted'
        : permissions.getPermissionStatus(permission),
    requestPermission: async permission =>
      permission === 'bluetooth'
        ? 'granted'
        : permissions.requestPermission(permission),
  };
}

/** The test sheets of Apple Pay and Google Pay return no usable token. */
function substituteTestToken(
  platformPay: PlatformPayService,
): PlatformPayService {
  return {
    ...platformPay,
    async requestPaymentToken(locale, currency) {
      const token = await platformPay.requestPaymentToken(locale, currency);
      return token === null ? null : PLATFORM_PAY_TEST_TOKEN;
    },
  };
}
