import {BEATS_PER_BAR} from '../../constants/meter';
import {DEFAULT_PERIOD_MS} from './beatTiming';

const STEPS_PER_BEAT = {half: 0.5, normal: 1, double: 2};
// The depth of the other steps of a bar, relative to its downbeat.
const UNACCENTED_DEPTH = 0.8;

/**
 * @typedef {object} BeatStyle
 * @property {string} pattern One of BEAT_PATTERNS, but not 'auto'.
 * @property {number} depth From 0 to 1; scales the pattern's levels.
 * @property {boolean} isUnison Overrides the pattern with level 1 on every light.
 */

/**
 * One advance of a pattern: a BeatStyle with these fields.
 * @typedef {object} Step
 * @property {number} index
 * @property {number} stepsPerBar
 * @property {number} timeMs When it should be visible.
 * @property {number} periodMs Time until the next step.
 * @property {number} beatPeriodMs Equals `periodMs` at the normal pace.
 * @property {boolean} isPredicted If false, no next step is expected.
 */

/**
 * Returns the Steps of a result of `countBeat`: none, one or two.
 * @param {string} pace One of PACES.
 */
export function listSteps(beat, style, pace = 'normal') {
  const stepsPerBeat = STEPS_PER_BEAT[pace];
  const index = beat.index * stepsPerBeat;
  if (!Number.isInteger(index) && !style.isUnison) {
    return [];
  }
  const unaccentedDepth = style.depth * UNACCENTED_DEPTH;
  const isUnaccented =
    beat.isBarConfident && beat.barPosition !== 0 && !style.isUnison;
  const step = {
    ...style,
    depth: isUnaccented ? unaccentedDepth : style.depth,
    index: Math.floor(index),
    stepsPerBar: BEATS_PER_BAR * stepsPerBeat,
    timeMs: beat.timeMs,
    periodMs: beat.periodMs / stepsPerBeat,
    beatPeriodMs: beat.periodMs,
    isPredicted: true,
  };
  if (pace !== 'double') {
    return [step];
  }
  const offbeatStep = {
    ...step,
    depth: unaccentedDepth,
    isUnison: false,
    index: index + 1,
    timeMs: step.timeMs + step.periodMs,
  };
  return [step, offbeatStep];
}

/** Returns the Step for the detector's `index`th beat, such as a clap. */
export const createDetectedStep = ({timeMs}, {pattern, depth}, index) => ({
  pattern: pattern === 'colorOnly' ? pattern : 'pulse',
  depth,
  isUnison: pattern !== 'colorOnly',
  index,
  stepsPerBar: BEATS_PER_BAR,
  timeMs,
  periodMs: DEFAULT_PERIOD_MS,
  beatPeriodMs: DEFAULT_PERIOD_MS,
  isPredicted: false,
});
