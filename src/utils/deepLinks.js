const START_URL_PATTERN = /^emberbeat:\/\/start\/([a-z0-9-]+)\/?(?:[?#].*)?$/i;
const APP_URL_PATTERN = /^emberbeat:\/*$/i;

export const createStartUrl = modeId => `emberbeat://start/${modeId}`;

/** Returns the lower-case mode id of a start link, or null if `url` is malformed. */
export const parseStartUrl = url =>
  START_URL_PATTERN.exec(url.trim())?.[1].toLowerCase() ?? null;

/** True for a link that only opens the app. */
export const isAppUrl = url => APP_URL_PATTERN.test(url.trim());
