import {measureText, normalizeText, truncateText} from './text';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test.each([
  ['whitespace', ' Dusk \n\t Tide ', 'Dusk Tide'],
  ['a combining accent', 'Cafe\u0301', 'Caf\u00E9'],
  ['a zero-width space', 'Du\u200Bsk', 'Dusk'],
  ['a bidirectional override', 'Dusk \u202ETide', 'Dusk Tide'],
  ['only zero-width characters', '\u200B\u200D \u200C\uFE0F', ''],
  ['only blank letters', '\u3164\u2800', ''],
])('normalizes text with %s', (_title, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test.each([
  ['a family emoji', FAMILY_EMOJI],
  ['an emoji with a variation selector', '❤️'],
  ['the Scottish flag', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'],
  ['a Persian non-joiner', 'نیمه\u200Cشب'],
])('keeps %s unchanged', (_title, text) => {
  expect(normalizeText(text)).toBe(text);
});

test('counts a family emoji as one character', () => {
  expect(measureText(FAMILY_EMOJI.repeat(5))).toBe(5);
});

test('truncates between graphemes', () => {
  expect(truncateText(`🇬🇧${FAMILY_EMOJI}🇫🇷`, 2)).toBe(`🇬🇧${FAMILY_EMOJI}`);
});
