import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { clearMemberState } from '../sessionActions';

interface RecordingState {
  conversationId: string;
  elapsedMs: number;
  levels: number[];
}

export interface PlaybackState {
  sourceId: string;
  status: 'loading' | 'playing' | 'paused' | 'ended';
  positionMs: number;
}

interface VoiceState {
  recording: RecordingState | null;
  playback: PlaybackState | null;
  speed: number;
  /** True while a call holds the microphone and the audio session. */
  isAudioReserved: boolean;
}

const initialState: VoiceState = {
  recording: null,
  playback: null,
  speed: 1,
  isAudioReserved: false,
};

const voiceSlice = createSlice({
  name: 'voice',
  initialState,
  reducers: {
    updateVoice: (state, action: PayloadAction<Partial<VoiceState>>) => ({
      ...state,
      ...action.payload,
    }),
    addRecordingSample({ recording }, action: PayloadAction<{ elapsedMs: number; level: number }>) {
      if (recording) {
        recording.elapsedMs = action.payload.elapsedMs;
        recording.levels.push(action.payload.level);
      }
    },
    updatePlayback(
      { playback },
      action: PayloadAction<Partial<PlaybackState> & { sourceId: string }>,
    ) {
      if (playback?.sourceId === action.payload.sourceId) {
        Object.assign(playback, action.payload);
      }
    },
  },
  extraReducers: builder => builder.addCase(clearMemberState, () => initialState),
});

export const { updateVoice, addRecordingSample, updatePlayback } = voiceSlice.actions;
export const voiceReducer = voiceSlice.reducer;
