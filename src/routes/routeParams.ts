import type {NavigatorScreenParams} from '@react-navigation/native';
import type {AuthParamList} from './params/auth';
import type {BookingParamList} from './params/bookings';
import type {MapParamList, MapParams} from './params/map';
import type {ProfileParamList} from './params/profile';
import type {RideParamList} from './params/ride';
import type {SupportParamList} from './params/support';
import type {WalletParamList} from './params/wallet';
import type {ScreenName} from './screenName';

export type TabParamList = {
  [ScreenName.Map]: MapParams | undefined;
  [ScreenName.Trips]: {section: 'bookings' | 'history'} | undefined;
  [ScreenName.Scan]: undefined;
  [ScreenName.Wallet]: {section: 'wallet' | 'promotions'} | undefined;
  [ScreenName.Profile]: undefined;
};

export type RootStackParamList = {
  [ScreenName.Tabs]: NavigatorScreenParams<TabParamList> | undefined;
} & AuthParamList &
  BookingParamList &
  MapParamList &
  ProfileParamList &
  RideParamList &
  SupportParamList &
  WalletParamList;
