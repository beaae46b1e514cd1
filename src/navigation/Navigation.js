import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { lazy, Suspense, useEffect, useMemo, useState } from 'react';
import { useTheme } from 'react-native-paper';
import { flex } from '../components/ui/Row';
import { useLegroom, useSelected } from '../contexts/LegroomContext';
import Home from '../screens/Home';
import { TabBar } from './TabBar';

// Only Home is loaded at the start.
const Break = lazy(() => import('../screens/Break'));
const DayHours = lazy(() => import('../screens/DayHours'));
const Friends = lazy(() => import('../screens/Friends'));
const History = lazy(() => import('../screens/History'));
const Invite = lazy(() => import('../screens/Invite'));
const Onboarding = lazy(() => import('../screens/Onboarding'));
const QuietTime = lazy(() => import('../screens/QuietTime'));
const Settings = lazy(() => import('../screens/Settings'));
const Why = lazy(() => import('../screens/Why'));

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

const suspend = ({ children }) => <Suspense>{children}</Suspense>;
const renderTabBar = (props) => <TabBar {...props} />;

function Tabs() {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={suspend}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={Home} />
      <Tab.Screen name="Friends" component={Friends} />
      <Tab.Screen name="Settings" component={Settings} />
    </Tab.Navigator>
  );
}

/** Opens the screen that a tap or a new break asks for, once there is a navigator to do it. */
function useRequestedRoute(container, canNavigate) {
  const { actions } = useLegroom();
  const route = useSelected((state) => state.routeToOpen);

  useEffect(() => {
    if (!route || !canNavigate) return;
    if (route === 'Break') container.navigate(route, undefined, { pop: true });
    else container.navigate('Tabs', { screen: route }, { pop: true });
    actions.routeOpened();
  }, [actions, canNavigate, container, route]);
}

export function Navigation() {
  const { dark, colors } = useTheme();
  const isOnboarded = useSelected(({ settings }) => settings.onboarded);
  const container = useNavigationContainerRef();
  const [isReady, setReady] = useState(false);
  useRequestedRoute(container, isReady && isOnboarded);

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [dark, colors],
  );

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenLayout={suspend}
        screenOptions={{ headerShown: false, cardStyle: flex.fill }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Break" component={Break} />
            <Stack.Screen name="History" component={History} />
            <Stack.Screen name="Invite" component={Invite} />
            <Stack.Screen name="QuietTime" component={QuietTime} />
            <Stack.Screen name="DayHours" component={DayHours} />
            <Stack.Screen name="Why" component={Why} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={Onboarding} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
