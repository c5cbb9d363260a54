import {ScreenName} from '../../routes/screenName';
import {ChangeEmailCodeScreen} from '../../screens/profile/ChangeEmailCodeScreen';
import {ChangeEmailScreen} from '../../screens/profile/ChangeEmailScreen';
import {DeleteAccountScreen} from '../../screens/profile/DeleteAccountScreen';
import {EditProfileScreen} from '../../screens/profile/EditProfileScreen';
import {IdVerificationScreen} from '../../screens/profile/IdVerificationScreen';
import {PrivacyScreen} from '../../screens/profile/PrivacyScreen';
import {SafetyTipsScreen} from '../../screens/profile/SafetyTipsScreen';
import {SignedAgreementScreen} from '../../screens/profile/SignedAgreementScreen';
import type {RouteTable} from '../routeTable';

export const profileRoutes: RouteTable = [
  {name: ScreenName.EditProfile, component: EditProfileScreen},
  {name: ScreenName.ChangeEmail, component: ChangeEmailScreen},
  {name: ScreenName.ChangeEmailCode, component: ChangeEmailCodeScreen},
  {name: ScreenName.IdVerification, component: IdVerificationScreen},
  {name: ScreenName.SafetyTips, component: SafetyTipsScreen},
  {name: ScreenName.SignedAgreement, component: SignedAgreementScreen},
  {name: ScreenName.Privacy, component: PrivacyScreen},
  {name: ScreenName.DeleteAccount, component: DeleteAccountScreen},
];
