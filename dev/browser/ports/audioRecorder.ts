import type { AudioRecorder, RecordingListener } from '../../../app/ports/audio';
import type { DeviceStore } from '../device/deviceStore';
import { createDeviceClock } from './clock';
import type { BrowserFileStore } from './storage';

const MIME_TYPE = 'audio/webm';
const PROGRESS_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -60;
// About one progress interval of samples at 48 kHz.
const SAMPLE_COUNT = 4096;

/** Maps the signal's RMS from SILENCE_DECIBELS..0 dB to 0..1. */
function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  return Math.min(1, Math.max(0, 1 - (10 * Math.log10(meanSquare)) / SILENCE_DECIBELS));
}

/** Returns a function that stops the capture and resolves to the audio. */
async function startCapture(
  device: DeviceStore,
  listener: RecordingListener,
): Promise<() => Promise<Blob>> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  stream.getTracks().forEach(track => track.addEventListener('ended', listener.onInterrupted));

  const audioContext = new AudioContext();
  const analyser = new AnalyserNode(audioContext, { fftSize: SAMPLE_COUNT });
  audioContext.createMediaStreamSource(stream).connect(analyser);

  const recorder = new MediaRecorder(stream, { mimeType: MIME_TYPE });
  const recordedData = new Promise<Blob>(resolve => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  recorder.start();

  const clock = createDeviceClock(device);
  const startMs = clock.now();
  const interval = window.setInterval(
    () => listener.onProgress({ elapsedMs: clock.now() - startMs, level: measureLevel(analyser) }),
    PROGRESS_INTERVAL_MS,
  );

  return async () => {
    window.clearInterval(interval);
    recorder.stop();
    stream.getTracks().forEach(track => track.stop());
    await audioContext.close();
    return new Blob([await recordedData], { type: MIME_TYPE });
  };
}

export function createAudioRecorder(device: DeviceStore, files: BrowserFileStore): AudioRecorder {
  let stopCapture: (() => Promise<Blob>) | null = null;
  return {
    async startRecording(listener) {
      const { microphone } = device.getState().permissions;
      if (microphone !== 'granted') {
        throw new Error(`The microphone permission is "${microphone}"`);
      }
      stopCapture = await startCapture(device, listener);
    },
    async stopRecording() {
      if (!stopCapture) {
        throw new Error('stopRecording was called with no recording in progress');
      }
      const audio = stopCapture();
      stopCapture = null;
      return files.saveFile(await audio);
    },
  };
}
