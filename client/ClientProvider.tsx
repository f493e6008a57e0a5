import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { followChat } from './chat/followChat';
import { sendOutbox } from './chat/sendOutbox';
import { ClientContext } from './clientContext';
import { stayConnected } from './connection/stayConnected';
import type { Client } from './createClient';
import { followNotifications } from './notifications/followNotifications';
import { followAnnouncements } from './queries/followAnnouncements';

interface Props {
  client: Client;
  children: ReactNode;
}

/** Mount it below the rehydration gate: it compares the saved user with the saved token. */
export function ClientProvider({ client, children }: Props) {
  useEffect(() => followAnnouncements(client), [client]);
  useEffect(() => followChat(client), [client]);
  useEffect(() => followNotifications(client), [client]);
  useEffect(() => sendOutbox(client), [client]);
  useEffect(() => stayConnected(client), [client]);

  return (
    <ClientContext value={client}>
      <I18nextProvider i18n={client.translator}>{children}</I18nextProvider>
    </ClientContext>
  );
}
