import { useCounters } from '@molaro/client/queries/counters';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { RequestsScreen } from '../screens/calendar/RequestsScreen';
import { ConversationsScreen } from '../screens/chat/ConversationsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { DentistTabRoutes } from './routeList';
import { useTabOptions } from './useTabOptions';

const Tabs = createBottomTabNavigator<DentistTabRoutes>();

export function DentistTabs() {
  const { t } = useTranslation();
  const counters = useCounters();
  const optionsOf = useTabOptions();
  return (
    <Tabs.Navigator>
      <Tabs.Screen
        name="Calendar"
        component={CalendarScreen}
        options={optionsOf({ name: t('common.calendar'), icon: CalendarDays })}
      />
      <Tabs.Screen
        name="Requests"
        component={RequestsScreen}
        options={optionsOf({
          name: t('common.requests'),
          icon: Inbox,
          count: counters.requests,
        })}
      />
      <Tabs.Screen
        name="Messages"
        component={ConversationsScreen}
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
