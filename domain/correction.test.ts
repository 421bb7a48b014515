import fc from 'fast-check';
import { diffCorrection } from './correction';

const joinSegments = (segments, ...kinds) =>
  segments
    .filter(({ kind }) => kinds.includes(kind))
    .map(({ text }) => text)
    .join('');

test.each([
  ['I has a cat', 'I have a cat', 'has', 'have'],
  ['我有两个猫', '我有两只猫', '个', '只'],
  ['ฉันกินน้ำ', 'ฉันดื่มน้ำ', 'กิน', 'ดื่ม'],
  ['वह जाता है', 'वह जाती है', 'जाता', 'जाती'],
])('correcting "%s" to "%s" changes only %s to %s', (original, corrected, removed, added) => {
  const segments = diffCorrection(original, corrected);

  expect([joinSegments(segments, 'removed'), joinSegments(segments, 'added')]).toEqual([
    removed,
    added,
  ]);
});

test('the segments always rebuild both texts', () => {
  const texts = fc.string({ unit: 'grapheme' }).map(text => text.normalize('NFC'));
  fc.assert(
    fc.property(texts, texts, (original, corrected) => {
      const segments = diffCorrection(original, corrected);
      expect([
        joinSegments(segments, 'unchanged', 'removed'),
        joinSegments(segments, 'unchanged', 'added'),
      ]).toEqual([original, corrected]);
    }),
    { seed: 7 },
  );
});
