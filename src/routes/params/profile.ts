import type {ScreenName} from '../screenName';

export type ProfileParamList = {
  [ScreenName.EditProfile]: undefined;
  [ScreenName.ChangeEmail]: undefined;
  [ScreenName.ChangeEmailCode]: {email: string};
  [ScreenName.IdVerification]: {isForRide: true} | undefined;
  [ScreenName.NotificationSettings]: undefined;
  [ScreenName.SignedAgreement]: undefined;
  [ScreenName.SafetyTips]: undefined;
  [ScreenName.Privacy]: undefined;
  [ScreenName.DeleteAccount]: undefined;
};
