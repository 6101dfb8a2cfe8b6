import {SURF_ATTACK_MS} from '../../../constants/soundscapes';
import {interpolateLinear} from '../../../utils/math';
import {mixColors, scaleBrightness} from '../../../utils/palette';
import {getSwellEnvelope, scaleByIntensity} from '../sceneHelpers/curves';
import {listScheduledEvents} from '../sceneHelpers/eventSchedule';
import {createSound} from '../sceneHelpers/eventSounds';
import {getLightPosition, mapLights} from '../sceneHelpers/lightLayout';

const SWELL_SCHEDULE = {intervalMs: 8500, jitter: 0.35};
// Scene time: speed scales the whole swell.
const RISE_MS = 2400;
const FALL_MS = 4600;
const TRAVEL_MS = 2600;
const RIPPLE_PERIOD_MS = 5000;
// Real time: the shortest rise when `reduceFlashing` is set.
const REDUCED_FLASHING_RISE_MS = 1400;
const CREST_HEIGHT = 0.62;
const CREST_COLOR_FRACTION = 0.85;
const WHITE = {hue: 0, saturation: 0, brightness: 100};

const getSwellHeight = (context, index) =>
  0.65 + 0.35 * context.noise.getRandom('height', index);

function getRiseMs({reduceFlashing, speed}) {
  return reduceFlashing
    ? Math.max(RISE_MS, REDUCED_FLASHING_RISE_MS * speed)
    : RISE_MS;
}

/**
 * Mixes the first two colors by `height`. Above CREST_HEIGHT, it adds white or
 * one of the remaining colors, selected by `swellIndex`.
 */
function getSwellColor(colors, height, swellIndex) {
  const color = mixColors(colors[0], colors[1], height);
  if (height <= CREST_HEIGHT) {
    return color;
  }
  const crestColors = [WHITE, ...colors.slice(2)];
  const {hue, saturation} = crestColors[swellIndex % crestColors.length];
  const fraction = (height - CREST_HEIGHT) / (1 - CREST_HEIGHT);
  return mixColors(
    color,
    {...color, hue, saturation},
    CREST_COLOR_FRACTION * fraction,
  );
}

/** One swell at a time travels from the first light to the last. */
export const oceanWavesEffect = {
  renderLights(context) {
    const {noise, timeMs, colors} = context;
    const minLevel = scaleByIntensity(context, 0.34, 0.24);
    const maxLevel = scaleByIntensity(context, 0.42, 1);
    const riseMs = getRiseMs(context);
    const swells = listScheduledEvents(
      context,
      SWELL_SCHEDULE,
      timeMs - TRAVEL_MS - riseMs - FALL_MS,
    );

    return mapLights(context, lightIndex => {
      const delayMs = TRAVEL_MS * getLightPosition(context, lightIndex);
      let height = 0;
      let swellIndex = 0;
      for (const swell of swells) {
        const envelope = getSwellEnvelope(
          timeMs - swell.timeMs - delayMs,
          riseMs,
          FALL_MS,
        );
        const swellHeight = envelope * getSwellHeight(context, swell.index);
        if (swellHeight > height) {
          height = swellHeight;
          swellIndex = swell.index;
        }
      }
      const ripple = noise.getSmooth(
        'ripple',
        timeMs / RIPPLE_PERIOD_MS,
        lightIndex,
      );
      return scaleBrightness(
        getSwellColor(colors, height, swellIndex),
        interpolateLinear(minLevel, maxLevel, height) + 0.04 * ripple,
      );
    });
  },

  listEvents(context, previousTimeMs) {
    // The surf peaks when the crest reaches the middle light.
    const crestDelayMs = (getRiseMs(context) + TRAVEL_MS / 2) / context.speed;
    const swells = listScheduledEvents(context, SWELL_SCHEDULE, previousTimeMs);
    return swells.map(({index}) => {
      const strength =
        scaleByIntensity(context, 0.55, 1) * getSwellHeight(context, index);
      const surf = createSound(context, {
        oneShotName: 'surf',
        variantIndex: index,
        volume: strength,
        delayMs: crestDelayMs - SURF_ATTACK_MS,
      });
      return {type: 'swell', strength, sounds: [surf]};
    });
  },
};
