import { clientReducers } from '@molaro/client/state/clientState';
import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Storage } from 'redux-persist';
import { searchSlice } from './searchSlice';
import { storageFailed, storageSlice } from './storageSlice';

export function createStore(storage: Storage) {
  const saving = {
    storage,
    // After a timeout, redux-persist would save its empty state over the real one.
    timeout: 0,
    writeFailHandler(): void {
      store.dispatch(storageFailed());
    },
  };

  const store = configureStore({
    reducer: combineReducers({
      ...clientReducers,
      session: persistReducer(
        { ...saving, key: 'session', whitelist: ['user'] },
        clientReducers.session,
      ),
      preferences: persistReducer(
        { ...saving, key: 'preferences' },
        clientReducers.preferences,
      ),
      outbox: persistReducer(
        { ...saving, key: 'outbox', storage: writableOnceRead(storage) },
        clientReducers.outbox,
      ),
      search: searchSlice.reducer,
      storage: storageSlice.reducer,
    }),
    // redux-persist's actions carry functions, and Immer already freezes the state.
    middleware: defaultMiddleware =>
      defaultMiddleware({
        serializableCheck: false,
        immutableCheck: false,
      }),
  });

  return { store, persistor: persistStore(store) };
}

/** redux-persist writes even after a failed read, which would wipe messages that are still waiting. */
function writableOnceRead(storage: Storage): Storage {
  let wasRead = false;
  return {
    async getItem(key) {
      const saved = await storage.getItem(key);
      wasRead = true;
      return saved;
    },
    async setItem(key, value) {
      if (!wasRead) {
        throw new Error(`${key} could not be read, so it is left as it is`);
      }
      await storage.setItem(key, value);
    },
    removeItem: key => storage.removeItem(key),
  };
}
