import {getOrCreateValue} from '../../../utils/maps';
import {clamp} from '../../../utils/math';
import {SOUND_FADE_MS} from '../audio/soundPlayback';

const LIGHT_FADE_MS = 30000;
const FADE_STEP_MS = 250;

/** Holds the lights while the sound fades, then dims them. Brightness only falls. */
export function startSleepFadePlayer({
  scheduler,
  timers,
  getInput,
  pauseCommands,
  onSleepFadeEnd,
}) {
  // Shorter if the deadline passed while the app was outside the foreground.
  const holdMs = clamp(
    getInput().sleepEndsAt + SOUND_FADE_MS - Date.now(),
    0,
    SOUND_FADE_MS,
  );
  const lightFadeStartsAt = performance.now() + holdMs;
  const holdBrightnesses = new Map();

  // A pulse or a lightning strike in progress at the deadline is not held.
  function getHoldBrightness(lightId, sentBrightness) {
    return getOrCreateValue(holdBrightnesses, lightId, () => {
      const pauseCommand = pauseCommands.find(
        command => command.lightId === lightId,
      );
      return Math.min(sentBrightness, pauseCommand?.brightness ?? Infinity);
    });
  }

  function renderFrame() {
    const level =
      1 - clamp((performance.now() - lightFadeStartsAt) / LIGHT_FADE_MS, 0, 1);
    const commands = [];
    for (const {id: lightId} of getInput().lights) {
      const state = scheduler.getSentState(lightId);
      // A command would power on a light that is off.
      if (state?.on) {
        const brightness =
          level * getHoldBrightness(lightId, state.brightness ?? 0);
        commands.push({lightId, type: 'ambient', brightness});
      }
    }
    scheduler.enqueueCommands(commands);
  }

  timers.scheduleInterval(FADE_STEP_MS, renderFrame);
  timers.scheduleTimeout(holdMs + LIGHT_FADE_MS, onSleepFadeEnd);
  return {};
}
