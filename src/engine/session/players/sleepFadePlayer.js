import {getOrCreateValue} from '../../../utils/maps';
import {clamp, interpolateLinear} from '../../../utils/math';
import {mixColors} from '../../../utils/palette';
import {SOUND_FADE_MS} from '../audio/soundPlayback';

const LIGHT_FADE_MS = 30000;
// The color changes only after the dimming, because it can raise the luminance.
const COLOR_FADE_MS = 5000;
const FADE_STEP_MS = 250;

/** Returns a light's `{brightness, hue, saturation}` at `elapsedMs` into its fade. */
function getFadeColor(startState, finalState, elapsedMs) {
  const dimMs = finalState.on ? LIGHT_FADE_MS - COLOR_FADE_MS : LIGHT_FADE_MS;
  const finalBrightness = finalState.on ? finalState.brightness : 0;
  const brightness = interpolateLinear(
    startState.brightness,
    Math.min(startState.brightness, finalBrightness),
    clamp(elapsedMs / dimMs, 0, 1),
  );
  // A light in temperature mode has no hue to start from.
  if (!finalState.on || elapsedMs <= dimMs || startState.hue === null) {
    return {brightness};
  }
  const fraction = Math.min((elapsedMs - dimMs) / COLOR_FADE_MS, 1);
  return {...mixColors(startState, finalState, fraction), brightness};
}

/**
 * Holds the lights while the sound fades, then dims them toward the input's
 * `getFinalState`. Brightness only falls.
 */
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
  const startStates = new Map();

  // A pulse or a lightning strike in progress at the deadline is not held.
  function getStartState(lightId, sentState) {
    return getOrCreateValue(startStates, lightId, () => {
      const pauseCommand = pauseCommands.find(
        command => command.lightId === lightId,
      );
      const brightness = Math.min(
        sentState.brightness ?? 0,
        pauseCommand?.brightness ?? Infinity,
      );
      return {...sentState, brightness};
    });
  }

  function renderFrame() {
    const {lights, getFinalState} = getInput();
    const elapsedMs = performance.now() - lightFadeStartsAt;
    const commands = [];
    for (const light of lights) {
      const sentState = scheduler.getSentState(light.id);
      // A command would power on a light that is off.
      if (sentState?.on) {
        const color = getFadeColor(
          getStartState(light.id, sentState),
          getFinalState(sentState, light),
          elapsedMs,
        );
        commands.push({...color, lightId: light.id, type: 'ambient'});
      }
    }
    scheduler.enqueueCommands(commands);
  }

  timers.scheduleInterval(FADE_STEP_MS, renderFrame);
  timers.scheduleTimeout(holdMs + LIGHT_FADE_MS, onSleepFadeEnd);
  return {};
}
