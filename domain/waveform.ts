import { WAVEFORM_BAR_COUNT } from './limits';

const MAX_BAR_VALUE = 15;
// Stops normalisation from scaling background noise up to full height.
const MIN_PEAK_LEVEL = 0.2;

/** Reduces recorded levels (0 to 1) to one hexadecimal digit for each bar. */
export function encodeWaveform(levels: number[]): string {
  const peakLevel = Math.max(MIN_PEAK_LEVEL, ...levels);
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, barIndex) => {
    const start = Math.floor((barIndex * levels.length) / WAVEFORM_BAR_COUNT);
    const end = Math.ceil(((barIndex + 1) * levels.length) / WAVEFORM_BAR_COUNT);
    const barLevel = Math.max(0, ...levels.slice(start, end));
    return Math.round((barLevel / peakLevel) * MAX_BAR_VALUE).toString(16);
  }).join('');
}

/** Returns bar heights from 0 to 1. */
export function decodeWaveform(waveform: string): number[] {
  return [...waveform].map(digit => parseInt(digit, 16) / MAX_BAR_VALUE);
}
