import type {OnboardingStep} from '../../../domain/account/user';
import {ScreenName} from '../../routes/screenName';
import {AgreementScreen} from '../../screens/auth/AgreementScreen';
import {ContactInfoScreen} from '../../screens/auth/ContactInfoScreen';
import {SafetyWalkthroughScreen} from '../../screens/auth/SafetyWalkthroughScreen';
import {SignInCodeScreen} from '../../screens/auth/SignInCodeScreen';
import {SignInScreen} from '../../screens/auth/SignInScreen';
import {PrivacyScreen} from '../../screens/profile/PrivacyScreen';
import type {RouteTable} from '../routeTable';

export const signInRoutes: RouteTable = [
  {name: ScreenName.SignIn, component: SignInScreen},
  {name: ScreenName.SignInCode, component: SignInCodeScreen},
  {name: ScreenName.Privacy, component: PrivacyScreen},
];

export const onboardingRoutes: Record<OnboardingStep, RouteTable> = {
  contact_info: [{name: ScreenName.ContactInfo, component: ContactInfoScreen}],
  agreement: [{name: ScreenName.Agreement, component: AgreementScreen}],
  safety: [
    {name: ScreenName.SafetyWalkthrough, component: SafetyWalkthroughScreen},
  ],
};
