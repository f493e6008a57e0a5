import { MantineThemeProvider } from '@mantine/core';
import { useClientSelector } from '@molaro/client/state/clientState';
import { selectIsSessionKnown } from '@molaro/client/state/sessionSlice';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { PageLoader } from '../common/PageLoader';
import { useCloseButtonTheme } from '../styles/useCloseButtonTheme';
import { OfflineBanner } from './OfflineBanner';
import { Toasts } from './Toasts';

/** What surrounds every page, signed in or not. */
export function RootLayout() {
  const { language } = useTranslation().i18n;
  const isSessionKnown = useClientSelector(selectIsSessionKnown);
  const closeButtonTheme = useCloseButtonTheme();

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  return (
    <MantineThemeProvider theme={closeButtonTheme}>
      <OfflineBanner />
      {isSessionKnown ? <Outlet /> : <PageLoader />}
      <Toasts />
    </MantineThemeProvider>
  );
}
