import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ComponentType} from 'react';
import type {PlainTextKey} from '../../domain/localization/catalogue';
import {TabBar} from '../components/controls/TabBar';
import {useLocale} from '../components/useLocale';
import type {TabParamList} from '../routes/routeParams';
import {ScreenName} from '../routes/screenName';
import {MapScreen} from '../screens/map/MapScreen';
import {ScannerScreen} from '../screens/map/ScannerScreen';
import {ProfileScreen} from '../screens/profile/ProfileScreen';
import {ReservationPanel} from '../screens/reservations/ReservationCard';
import {ActiveRideCard} from '../screens/ride/active/ActiveRideCard';
import {TripsScreen} from '../screens/trips/TripsScreen';
import {WalletScreen} from '../screens/wallet/WalletScreen';

const Tab = createBottomTabNavigator<TabParamList>();

const tabRoutes = [
  createTabRoute(ScreenName.Map, MapScreen, 'common.tab.map', MapIcon),
  createTabRoute(ScreenName.Trips, TripsScreen, 'common.tab.trips', Route),
  createTabRoute(ScreenName.Scan, ScannerScreen, 'common.tab.scan', ScanLine),
  createTabRoute(ScreenName.Wallet, WalletScreen, 'common.tab.wallet', Wallet),
  createTabRoute(
    ScreenName.Profile,
    ProfileScreen,
    'common.tab.profile',
    UserRound,
  ),
];

export function TabNavigator() {
  const {t} = useLocale();
  return (
    <Tab.Navigator screenOptions={{headerShown: false}} tabBar={renderTabBar}>
      {tabRoutes.map(({name, component, titleKey, renderIcon}) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{title: t(titleKey), tabBarIcon: renderIcon}}
        />
      ))}
    </Tab.Navigator>
  );
}

function createTabRoute(
  name: keyof TabParamList,
  component: ComponentType,
  titleKey: PlainTextKey,
  Icon: LucideIcon,
) {
  function renderIcon({color, size}: {color: string; size: number}) {
    return <Icon color={color} size={size} />;
  }
  return {name, component, titleKey, renderIcon} as const;
}

function renderTabBar(props: BottomTabBarProps) {
  return (
    <>
      <ReservationPanel />
      <ActiveRideCard />
      <TabBar {...props} />
    </>
  );
}
