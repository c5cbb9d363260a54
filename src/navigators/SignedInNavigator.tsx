import {getOnboardingStep} from '../../domain/account/user';
import {useAppSelector} from '../hooks/useStore';
import {UserContext} from '../hooks/useUser';
import {useUserSync} from '../hooks/useUserSync';
import {selectHasUnfinishedRide} from '../redux/features/ride/selectors';
import {selectUser} from '../redux/features/sessionSlice';
import {AccountLoadingScreen} from '../screens/auth/AccountLoadingScreen';
import {BackgroundTasks} from './BackgroundTasks';
import {MainNavigator} from './MainNavigator';
import {onboardingRoutes} from './routeTables/auth';
import {StackNavigator} from './StackNavigator';

interface SignedInNavigatorProps {
  userId: string;
}

export function SignedInNavigator({userId}: SignedInNavigatorProps) {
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
