import { createAppStore } from '../../redux/store';
import { createVoiceRecorder } from './voiceRecorder';

const FILE = { uri: 'note.m4a', mimeType: 'audio/mp4', sizeBytes: 100 };

async function startRecording() {
  const ports = {
    recorder: { startRecording: jest.fn(), stopRecording: jest.fn(async () => FILE) },
    files: { deleteFile: jest.fn() },
  };
  const store = createAppStore();
  const voiceRecorder = createVoiceRecorder(
    { ports, store, mediaStore: {} },
    { stopPlayback: jest.fn() },
  );
  await voiceRecorder.startRecording('chat');
  return { ports, store, voiceRecorder, listener: ports.recorder.startRecording.mock.lastCall[0] };
}

test('a recording under one second is deleted, not sent', async () => {
  const { ports, store, voiceRecorder, listener } = await startRecording();
  listener.onProgress({ elapsedMs: 900, level: 0.5 });

  expect(await voiceRecorder.stopRecording('send')).toEqual({ isTooShort: true });

  expect(store.getState().outbox).toEqual([]);
  expect(ports.files.deleteFile).toHaveBeenCalledWith(FILE.uri);
});

test('a recording stops at 120 seconds and is kept as a draft', async () => {
  const { store, voiceRecorder, listener } = await startRecording();

  listener.onProgress({ elapsedMs: 120_700, level: 0.5 });
  await voiceRecorder.stopRecording('discard');

  expect(store.getState().drafts.chat.recording).toMatchObject({ file: FILE, durationS: 120 });
});

test('a recording that the system interrupts is kept as a draft', async () => {
  const { store, voiceRecorder, listener } = await startRecording();
  listener.onProgress({ elapsedMs: 4200, level: 0.5 });

  listener.onInterrupted();
  await voiceRecorder.stopRecording('discard');

  expect(store.getState().drafts.chat.recording).toMatchObject({ file: FILE, durationS: 4 });
});
