import {interpolateLinear} from '../../../utils/math';
import {scaleBrightness} from '../../../utils/palette';
import {getBeatEnvelope} from '../sceneHelpers/beatEnvelope';
import {
  getFlashEnvelope,
  getPeakHoldMs,
  getSlowSwellEnvelope,
  scaleByIntensity,
  SLOW_SWELL_MS,
} from '../sceneHelpers/curves';
import {listRecentEvents} from '../sceneHelpers/eventSchedule';
import {mapLights, selectLightIndices} from '../sceneHelpers/lightLayout';
import {sampleSteppedPalette} from '../sceneHelpers/steppedGradient';
import {listTimedEvents} from '../sceneHelpers/timedEvents';

const FLASH_SCHEDULE = {intervalMs: 3600, jitter: 0.55};
const FLASH_LIGHT_COUNT = 2;
const FLASH_DECAY_MS = 450;
const PALETTE_PERIOD_MS = 90000;

function getTimedEnvelopes(context) {
  const envelopes = mapLights(context, () => 0);
  const flashes = listRecentEvents(context, FLASH_SCHEDULE, SLOW_SWELL_MS);
  for (const {index, ageMs} of flashes) {
    for (const lightIndex of selectLightIndices(
      context,
      index,
      FLASH_LIGHT_COUNT,
    )) {
      const holdMs = getPeakHoldMs(context, lightIndex);
      const envelope = context.reduceFlashing
        ? getSlowSwellEnvelope(ageMs)
        : getFlashEnvelope(ageMs, FLASH_DECAY_MS, holdMs);
      envelopes[lightIndex] = Math.max(envelopes[lightIndex], envelope);
    }
  }
  return envelopes;
}

/** Two lights at a time flash above a dim base, at irregular intervals. */
export const flashMotion = {
  renderLights(context) {
    const {timeMs, colors} = context;
    const minLevel = scaleByIntensity(context, 0.25, 0.14);
    const maxLevel = scaleByIntensity(context, 0.45, 1);
    const envelopes = context.beat
      ? mapLights(context, lightIndex => getBeatEnvelope(context, lightIndex))
      : getTimedEnvelopes(context);
    return envelopes.map((envelope, lightIndex) =>
      scaleBrightness(
        sampleSteppedPalette(
          colors,
          timeMs / PALETTE_PERIOD_MS + lightIndex / colors.length,
        ),
        interpolateLinear(minLevel, maxLevel, envelope),
      ),
    );
  },

  listEvents(context, previousTimeMs) {
    return listTimedEvents(context, previousTimeMs, {
      type: 'flash',
      schedule: FLASH_SCHEDULE,
    });
  },
};
