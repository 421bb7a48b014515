import { foldText, truncateText } from './text';

test.each(['ŁUKASZ É', 'lukasz e\u0301', 'ｌｕｋａｓｚ\u3000ｅ', 'luk\u00adasz\u200d  e'])(
  'foldText reduces %s to its plain form',
  text => {
    expect(foldText(text)).toBe('lukasz e');
  },
);

test.each([
  ['कमल', 'कमला'],
  ['かき', 'かぎ'],
  ['мой', 'мои'],
])('foldText keeps %s and %s distinct', (first, second) => {
  expect(foldText(first)).not.toBe(foldText(second));
});

test('truncateText never splits a grapheme cluster', () => {
  expect(truncateText('a👩🏽‍🚀b', 2)).toBe('a👩🏽‍🚀');
});
