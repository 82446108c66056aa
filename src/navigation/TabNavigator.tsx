import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { FeedScreen } from '@/screens/feed/FeedScreen';
import { LeaguesScreen } from '@/screens/leagues/LeaguesScreen';
import { PlayScreen } from '@/screens/play/PlayScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { StatsScreen } from '@/screens/stats/StatsScreen';

import { BottomTabBar } from './BottomTabBar';
import { useDeepLinks } from './deepLinks';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  useDeepLinks();

  return (
    <Tabs.Navigator
      initialRouteName="Play"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <BottomTabBar {...props} />}
    >
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Stats" component={StatsScreen} />
      <Tabs.Screen name="Play" component={PlayScreen} />
      <Tabs.Screen name="Leagues" component={LeaguesScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
