import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {NavigationContainer, useRoute} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {TabBar} from '../controls/TabBar';
import {Screen} from './Screen';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

function TitledScreen() {
  return <Screen title={useRoute().name}>{null}</Screen>;
}

function Tabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Map" component={TitledScreen} />
      <Tab.Screen name="Wallet" component={TitledScreen} />
    </Tab.Navigator>
  );
}

function renderStack(routeNames: string[]) {
  render(
    <NavigationContainer
      initialState={{routes: routeNames.map(name => ({name}))}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Receipt" component={TitledScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

describe('Screen', () => {
  it('pops a pushed route on "Back"', () => {
    renderStack(['Tabs', 'Receipt']);

    fireEvent.press(screen.getByRole('button', {name: 'Back'}));

    expect(screen.getByRole('heading')).toHaveTextContent('Map');
  });

  it('has no back button on the first route of a stack', () => {
    renderStack(['Receipt']);

    expect(screen.queryByRole('button', {name: 'Back'})).not.toBeOnTheScreen();
  });

  it('has no back button after a tab change', () => {
    renderStack(['Tabs']);

    fireEvent.press(screen.getByRole('tab', {name: 'Wallet'}));

    expect(screen.getByRole('heading')).toHaveTextContent('Wallet');
    expect(screen.queryByRole('button', {name: 'Back'})).not.toBeOnTheScreen();
  });
});
