import {SLEEP_MINUTES} from '../constants/limits';
import {clamp} from './math';

export const MINUTE_MS = 60 * 1000;
export const STEP_MINUTES = 5;

// The zero of each digit set on a phone's number pad: ASCII, Arabic-Indic,
// Persian, Devanagari, Bengali, Thai and full-width.
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10];

function parseDigit(character) {
  const offsets = ZERO_CODE_POINTS.map(zero => character.codePointAt(0) - zero);
  return offsets.find(offset => offset >= 0 && offset <= 9) ?? NaN;
}

// Returns NaN if `text` holds anything but digits, and 0 if it is blank.
const parseInteger = text =>
  Array.from(text.trim()).reduce(
    (value, character) => 10 * value + parseDigit(character),
    0,
  );

const clampMinutes = minutes =>
  clamp(minutes, SLEEP_MINUTES.min, SLEEP_MINUTES.max);

/** Returns the integer in `text`, or null unless it is within SLEEP_MINUTES. */
export function parseSleepMinutes(text) {
  const minutes = parseInteger(text);
  return clampMinutes(minutes) === minutes ? minutes : null;
}

/**
 * Returns the next multiple of STEP_MINUTES within SLEEP_MINUTES.
 * @param {string} text The current input, which may be invalid.
 * @param {1|-1} direction
 */
export function stepSleepMinutes(text, direction) {
  const stepCount = parseInteger(text) / STEP_MINUTES;
  if (Number.isNaN(stepCount)) {
    return SLEEP_MINUTES.default;
  }
  const nextStepCount =
    direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return clampMinutes(nextStepCount * STEP_MINUTES);
}

/** Rounds `durationMs` up to whole minutes within SLEEP_MINUTES. */
export const convertToSleepMinutes = durationMs =>
  clampMinutes(Math.ceil(durationMs / MINUTE_MS));
