import type { OutgoingMessage } from '@molaro/core/api/chat';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../state/sessionSlice';

/** Who writes, and where. After an expired sign-in, the next user may be someone else. */
export interface Writer {
  senderId: string;
  conversationId: string;
}

export interface OutboxEntry extends OutgoingMessage, Writer {
  /** The code of the server's permanent refusal; null while the message is waiting. */
  refusal: string | null;
}

interface Draft extends Writer {
  text: string;
}

interface OutboxState {
  /** In the order of sending. */
  entries: OutboxEntry[];
  drafts: Draft[];
}

const initialState: OutboxState = { entries: [], drafts: [] };

export function isSameWriter(first: Writer, second: Writer): boolean {
  return (
    first.senderId === second.senderId &&
    first.conversationId === second.conversationId
  );
}

/** All that the user has written and the server doesn't have yet. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    draftChanged(state, { payload: draft }: PayloadAction<Draft>) {
      const others = state.drafts.filter(other => !isSameWriter(other, draft));
      state.drafts = draft.text ? [...others, draft] : others;
    },
    messageQueued(
      state,
      { payload: message }: PayloadAction<OutgoingMessage & Writer>,
    ) {
      state.entries.push({ ...message, refusal: null });
      state.drafts = state.drafts.filter(
        draft => !isSameWriter(draft, message),
      );
    },
    messageRefused(
      state,
      { payload }: PayloadAction<{ id: string; code: string }>,
    ) {
      const refused = state.entries.find(entry => entry.id === payload.id);
      if (refused) {
        refused.refusal = payload.code;
      }
    },
    messageRetried(state, { payload: id }: PayloadAction<string>) {
      const retried = state.entries.find(entry => entry.id === id);
      if (retried) {
        retried.refusal = null;
      }
    },
    messageRemoved(state, { payload: id }: PayloadAction<string>) {
      state.entries = state.entries.filter(entry => entry.id !== id);
    },
    userChanged(state, { payload: userId }: PayloadAction<string>) {
      const isTheirs = ({ senderId }: Writer) => senderId === userId;
      state.entries = state.entries.filter(isTheirs);
      state.drafts = state.drafts.filter(isTheirs);
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const {
  draftChanged,
  messageQueued,
  messageRefused,
  messageRetried,
  messageRemoved,
  userChanged,
} = outboxSlice.actions;
