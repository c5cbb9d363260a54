import {useEffect} from 'react';
import {getOnboardingStep} from '../../domain/account/user';
import {useDeviceEvents} from '../hooks/useDeviceEvents';
import {useListener} from '../hooks/useListener';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import {UserContext} from '../hooks/useUser';
import {useWatchUserQuery} from '../redux/api/userApi';
import {selectHasUnfinishedRide} from '../redux/features/ride/selectors';
import {
  selectUser,
  selectUserId,
  userReceived,
} from '../redux/features/sessionSlice';
import {AccountLoadingScreen} from '../screens/auth/AccountLoadingScreen';
import {BackgroundTasks} from './BackgroundTasks';
import {MainNavigator} from './MainNavigator';
import {onboardingRoutes, signInRoutes} from './routeTable';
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

interface SignedInNavigatorProps {
  userId: string;
}

function SignedInNavigator({userId}: SignedInNavigatorProps) {
  const userListener = useUserSync(userId);
  const user = useAppSelector(selectUser);
  const hasUnfinishedRide = useAppSelector(selectHasUnfinishedRide);

  const isAccountDeleted = userListener.value === null;
  if (!user || isAccountDeleted) {
    return <AccountLoadingScreen userListener={userListener} />;
  }

  // A new agreement version must not block the screens of an open ride.
  const onboardingStep = hasUnfinishedRide ? null : getOnboardingStep(user);
  return (
    <UserContext value={user}>
      <BackgroundTasks />
      {onboardingStep ? (
        <StackNavigator
          key={onboardingStep}
          routes={onboardingRoutes[onboardingStep]}
        />
      ) : (
        <MainNavigator />
      )}
    </UserContext>
  );
}

/** Synchronizes the stored user document with the server's. */
function useUserSync(userId: string) {
  const dispatch = useAppDispatch();
  const listener = useListener(useWatchUserQuery(userId));
  const user = listener.value;

  useEffect(() => {
    if (user) {
      dispatch(userReceived(user));
    }
  }, [dispatch, user]);

  return listener;
}
