import {
  type RouteProp,
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {useCallback} from 'react';
import type {RootStackParamList, TabParamList} from '../routes/routeParams';
import {ScreenName} from '../routes/screenName';

type ParamList = RootStackParamList & TabParamList;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}

/** Returns a function that closes every stacked screen and shows a tab. */
export function useTabNavigation() {
  const navigation = useAppNavigation();
  return useCallback(
    <Name extends keyof TabParamList>(
      screen: Name,
      params?: TabParamList[Name],
    ) =>
      navigation.dispatch(
        StackActions.popTo(ScreenName.Tabs, {screen, params}),
      ),
    [navigation],
  );
}

export function useRouteParams<Name extends keyof ParamList>() {
  // TypeScript does not resolve RouteProp's conditional type for a type parameter.
  return useRoute<RouteProp<ParamList, Name>>().params as ParamList[Name];
}
