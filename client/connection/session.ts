import type { SignedIn } from '@molaro/core/api/accounts';
import type { QueryClient } from '@tanstack/react-query';
import { userChanged } from '../chat/outboxSlice';
import { watch, type ClientStore } from '../state/clientState';
import {
  sessionExpired,
  sessionRestored,
  signedIn,
  signedOut,
} from '../state/sessionSlice';
import type { ClientSocket } from './socket';

/** The keychain on a phone, `localStorage` on the web. */
export interface TokenStore {
  read(): Promise<string | null>;
  save(token: string): Promise<void>;
  clear(): Promise<void>;
}

interface SessionParts {
  tokenStore: TokenStore;
  store: ClientStore;
  queryClient: QueryClient;
  socket: ClientSocket;
}

export type Session = ReturnType<typeof createSession>;

/** Holds the bearer token, which stays out of the store so that it is never saved with it. */
export function createSession({
  tokenStore,
  store,
  queryClient,
  socket,
}: SessionParts) {
  let token: string | null = null;

  // Not only `begin` brings a new user: on the web, another tab may have replaced the token.
  watch(
    store,
    state => state.session.user?.id,
    userId => {
      if (userId) {
        store.dispatch(userChanged(userId));
      }
    },
  );

  function forget(ending: typeof signedOut | typeof sessionExpired) {
    token = null;
    socket.disconnect();
    // The phone saves the cache as it empties, under the name of whoever is signed in.
    queryClient.clear();
    store.dispatch(ending());
  }

  return {
    currentToken: () => token,
    hasToken: () => token !== null,

    async restore() {
      // A keychain that can't be read means signing in again, which beats an app that never opens.
      token = await tokenStore.read().catch(() => null);
      if (token) {
        store.dispatch(sessionRestored());
      } else if (store.getState().session.user) {
        forget(sessionExpired);
      } else {
        store.dispatch(sessionExpired());
      }
    },

    async begin(account: SignedIn) {
      await tokenStore.save(account.token);
      token = account.token;
      store.dispatch(signedIn(account.user));
      socket.connect();
    },

    /** The user chose to leave: nothing of theirs stays on the device. */
    async end() {
      forget(signedOut);
      await tokenStore.clear();
    },

    /** The server refused the token: waiting messages stay for the same user's return. */
    async expire() {
      forget(sessionExpired);
      await tokenStore.clear();
    },
  };
}
