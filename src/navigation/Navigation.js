import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useMemo, useState } from 'react';
import { useTheme } from 'react-native-paper';
import { flex } from '../components/ui/Row';
import { useLegroom, useSelected } from '../contexts/LegroomContext';
import Home from '../screens/Home';
import { TabBar } from './TabBar';

// Loaded on first navigation. React.lazy would hold each screen behind a fallback for 300 ms.
const loadBreak = () => require('../screens/Break').default;
const loadDayHours = () => require('../screens/DayHours').default;
const loadFriends = () => require('../screens/Friends').default;
const loadHistory = () => require('../screens/History').default;
const loadInvite = () => require('../screens/Invite').default;
const loadOnboarding = () => require('../screens/Onboarding').default;
const loadQuietTime = () => require('../screens/QuietTime').default;
const loadSettings = () => require('../screens/Settings').default;
const loadWhy = () => require('../screens/Why').default;

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

function Tabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={Home} />
      <Tab.Screen name="Friends" getComponent={loadFriends} />
      <Tab.Screen name="Settings" getComponent={loadSettings} />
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
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: flex.fill }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Break" getComponent={loadBreak} />
            <Stack.Screen name="History" getComponent={loadHistory} />
            <Stack.Screen name="Invite" getComponent={loadInvite} />
            <Stack.Screen name="QuietTime" getComponent={loadQuietTime} />
            <Stack.Screen name="DayHours" getComponent={loadDayHours} />
            <Stack.Screen name="Why" getComponent={loadWhy} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" getComponent={loadOnboarding} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
