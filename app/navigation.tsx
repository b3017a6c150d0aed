import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStore } from 'zustand';

import { TopTabBar } from '@/components/shell/TopTabBar';
import { Screen } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import type { StackParamList, TabParamList } from '@/types/navigation.types';

import HistoryScreen from './history';
import OnboardingScreen from './onboarding';
import PracticeScreen from './practice';
import ProgressScreen from './progress';
import ScenarioDetailScreen from './scenario-detail';
import ScenariosScreen from './scenarios';
import SessionDetailScreen from './session-detail';
import SessionSummaryScreen from './session-summary';
import SettingsScreen from './settings';

const Tab = createBottomTabNavigator<TabParamList>();
const Stack = createNativeStackNavigator<StackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};

function Tabs() {
  return (
    <Screen>
      <Tab.Navigator
        tabBar={(props) => <TopTabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      >
        <Tab.Screen name="Scenarios" component={ScenariosScreen} />
        <Tab.Screen name="Progress" component={ProgressScreen} />
        <Tab.Screen name="History" component={HistoryScreen} />
      </Tab.Navigator>
    </Screen>
  );
}

export default function Navigation() {
  const { historyStore, settingsStore } = useRuntime();
  const isOnboarded = useStore(settingsStore, (state) => state.settings.onboarded);
  useAppStateChange((isActive) => {
    if (isActive) void historyStore.getState().recoverSessions();
  });

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      {/* From iOS 26 a back swipe starts anywhere by default, which competes with the slider. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="ScenarioDetail" component={ScenarioDetailScreen} />
            <Stack.Screen name="Practice" component={PracticeScreen} />
            <Stack.Screen name="SessionSummary" component={SessionSummaryScreen} />
            <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
