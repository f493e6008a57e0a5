import { clientReducers } from '@molaro/client/state/clientState';
import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistReducer, persistStore } from 'redux-persist';
import browserStorage from 'redux-persist/es/storage';
import tabStorage from 'redux-persist/es/storage/session';

// By default a slow read counts as an empty one, which is then saved over what was there.
const NO_TIMEOUT = 0;

// Desks are shared: waiting messages go with their tab, and only the language outlives it.
const reducer = combineReducers({
  ...clientReducers,
  preferences: persistReducer(
    { key: 'preferences', storage: browserStorage, timeout: NO_TIMEOUT },
    clientReducers.preferences,
  ),
  outbox: persistReducer(
    { key: 'outbox', storage: tabStorage, timeout: NO_TIMEOUT },
    clientReducers.outbox,
  ),
});

export function createStore() {
  const store = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        serializableCheck: { ignoredActions: [FLUSH, PERSIST] },
      }),
  });
  return { store, persistor: persistStore(store) };
}
