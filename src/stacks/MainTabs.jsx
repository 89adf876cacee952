import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TABS } from '../constants/routes';
import FocusScreen from '../screens/focus/FocusScreen';
import InsightsScreen from '../screens/insights/InsightsScreen';
import TasksScreen from '../screens/tasks/TasksScreen';
import TodayScreen from '../screens/today/TodayScreen';
import TrackScreen from '../screens/track/TrackScreen';
import FloatingTabBar from './components/FloatingTabBar';

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return <FloatingTabBar {...props} />;
}

const MainTabs = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tab.Screen name={TABS.today} component={TodayScreen} />
    <Tab.Screen name={TABS.tasks} component={TasksScreen} />
    <Tab.Screen name={TABS.focus} component={FocusScreen} />
    <Tab.Screen name={TABS.track} component={TrackScreen} />
    <Tab.Screen name={TABS.insights} component={InsightsScreen} />
  </Tab.Navigator>
);

export default MainTabs;
