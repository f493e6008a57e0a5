import type { Language } from '@molaro/core/vocabulary';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface PreferencesState {
  /** Null until chosen on this device. */
  language: Language | null;
}

const initialState: PreferencesState = { language: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
  },
  selectors: { selectChosenLanguage: state => state.language },
});

export const { languageChosen } = preferencesSlice.actions;
export const { selectChosenLanguage } = preferencesSlice.selectors;
