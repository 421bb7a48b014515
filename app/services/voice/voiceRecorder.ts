import { OperationError, requireProvider } from '../../../domain/errors';
import { VOICE_MAX_DURATION_S, VOICE_MIN_DURATION_S } from '../../../domain/limits';
import { SECOND_MS } from '../../../domain/time';
import { encodeWaveform } from '../../../domain/waveform';
import { selectDraft, updateDraft } from '../../redux/slices/draftsSlice';
import type { VoiceContent } from '../../redux/slices/outboxSlice';
import { addRecordingSample, updateVoice } from '../../redux/slices/voiceSlice';
import { createSerialQueue, runDetached } from '../async';
import type { SessionContext } from '../serviceContext';
import { enqueueMessage } from '../outbox/outboxActions';
import type { VoicePlayer } from './voicePlayer';

/** "keep" stores the recording in the conversation's draft, to be sent or discarded later. */
export type RecordingAction = 'send' | 'keep' | 'discard';

export interface VoiceRecorder {
  /** Requires the microphone permission. */
  startRecording(conversationId: string): Promise<void>;
  /** Releases the microphone. Does nothing if no recording is running. */
  stopRecording(action: RecordingAction): Promise<{ isTooShort: boolean }>;
}

export function sendVoiceNote(
  session: SessionContext,
  conversationId: string,
  content: VoiceContent,
): void {
  const { replyToId } = selectDraft(session.store.getState(), conversationId);
  enqueueMessage(session, conversationId, content, replyToId);
  session.store.dispatch(updateDraft({ conversationId, recording: null, replyToId: null }));
}

export function createVoiceRecorder(
  session: SessionContext,
  voicePlayer: VoicePlayer,
): VoiceRecorder {
  const { ports, store } = session;
  // A release can arrive before the microphone has started.
  const enqueueTask = createSerialQueue();

  function keepRecording(): void {
    runDetached(
      'stopRecording',
      enqueueTask(() => stopRecording('keep')),
    );
  }

  async function startRecording(conversationId: string): Promise<void> {
    const { recording, isAudioReserved } = store.getState().voice;
    requireProvider(session.mediaStore);
    if (isAudioReserved) {
      throw new OperationError('audio_in_use');
    }
    if (recording) {
      return;
    }
    store.dispatch(updateVoice({ recording: { conversationId, elapsedMs: 0, levels: [] } }));
    try {
      await voicePlayer.stopPlayback();
      await ports.recorder.startRecording({
        onProgress(sample) {
          store.dispatch(addRecordingSample(sample));
          if (sample.elapsedMs >= VOICE_MAX_DURATION_S * SECOND_MS) {
            keepRecording();
          }
        },
        onInterrupted: keepRecording,
      });
    } catch (error) {
      store.dispatch(updateVoice({ recording: null }));
      throw error;
    }
  }

  async function stopRecording(action: RecordingAction): Promise<{ isTooShort: boolean }> {
    const { recording } = store.getState().voice;
    if (!recording) {
      return { isTooShort: false };
    }
    store.dispatch(updateVoice({ recording: null }));
    const file = await ports.recorder.stopRecording();

    const { conversationId, elapsedMs, levels } = recording;
    const isTooShort = elapsedMs < VOICE_MIN_DURATION_S * SECOND_MS;
    const durationS = Math.min(Math.round(elapsedMs / SECOND_MS), VOICE_MAX_DURATION_S);
    const content: VoiceContent = {
      type: 'voice',
      file,
      durationS,
      waveform: encodeWaveform(levels),
    };
    if (action === 'discard' || isTooShort) {
      await ports.files.deleteFile(file.uri);
    } else if (action === 'keep') {
      store.dispatch(updateDraft({ conversationId, recording: content }));
    } else {
      sendVoiceNote(session, conversationId, content);
    }
    return { isTooShort };
  }

  return {
    startRecording: conversationId => enqueueTask(() => startRecording(conversationId)),
    stopRecording: action => enqueueTask(() => stopRecording(action)),
  };
}
