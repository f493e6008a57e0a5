import { Text } from '@mantine/core';
import { useCounters } from '@molaro/client/queries/counters';
import { useUser } from '@molaro/client/state/clientState';
import {
  Bell,
  CalendarDays,
  ChartColumn,
  MessageCircle,
  Settings,
  Users,
  type LucideIcon,
} from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { CountBadge } from '../common/CountBadge';
import { Logo } from '../common/Logo';
import { paths } from '../routes/paths';
import classes from './Sidebar.module.css';

export function Sidebar() {
  const { t } = useTranslation();
  const dentist = useUser()?.dentist;
  const counters = useCounters();

  return (
    <header className={classes.sidebar}>
      <div className={classes.brand}>
        <Logo size={36} />
        <span className={classes.appName}>{t('common.appName')}</span>
      </div>
      <nav className={classes.links}>
        <SidebarLink
          to={paths.calendar}
          icon={CalendarDays}
          label={t('common.calendar')}
          count={counters.requests}
        />
        <SidebarLink
          to={paths.messages}
          icon={MessageCircle}
          label={t('common.messages')}
          count={counters.messages}
        />
        <SidebarLink
          to={paths.patients}
          icon={Users}
          label={t('patients.title')}
        />
        <SidebarLink
          to={paths.statistics}
          icon={ChartColumn}
          label={t('statistics.title')}
        />
        <SidebarLink
          to={paths.notifications}
          icon={Bell}
          label={t('common.notifications')}
          count={counters.notifications}
        />
        <SidebarLink
          to={paths.settings}
          icon={Settings}
          label={t('common.settings')}
        />
      </nav>
      <div className={classes.dentist}>
        <Text size="sm" fw={600} c="bright" lineClamp={2}>
          {dentist?.displayName}
        </Text>
        <Text size="xs" c="dimmed" lineClamp={2}>
          {dentist?.clinicName}
        </Text>
      </div>
    </header>
  );
}

interface SidebarLinkProps {
  to: string;
  icon: LucideIcon;
  label: string;
  count?: number;
}

function SidebarLink({ to, icon: Icon, label, count = 0 }: SidebarLinkProps) {
  const { t } = useTranslation();
  return (
    <NavLink
      to={to}
      aria-label={
        count > 0 ? t('common.withNew', { name: label, count }) : undefined
      }
      className={`${classes.link} mantine-focus-auto`}
    >
      <Icon size={20} />
      {label}
      <span className={classes.count}>
        <CountBadge count={count} />
      </span>
    </NavLink>
  );
}
