import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { clearMemberState } from '../sessionActions';
import type { VoiceContent } from './outboxSlice';

export interface Draft {
  text: string;
  /** The message that the draft replies to. */
  replyToId: string | null;
  /** A correction in progress. It has its own text, so that it does not overwrite `text`. */
  correction: { messageId: string; text: string } | null;
  /** An interrupted recording that waits for Send or Discard. */
  recording: VoiceContent | null;
}

/** Drafts by conversation id. */
type DraftsState = Record<string, Draft>;

const EMPTY_DRAFT: Draft = { text: '', replyToId: null, correction: null, recording: null };
const initialState: DraftsState = {};

const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    restoreDrafts: (_state, action: PayloadAction<DraftsState>) => action.payload,
    updateDraft(state, action: PayloadAction<Partial<Draft> & { conversationId: string }>) {
      const { conversationId, ...changes } = action.payload;
      const draft = { ...(state[conversationId] ?? EMPTY_DRAFT), ...changes };
      if (Object.values(draft).some(Boolean)) {
        state[conversationId] = draft;
      } else {
        delete state[conversationId];
      }
    },
  },
  selectors: {
    selectDraft: (state, conversationId: string) => state[conversationId] ?? EMPTY_DRAFT,
  },
  extraReducers: builder => builder.addCase(clearMemberState, () => initialState),
});

export const { restoreDrafts, updateDraft } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
export const draftsReducer = draftsSlice.reducer;
