import {createAutoSelector} from '../../effects/beatAuto';
import {
  createBeatCounter,
  createChangeTrigger,
} from '../../effects/beatCounter';
import {createDetectedStep, listSteps} from '../../effects/beatSteps';
import {createDriftRenderer} from './driftRenderer';
import {createPulseRenderer} from './pulseRenderer';
import {hasSaturatedQueue} from './slotPlanner';
import {BEAT_TIMEOUT_MS, FRAME_INTERVAL_MS} from './timing';

const SHUFFLE_BEAT_COUNT = 64;
// A beat in these states is an isolated onset, such as a clap, with no section.
const NO_MUSIC_STATES = ['silent', 'noMusic'];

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

  function selectStyle(beat) {
    const {program, lights, audioState} = getInput();
    if (program.pattern !== 'auto') {
      return {pattern: program.pattern, depth: 1, isUnison: false};
    }
    const style = autoSelector.selectStyle(beat, hasSaturatedQueue(lights));
    return NO_MUSIC_STATES.includes(audioState) ? {...style, depth: 1} : style;
  }

  function playPredictedBeat(beat) {
    const style = selectStyle(beat);
    const steps = listSteps(beat, style, getInput().program.pace);
    pulsingEndsAt = beat.timeMs + BEAT_TIMEOUT_MS;
    renderSteps(steps, beat.periodMs, style.depth);
  }

  function playDetectedBeat(beat) {
    const step = createDetectedStep(beat, selectStyle(beat), detectedBeatCount);
    detectedBeatCount += 1;
    pulsingEndsAt = performance.now() + step.periodMs;
    renderSteps([step], step.periodMs, step.depth);
  }

  function handleBeat(sourceBeat) {
    const isPredicted = sourceBeat.periodMs !== null;
    const beat = isPredicted ? beatCounter.countBeat(sourceBeat) : sourceBeat;
    if (getInput().program.shufflePalettes && shuffleTrigger.addBeat(beat)) {
      onShuffleDue();
    }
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
        minStepBeatCounts: isPredicted
          ? pulseRenderer.listMinStepBeatCounts(
              getInput().program.pattern,
              beat.periodMs,
            )
          : [],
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
