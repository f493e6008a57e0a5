import '@mantine/core/styles.layer.css';
import type { RouteObject } from 'react-router';
import { PatientAccountPage } from '../account/PatientAccountPage';
import { SetupPage } from '../account/SetupPage';
import { MessagesPage } from '../chat/MessagesPage';
import { NotificationsPage } from '../notifications/NotificationsPage';
import { PatientPage } from '../patients/PatientPage';
import { PatientsPage } from '../patients/PatientsPage';
import { SettingsPage } from '../settings/SettingsPage';
import { CrashPage } from '../shell/CrashPage';
import { NotFoundPage } from '../shell/NotFoundPage';
import { Shell } from '../shell/Shell';
import { paths } from './paths';
import { Redirect } from './Redirect';
import { SessionGuard } from './SessionGuard';

// Only the two pages with a large library wait until they are opened. The rest come together, so
// that they open during an outage too.
const dentistRoutes: RouteObject[] = [
  {
    path: paths.calendar,
    lazy: async () => ({
      Component: (await import('../calendar/CalendarPage')).CalendarPage,
    }),
  },
  {
    path: paths.statistics,
    lazy: async () => ({
      Component: (await import('../statistics/StatisticsPage')).StatisticsPage,
    }),
  },
  { path: paths.conversation(':conversationId?'), Component: MessagesPage },
  { path: paths.patients, Component: PatientsPage },
  { path: paths.patient(':patientId'), Component: PatientPage },
  { path: paths.notifications, Component: NotificationsPage },
  { path: paths.settingsSection(':section?'), Component: SettingsPage },
  { path: '*', Component: NotFoundPage },
];

export const signedInRoutes: RouteObject[] = [
  {
    element: <SessionGuard key="newcomer" admits="newcomer" />,
    children: [{ path: paths.setup, Component: SetupPage }],
  },
  {
    element: <SessionGuard key="patient" admits="patient" />,
    children: [{ path: paths.patientAccount, Component: PatientAccountPage }],
  },
  {
    element: <SessionGuard key="dentist" admits="dentist" />,
    children: [
      { index: true, element: <Redirect to={paths.calendar} /> },
      {
        Component: Shell,
        // A page that crashes or fails to load leaves the sidebar working.
        children: [{ ErrorBoundary: CrashPage, children: dentistRoutes }],
      },
    ],
  },
];
