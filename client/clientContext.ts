import { createContext, useContext } from 'react';
import type { Client } from './createClient';

export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  const client = useContext(ClientContext);
  if (!client) {
    throw new Error('useClient needs a ClientProvider above it');
  }
  return client;
}
