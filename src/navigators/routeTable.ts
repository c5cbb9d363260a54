import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {RootStackParamList} from '../routes/routeParams';

export type RouteTable = {
  name: keyof RootStackParamList;
  /** Takes no props; it reads its parameters with `useRouteParams`. */
  component: ComponentType;
  options?: NativeStackNavigationOptions;
}[];
