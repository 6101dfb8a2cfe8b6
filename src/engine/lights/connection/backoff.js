import {clamp} from '../../../utils/math';

const REFUSAL_CODES = ['busy', 'quota_exceeded', 'app_in_background'];
const MIN_BACKOFF_MS = 250;
const MAX_BACKOFF_MS = 8000;

/** Whether the platform temporarily refused a call. It is no failure of the light. */
export const isRefusalError = error => REFUSAL_CODES.includes(error.code);

/** Exponential backoff. `previousBackoffMs` is 0 for the first error. */
export const getNextBackoffMs = previousBackoffMs =>
  clamp(2 * previousBackoffMs, MIN_BACKOFF_MS, MAX_BACKOFF_MS);
