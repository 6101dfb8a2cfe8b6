import {createBeatCounter} from '../../effects/beatCounter';
import {DEFAULT_PERIOD_MS} from '../../effects/beatTiming';
import {canFitCommands} from '../../lights/scheduling/pulseTiming';
import {getSceneLatencyMs, listEffectLights} from './sceneLights';
import {planSceneSteps} from './sceneSteps';
import {BEAT_TIMEOUT_MS} from './timing';

/**
 * Tracks the beat that a beat-reactive scene renders.
 * @param {() => void} options.onBeatDue Runs when a beat's commands are due.
 */
export function createSceneBeats({
  scheduler,
  timers,
  getInput,
  emitBeat,
  onBeatDue,
}) {
  const beatCounter = createBeatCounter();
  let latestBeat = {startedAt: -Infinity};

  function startBeat(sourceBeat) {
    const {index, periodMs} = beatCounter.countBeat(sourceBeat);
    const hasSteps = periodMs !== null && !getInput().settings.reduceFlashing;
    const lights = listEffectLights(getInput());
    const steps = hasSteps
      ? planSceneSteps({index, periodMs}, lights, scheduler)
      : new Map();
    latestBeat = {index, periodMs, steps, startedAt: performance.now()};
    onBeatDue();
  }

  // A detector beat is not predicted, so a slow light cannot reserve a write for it.
  const canShowDetectorBeat = () =>
    listEffectLights(getInput()).some(light =>
      canFitCommands(1, scheduler.getMinIntervalMs(light), DEFAULT_PERIOD_MS),
    );

  function handleBeat(beat) {
    const canShowBeat = beat.periodMs !== null || canShowDetectorBeat();
    if (!getInput().program.beatReactive || !canShowBeat) {
      return;
    }
    const audibleInMs = beat.timeMs - performance.now();
    timers.scheduleTimeout(audibleInMs, () =>
      emitBeat({type: 'beat', strength: 1}),
    );
    timers.scheduleTimeout(
      Math.round(audibleInMs - getSceneLatencyMs(getInput())),
      () => startBeat(beat),
    );
  }

  /** Returns the `beat` of an EffectContext. */
  function getBeat(now) {
    const {startedAt, ...beat} = latestBeat;
    const ageMs = now - startedAt;
    return ageMs < BEAT_TIMEOUT_MS ? {...beat, ageMs} : null;
  }

  return {handleBeat, getBeat};
}
