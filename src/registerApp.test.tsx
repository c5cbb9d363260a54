import {render, screen, userEvent} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {createOfflineStore} from '../tests/support/app/offlineStore';
import {buildRide} from '../tests/support/builders/ride';
import {Button} from './components/controls/Button';
import {Text} from './components/layout/Text';
import {useOpenRide} from './hooks/ride/useRide';
import {useAppDispatch} from './hooks/useStore';
import {RootNavigator} from './navigators/RootNavigator';
import {rideReceived} from './redux/features/ride/rideSlice';
import {registerApp} from './registerApp';

jest.mock('react-native/Libraries/ReactNative/AppRegistry', () => ({
  AppRegistry: {registerComponent: jest.fn()},
}));
jest.mock('./navigators/RootNavigator', () => ({RootNavigator: jest.fn()}));

function RideStatus() {
  const dispatch = useAppDispatch();
  return useOpenRide() ? (
    <Text>Riding</Text>
  ) : (
    <Button label="Start" onPress={() => dispatch(rideReceived(buildRide()))} />
  );
}

/** Storage discards every write, so only the store holds the ride. */
async function renderRootWithRide() {
  const {services} = await createOfflineStore();
  jest.spyOn(services.storage, 'setItem').mockResolvedValue();
  jest.mocked(RootNavigator).mockImplementation(RideStatus);
  const registerComponent = jest.mocked(AppRegistry.registerComponent);
  registerApp(services);
  const Root = registerComponent.mock.lastCall![1]();
  render(<Root />);
  await userEvent.press(await screen.findByRole('button', {name: 'Start'}));
  return Root;
}

it('keeps the store when the root component is remounted', async () => {
  const Root = await renderRootWithRide();

  screen.unmount();
  render(<Root />);

  expect(await screen.findByText('Riding')).toBeOnTheScreen();
});

it('keeps the ride through a render error', async () => {
  const Root = await renderRootWithRide();
  jest.spyOn(console, 'error').mockImplementation();
  jest.mocked(RootNavigator).mockImplementation(() => {
    throw new Error('RootNavigator failed to render');
  });
  screen.rerender(<Root />);
  jest.mocked(RootNavigator).mockImplementation(RideStatus);

  await userEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(screen.getByText('Riding')).toBeOnTheScreen();
});
