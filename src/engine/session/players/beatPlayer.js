import {getDriftColor} from '../../effects/beatLevels';
import {DEFAULT_PERIOD_MS, SWELL_BEAT_COUNT} from '../../effects/beatTiming';
import {createCommand} from '../../lights/commands';
import {BEAT_TIMEOUT_MS, FRAME_INTERVAL_MS} from './timing';
import {createPulseRenderer} from './pulseRenderer';

/**
 * Plays Beat Sync. Lights pulse on beats, and otherwise drift. With
 * `reduceFlashing` they always drift, and swell once every 8 beats. So does a
 * white-only light that is too slow to pulse, since it cannot show the drift.
 */
export function startBeatPlayer({scheduler, timers, getInput, emitBeat}) {
  const pulseRenderer = createPulseRenderer({scheduler, timers, getInput});
  const startedAt = performance.now();
  let lastBeat = {index: -1, timeMs: -Infinity};
  let swell = {startedAt: -Infinity, durationMs: 1};

  function getSwellLevel(now) {
    const phase = Math.min(1, (now - swell.startedAt) / swell.durationMs);
    return Math.sin(Math.PI * phase) ** 2;
  }

  function renderDrift() {
    const {lights, colors, settings} = getInput();
    const now = performance.now();
    const isPulsing =
      !settings.reduceFlashing && now - lastBeat.timeMs < BEAT_TIMEOUT_MS;
    if (!isPulsing) {
      pulseRenderer.clearPulses();
    }
    const commands = [];
    lights.forEach((light, lightIndex) => {
      if (
        !isPulsing ||
        !pulseRenderer.isFollowingBeats(light, lastBeat.periodMs)
      ) {
        const isSwelling =
          settings.reduceFlashing || (isPulsing && !light.supportsColor);
        const color = getDriftColor({
          colors,
          lightIndex,
          timeMs: now - startedAt,
          swell: isSwelling ? getSwellLevel(now) : 0,
        });
        commands.push(createCommand(light, color));
      }
    });
    scheduler.enqueueCommands(commands);
  }

  function startSwellIfDue(periodMs) {
    const remainingMs = swell.startedAt + swell.durationMs - performance.now();
    if (remainingMs < periodMs / 2) {
      swell = {
        startedAt: performance.now(),
        durationMs: SWELL_BEAT_COUNT * periodMs,
      };
    }
  }

  function handleBeat({timeMs, periodMs, loudness}) {
    lastBeat = {
      index: lastBeat.index + 1,
      timeMs,
      periodMs: periodMs ?? DEFAULT_PERIOD_MS,
      isPredicted: periodMs !== null,
      loudness,
    };
    startSwellIfDue(lastBeat.periodMs);
    if (!getInput().settings.reduceFlashing) {
      pulseRenderer.renderBeat(lastBeat);
    }
    timers.scheduleTimeout(timeMs - performance.now(), () =>
      emitBeat({type: 'beat', strength: 1}),
    );
  }

  timers.scheduleInterval(FRAME_INTERVAL_MS, renderDrift);

  return {handleBeat, listPauseCommands: pulseRenderer.listEndCommands};
}
