import {clamp} from '../../../utils/math';

const BACKOFF_CODES = ['busy', 'quota_exceeded', 'app_in_background'];
const MIN_BACKOFF_MS = 250;
const MAX_BACKOFF_MS = 8000;

/** Whether the platform refused a call for now, through no fault of the light. */
export const isBackoffError = error => BACKOFF_CODES.includes(error.code);

/** Exponential backoff. `previousBackoffMs` is 0 for the first error. */
export const getNextBackoffMs = previousBackoffMs =>
  clamp(2 * previousBackoffMs, MIN_BACKOFF_MS, MAX_BACKOFF_MS);
