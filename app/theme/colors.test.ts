import { AVATAR_COLORS, darkColors, lightColors } from './colors';

const MINIMUM_CONTRAST = 4.5;
const TONES = ['primary', 'danger', 'success', 'warning', 'guide'];
const TEXT_COLORS = ['text', 'textSecondary', ...TONES.map(tone => `${tone}Text`)];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap(text =>
    ['background', 'surface', 'card', 'partnerBubble'].map(background => [text, background]),
  ),
  ...TONES.map(tone => [`${tone}Text`, `${tone}Tint`]),
  ...['primaryFill', 'dangerFill', 'successFill', 'guideFill', 'ownBubble', 'callControl'].map(
    fill => ['onFill', fill],
  ),
  ['textSecondary', 'primaryTint'],
  ['ownBubbleDetail', 'ownBubble'],
  ['callDetail', 'callGradientStart'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(...colors) {
  const luminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances) < MINIMUM_CONTRAST;
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every text colour of the %s theme meets WCAG AA', (_name, colors) => {
  expect(
    COLOR_PAIRS.filter(([text, background]) => hasLowContrast(colors[text], colors[background])),
  ).toEqual([]);
});

test('an initial meets WCAG AA on every avatar colour', () => {
  expect(AVATAR_COLORS.filter(color => hasLowContrast(lightColors.onFill, color))).toEqual([]);
});
