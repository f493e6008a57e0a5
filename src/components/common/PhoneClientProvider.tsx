import { ClientProvider } from '@molaro/client/ClientProvider';
import {
  createClient,
  type Client,
  type ClientParts,
} from '@molaro/client/createClient';
import { focusManager, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../services/DeviceProvider';
import { savedQueryOptions } from '../../utils/savedQueries';
import { LaunchView } from './LaunchView';

interface Props extends Pick<ClientParts, 'store' | 'saveState'> {
  children: ReactNode;
}

/** Builds the shared client from the phone's parts, with a query cache that outlives a restart. */
export function PhoneClientProvider({ store, saveState, children }: Props) {
  const { settings, clock, keychain, storage } = useDevice();
  const [client] = useState(() =>
    createClient({
      apiUrl: settings.apiUrl,
      deviceLocale: settings.locale,
      tokenStore: keychain,
      clock,
      store,
      saveState,
    }),
  );
  const [persistOptions] = useState(() => savedQueryOptions(storage, store));
  useConnectionChecks(client);

  return (
    <PersistQueryClientProvider
      client={client.queryClient}
      persistOptions={persistOptions}
    >
      <OnceRestored>
        <ClientProvider client={client}>{children}</ClientProvider>
      </OnceRestored>
    </PersistQueryClientProvider>
  );
}

/** A client that started sooner could wipe the cache on a 401, only for the saved one to refill it. */
function OnceRestored({ children }: { children: ReactNode }) {
  return useIsRestoring() ? <LaunchView /> : children;
}

function useConnectionChecks({ checkConnection }: Client) {
  const { network } = useDevice();

  useEffect(
    () => network.subscribe(() => checkConnection()),
    [network, checkConnection],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') {
        checkConnection();
      }
    });
    return () => subscription.remove();
  }, [checkConnection]);
}
