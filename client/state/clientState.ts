import type { User } from '@molaro/core/api/accounts';
import type {
  StateFromReducersMapObject,
  UnknownAction,
} from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { outboxSlice } from '../chat/outboxSlice';
import { connectionSlice, selectIsOffline } from './connectionSlice';
import { preferencesSlice } from './preferencesSlice';
import { selectUser, sessionSlice } from './sessionSlice';

/** Each app builds its own store from these, and decides where each slice is saved. */
export const clientReducers = {
  session: sessionSlice.reducer,
  preferences: preferencesSlice.reducer,
  connection: connectionSlice.reducer,
  outbox: outboxSlice.reducer,
};

export type ClientState = StateFromReducersMapObject<typeof clientReducers>;

export interface ClientStore {
  getState(): ClientState;
  dispatch(action: UnknownAction): unknown;
  subscribe(listener: () => void): () => void;
}

/** Calls back whenever the selected value changes. Returns how to stop. */
export function watch<Value>(
  store: ClientStore,
  select: (state: ClientState) => Value,
  onChange: (value: Value) => void,
): () => void {
  let previous = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value !== previous) {
      previous = value;
      onChange(value);
    }
  });
}

export const useClientSelector = useSelector.withTypes<ClientState>();

export function useUser(): User | null {
  return useClientSelector(selectUser);
}

export function useIsOffline(): boolean {
  return useClientSelector(selectIsOffline);
}
