import { createBrowserRouter, type RouteObject } from 'react-router';
import { PageLoader } from '../common/PageLoader';
import { CrashPage } from '../shell/CrashPage';
import { NotFoundPage } from '../shell/NotFoundPage';
import { RootLayout } from '../shell/RootLayout';
import * as pages from './pages';
import { paths } from './paths';
import { Redirect } from './Redirect';
import { SessionGuard } from './SessionGuard';

const dentistRoutes: RouteObject[] = [
  { path: paths.calendar, lazy: pages.calendar },
  {
    path: paths.conversation(':conversationId?'),
    lazy: pages.messages,
  },
  { path: paths.patients, lazy: pages.patients },
  { path: paths.patient(':patientId'), lazy: pages.patient },
  { path: paths.statistics, lazy: pages.statistics },
  { path: paths.notifications, lazy: pages.notifications },
  { path: `${paths.settings}/:section?`, lazy: pages.settings },
  { path: '*', Component: NotFoundPage },
];

const innerRoutes: RouteObject[] = [
  { path: paths.privacy, lazy: pages.privacy },
  {
    element: <SessionGuard key="newcomer" admits="newcomer" />,
    children: [{ path: paths.setup, lazy: pages.setup }],
  },
  {
    element: <SessionGuard key="patient" admits="patient" />,
    children: [{ path: paths.patientAccount, lazy: pages.patientAccount }],
  },
  {
    element: <SessionGuard key="dentist" admits="dentist" />,
    children: [
      {
        lazy: pages.shell,
        // A page that crashes or fails to load leaves the sidebar working.
        children: [{ ErrorBoundary: CrashPage, children: dentistRoutes }],
      },
    ],
  },
];

const routes: RouteObject[] = [
  {
    element: <SessionGuard key="home" admits="dentist" />,
    children: [{ index: true, element: <Redirect to={paths.calendar} /> }],
  },
  {
    element: <SessionGuard key="visitor" admits="visitor" />,
    children: [{ path: paths.signIn, lazy: pages.signIn }],
  },
  { lazy: pages.innerParts, children: innerRoutes },
];

export const router = createBrowserRouter(
  [
    {
      Component: RootLayout,
      HydrateFallback: PageLoader,
      ErrorBoundary: CrashPage,
      children: routes,
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
