import type { OutgoingMessage } from '@molaro/core/api/chat';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn, signedOut } from '../state/sessionSlice';

export interface OutboxEntry extends OutgoingMessage {
  senderId: string;
  /** The code of the server's permanent refusal; null while the message is waiting. */
  refusal: string | null;
}

export interface OutboxState {
  entries: OutboxEntry[];
}

const initialState: OutboxState = { entries: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    messageQueued(state, { payload }: PayloadAction<OutboxEntry>) {
      state.entries.push(payload);
    },
    messageRemoved(state, { payload: id }: PayloadAction<string>) {
      state.entries = state.entries.filter(entry => entry.id !== id);
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, state => {
      state.entries = [];
    });
    builder.addCase(signedIn, (state, { payload: user }) => {
      state.entries = state.entries.filter(entry => entry.senderId === user.id);
    });
  },
});

export const { messageQueued, messageRemoved } = outboxSlice.actions;
