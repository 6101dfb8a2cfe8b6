import {clamp} from '../../../utils/math';
import {createNoiseSource} from '../../effects/noiseSource';
import {getSceneEffect} from '../../effects/sceneEffects';
import {createCommand} from '../../lights/commands';
import {BEAT_TIMEOUT_MS, FRAME_INTERVAL_MS} from './timing';

// Scene time does not jump after timers were suspended.
const MAX_FRAME_STEP_MS = 500;

// For this long after an event, its brightness changes outrank other writes.
const EVENT_PRIORITY_MS = 250;
// Beats are frequent, so a longer priority would leave a bridge no time for color.
const BEAT_PRIORITY_MS = 100;
// A pause this soon after an event returns to the frame before the event.
const EVENT_DURATION_MS = 1000;

const getMeanLevel = colors =>
  colors.reduce((sum, color) => sum + color.brightness, 0) /
  (100 * colors.length);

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
  let renderedAt = Date.now();
  let lastEventAt = -Infinity;
  let lastBeat = {index: -1, startedAt: -Infinity};
  let commandsBeforeEvent = [];

  function createContext(now) {
    const {program, colors, lights, settings} = getInput();
    const ageMs = now - lastBeat.startedAt;
    return {
      timeMs,
      noise,
      lightCount: Math.max(1, lights.length),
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
    timers.schedule(latencyMs, () => emitBeat({type, strength}));
    for (const sound of sounds) {
      timers.schedule(latencyMs + sound.delayMs, () => playSound(sound));
    }
  }

  function sendColors(colors, now) {
    const hasEvent =
      now - lastEventAt < EVENT_PRIORITY_MS ||
      now - lastBeat.startedAt < BEAT_PRIORITY_MS;
    const commands = getInput().lights.map((light, index) =>
      createCommand(light, colors[index], hasEvent ? 'event' : 'ambient'),
    );
    scheduler.enqueueCommands(commands);
    if (now - lastEventAt >= EVENT_DURATION_MS) {
      commandsBeforeEvent = commands;
    }
  }

  function reserveNextBeat({beat}) {
    scheduler.setReservation(
      beat?.periodMs ? lastBeat.startedAt + beat.periodMs : null,
    );
  }

  // Effects are pure functions of time, so the next frame's events are known.
  function reserveNextEvent(effect, context, now) {
    const nextTimeMs = timeMs + FRAME_INTERVAL_MS * context.speed;
    if (
      effect.listEvents({...context, timeMs: nextTimeMs}, timeMs).length > 0
    ) {
      scheduler.setReservation(now + FRAME_INTERVAL_MS);
    }
  }

  function renderFrame() {
    const {program} = getInput();
    const now = Date.now();
    const previousTimeMs = timeMs;
    timeMs += clamp(now - renderedAt, 0, MAX_FRAME_STEP_MS) * program.speed;
    renderedAt = now;

    const effect = getSceneEffect(program);
    const context = createContext(now);
    for (const event of effect.listEvents(context, previousTimeMs)) {
      lastEventAt = now;
      playEvent(event);
    }
    const colors = effect.renderLights(context);
    reserveNextBeat(context);
    sendColors(colors, now);
    reserveNextEvent(effect, context, now);
    emitLightLevel(getMeanLevel(colors));
  }

  function handleBeat(beat) {
    const {program, settings} = getInput();
    if (!program.beatReactive) {
      return;
    }
    const audibleInMs = beat.timeMs - Date.now();
    timers.schedule(audibleInMs, () => emitBeat({type: 'beat', strength: 1}));
    timers.schedule(Math.round(audibleInMs - settings.latencyMs), () => {
      lastBeat = {
        index: lastBeat.index + 1,
        startedAt: Date.now(),
        periodMs: beat.periodMs,
      };
      renderFrame();
    });
  }

  timers.repeat(FRAME_INTERVAL_MS, renderFrame);

  return {
    handleBeat,
    listPauseCommands: () =>
      Date.now() - lastEventAt < EVENT_DURATION_MS ? commandsBeforeEvent : [],
  };
}
