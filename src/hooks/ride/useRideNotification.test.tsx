import {act, renderHook} from '@testing-library/react-native';
import type {PropsWithChildren} from 'react';
import {Provider} from 'react-redux';
import type {Ride} from '../../../domain/schemas/ride';
import {setAppState} from '../../../tests/support/app/nativeSystem';
import {createOfflineStore} from '../../../tests/support/app/offlineStore';
import {
  buildOperator,
  buildPricing,
  buildTariff,
} from '../../../tests/support/builders/fleet';
import {buildRide, RIDE_STARTED_AT} from '../../../tests/support/builders/ride';
import {buildUser} from '../../../tests/support/builders/user';
import {rideReceived} from '../../redux/features/ride/rideSlice';
import {ServicesContext} from '../useServices';
import {UserContext} from '../useUser';
import {useRideNotification} from './useRideNotification';

beforeEach(() => jest.useFakeTimers({now: RIDE_STARTED_AT + 5000}));
afterEach(() => jest.useRealTimers());

async function renderNotification(ride?: Partial<Ride>) {
  const {store, services} = await createOfflineStore();
  store.dispatch(rideReceived(buildRide(ride)));
  renderHook(useRideNotification, {
    wrapper: ({children}: PropsWithChildren) => (
      <ServicesContext value={services}>
        <Provider store={store}>
          <UserContext value={buildUser()}>{children}</UserContext>
        </Provider>
      </ServicesContext>
    ),
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
  return services.rideNotification;
}

it('shows the cost and the rate of a tariff with included tax', async () => {
  const notification = await renderNotification({
    operator: buildOperator({taxRatePct: 20, pricesIncludeTax: true}),
    pricing: buildPricing({tariff: buildTariff()}),
  });

  expect(notification.getContent()).toMatchObject({
    formattedCost: '$2.00',
    rateLabel: '$1 per 15 min · tax included',
  });
});

it('posts the notification again when the app returns to the foreground', async () => {
  const showNotification = jest.spyOn(
    await renderNotification(),
    'showNotification',
  );

  await act(async () => setAppState('active'));

  expect(showNotification).toHaveBeenCalledTimes(1);
});
