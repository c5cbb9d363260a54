import {useDeviceEvents} from '../hooks/useDeviceEvents';
import {useAppSelector} from '../hooks/useStore';
import {selectUserId} from '../redux/features/sessionSlice';
import {signInRoutes} from './routeTables/auth';
import {SignedInNavigator} from './SignedInNavigator';
import {StackNavigator} from './StackNavigator';

export function RootNavigator() {
  useDeviceEvents();
  const userId = useAppSelector(selectUserId);

  return userId ? (
    <SignedInNavigator key={userId} userId={userId} />
  ) : (
    <StackNavigator routes={signInRoutes} />
  );
}
