import {clamp} from '../../../utils/math';
import {
  getColorOnlyBrightness,
  getDriftBrightness,
  getDriftColor,
} from '../../effects/beatLevels';
import {canShowPattern} from '../../effects/beatPatterns';
import {SWELL_BEAT_COUNT} from '../../effects/beatTiming';
import {createCommand} from '../../lights/scheduling/commands';

// The level envelope's largest change in one frame, and its swell at level 1.
const ENVELOPE_ATTACK = 0.06;
const ENVELOPE_RELEASE = 0.04;
const MAX_ENVELOPE_SWELL = 0.7;

// Percent. A light that is written rarely would show a larger rise as a pulse.
const MAX_RISE = 8;

/**
 * Renders the lights that are not following beats. Their colors drift, and
 * their brightness follows the level of sound that is not music. With
 * `reduceFlashing` it also swells once every 8 beats.
 */
export function createDriftRenderer({scheduler, getInput}) {
  const startedAt = performance.now();
  let swell = {startedAt: -Infinity, durationMs: 1, depth: 0};
  let peakLevel = 0;
  let envelope = 0;

  /** Starts a swell, unless one is in progress. `depth` is 0-1. */
  function startSwell(periodMs, depth) {
    const now = performance.now();
    if (swell.startedAt + swell.durationMs - now < periodMs / 2) {
      swell = {startedAt: now, durationMs: SWELL_BEAT_COUNT * periodMs, depth};
    }
  }

  function recordLevel(level) {
    peakLevel = Math.max(peakLevel, level);
  }

  function updateEnvelope(isPulsing) {
    const isFollowing = !isPulsing && getInput().audioState === 'noMusic';
    const level = isFollowing ? peakLevel : 0;
    envelope += clamp(level - envelope, -ENVELOPE_RELEASE, ENVELOPE_ATTACK);
    peakLevel = 0;
  }

  function getBrightness(now) {
    const {colors, program, settings} = getInput();
    if (program.pattern === 'colorOnly' && !settings.reduceFlashing) {
      return getColorOnlyBrightness(colors);
    }
    const phase = Math.min(1, (now - swell.startedAt) / swell.durationMs);
    const beatSwell = swell.depth * Math.sin(Math.PI * phase) ** 2;
    return getDriftBrightness(
      colors,
      Math.max(beatSwell, envelope * MAX_ENVELOPE_SWELL),
    );
  }

  function createDriftCommand(light, color) {
    const command = createCommand(light, color);
    const sentBrightness =
      scheduler.getSentState(light.id)?.brightness ?? Infinity;
    command.brightness = Math.min(
      command.brightness,
      sentBrightness + MAX_RISE,
    );
    return command;
  }

  /** @param {boolean} isPulsing Skips the lights that can show the pattern. */
  function renderFrame(isPulsing) {
    const {lights, colors, program} = getInput();
    const now = performance.now();
    updateEnvelope(isPulsing);
    const brightness = getBrightness(now);
    const commands = [];
    lights.forEach((light, lightIndex) => {
      if (!isPulsing || !canShowPattern(light, program.pattern)) {
        const color = getDriftColor({
          colors,
          lightIndex,
          timeMs: now - startedAt,
        });
        commands.push(createDriftCommand(light, {...color, brightness}));
      }
    });
    scheduler.enqueueCommands(commands);
  }

  return {renderFrame, startSwell, recordLevel};
}
