import type { TokenStore } from '@molaro/client/connection/session';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'ro.molaro.app.session';

export const keychain: TokenStore = {
  async read() {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },

  async save(token) {
    const saved = await setGenericPassword('token', token, {
      service,
      // A backup restored on another phone must not be signed in.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!saved) {
      throw new Error('The keychain refused the token.');
    }
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
