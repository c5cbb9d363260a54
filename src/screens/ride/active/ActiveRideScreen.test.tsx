import {NavigationContainer} from '@react-navigation/native';
import {act, render, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {createOfflineStore} from '../../../../tests/support/app/offlineStore';
import {
  buildRide,
  RIDE_STARTED_AT,
} from '../../../../tests/support/builders/ride';
import {buildUser} from '../../../../tests/support/builders/user';
import {Text} from '../../../components/layout/Text';
import {ServicesContext} from '../../../hooks/useServices';
import {UserContext} from '../../../hooks/useUser';
import {rideReceived} from '../../../redux/features/ride/rideSlice';
import {ActiveRideScreen} from './ActiveRideScreen';

jest.mock('../../../redux/api/snapshots');
jest.mock('../../../components/layout/Text', () => {
  const textModule = jest.requireActual('../../../components/layout/Text');
  return {...textModule, Text: jest.fn(textModule.Text)};
});

beforeEach(() => jest.useFakeTimers({now: RIDE_STARTED_AT + 5000}));
afterEach(() => jest.useRealTimers());

async function renderActiveRide() {
  const {store, services} = await createOfflineStore();
  store.dispatch(rideReceived(buildRide()));
  render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <UserContext value={buildUser()}>
          <NavigationContainer>
            <ActiveRideScreen />
          </NavigationContainer>
        </UserContext>
      </Provider>
    </ServicesContext>,
  );
  await act(() => jest.advanceTimersByTimeAsync(100));
}

it("re-renders only the timer's characters when a second passes", async () => {
  const renderText = jest.mocked(Text);
  await renderActiveRide();
  expect(screen.getByRole('timer', {name: '00:05'})).toBeOnTheScreen();
  renderText.mockClear();

  await act(() => jest.advanceTimersByTimeAsync(1000));

  const renderedTexts = renderText.mock.calls.map(([props]) => props.children);
  expect(renderedTexts).toEqual(['0', '0', ':', '0', '6']);
});
