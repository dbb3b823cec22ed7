import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { HistoryScreen } from '@/features/history';
import { HomeScreen } from '@/features/home';
import { OnboardingScreen, ProfileLoadingScreen } from '@/features/onboarding';
import { PatternsScreen } from '@/features/patterns';
import { SettingsScreen } from '@/features/settings';
import { useDiary } from '@/stores/hooks';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

/** The first signed-in route: the tabs once a profile exists, Onboarding once the server reports none. */
export function MainScreen(): ReactNode {
  const hasProfile = useDiary((state) => state.profile !== null);
  const isProfileAbsent = useDiary((state) => state.isProfileAbsent);
  if (!hasProfile) return isProfileAbsent ? <OnboardingScreen /> : <ProfileLoadingScreen />;
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Patterns" component={PatternsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
