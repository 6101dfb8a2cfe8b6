import {WHISTLE_DURATION_MS} from '../../../constants/soundscapes';
import {mixColors, scaleBrightness} from '../../../utils/palette';
import {
  easeInOut,
  getCosineWave,
  getFlashEnvelope,
  getPeakHoldMs,
  getSlowSwellEnvelope,
  scaleByIntensity,
} from '../sceneHelpers/curves';
import {
  listRecentEvents,
  listScheduledEvents,
} from '../sceneHelpers/eventSchedule';
import {createSound} from '../sceneHelpers/eventSounds';
import {mapLights, selectLightIndex} from '../sceneHelpers/lightLayout';

const LAUNCH_SCHEDULE = {intervalMs: 3800, jitter: 0.55};
// Real time: a shell lasts as long as its sounds at any speed.
const RISE_MS = WHISTLE_DURATION_MS;
const DECAY_MS = 2400;
const SPREAD_MS_PER_LIGHT = 100;
const SHELL_DURATION_MS = 4000;
const SPARKLE_DELAY_MS = 450;
const SPARKLE_PERIOD_MS = 450;
// At higher speeds, sparkle and the next bursts exceed 3 flashes per second.
const SPARKLE_MAX_SPEED = 1.5;
const SPARKLE_PROBABILITY = 0.45;

const BACKGROUND_LEVEL = 0.035;
const RISE_LEVEL = 0.26;
// Adjacent lights take the shell's color during the rise, while they are dim,
// so the burst needs only brightness writes.
const ADJACENT_RISE_LEVEL = 0.04;
const FULL_COLOR_LEVEL = 0.01;
const FALLOFF_PER_LIGHT = 0.68;

function getShellParameters(context, {index, isTriggered}) {
  const {noise, colors, speed} = context;
  const size = isTriggered ? 1 : 0.7 + 0.3 * noise.getRandom('size', index);
  const strength = scaleByIntensity(context, 0.45, 1) * size;
  // Each cycle uses every color once, from a random offset.
  const cycleIndex = Math.floor(index / colors.length);
  const colorOffset = Math.floor(
    noise.getRandom('color', cycleIndex) * colors.length,
  );
  return {
    strength,
    color: colors[(index + colorOffset) % colors.length],
    centerIndex: selectLightIndex(context, index),
    radius: Math.floor(strength * 2.7),
    hasSparkle:
      speed <= SPARKLE_MAX_SPEED &&
      noise.getRandom('sparkle', index) < SPARKLE_PROBABILITY,
  };
}

function getShellEnvelope(context, {ageMs, hasSparkle}, {distance, holdMs}) {
  if (context.reduceFlashing) {
    return 0.7 * getSlowSwellEnvelope(ageMs - distance * SPREAD_MS_PER_LIGHT);
  }
  const burstAgeMs = ageMs - RISE_MS - distance * SPREAD_MS_PER_LIGHT;
  if (burstAgeMs < 0) {
    return (
      easeInOut(ageMs / RISE_MS) *
      (distance === 0 ? RISE_LEVEL : ADJACENT_RISE_LEVEL)
    );
  }
  const envelope = getFlashEnvelope(burstAgeMs, DECAY_MS, holdMs);
  if (!hasSparkle || distance > 0 || burstAgeMs < SPARKLE_DELAY_MS) {
    return envelope;
  }
  const sparklePhase = (burstAgeMs - SPARKLE_DELAY_MS) / SPARKLE_PERIOD_MS;
  return envelope * (1 - 0.7 * getCosineWave(sparklePhase));
}

function renderLight(context, shells, lightIndex) {
  let color = context.colors[lightIndex % context.colors.length];
  let level = 0;
  const holdMs = getPeakHoldMs(context, lightIndex);
  for (const shell of shells) {
    const distance = Math.abs(lightIndex - shell.centerIndex);
    if (distance <= shell.radius) {
      const peakLevel = 1.15 * shell.strength * FALLOFF_PER_LIGHT ** distance;
      const shellLevel =
        peakLevel * getShellEnvelope(context, shell, {distance, holdMs});
      level += shellLevel;
      color = mixColors(
        color,
        shell.color,
        shellLevel / Math.max(level, FULL_COLOR_LEVEL),
      );
    }
  }
  return scaleBrightness(color, BACKGROUND_LEVEL + level);
}

function createLaunchEvent(context, launch) {
  const {strength} = getShellParameters(context, launch);
  const whistle = createSound(context, {
    oneShotName: 'whistle',
    variantIndex: launch.index,
    volume: strength,
  });
  return {type: 'launch', strength: strength * RISE_LEVEL, sounds: [whistle]};
}

function createBurstEvent(context, launch) {
  const {strength, hasSparkle} = getShellParameters(context, launch);
  const options = {variantIndex: launch.index, volume: strength};
  const sounds = [createSound(context, {...options, oneShotName: 'bang'})];
  if (hasSparkle) {
    sounds.push(
      createSound(context, {
        ...options,
        oneShotName: 'sparkle',
        delayMs: SPARKLE_DELAY_MS,
      }),
    );
  }
  return {type: 'burst', strength, sounds};
}

/** Over a dim background, each shell rises on one light, bursts and decays. */
export const fireworksEffect = {
  renderLights(context) {
    const launches = listRecentEvents(
      context,
      LAUNCH_SCHEDULE,
      SHELL_DURATION_MS,
    );
    const shells = launches.map(launch => ({
      ...getShellParameters(context, launch),
      ageMs: launch.ageMs,
    }));
    return mapLights(context, lightIndex =>
      renderLight(context, shells, lightIndex),
    );
  },

  listEvents(context, previousTimeMs) {
    const riseSceneMs = RISE_MS * context.speed;
    const launches = listScheduledEvents(
      context,
      LAUNCH_SCHEDULE,
      previousTimeMs,
    );
    const bursts = listScheduledEvents(
      context,
      LAUNCH_SCHEDULE,
      previousTimeMs - riseSceneMs,
      context.timeMs - riseSceneMs,
    );
    return [
      ...bursts.map(launch => createBurstEvent(context, launch)),
      ...launches.map(launch => createLaunchEvent(context, launch)),
    ];
  },
};
