import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { RequestsScreen } from '../screens/calendar/RequestsScreen';
import { ConversationsScreen } from '../screens/chat/ConversationsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { DentistTabRoutes } from './routeList';
import { useTabOptions } from './useTabOptions';

const Tabs = createBottomTabNavigator<DentistTabRoutes>();

export function DentistTabs() {
  const options = useTabOptions();
  return (
    <Tabs.Navigator screenOptions={({ route }) => options[route.name]}>
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen name="Requests" component={RequestsScreen} />
      <Tabs.Screen name="Messages" component={ConversationsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
