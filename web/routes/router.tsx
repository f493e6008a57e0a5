import {
  createBrowserRouter,
  type PatchRoutesOnNavigationFunction,
  type RouteObject,
} from 'react-router';
import { PrivacyPage } from '../account/PrivacyPage';
import { SignInPage } from '../account/SignInPage';
import { PageLoader } from '../common/PageLoader';
import { CrashPage } from '../shell/CrashPage';
import { RootLayout } from '../shell/RootLayout';
import { tokenStore } from '../state/tokenStore';
import { paths } from './paths';
import { SessionGuard } from './SessionGuard';

const SIGNED_IN = 'signedIn';

const routes: RouteObject[] = [
  { path: paths.privacy, Component: PrivacyPage },
  {
    element: <SessionGuard key="visitor" admits="visitor" />,
    children: [{ path: paths.signIn, Component: SignInPage }],
  },
  { id: SIGNED_IN, children: [] },
  // Until the signed-in routes arrive, every other address leads to sign-in.
  { path: '*', element: <SessionGuard key="elsewhere" admits="dentist" /> },
];

/** A visitor downloads only the pages above, whichever address they open. */
const addSignedInRoutes: PatchRoutesOnNavigationFunction = async ({
  patch,
}) => {
  if (await tokenStore.read()) {
    const { signedInRoutes } = await import('./signedInRoutes');
    patch(SIGNED_IN, signedInRoutes);
  }
};

export const router = createBrowserRouter(
  [
    {
      Component: RootLayout,
      HydrateFallback: PageLoader,
      ErrorBoundary: CrashPage,
      children: routes,
    },
  ],
  {
    basename: import.meta.env.BASE_URL,
    patchRoutesOnNavigation: addSignedInRoutes,
  },
);
