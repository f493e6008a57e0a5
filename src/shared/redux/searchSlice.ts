import { sessionExpired, signedOut } from '@molaro/client/state/sessionSlice';
import type { Coordinates } from '@molaro/core/distance';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

interface Search {
  text: string;
  /** Set while "Near me" is on. */
  position: Coordinates | undefined;
  showsMap: boolean;
}

const initialState: Search = { text: '', position: undefined, showsMap: false };

/** Signing in builds every screen afresh, so a visitor's search is kept here. It is never saved. */
export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    searchChanged(state, { payload }: PayloadAction<Partial<Search>>) {
      Object.assign(state, payload);
    },
    searchCleared: () => initialState,
  },
  extraReducers: builder => {
    builder.addMatcher(isAnyOf(signedOut, sessionExpired), () => initialState);
  },
  selectors: { selectSearch: state => state },
});

export const { searchChanged, searchCleared } = searchSlice.actions;
export const { selectSearch } = searchSlice.selectors;
