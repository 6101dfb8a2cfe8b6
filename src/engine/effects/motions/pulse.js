import {interpolateLinear} from '../../../utils/math';
import {scaleBrightness} from '../../../utils/palette';
import {getBeatEnvelope} from '../sceneHelpers/beatEnvelope';
import {getCosineWave, scaleByIntensity} from '../sceneHelpers/curves';
import {FIRST_EVENT_MS} from '../sceneHelpers/eventSchedule';
import {mapLights} from '../sceneHelpers/lightLayout';
import {sampleSteppedPalette} from '../sceneHelpers/steppedGradient';
import {listTimedEvents} from '../sceneHelpers/timedEvents';

const PULSE_SCHEDULE = {intervalMs: 3200, jitter: 0};
const REDUCED_FLASHING_SCHEDULE = {intervalMs: 8000, jitter: 0};
const PALETTE_PERIOD_MS = 60000;
const PHASE_SPREAD = 0.35;

const getSchedule = context =>
  context.reduceFlashing ? REDUCED_FLASHING_SCHEDULE : PULSE_SCHEDULE;

/** The lights rise and fall regularly, each slightly after the previous one. */
export const pulseMotion = {
  renderLights(context) {
    const {timeMs, colors, lightCount} = context;
    const minLevel = scaleByIntensity(context, 0.3, 0.12);
    const maxLevel = scaleByIntensity(context, 0.45, 1);
    const phase =
      0.5 + (timeMs - FIRST_EVENT_MS) / getSchedule(context).intervalMs;
    return mapLights(context, lightIndex => {
      const offset = lightIndex / lightCount;
      const envelope = context.beat
        ? getBeatEnvelope(context, lightIndex)
        : getCosineWave(phase - PHASE_SPREAD * offset);
      return scaleBrightness(
        sampleSteppedPalette(colors, timeMs / PALETTE_PERIOD_MS + offset),
        interpolateLinear(minLevel, maxLevel, envelope),
      );
    });
  },

  listEvents(context, previousTimeMs) {
    return listTimedEvents(context, previousTimeMs, {
      type: 'pulse',
      schedule: getSchedule(context),
    });
  },
};
