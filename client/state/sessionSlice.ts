import type { User } from '@molaro/core/api/accounts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  user: User | null;
  /** `unknown` until the token store has answered. Only `user` is saved on a device. */
  token: 'unknown' | 'present' | 'absent';
}

const initialState: SessionState = { user: null, token: 'unknown' };
const withoutUser = (): SessionState => ({ user: null, token: 'absent' });

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<User>): SessionState => ({
      user: payload,
      token: 'present',
    }),
    sessionRestored(state) {
      state.token = 'present';
    },
    userLoaded(state, { payload }: PayloadAction<User>) {
      // A reply can arrive after its user has signed out.
      if (
        state.token === 'present' &&
        (!state.user || state.user.id === payload.id)
      ) {
        state.user = payload;
      }
    },
    signedOut: withoutUser,
    sessionExpired: withoutUser,
  },
  selectors: {
    selectUser: state => state.user,
    /** False while it is too early to tell a visitor from a signed-in user. */
    selectIsSessionKnown: state =>
      state.token === 'absent' ||
      (state.token === 'present' && state.user !== null),
  },
});

export const {
  signedIn,
  sessionRestored,
  userLoaded,
  signedOut,
  sessionExpired,
} = sessionSlice.actions;
export const { selectUser, selectIsSessionKnown } = sessionSlice.selectors;
