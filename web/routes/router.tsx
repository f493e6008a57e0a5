import { createBrowserRouter, Navigate, type RouteObject } from 'react-router';
import { CrashPage } from '../shell/CrashPage';
import { NotFoundPage } from '../shell/NotFoundPage';
import { RootLayout } from '../shell/RootLayout';
import * as pages from './pages';
import { paths } from './paths';
import { SessionGuard } from './SessionGuard';

const dentistRoutes: RouteObject[] = [
  { index: true, element: <Navigate to={paths.calendar} replace /> },
  { path: paths.calendar, Component: pages.CalendarPage },
  {
    path: paths.conversation(':conversationId?'),
    Component: pages.MessagesPage,
  },
  { path: paths.patients, Component: pages.PatientsPage },
  { path: paths.patient(':patientId'), Component: pages.PatientPage },
  { path: paths.statistics, Component: pages.StatisticsPage },
  { path: paths.notifications, Component: pages.NotificationsPage },
  { path: `${paths.settings}/:section?`, Component: pages.SettingsPage },
  { path: '*', Component: NotFoundPage },
];

const routes: RouteObject[] = [
  { path: paths.privacy, Component: pages.PrivacyPage },
  {
    element: <SessionGuard key="visitor" admits="visitor" />,
    children: [{ path: paths.signIn, Component: pages.SignInPage }],
  },
  {
    element: <SessionGuard key="newcomer" admits="newcomer" />,
    children: [{ path: paths.setup, Component: pages.SetupPage }],
  },
  {
    element: <SessionGuard key="patient" admits="patient" />,
    children: [
      { path: paths.patientAccount, Component: pages.PatientAccountPage },
    ],
  },
  {
    element: <SessionGuard key="dentist" admits="dentist" />,
    children: [
      {
        Component: pages.Shell,
        // A page that crashes or fails to load leaves the sidebar working.
        children: [{ ErrorBoundary: CrashPage, children: dentistRoutes }],
      },
    ],
  },
];

export const router = createBrowserRouter(
  [{ Component: RootLayout, ErrorBoundary: CrashPage, children: routes }],
  { basename: import.meta.env.BASE_URL },
);
