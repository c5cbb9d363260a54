import type {OnboardingStep} from '../../../domain/user';
import {ScreenName} from '../../routes/screenName';
import {SignInScreen} from '../../screens/auth/SignInScreen';
import type {RouteTable} from '../routeTable';

export const signInRoutes: RouteTable = [
  {name: ScreenName.SignIn, component: SignInScreen},
];

export const onboardingRoutes: Record<OnboardingStep, RouteTable> = {
  contact_info: [],
  agreement: [],
  safety: [],
};
