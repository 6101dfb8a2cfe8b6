import {getBaseBrightness, getPeakBrightness} from '../../effects/beatLevels';
import {getAutoPattern, getPatternStep} from '../../effects/beatPatterns';
import {createCommand, hasAttributeSlots} from '../../lights/commands';
import {
  createPulsePlanner,
  getBeatResponse,
  getMaxEarlyMs,
} from '../../lights/pulsePlanner';

const PULSE_DUTY_CYCLE = 0.4;
const MAX_PULSE_MS = 250;

/** Turns each beat into commands that start and end pulses on exact timers. */
export function createPulseRenderer({scheduler, timers, getInput}) {
  const planner = createPulsePlanner();
  // The command that ends each pulse in progress, by light id.
  const endCommands = new Map();
  let autoPattern = null;

  const getResponse = (light, periodMs) =>
    light.supportsBrightness && scheduler.getSentState(light.id)
      ? getBeatResponse(scheduler.getMinIntervalMs(light), periodMs)
      : 'drift';

  // The pattern covers only lights that can follow it, so no beat is lost on
  // one that is slow, not dimmable or not responding.
  function listPatternSteps({index: beatIndex, periodMs, loudness}) {
    const {lights, program} = getInput();
    autoPattern = getAutoPattern(autoPattern, beatIndex, loudness);
    const pattern = program.pattern === 'auto' ? autoPattern : program.pattern;
    return lights
      .filter(light => getResponse(light, periodMs) !== 'drift')
      .map((light, lightIndex, {length: lightCount}) => ({
        light,
        ...getPatternStep(pattern, {beatIndex, lightIndex, lightCount}),
      }));
  }

  function getBaseColor(colorIndex) {
    const {colors, settings} = getInput();
    return {
      ...colors[colorIndex % colors.length],
      brightness: getBaseBrightness(colors, settings.sensitivity),
    };
  }

  function createPulse({light, colorIndex}, {periodMs, loudness}) {
    const {colors} = getInput();
    const color = colors[colorIndex % colors.length];
    const peakColor = {
      ...color,
      brightness: getPeakBrightness(color, loudness),
    };
    const pulseMs = Math.min(periodMs * PULSE_DUTY_CYCLE, MAX_PULSE_MS);
    const isToggle = getResponse(light, periodMs) === 'toggle';
    return {
      durationMs: isToggle
        ? null
        : Math.max(pulseMs, scheduler.getMinIntervalMs(light)),
      // Slots spent on color during the pulse would delay its end.
      startCommand: createCommand(
        light,
        hasAttributeSlots(light)
          ? {brightness: peakColor.brightness}
          : peakColor,
        'pulseStart',
      ),
      endCommand: createCommand(light, getBaseColor(colorIndex), 'pulseEnd'),
    };
  }

  function endPulse(lightId) {
    if (endCommands.has(lightId)) {
      scheduler.enqueueCommands([endCommands.get(lightId)]);
      endCommands.delete(lightId);
    }
  }

  function startPulse({startCommand, endCommand, durationMs}) {
    endCommands.set(endCommand.lightId, endCommand);
    scheduler.enqueueCommands([startCommand]);
    if (durationMs !== null) {
      timers.scheduleTimeout(durationMs, () => endPulse(endCommand.lightId));
    }
  }

  /** @param {{index, timeMs, periodMs, loudness, isPredicted}} beat */
  function renderBeat(beat) {
    const {lights, settings} = getInput();
    const sendAt = beat.timeMs - settings.latencyMs;
    const delayMs = Math.round(sendAt - performance.now());
    // A toggling light that the previous beat raised is lowered by this one.
    const raisedLightIds = [...endCommands.keys()];
    const steps = listPatternSteps(beat);

    for (const step of planner.selectPulses(steps, beat)) {
      if (!raisedLightIds.includes(step.light.id)) {
        const pulse = createPulse(step, beat);
        timers.scheduleTimeout(delayMs - step.earlyMs, () => startPulse(pulse));
      }
    }
    const colorCommands = planner
      .selectColorSteps(steps, beat)
      .map(step =>
        createCommand(step.light, getBaseColor(step.colorIndex), 'colorStep'),
      );
    timers.scheduleTimeout(delayMs, () => {
      raisedLightIds.forEach(endPulse);
      scheduler.enqueueCommands(colorCommands);
      const nextSendAt = sendAt + beat.periodMs - getMaxEarlyMs(lights);
      scheduler.setReservation(beat.isPredicted ? {timeMs: nextSendAt} : null);
    });
  }

  return {
    renderBeat,
    isFollowingBeats: (light, periodMs) =>
      getResponse(light, periodMs) !== 'drift',
    listEndCommands: () => [...endCommands.values()],
    clearPulses: () => endCommands.clear(),
  };
}
