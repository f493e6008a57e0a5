import { useUser } from '@molaro/client/state/clientState';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AppointmentsScreen } from '../screens/appointments/AppointmentsScreen';
import { VisitorAppointmentsScreen } from '../screens/appointments/VisitorAppointmentsScreen';
import { ConversationsScreen } from '../screens/chat/ConversationsScreen';
import { VisitorMessagesScreen } from '../screens/chat/VisitorMessagesScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { PatientTabRoutes } from './routeList';
import { useTabOptions } from './useTabOptions';

const Tabs = createBottomTabNavigator<PatientTabRoutes>();

export function PatientTabs() {
  const user = useUser();
  const options = useTabOptions();
  return (
    <Tabs.Navigator screenOptions={({ route }) => options[route.name]}>
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen
        name="Appointments"
        component={user ? AppointmentsScreen : VisitorAppointmentsScreen}
        // Loaded from the start, so that the copy saved for reading offline is always recent.
        options={{ lazy: false }}
      />
      <Tabs.Screen
        name="Messages"
        component={user ? ConversationsScreen : VisitorMessagesScreen}
      />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
