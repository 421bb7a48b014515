import fc from 'fast-check';
import { decodeWaveform, encodeWaveform } from './waveform';

test('any levels encode to the format that the security rules require', () => {
  fc.assert(
    fc.property(
      fc.array(fc.double({ min: 0, max: 1, noNaN: true }), { maxLength: 1300, size: 'max' }),
      levels => {
        expect(encodeWaveform(levels)).toMatch(/^[0-9a-f]{32}$/);
      },
    ),
    { seed: 5, examples: [[[]]] },
  );
});

test('the bars follow the recorded levels', () => {
  expect(decodeWaveform(encodeWaveform([0, 0.8]))).toEqual([
    ...new Array(16).fill(0),
    ...new Array(16).fill(1),
  ]);
});
