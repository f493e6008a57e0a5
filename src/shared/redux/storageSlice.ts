import { createSlice } from '@reduxjs/toolkit';

export const storageSlice = createSlice({
  name: 'storage',
  initialState: { isFailing: false },
  reducers: {
    storageFailed(state) {
      state.isFailing = true;
    },
  },
  selectors: {
    /** The phone could not save something, so it may be gone after a restart. */
    selectIsStorageFailing: state => state.isFailing,
  },
});

export const { storageFailed } = storageSlice.actions;
export const { selectIsStorageFailing } = storageSlice.selectors;
