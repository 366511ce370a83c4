import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {usePush} from '../components/Notifications/usePush';
import AvailabilityScreen from '../screens/Availability/AvailabilityScreen';
import NotificationsScreen from '../screens/Notifications/NotificationsScreen';
import ProfileScreen from '../screens/Profile/ProfileScreen';
import TodayScreen from '../screens/Today/TodayScreen';
import UpcomingScreen from '../screens/Upcoming/UpcomingScreen';
import type {TabParams} from './params';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const drawTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export default function Tabs() {
  usePush();
  return (
    <Tab.Navigator tabBar={drawTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Upcoming" component={UpcomingScreen} />
      <Tab.Screen name="Availability" component={AvailabilityScreen} />
      <Tab.Screen name="Notifications" component={NotificationsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
