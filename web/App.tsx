import { MantineProvider } from '@mantine/core';
import { ClientProvider } from '@molaro/client/ClientProvider';
import type { Client } from '@molaro/client/createClient';
import type { Store } from '@reduxjs/toolkit';
import { QueryClientProvider } from '@tanstack/react-query';
import { Provider } from 'react-redux';
import { RouterProvider } from 'react-router/dom';
import type { Persistor } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';
import { router } from './routes/router';
import { cssVariablesResolver } from './styles/cssVariables';
import { theme } from './styles/theme';

interface Props {
  client: Client;
  store: Store;
  persistor: Persistor;
}

export function App({ client, store, persistor }: Props) {
  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>
        <QueryClientProvider client={client.queryClient}>
          <ClientProvider client={client}>
            <MantineProvider
              theme={theme}
              cssVariablesResolver={cssVariablesResolver}
              forceColorScheme="light"
            >
              <RouterProvider router={router} />
            </MantineProvider>
          </ClientProvider>
        </QueryClientProvider>
      </PersistGate>
    </Provider>
  );
}
