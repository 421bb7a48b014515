import { expect } from '../support/fixtures';
import type { Phone } from '../support/phone';

declare global {
  interface Window {
    recordedMedia: { connections: RTCPeerConnection[]; tracks: MediaStreamTrack[] };
  }
}

/** Chromium's fake microphone beeps twice a second, so this much audio always contains a beep. */
const SAMPLE_DURATION_S = 1.5;
/** Above the comfort noise of a muted track, and far below one beep. */
const SILENCE_ENERGY = 1e-5;

// Playwright runs the next two functions in the page, so they reference no import.

function recordMediaObjects() {
  const recordedMedia: Window['recordedMedia'] = { connections: [], tracks: [] };
  window.recordedMedia = recordedMedia;
  window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
    construct(NativeConnection, args) {
      const connection = new NativeConnection(...args);
      recordedMedia.connections.push(connection);
      return connection;
    },
  });
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async constraints => {
    const stream = await getUserMedia(constraints);
    recordedMedia.tracks.push(...stream.getTracks());
    return stream;
  };
}

async function readConnectionStats() {
  const connection = window.recordedMedia.connections.at(-1)!;
  const report = await connection.getStats();
  const entries = [...report.values()];
  const inbound = entries.find(({ type }) => type === 'inbound-rtp');
  const transport = entries.find(({ type }) => type === 'transport');
  const pair = report.get(transport?.selectedCandidatePairId);
  return {
    energy: (inbound?.totalAudioEnergy ?? 0) as number,
    durationS: (inbound?.totalSamplesDuration ?? 0) as number,
    usernameFragment: transport?.iceLocalUsernameFragment as string,
    localCandidateType: report.get(pair?.localCandidateId)?.candidateType as string,
  };
}

/** Records the connections and microphone tracks that the app creates, also after a restart. */
export async function observeMedia({ page }: Phone) {
  await page.addInitScript(recordMediaObjects);
  await page.evaluate(recordMediaObjects);
}

export function readCallStats({ page }: Phone) {
  return page.evaluate(readConnectionStats);
}

/** Returns the energy of the next SAMPLE_DURATION_S of audio that the phone receives. */
async function measureReceivedEnergy(phone: Phone) {
  const start = await readCallStats(phone);
  await expect
    .poll(async () => (await readCallStats(phone)).durationS, { intervals: [250] })
    .toBeGreaterThan(start.durationS + SAMPLE_DURATION_S);
  return (await readCallStats(phone)).energy - start.energy;
}

export async function expectAudio(...phones: Phone[]) {
  await Promise.all(
    phones.map(phone =>
      expect.poll(() => measureReceivedEnergy(phone)).toBeGreaterThan(100 * SILENCE_ENERGY),
    ),
  );
}

export async function expectSilence(phone: Phone) {
  await expect.poll(() => measureReceivedEnergy(phone)).toBeLessThan(SILENCE_ENERGY);
}

export function countOpenMedia({ page }: Phone) {
  return page.evaluate(() => {
    const { tracks, connections } = window.recordedMedia;
    return {
      microphoneCount: tracks.filter(track => track.readyState === 'live').length,
      connectionCount: connections.filter(({ signalingState }) => signalingState !== 'closed')
        .length,
    };
  });
}
