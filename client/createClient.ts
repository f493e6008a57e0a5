import type { Clock } from '@molaro/core/time';
import { createApi } from './api/createApi';
import { createHttp } from './connection/http';
import {
  createSession,
  type Session,
  type TokenStore,
} from './connection/session';
import { createSocket } from './connection/socket';
import { createQueryClient } from './queries/queryClient';
import { watch, type ClientStore } from './state/clientState';
import { reachabilityChanged } from './state/connectionSlice';
import { selectChosenLanguage } from './state/preferencesSlice';
import { userLoaded } from './state/sessionSlice';
import { createTranslator, languageOf } from './strings/translator';

export interface ClientParts {
  apiUrl: string;
  clock: Clock;
  /** Such as `ro-RO`. */
  deviceLocale: string;
  tokenStore: TokenStore;
  store: ClientStore;
  /** Resolves once the store's saved slices are on the device. */
  saveState(): Promise<unknown>;
}

export type Client = ReturnType<typeof createClient>;

/** All that the phone and the web need to talk to the server. `ClientProvider` starts it. */
export function createClient({
  apiUrl,
  clock,
  deviceLocale,
  tokenStore,
  store,
  saveState,
}: ClientParts) {
  const queryClient = createQueryClient();
  const socket = createSocket(apiUrl, () => session.currentToken());
  const session: Session = createSession({
    tokenStore,
    store,
    queryClient,
    socket,
  });
  const api = createApi(
    createHttp({
      apiUrl,
      currentToken: session.currentToken,
      onReachable: isReachable =>
        store.dispatch(reachabilityChanged(isReachable)),
      onTokenRefused: session.expire,
    }),
  );

  const currentLanguage = () =>
    selectChosenLanguage(store.getState()) ?? languageOf(deviceLocale);
  const translator = createTranslator(currentLanguage());
  watch(store, currentLanguage, language =>
    translator.changeLanguage(language),
  );

  /** Calls the server, which brings the "Offline" state and the signed-in user up to date. */
  async function checkConnection(): Promise<boolean> {
    try {
      if (session.hasToken()) {
        store.dispatch(userLoaded(await api.account.get()));
      } else {
        await api.checkHealth();
      }
      return true;
    } catch {
      return false;
    }
  }

  return {
    api,
    socket,
    session,
    store,
    saveState,
    queryClient,
    translator,
    clock,
    checkConnection,
  };
}
