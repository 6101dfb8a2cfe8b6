/** Trims `text` and collapses each run of whitespace to one space. */
export const normalizeText = text => text.trim().replace(/\s+/g, ' ');

export const countCodePoints = text => Array.from(text).length;

/** Formats a count with a regular English noun: "1 light", "2 lights". */
export const formatCount = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Returns the first `maxLength` code points of `text`, without trailing whitespace. */
export const truncateText = (text, maxLength) =>
  Array.from(text).slice(0, maxLength).join('').trimEnd();
