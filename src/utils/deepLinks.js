const START_URL_PATTERN = /^emberbeat:\/\/start\/([^/?#]+)\/?(?:[?#].*)?$/i;
const APP_URL_PATTERN = /^emberbeat:\/*$/i;

export const createStartUrl = modeId => `emberbeat://start/${modeId}`;

/** Returns the lower-case mode id of a start link, or null if `url` is malformed. */
export function parseStartUrl(url) {
  const match = START_URL_PATTERN.exec(url.trim());
  try {
    return match && decodeURIComponent(match[1]).trim().toLowerCase();
  } catch {
    // Invalid percent-encoding.
    return null;
  }
}

/** True for a link that only opens the app. */
export const isAppUrl = url => APP_URL_PATTERN.test(url.trim());
