import get from 'lodash/get';
import uniq from 'lodash/uniq';

import { colors } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const TONES = ['primary', 'honey', 'correct', 'miss', 'streak', 'rank'];
const LIGHT_SURFACES = ['page', 'card', ...TONES.map((tone) => `${tone}.soft`)];

/** Each text colour with the backgrounds that it appears on, as paths into `colors`. */
const TEXT_BACKGROUNDS = [
  ['text', [...LIGHT_SURFACES, 'track', 'honey.solid']],
  ['textMuted', [...LIGHT_SURFACES, 'border']],
  ['placeholder', ['card', 'miss.soft']],
  ['textOnDark', ['darkCard', 'primary.solid', 'miss.solid', 'rank.solid', 'correct.text']],
  ['textOnDarkMuted', ['darkCard']],
  // A flagged editor row shows notes of every tone on `miss.soft`.
  ...TONES.map((tone) => [`${tone}.text`, uniq(['page', 'card', `${tone}.soft`, 'miss.soft'])]),
];

function getRelativeLuminance(colorPath) {
  const [red, green, blue] = get(colors, colorPath)
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foregroundPath, backgroundPath) {
  const luminances = [foregroundPath, backgroundPath].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(TEXT_BACKGROUNDS)('%s', (textPath, backgroundPaths) => {
  it.each(backgroundPaths)('meets WCAG AA on %s', (backgroundPath) => {
    expect(getContrastRatio(textPath, backgroundPath)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

it.each(['controlOff', 'primary.solid'])('a %s control meets WCAG AA on a card', (colorPath) => {
  expect(getContrastRatio(colorPath, 'card')).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
});
