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
import {TabBar} from '../components/controls/TabBar';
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
  createTabRoute(ScreenName.Map, MapScreen, 'Map', MapIcon),
  createTabRoute(ScreenName.Trips, TripsScreen, 'Trips', Route),
  createTabRoute(ScreenName.Scan, ScannerScreen, 'Scan', ScanLine),
  createTabRoute(ScreenName.Wallet, WalletScreen, 'Wallet', Wallet),
  createTabRoute(ScreenName.Profile, ProfileScreen, 'Profile', UserRound),
];

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{headerShown: false}} tabBar={renderTabBar}>
      {tabRoutes.map(route => (
        <Tab.Screen key={route.name} {...route} />
      ))}
    </Tab.Navigator>
  );
}

function createTabRoute(
  name: keyof TabParamList,
  component: ComponentType,
  title: string,
  Icon: LucideIcon,
) {
  function renderIcon({color, size}: {color: string; size: number}) {
    return <Icon color={color} size={size} />;
  }
  return {name, component, options: {title, tabBarIcon: renderIcon}} as const;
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
