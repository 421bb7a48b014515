import { createSound } from 'react-native-nitro-sound';
import { createFakeSound } from '../../test/native/fakeSound';
import { createAudioPlayer } from './createAudioPlayer';

jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));

const SIGNED_URL = 'https://media.example/voice/1?signature=a%2Fb';

/** Returns the native player that the next startPlayback creates. */
function enqueueSound() {
  const sound = createFakeSound();
  (createSound as jest.Mock).mockReturnValueOnce(sound);
  return sound;
}

function createListener() {
  return { onProgress: jest.fn(), onEnded: jest.fn() };
}

function startLoading() {
  const sound = enqueueSound();
  const load = { resolve: () => {}, reject: (_error: Error) => {} };
  sound.loadSource.mockReturnValue(
    new Promise((resolve, reject) => Object.assign(load, { resolve, reject })),
  );
  const player = createAudioPlayer();
  const listener = createListener();
  return { sound, load, player, listener, start: player.startPlayback(SIGNED_URL, listener) };
}

async function startPlayback() {
  const fixture = startLoading();
  fixture.load.resolve();
  await fixture.start;
  return fixture;
}

test('passes a signed URL to the library unchanged', async () => {
  const { sound } = await startPlayback();
  expect(sound.loadSource).toHaveBeenCalledWith(SIGNED_URL);
});

test('reports the position in milliseconds', async () => {
  const { sound, listener } = await startPlayback();
  sound.emitEvent('play', { currentPosition: 1200, duration: 5000 });
  expect(listener.onProgress).toHaveBeenCalledWith(1200);
});

test('reports the end of the source', async () => {
  const { sound, listener } = await startPlayback();
  sound.emitEvent('end');
  expect(listener.onEnded).toHaveBeenCalledTimes(1);
});

test('rejects if the source cannot be loaded', async () => {
  const { load, start } = startLoading();
  load.reject(new Error('MediaPlayer error'));
  await expect(start).rejects.toThrow('MediaPlayer error');
});

test('a new playback stops the previous one', async () => {
  const { player, sound } = await startPlayback();
  const nextSound = enqueueSound();
  await player.startPlayback('file:///next.m4a', createListener());
  expect([sound.isPlaying, nextSound.isPlaying]).toEqual([false, true]);
});

test('a stopped playback reports no further events', async () => {
  const { player, sound, listener } = await startPlayback();
  await player.stopPlayback();
  sound.emitEvent('end');
  expect(listener.onEnded).not.toHaveBeenCalled();
});

test('a load that completes after stopPlayback does not keep playing', async () => {
  const { player, sound, load, start } = startLoading();
  await player.stopPlayback();
  load.resolve();
  await start;
  expect(sound.isPlaying).toBe(false);
});

test('a load that stopPlayback cancels is not a failure', async () => {
  const { player, load, start } = startLoading();
  await player.stopPlayback();
  load.reject(new Error('Player start was superseded'));
  await expect(start).resolves.toBeUndefined();
});

test('a pause during the load applies after it', async () => {
  const { player, sound, load, start } = startLoading();
  const pause = player.pausePlayback();
  load.resolve();
  await Promise.all([start, pause]);
  expect(sound.isPlaying).toBe(false);
});

test('seeks in milliseconds', async () => {
  const { player, sound } = await startPlayback();
  await player.seekToPosition(2500);
  expect(sound.seekToPlayer).toHaveBeenCalledWith(2500);
});

test('setSpeed does not resume a paused playback', async () => {
  const { player, sound } = await startPlayback();
  await player.pausePlayback();
  await player.setSpeed(2);
  expect(sound.isPlaying).toBe(false);
});

test('a speed set while paused applies on resume', async () => {
  const { player, sound } = await startPlayback();
  await player.pausePlayback();
  await player.setSpeed(2);
  await player.resumePlayback();
  expect(sound.speed).toBe(2);
});

test('stopPlayback succeeds if nothing is playing', async () => {
  await expect(createAudioPlayer().stopPlayback()).resolves.toBeUndefined();
});
