import type {ScreenName} from '../screenName';

export type AuthParamList = {
  [ScreenName.SignIn]: undefined;
  [ScreenName.SignInCode]: {email: string};
  [ScreenName.ContactInfo]: undefined;
  [ScreenName.Agreement]: undefined;
  [ScreenName.SafetyWalkthrough]: undefined;
};
