import fc from 'fast-check';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { truncateReply } from './truncateReply';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test('a reply of exactly 800 graphemes is unchanged', () => {
  expect(truncateReply(FAMILY_EMOJI.repeat(800))).toBe(FAMILY_EMOJI.repeat(800));
});

test.each(['One more fact.', 'He said "wow!"', 'यह एक वाक्य है।', 'كيف حالك؟'])(
  'cuts after a whole sentence: %s',
  sentence => {
    const reply = truncateReply(`${sentence} `.repeat(200));
    expect(reply.endsWith(` ${sentence}`)).toBe(true);
  },
);

test('a list number does not end a sentence', () => {
  const firstItem = `1. ${'word '.repeat(140)}end.`;
  expect(truncateReply(`${firstItem}\n2. ${'word '.repeat(100)}`)).toBe(firstItem);
});

test('cuts after a word if the last sentence ends in the first half', () => {
  expect(truncateReply(`Hi. ${'lantern '.repeat(200)}`)).toBe(
    `Hi. ${'lantern '.repeat(98)}lantern…`,
  );
});

test('cuts between graphemes if there is no space', () => {
  expect(truncateReply(FAMILY_EMOJI.repeat(801))).toBe(`${FAMILY_EMOJI.repeat(799)}…`);
});

test('the result never exceeds 800 graphemes', () => {
  const unit = fc.constantFrom('word', ' ', '. ', '\n', FAMILY_EMOJI, 'क्षि', 'e\u0301');
  fc.assert(
    fc.property(fc.string({ unit, minLength: 400, maxLength: 1200, size: 'max' }), reply => {
      expect(countGraphemes(truncateReply(reply))).toBeLessThanOrEqual(800);
    }),
    { seed: 1 },
  );
});
