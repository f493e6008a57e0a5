import type { Session, TokenStore } from '@molaro/client/connection/session';

export const TOKEN_KEY = 'token';

export const tokenStore: TokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  save: async token => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

/** All tabs share one sign-in: signing in or out in one does the same in the others. */
export function followOtherTabs(session: Session): void {
  window.addEventListener('storage', async () => {
    const token = await tokenStore.read();
    if (token === session.currentToken()) {
      return;
    }
    if (token) {
      window.location.reload();
    } else {
      await session.end();
    }
  });
}
