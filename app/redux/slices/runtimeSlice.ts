import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPush } from '../../../domain/push';
import { clearMemberState } from '../sessionActions';

/** State of the running process. It is not persisted. */
interface RuntimeState {
  isOnline: boolean;
  isForeground: boolean;
  hasStorageFailed: boolean;
  visibleConversationId: string | null;
  /** A pressed notification that the navigator has not opened yet. */
  pressedNotification: NotificationPush | null;
}

const initialState: RuntimeState = {
  isOnline: true,
  isForeground: true,
  hasStorageFailed: false,
  visibleConversationId: null,
  pressedNotification: null,
};

const runtimeSlice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    updateRuntime: (state, action: PayloadAction<Partial<RuntimeState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(clearMemberState, state => ({
      ...state,
      visibleConversationId: null,
      pressedNotification: null,
    })),
});

export const { updateRuntime } = runtimeSlice.actions;
export const runtimeReducer = runtimeSlice.reducer;
