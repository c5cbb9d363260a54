import {
  DarkTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {Ref} from 'react';
import {colors} from '../constants/theme';
import type {RootStackParamList} from '../routes/routeParams';
import type {RouteTable} from './routeTable';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.background},
};

interface StackNavigatorProps {
  routes: RouteTable;
  ref?: Ref<NavigationContainerRef<RootStackParamList>>;
  onReady?(): void;
}

export function StackNavigator({routes, ref, onReady}: StackNavigatorProps) {
  return (
    <NavigationContainer ref={ref} theme={NAVIGATION_THEME} onReady={onReady}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {Object.entries(routes).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
