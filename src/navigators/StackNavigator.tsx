import {
  DarkTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type Ref, useState} from 'react';
import {CODE_LIFETIME_MINUTES} from '../../domain/account/emailCode';
import {MINUTE_MS} from '../../domain/time';
import {useBlockTaps} from '../components/layout/TapBlocker';
import {colors} from '../constants/theme';
import {useServices} from '../hooks/useServices';
import {useAppStore} from '../hooks/useStore';
import {selectSentCode, type SentCode} from '../redux/features/sentCodeSlice';
import type {RootStackParamList} from '../routes/routeParams';
import {ScreenName} from '../routes/screenName';
import type {RouteTable} from './routeTable';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.background},
};

/** The screens beneath the code screen. */
const CODE_ENTRY_STACKS = {
  sign_in: [ScreenName.SignIn],
  email_change: [
    ScreenName.Tabs,
    ScreenName.EditProfile,
    ScreenName.ChangeEmail,
  ],
};

interface StackNavigatorProps {
  routes: RouteTable;
  ref?: Ref<NavigationContainerRef<RootStackParamList>>;
  onReady?(): void;
}

export function StackNavigator({routes, ref, onReady}: StackNavigatorProps) {
  const store = useAppStore();
  const {clock} = useServices();
  const blockTaps = useBlockTaps();
  const [initialState] = useState(() =>
    getInitialState(
      routes,
      selectSentCode(store.getState()),
      clock.getCurrentTimeMs(),
    ),
  );

  return (
    <NavigationContainer
      ref={ref}
      initialState={initialState}
      theme={NAVIGATION_THEME}
      onReady={onReady}>
      <Stack.Navigator
        screenOptions={{headerShown: false}}
        screenListeners={{focus: () => blockTaps()}}>
        {Object.entries(routes).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Reopens the code screen after a restart, for as long as its code is valid. */
function getInitialState(
  routes: RouteTable,
  sentCode: SentCode | null,
  nowMs: number,
) {
  if (
    !sentCode ||
    nowMs >= sentCode.sentAt + CODE_LIFETIME_MINUTES * MINUTE_MS
  ) {
    return undefined;
  }
  const names = CODE_ENTRY_STACKS[sentCode.purpose];
  const codeRoute = {name: ScreenName.CodeEntry, params: sentCode};
  return names.every(name => name in routes)
    ? {routes: [...names.map(name => ({name})), codeRoute]}
    : undefined;
}
