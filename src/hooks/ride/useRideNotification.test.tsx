import {act, renderHook} from '@testing-library/react-native';
import type {PropsWithChildren} from 'react';
import {Provider} from 'react-redux';
import {setAppState} from '../../../tests/support/app/nativeSystem';
import {createOfflineStore} from '../../../tests/support/app/offlineStore';
import {buildRide, RIDE_STARTED_AT} from '../../../tests/support/builders/ride';
import {buildUser} from '../../../tests/support/builders/user';
import {rideReceived} from '../../redux/features/ride/rideSlice';
import {ServicesContext} from '../useServices';
import {UserContext} from '../useUser';
import {useRideNotification} from './useRideNotification';

beforeEach(() => jest.useFakeTimers({now: RIDE_STARTED_AT + 5000}));
afterEach(() => jest.useRealTimers());

it('posts the notification again when the app returns to the foreground', async () => {
  const {store, services} = await createOfflineStore();
  store.dispatch(rideReceived(buildRide()));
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
  const showNotification = jest.spyOn(
    services.rideNotification,
    'showNotification',
  );

  await act(async () => setAppState('active'));

  expect(showNotification).toHaveBeenCalledTimes(1);
});
