import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useRunResume } from '../components/RunSession/useRunResume';
import { CalendarScreen } from '../screens/Calendar/CalendarScreen';
import { ClubScreen } from '../screens/Club/ClubScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { PlansScreen } from '../screens/Plans/PlansScreen';
import type { TabParameters } from './routeParameters';
import { renderTabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParameters>();

export function TabNavigator() {
  useRunResume();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Plans" component={PlansScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Club" component={ClubScreen} />
    </Tab.Navigator>
  );
}
