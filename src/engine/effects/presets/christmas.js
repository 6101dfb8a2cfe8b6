import {interpolateLinear} from '../../../utils/math';
import {samplePalette, scaleBrightness} from '../../../utils/palette';
import {
  easeInOut,
  getCosineWave,
  getFlashEnvelope,
  getPeakHoldMs,
  getSlowSwellEnvelope,
  scaleByIntensity,
  SLOW_SWELL_MS,
} from '../sceneHelpers/curves';
import {
  listRecentEvents,
  listScheduledEvents,
} from '../sceneHelpers/eventSchedule';
import {
  getLightPosition,
  mapLights,
  selectLightIndex,
} from '../sceneHelpers/lightLayout';

const COLOR_STEP_MS = 14000;
// Fractions of a color step. Few lights crossfade at once, which a bridge can follow.
const CROSSFADE_FRACTION = 0.12;
const TRAVEL_FRACTION = 0.7;
// A light dims during its crossfade, which hides the intermediate colors.
const CROSSFADE_DIMMING = 0.45;

const TWINKLE_SCHEDULE = {intervalMs: 2200, jitter: 0.5};
const TWINKLE_DECAY_MS = 900;

// With `reduceFlashing`, a higher speed does not shorten the crossfade.
const getCrossfadeFraction = ({reduceFlashing, speed}) =>
  CROSSFADE_FRACTION * (reduceFlashing ? Math.max(1, speed) : 1);

function getBaseColor(context, lightIndex) {
  const {timeMs, colors} = context;
  const position =
    timeMs / COLOR_STEP_MS -
    TRAVEL_FRACTION * getLightPosition(context, lightIndex);
  const stepIndex = Math.floor(position);
  const crossfade = easeInOut(
    (position - stepIndex) / getCrossfadeFraction(context),
  );
  return scaleBrightness(
    samplePalette(colors, (lightIndex + stepIndex + crossfade) / colors.length),
    1 - CROSSFADE_DIMMING * getCosineWave(crossfade),
  );
}

function getTwinkleEnvelope(context, twinkle, lightIndex) {
  if (lightIndex !== selectLightIndex(context, twinkle.index)) {
    return 0;
  }
  return context.reduceFlashing
    ? getSlowSwellEnvelope(twinkle.ageMs)
    : getFlashEnvelope(
        twinkle.ageMs,
        TWINKLE_DECAY_MS,
        getPeakHoldMs(context, lightIndex),
      );
}

/**
 * From left to right, each light takes its neighbor's palette color. One light
 * at a time twinkles.
 */
export const christmasEffect = {
  renderLights(context) {
    const minLevel = scaleByIntensity(context, 0.32, 0.52);
    const maxLevel = scaleByIntensity(context, 0.5, 1);
    const twinkles = listRecentEvents(context, TWINKLE_SCHEDULE, SLOW_SWELL_MS);
    return mapLights(context, lightIndex => {
      const envelopes = twinkles.map(twinkle =>
        getTwinkleEnvelope(context, twinkle, lightIndex),
      );
      return scaleBrightness(
        getBaseColor(context, lightIndex),
        interpolateLinear(minLevel, maxLevel, Math.max(0, ...envelopes)),
      );
    });
  },

  listEvents(context, previousTimeMs) {
    const strength = scaleByIntensity(context, 0.2, 0.5);
    return listScheduledEvents(context, TWINKLE_SCHEDULE, previousTimeMs).map(
      () => ({type: 'twinkle', strength, sounds: []}),
    );
  },
};
