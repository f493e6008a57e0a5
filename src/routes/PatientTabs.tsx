import { useCounters } from '@molaro/client/queries/counters';
import { useUser } from '@molaro/client/state/clientState';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../components/common/Screen';
import { SignInInvitation } from '../components/common/SignInInvitation';
import { AppointmentsScreen } from '../screens/appointments/AppointmentsScreen';
import { ConversationsScreen } from '../screens/chat/ConversationsScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { PatientTabRoutes } from './routeList';
import { useTabOptions } from './useTabOptions';

const Tabs = createBottomTabNavigator<PatientTabRoutes>();

export function PatientTabs() {
  const { t } = useTranslation();
  const user = useUser();
  const counters = useCounters();
  const optionsOf = useTabOptions();
  return (
    <Tabs.Navigator>
      <Tabs.Screen
        name="Search"
        component={SearchScreen}
        options={optionsOf({
          name: t('common.search'),
          title: t('booking.findDentist'),
          icon: Search,
        })}
      />
      <Tabs.Screen
        name="Appointments"
        component={user ? AppointmentsScreen : VisitorAppointmentsScreen}
        options={{
          ...optionsOf({
            name: t('common.appointments'),
            title: t('booking.myAppointments'),
            icon: CalendarCheck,
          }),
          // Loaded from the start, so that the copy saved for reading offline is always recent.
          lazy: false,
        }}
      />
      <Tabs.Screen
        name="Messages"
        component={user ? ConversationsScreen : VisitorMessagesScreen}
        options={optionsOf({
          name: t('common.messages'),
          icon: MessageCircle,
          count: counters.messages,
        })}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={optionsOf({ name: t('common.settings'), icon: Settings })}
      />
    </Tabs.Navigator>
  );
}

function VisitorAppointmentsScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <SignInInvitation
        drawing="calendar"
        title={t('common.signInForAppointments')}
      />
    </ScrollScreen>
  );
}

function VisitorMessagesScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <SignInInvitation drawing="chat" title={t('common.signInForMessages')} />
    </ScrollScreen>
  );
}
