import {clamp} from '../../../utils/math';
import {getMean} from '../../../utils/statistics';
import {DEFAULT_PERIOD_MS} from '../../effects/beatTiming';
import {createNoiseSource} from '../../effects/noiseSource';
import {getSceneEffect} from '../../effects/sceneEffects';
import {createCommand} from '../../lights/commands';
import {getBeatResponse} from '../../lights/pulsePlanner';
import {findSceneReservation} from './sceneReservation';
import {BEAT_TIMEOUT_MS, FRAME_INTERVAL_MS} from './timing';

// Scene time does not jump after timers were suspended.
const MAX_FRAME_STEP_MS = 500;

// For this long after an event, its brightness changes outrank other writes.
const EVENT_PRIORITY_MS = 250;
// Beats are frequent, so a longer priority would leave a queue no time for color.
const BEAT_PRIORITY_MS = 100;
// A pause this soon after an event returns to the frame before the event.
const EVENT_DURATION_MS = 1000;

// An event on a light that cannot dim or is not responding would be invisible.
const listEffectLights = ({lights, unresponsiveLightIds}) =>
  lights.filter(
    light =>
      light.supportsBrightness && !unresponsiveLightIds.includes(light.id),
  );

/** Plays a scene: its effect on the lights, and each event's sounds. */
export function startScenePlayer({
  scheduler,
  timers,
  getInput,
  emitBeat,
  emitLightLevel,
  playSound,
}) {
  const noise = createNoiseSource(Date.now());
  let timeMs = 0;
  let renderedAt = performance.now();
  let lastEventAt = -Infinity;
  let lastBeat = {index: -1, startedAt: -Infinity};
  let isBeatSkipped = false;
  let commandsBeforeEvent = [];

  function createContext(now) {
    const {program, colors, settings} = getInput();
    const ageMs = now - lastBeat.startedAt;
    return {
      timeMs,
      noise,
      lightCount: Math.max(1, listEffectLights(getInput()).length),
      colors,
      intensity: program.intensity,
      speed: program.speed,
      soundscape: program.soundscape,
      reduceFlashing: settings.reduceFlashing,
      beat:
        ageMs < BEAT_TIMEOUT_MS
          ? {index: lastBeat.index, periodMs: lastBeat.periodMs, ageMs}
          : null,
    };
  }

  // A light changes `latencyMs` after its command, so sound and screen wait.
  function playEvent({type, strength, sounds}) {
    const {latencyMs} = getInput().settings;
    timers.scheduleTimeout(latencyMs, () => emitBeat({type, strength}));
    for (const sound of sounds) {
      timers.scheduleTimeout(latencyMs + sound.delayMs, () => playSound(sound));
    }
  }

  function sendColors(colors, now) {
    const hasPriority =
      now - lastEventAt < EVENT_PRIORITY_MS ||
      now - lastBeat.startedAt < BEAT_PRIORITY_MS;
    const effectLights = listEffectLights(getInput());
    // The remaining lights take the first color, which powers them on.
    const commands = getInput().lights.map(light => {
      const color = colors[effectLights.indexOf(light)] ?? colors[0];
      return createCommand(light, color, hasPriority ? 'event' : 'ambient');
    });
    scheduler.enqueueCommands(commands);
    if (now - lastEventAt >= EVENT_DURATION_MS) {
      commandsBeforeEvent = commands;
    }
  }

  function renderFrame() {
    const {program, lights} = getInput();
    const now = performance.now();
    const previousTimeMs = timeMs;
    timeMs += clamp(now - renderedAt, 0, MAX_FRAME_STEP_MS) * program.speed;
    renderedAt = now;

    const effect = getSceneEffect(program);
    const context = createContext(now);
    for (const event of effect.listEvents(context, previousTimeMs)) {
      lastEventAt = now;
      playEvent(event);
    }
    scheduler.setReservation(
      findSceneReservation({effect, context, lights, lastEventAt, now}),
    );
    const colors = effect.renderLights(context);
    sendColors(colors, now);
    emitLightLevel(getMean(colors.map(color => color.brightness)) / 100);
  }

  function renderBeat(periodMs) {
    lastBeat = {
      index: lastBeat.index + 1,
      startedAt: performance.now(),
      periodMs,
    };
    renderFrame();
  }

  // If the fastest light cannot rise and fall within a beat, the scene follows
  // every second beat. If it is slower than a beat, the motion stays timed.
  function handleBeat({timeMs: audibleAt, periodMs}) {
    const {program, settings} = getInput();
    const response = getBeatResponse(
      Math.min(...listEffectLights(getInput()).map(scheduler.getMinIntervalMs)),
      periodMs ?? DEFAULT_PERIOD_MS,
    );
    if (!program.beatReactive || response === 'drift') {
      return;
    }
    const audibleInMs = audibleAt - performance.now();
    timers.scheduleTimeout(audibleInMs, () =>
      emitBeat({type: 'beat', strength: 1}),
    );

    const isHalved = response === 'toggle' && periodMs !== null;
    isBeatSkipped = isHalved && !isBeatSkipped;
    if (!isBeatSkipped) {
      timers.scheduleTimeout(Math.round(audibleInMs - settings.latencyMs), () =>
        renderBeat(isHalved ? 2 * periodMs : periodMs),
      );
    }
  }

  timers.scheduleInterval(FRAME_INTERVAL_MS, renderFrame);

  return {
    handleBeat,
    listPauseCommands: () =>
      performance.now() - lastEventAt < EVENT_DURATION_MS
        ? commandsBeforeEvent
        : [],
  };
}
