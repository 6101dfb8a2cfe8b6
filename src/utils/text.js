import {collectGraphemes, countGraphemes} from 'unicode-segmenter/grapheme';

// Control characters, unpaired surrogates and the blank Braille pattern.
const UNPRINTABLE_CHARACTERS = /[\p{Cc}\p{Cs}\u2800]/gu;
// The soft hyphen, zero-width spaces and bidirectional overrides.
const FORMATTING_CHARACTERS = /[\u00AD\u200B\u2060\uFEFF\u202A-\u202E]/g;
const IGNORABLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
// After a visible character they stay, since emoji and Persian need joiners.
const LEADING_IGNORABLE_CHARACTERS =
  /(^|\s)\p{Default_Ignorable_Code_Point}+/gu;

/**
 * Returns `text` in NFC, trimmed, with single spaces and without invisible
 * characters. Text with no visible character becomes empty.
 */
export const normalizeText = text =>
  text
    .replace(UNPRINTABLE_CHARACTERS, ' ')
    .replace(FORMATTING_CHARACTERS, '')
    .replace(LEADING_IGNORABLE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');

/** Returns the length of the normalized `text`, in graphemes. */
export const measureText = text => countGraphemes(normalizeText(text));

/** Returns the first `maxLength` graphemes of `text`, without trailing whitespace. */
export const truncateText = (text, maxLength) =>
  collectGraphemes(text).slice(0, maxLength).join('').trimEnd();

/** Returns a key that is equal for texts that read the same, ignoring case. */
export const getComparisonKey = text =>
  normalizeText(text.replace(IGNORABLE_CHARACTERS, '')).toLowerCase();

/** Formats a count with a regular English noun: "1 light", "2 lights". */
export const formatCount = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const formatPercent = percent => `${percent}%`;
