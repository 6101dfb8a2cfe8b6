import {createAutoSelector} from '../../effects/beatAuto';
import {
  createBeatCounter,
  createChangeTrigger,
} from '../../effects/beatCounter';
import {createDetectedStep, listSteps} from '../../effects/beatSteps';
import {DEFAULT_PERIOD_MS} from '../../effects/beatTiming';
import {createDriftRenderer} from './driftRenderer';
import {createPulseRenderer} from './pulseRenderer';
import {hasSaturatedQueue} from './slotPlanner';
import {BEAT_TIMEOUT_MS, FRAME_INTERVAL_MS} from './timing';

const SHUFFLE_BEAT_COUNT = 64;
// A detector beat this soon after a predicted one belongs to the same section.
const SECTION_TIMEOUT_MS = 10000;

/**
 * Plays Beat Sync. Lights follow the pattern while beats arrive, and otherwise
 * drift. With `reduceFlashing` they always drift.
 */
export function startBeatPlayer({
  scheduler,
  timers,
  getInput,
  emitBeat,
  onShuffleDue,
}) {
  const pulseRenderer = createPulseRenderer({scheduler, timers, getInput});
  const driftRenderer = createDriftRenderer({scheduler, getInput});
  const beatCounter = createBeatCounter();
  const autoSelector = createAutoSelector();
  const shuffleTrigger = createChangeTrigger(SHUFFLE_BEAT_COUNT);
  let lastPredicted = {timeMs: -Infinity, depth: 1};
  let detectedBeatCount = 0;
  let pulsingEndsAt = -Infinity;

  function renderFrame() {
    const isPulsing =
      !getInput().settings.reduceFlashing && performance.now() < pulsingEndsAt;
    if (!isPulsing) {
      pulseRenderer.clearSteps();
    }
    driftRenderer.renderFrame(isPulsing);
  }

  function renderSteps(steps, periodMs, depth) {
    if (getInput().settings.reduceFlashing) {
      driftRenderer.startSwell(periodMs, depth);
    } else {
      steps.forEach(pulseRenderer.renderStep);
    }
  }

  function playPredictedBeat(beat) {
    const {program, lights} = getInput();
    if (program.shufflePalettes && shuffleTrigger.addBeat(beat)) {
      onShuffleDue();
    }
    const autoStyle = autoSelector.selectStyle(beat, hasSaturatedQueue(lights));
    const style =
      program.pattern === 'auto'
        ? autoStyle
        : {pattern: program.pattern, depth: 1, isUnison: false};
    lastPredicted = {timeMs: beat.timeMs, depth: style.depth};
    pulsingEndsAt = beat.timeMs + BEAT_TIMEOUT_MS;
    renderSteps(
      listSteps(beat, style, program.pace),
      beat.periodMs,
      style.depth,
    );
  }

  function playDetectedBeat({timeMs, section}) {
    const isInSection =
      section !== 'drop' && timeMs - lastPredicted.timeMs < SECTION_TIMEOUT_MS;
    const step = createDetectedStep({
      timeMs,
      index: detectedBeatCount,
      pattern: getInput().program.pattern,
      depth: isInSection ? lastPredicted.depth : 1,
    });
    detectedBeatCount += 1;
    pulsingEndsAt = performance.now() + DEFAULT_PERIOD_MS;
    renderSteps([step], step.periodMs, step.depth);
  }

  function handleBeat(sourceBeat) {
    const isPredicted = sourceBeat.periodMs !== null;
    const beat = isPredicted ? beatCounter.countBeat(sourceBeat) : sourceBeat;
    if (isPredicted) {
      playPredictedBeat(beat);
    } else {
      playDetectedBeat(beat);
    }
    timers.scheduleTimeout(beat.timeMs - performance.now(), () =>
      emitBeat({
        type: 'beat',
        strength: 1,
        barPosition: beat.isBarConfident ? beat.barPosition : null,
        isBarStart: isPredicted && beat.isBarStart,
      }),
    );
  }

  timers.scheduleInterval(FRAME_INTERVAL_MS, renderFrame);

  return {
    handleBeat,
    handleLevel: driftRenderer.recordLevel,
    listPauseCommands: pulseRenderer.listEndCommands,
  };
}
