import {BEATS_PER_BAR} from '../../constants/meter';
import {clamp} from '../../utils/math';

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const MIN_CHASE_SPACING = 3;
const MAX_WAVE_STEP_COUNT = 8;
const MIN_SPARKLE_GROUP_COUNT = 3;
const MAX_SPARKLE_GROUP_COUNT = 4;

/**
 * One light's position in a pattern. Lights are indexed from left to right.
 * @typedef {object} PatternPosition
 * @property {number} stepIndex
 * @property {number} stepsPerBar
 * @property {number} lightIndex
 * @property {number} lightCount
 * @property {number} queueIndex Its index among the lights of its queue.
 * @property {number} queueCount
 * @property {boolean} canPulse If false, it holds each level until the next step.
 */

/** Returns `index` modulo `count`, which is never negative. */
export const wrapIndex = (index, count) => ((index % count) + count) % count;

/** A low-discrepancy sequence in 0-1, whose neighbors differ by over a third. */
export const getScatteredFraction = index => (index * GOLDEN_RATIO) % 1;

const getPulseLevel = ({stepIndex, canPulse}) =>
  Number(canPulse || stepIndex % 2 === 0);

const getAlternateLevel = ({stepIndex, lightIndex}) =>
  Number(lightIndex % 2 === stepIndex % 2);

// One peak travels to the right. From 7 lights, there is one per four lights.
function getChaseLevel({stepIndex, lightIndex, lightCount}) {
  const offset = wrapIndex(lightIndex - stepIndex, lightCount);
  const maxOffset = Math.max(0, lightCount - MIN_CHASE_SPACING);
  return Number(offset % BEATS_PER_BAR === 0 && offset <= maxOffset);
}

// One period of a cosine spans the lights and travels to the right.
function getWaveLevel({stepIndex, lightIndex, lightCount}) {
  const phase =
    stepIndex / clamp(lightCount, BEATS_PER_BAR, MAX_WAVE_STEP_COUNT) -
    lightIndex / Math.max(lightCount, BEATS_PER_BAR);
  return (1 + Math.cos(2 * Math.PI * phase)) / 2;
}

// Groups of lights peak in an aperiodic order, and never twice in succession.
function getSparkleLevel(position) {
  const {stepIndex, lightIndex, lightCount} = position;
  if (lightCount < MIN_SPARKLE_GROUP_COUNT) {
    return getAlternateLevel(position);
  }
  const groupCount = Math.min(lightCount, MAX_SPARKLE_GROUP_COUNT);
  const groupIndex = Math.floor(getScatteredFraction(stepIndex) * groupCount);
  return Number(lightIndex % groupCount === groupIndex);
}

const getBarIndex = ({stepIndex, stepsPerBar}) =>
  Math.floor(stepIndex / stepsPerBar);

const getSpreadColorIndex = position =>
  getBarIndex(position) + position.lightIndex;

/**
 * Each pattern maps a PatternPosition to a level, from 0 (base brightness) to 1
 * (peak), and to a color index, which wraps around the palette. The lights of
 * an `isSustained` pattern hold each level even if they can pulse.
 */
export const PATTERNS = {
  pulse: {getLevel: getPulseLevel, getColorIndex: getSpreadColorIndex},
  chase: {getLevel: getChaseLevel, getColorIndex: getBarIndex},
  alternate: {
    getLevel: getAlternateLevel,
    getColorIndex: position =>
      getBarIndex(position) + (position.lightIndex % 2),
    isSustained: true,
  },
  wave: {getLevel: getWaveLevel, getColorIndex: getBarIndex, isSustained: true},
  sparkle: {getLevel: getSparkleLevel, getColorIndex: getSpreadColorIndex},
  colorOnly: {
    getLevel: () => 0,
    getColorIndex: ({stepIndex, lightIndex}) => stepIndex - lightIndex,
  },
};

/** Whether `light` has the attribute that `pattern` changes on a beat. */
export const canShowPattern = (light, pattern) =>
  pattern === 'colorOnly' ? light.supportsColor : light.supportsBrightness;
