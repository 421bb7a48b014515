import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode } from '../../../domain/errors';
import type { LocalFile } from '../../ports/storage';
import { clearMemberState } from '../sessionActions';

export interface VoiceContent {
  type: 'voice';
  file: LocalFile;
  durationS: number;
  waveform: string;
}

export type MediaContent = VoiceContent | { type: 'photo'; file: LocalFile };

export type OutboxContent =
  MediaContent | { type: 'text'; body: string; correctsId: string | null };

export interface OutboxEntry {
  /** Becomes the message's document id, so a retry cannot create a duplicate. */
  id: string;
  conversationId: string;
  content: OutboxContent;
  replyToId: string | null;
  queuedAt: number;
  /** "upload_failed" waits for a manual retry. "refused" is permanent. */
  status: 'sending' | 'upload_failed' | 'refused';
  refusalCode: ErrorCode | null;
  /** 0 to 1. */
  uploadProgress: number;
}

const initialState: OutboxEntry[] = [];

const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    restoreOutbox: (_state, action: PayloadAction<OutboxEntry[]>) => action.payload,
    addOutboxEntry(state, action: PayloadAction<OutboxEntry>) {
      state.push(action.payload);
    },
    updateOutboxEntry(state, action: PayloadAction<Partial<OutboxEntry> & { id: string }>) {
      const entry = state.find(({ id }) => id === action.payload.id);
      if (entry) {
        Object.assign(entry, action.payload);
      }
    },
    removeOutboxEntry: (state, action: PayloadAction<string>) =>
      state.filter(({ id }) => id !== action.payload),
  },
  extraReducers: builder => builder.addCase(clearMemberState, () => initialState),
});

export const { restoreOutbox, addOutboxEntry, updateOutboxEntry, removeOutboxEntry } =
  outboxSlice.actions;
export const outboxReducer = outboxSlice.reducer;
