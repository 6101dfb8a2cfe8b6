import {clamp} from '../../../utils/math';
import {getMean} from '../../../utils/statistics';
import {createNoiseSource} from '../../effects/noiseSource';
import {getSceneEffect} from '../../effects/sceneEffects';
import {createCommand} from '../../lights/scheduling/commands';
import {createSceneBeats} from './sceneBeats';
import {getMaxWaitMs, getSceneLatencyMs, listEffectLights} from './sceneLights';
import {findSceneReservation} from './sceneReservation';
import {createSceneSender} from './sceneSender';
import {createSceneTriggers} from './sceneTriggers';
import {FRAME_INTERVAL_MS} from './timing';

// Scene time does not jump after timers were suspended.
const MAX_FRAME_STEP_MS = 500;
// An event must be later than the previous frame, even in the same millisecond.
const TRIGGER_STEP_MS = 1;

// For this long after an event, its brightness changes outrank other writes.
const EVENT_PRIORITY_MS = 450;
// Beats are frequent, so a longer priority would leave a queue no time for color.
const BEAT_PRIORITY_MS = 100;
// A pause this soon after an event returns to the frame before the event.
const EVENT_DURATION_MS = 1000;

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
  const {sendCommands} = createSceneSender({scheduler, timers, getInput});
  const triggers = createSceneTriggers();
  const beats = createSceneBeats({
    scheduler,
    timers,
    getInput,
    emitBeat,
    onBeatDue: () => renderFrame({isBeat: true}),
  });
  let timeMs = 0;
  let renderedAt = performance.now();
  let lastEventAt = -Infinity;
  let eventEndsAt = -Infinity;
  // The latest frame without an event or a beat, to which a pause returns.
  let baseCommands = [];

  function createContext(now) {
    const {program, colors, settings} = getInput();
    const lights = listEffectLights(getInput());
    return {
      timeMs,
      noise,
      lights,
      lightCount: Math.max(1, lights.length),
      colors,
      intensity: program.intensity,
      speed: program.speed,
      soundscape: program.soundscape,
      reduceFlashing: settings.reduceFlashing,
      beat: beats.getBeat(now),
      triggeredEvents: triggers.listEvents(),
    };
  }

  // Sound and screen wait until the lights show the event.
  function playEvent({type, strength, sounds}) {
    const latencyMs = getSceneLatencyMs(getInput());
    timers.scheduleTimeout(latencyMs, () => emitBeat({type, strength}));
    for (const sound of sounds) {
      timers.scheduleTimeout(latencyMs + sound.delayMs, () => playSound(sound));
    }
  }

  // Lights outside the effect take the first color, which powers them on.
  const createCommands = (context, colors, type) =>
    getInput().lights.map(light =>
      createCommand(
        light,
        colors[context.lights.indexOf(light)] ?? colors[0],
        type,
      ),
    );

  function createBeatEndCommands(effect, context) {
    const beat = {...context.beat, ageMs: Infinity, steps: new Map()};
    return createCommands(context, effect.renderLights({...context, beat}));
  }

  function renderFrame({isBeat = false, isTriggered = false} = {}) {
    const {program, lights} = getInput();
    const now = performance.now();
    const previousTimeMs = timeMs;
    timeMs += clamp(now - renderedAt, 0, MAX_FRAME_STEP_MS) * program.speed;
    renderedAt = now;
    if (isTriggered) {
      timeMs += TRIGGER_STEP_MS;
      triggers.addEvent(timeMs);
    }

    const effect = getSceneEffect(program);
    const context = createContext(now);
    for (const event of effect.listEvents(context, previousTimeMs)) {
      lastEventAt = now;
      eventEndsAt = now + EVENT_DURATION_MS + getMaxWaitMs(getInput());
      playEvent(event);
    }
    const hasPriority =
      now - lastEventAt < EVENT_PRIORITY_MS ||
      context.beat?.ageMs < BEAT_PRIORITY_MS;
    const colors = effect.renderLights(context);
    const commands = createCommands(
      context,
      colors,
      hasPriority ? 'event' : 'ambient',
    );
    // A write between a light's steps would interrupt its fade or delay the next.
    const dueCommands = commands.filter(({lightId}) => {
      const step = context.beat?.steps.get(lightId);
      return !step || (isBeat && step.isDue);
    });
    sendCommands(
      dueCommands,
      findSceneReservation({effect, context, lights, lastEventAt, now}),
    );
    if (isBeat) {
      baseCommands = createBeatEndCommands(effect, context);
    } else if (!context.beat && now >= eventEndsAt) {
      baseCommands = commands;
    }
    emitLightLevel(getMean(colors.map(color => color.brightness)) / 100);
  }

  function listPauseCommands() {
    const now = performance.now();
    return beats.getBeat(now) || now < eventEndsAt ? baseCommands : [];
  }

  function triggerEvent() {
    if (triggers.canTrigger(getInput().program)) {
      renderFrame({isTriggered: true});
    }
  }

  timers.scheduleInterval(FRAME_INTERVAL_MS, renderFrame);

  return {handleBeat: beats.handleBeat, triggerEvent, listPauseCommands};
}
