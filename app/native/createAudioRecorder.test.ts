import { createSound } from 'react-native-nitro-sound';
import { listFileNames, setUpContainer } from '../../test/native/fakeFileSystem';
import { createFakeLifecycle } from '../../test/native/fakeLifecycle';
import { createFakeSound } from '../../test/native/fakeSound';
import { ManualClock } from '../../test/support/manualClock';
import { createAudioRecorder } from './createAudioRecorder';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/native/fakeFileSystem'));
jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));

setUpContainer();

function setUpRecorder() {
  const sound = createFakeSound();
  (createSound as jest.Mock).mockReturnValue(sound);
  const clock = new ManualClock();
  const lifecycle = createFakeLifecycle();
  const listener = { onProgress: jest.fn(), onInterrupted: jest.fn() };
  return { sound, clock, lifecycle, listener, recorder: createAudioRecorder(clock, lifecycle) };
}

async function startRecording() {
  const fixture = setUpRecorder();
  await fixture.recorder.startRecording(fixture.listener);
  return fixture;
}

test('stopRecording returns the stored audio/mp4 file', async () => {
  const { recorder } = await startRecording();
  const file = await recorder.stopRecording();
  expect(file).toMatchObject({ mimeType: 'audio/mp4', sizeBytes: 5 });
  expect(await listFileNames()).toEqual([file.uri]);
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
  [undefined, 0],
])('reports metering of %s dB as level %s', async (currentMetering, level) => {
  const { sound, listener } = await startRecording();
  sound.emitEvent('record', { currentPosition: 300, currentMetering });
  expect(listener.onProgress).toHaveBeenCalledWith({ elapsedMs: 300, level });
});

test('reports no interruption while progress events arrive', async () => {
  const { sound, clock, listener } = await startRecording();
  for (let elapsedMs = 1000; elapsedMs <= 5000; elapsedMs += 1000) {
    await clock.advance(1000);
    sound.emitEvent('record', { currentPosition: elapsedMs });
  }
  expect(listener.onInterrupted).not.toHaveBeenCalled();
});

test('reports an interruption when progress events stop', async () => {
  const { sound, clock, listener } = await startRecording();
  sound.emitEvent('record', { currentPosition: 100 });
  await clock.advance(2000);
  expect(listener.onInterrupted).toHaveBeenCalledTimes(1);
});

test('reports an interruption when the app enters the background', async () => {
  const { lifecycle, listener } = await startRecording();
  lifecycle.setForeground(false);
  expect(listener.onInterrupted).toHaveBeenCalledTimes(1);
});

test('returns the audio recorded before an interruption', async () => {
  const { recorder, lifecycle } = await startRecording();
  lifecycle.setForeground(false);
  expect(await recorder.stopRecording()).toMatchObject({ sizeBytes: 5 });
});

test('reports no interruption after stopRecording', async () => {
  const { recorder, clock, lifecycle, listener } = await startRecording();
  await recorder.stopRecording();
  await clock.advance(2000);
  lifecycle.setForeground(false);
  expect(listener.onInterrupted).not.toHaveBeenCalled();
});

test('a stop during the start releases the microphone', async () => {
  const { recorder, sound, listener } = setUpRecorder();
  await Promise.all([recorder.startRecording(listener), recorder.stopRecording()]);
  expect(sound.isRecording).toBe(false);
});

test('a failed stop deletes the invalid file', async () => {
  const { recorder, sound } = await startRecording();
  sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));
  await expect(recorder.stopRecording()).rejects.toThrow('stop failed');
  expect(await listFileNames()).toEqual([]);
});

test('can record after a failed start', async () => {
  const { recorder, sound, listener } = setUpRecorder();
  sound.startRecorder.mockRejectedValueOnce(new Error('start failed'));
  await expect(recorder.startRecording(listener)).rejects.toThrow('start failed');
  await recorder.startRecording(listener);
  expect(sound.isRecording).toBe(true);
});

test('rejects a second concurrent recording', async () => {
  const { recorder, listener } = await startRecording();
  await expect(recorder.startRecording(listener)).rejects.toThrow('during a recording');
});
