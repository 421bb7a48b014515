import { createAppStore } from '../../redux/store';
import { createVoicePlayer } from './voicePlayer';

const createSource = id => ({ id, resolveUrl: async () => `https://media.test/${id}` });

function createFixture() {
  const methodNames = [
    'startPlayback',
    'pausePlayback',
    'resumePlayback',
    'seekToPosition',
    'setSpeed',
    'stopPlayback',
  ];
  const player = Object.fromEntries(methodNames.map(name => [name, jest.fn(async () => {})]));
  const store = createAppStore();
  return {
    player,
    voicePlayer: createVoicePlayer({ ports: { player }, store }),
    getPlayback: () => store.getState().voice.playback,
  };
}

test('a note whose URL resolves late does not interrupt the note started after it', async () => {
  const { player, voicePlayer } = createFixture();

  await Promise.all([
    voicePlayer.togglePlayback(createSource('first')),
    voicePlayer.togglePlayback(createSource('second')),
  ]);

  expect(player.startPlayback.mock.calls.map(([url]) => url)).toEqual([
    'https://media.test/second',
  ]);
});

test('pausing and resuming keeps the position', async () => {
  const { player, voicePlayer, getPlayback } = createFixture();
  const source = createSource('note');
  await voicePlayer.togglePlayback(source);
  player.startPlayback.mock.lastCall[1].onProgress(1500);

  await voicePlayer.togglePlayback(source);
  await voicePlayer.togglePlayback(source);

  expect(getPlayback()).toEqual({ sourceId: 'note', status: 'playing', positionMs: 1500 });
  expect(player.resumePlayback).toHaveBeenCalledTimes(1);
});

test('seeking in a stopped note plays it from that position', async () => {
  const { player, voicePlayer } = createFixture();

  await voicePlayer.seekPlayback(createSource('note'), 4000);

  expect(player.seekToPosition).toHaveBeenCalledWith(4000);
});

test('the speed cycles through 1.5, 2 and 1', async () => {
  const { player, voicePlayer } = createFixture();
  await voicePlayer.togglePlayback(createSource('note'));

  for (let pressCount = 0; pressCount < 3; pressCount += 1) {
    await voicePlayer.cycleSpeed();
  }

  expect(player.setSpeed.mock.calls.flat()).toEqual([1, 1.5, 2, 1]);
});

test('a note that failed to load can be played again', async () => {
  const { player, voicePlayer, getPlayback } = createFixture();
  player.startPlayback.mockRejectedValueOnce(new Error('decode failed'));
  await expect(voicePlayer.togglePlayback(createSource('note'))).rejects.toThrow('decode failed');

  await voicePlayer.togglePlayback(createSource('note'));

  expect(getPlayback().status).toBe('playing');
});
