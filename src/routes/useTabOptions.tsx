import { palette } from '@molaro/client/palette';
import { useCounters } from '@molaro/client/queries/counters';
import { useUser } from '@molaro/client/state/clientState';
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CounterBadge } from '../components/common/CounterBadge';
import { Header } from '../components/common/Header';
import { NotificationBell } from '../components/common/NotificationBell';
import { sizes, spacing } from '../styles/measures';
import { fonts, typography } from '../styles/typography';

interface Tab {
  name: string;
  icon: LucideIcon;
  /** The header's, where it differs from the name. */
  title?: string;
  count?: number;
}

/** The header, label, icon and counter of each tab, for both roles. */
export function useTabOptions() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const user = useUser();
  const counters = useCounters();

  const optionsOf = ({
    name,
    icon: Icon,
    title = name,
    count = 0,
  }: Tab): BottomTabNavigationOptions => ({
    header: () => (
      <Header title={title} trailing={user && <NotificationBell />} />
    ),
    tabBarLabel: name,
    tabBarAccessibilityLabel:
      count > 0 ? t('common.withNew', { name, count }) : name,
    tabBarIcon: ({ color }) => (
      <View style={styles.icon}>
        <Icon size={24} color={color} />
        <CounterBadge count={count} style={styles.badge} />
      </View>
    ),
    tabBarActiveTintColor: palette.action,
    tabBarInactiveTintColor: palette.idleTab,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: styles.label,
    tabBarStyle: [styles.bar, { height: sizes.tabBar + insets.bottom }],
  });

  return {
    Search: optionsOf({
      name: t('common.search'),
      title: t('booking.findDentist'),
      icon: Search,
    }),
    Appointments: optionsOf({
      name: t('common.appointments'),
      title: t('booking.myAppointments'),
      icon: CalendarCheck,
    }),
    Calendar: optionsOf({ name: t('common.calendar'), icon: CalendarDays }),
    Requests: optionsOf({
      name: t('common.requests'),
      icon: Inbox,
      count: counters.requests,
    }),
    Messages: optionsOf({
      name: t('common.messages'),
      icon: MessageCircle,
      count: counters.messages,
    }),
    Settings: optionsOf({ name: t('common.settings'), icon: Settings }),
  };
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.tiny / 2 },
  label: { ...typography.caption, fontFamily: fonts.medium },
  // Wide enough for a badge that reads "99+".
  icon: { width: 80, alignItems: 'center' },
  badge: { position: 'absolute', top: -7, left: 44 },
});
