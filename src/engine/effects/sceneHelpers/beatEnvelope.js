import {DEFAULT_PERIOD_MS, SWELL_BEAT_COUNT} from '../beatTiming';
import {
  easeInOut,
  getCosineWave,
  getFlashEnvelope,
  getPeakHoldMs,
} from './curves';

const DECAY_PERIOD_FRACTION = 0.5;
// A fraction of the time between a light's pulses, so that it also has time to fall.
const MAX_HOLD_FRACTION = 0.25;
const SWELL_FADE_IN_BEAT_COUNT = 4;

// A queue of 10 writes per second fits two pulses per beat at dance tempos.
const GROUP_LIGHT_COUNT = 2;
const MAX_GROUP_COUNT = 6;

/** Returns the number of light groups that take consecutive beats in turn. */
const getBeatGroupCount = context =>
  Math.min(MAX_GROUP_COUNT, Math.ceil(context.lightCount / GROUP_LIGHT_COUNT));

/**
 * Returns a light's envelope for `context.beat`, 0-1; 0 when there is no beat.
 * With `reduceFlashing` it is one swell per SWELL_BEAT_COUNT beats.
 */
export function getBeatEnvelope(context, lightIndex) {
  const {beat} = context;
  if (!beat) {
    return 0;
  }
  const periodMs = beat.periodMs ?? DEFAULT_PERIOD_MS;
  const groupCount = getBeatGroupCount(context);
  if (context.reduceFlashing) {
    const beatPosition = beat.index + Math.min(1, beat.ageMs / periodMs);
    const phase = beatPosition / SWELL_BEAT_COUNT - lightIndex / groupCount;
    const fadeIn = easeInOut(beatPosition / SWELL_FADE_IN_BEAT_COUNT);
    return fadeIn * getCosineWave(phase);
  }
  const step = beat.steps?.get(context.lights[lightIndex]?.id);
  if (step) {
    return step.level;
  }
  if (lightIndex % groupCount !== beat.index % groupCount) {
    return 0;
  }
  const holdMs = Math.min(
    getPeakHoldMs(context, lightIndex),
    MAX_HOLD_FRACTION * groupCount * (beat.periodMs ?? Infinity),
  );
  return getFlashEnvelope(beat.ageMs, periodMs * DECAY_PERIOD_FRACTION, holdMs);
}
