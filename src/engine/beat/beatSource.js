import {
  FRAME_SAMPLE_COUNT,
  LATENCY_MS,
  MIC_GAIN,
  SENSITIVITY,
} from '../../constants/limits';
import {createBeatDetector} from './beatDetector';
import {createBeatScheduler} from './beatScheduler';
import {createFrameClock} from './frameClock';
import {createHighPassFilter} from './highPassFilter';
import {createLevelMeter} from './levelMeter';
import {createNoiseGate} from './noiseGate';
import {createBeatTracker} from './tracker/beatTracker';

const MIN_PROBABILITY = 0.25;
const MIN_ISOLATED_SOUND_PROBABILITY = 0.7;

const NO_SIGNAL = {level: 0, loudness: 0, hasSignal: false, tempoBpm: null};

function createPipeline(sampleRate, onBeat) {
  const frameDurationMs = (1000 * FRAME_SAMPLE_COUNT) / sampleRate;
  return {
    sampleRate,
    clock: createFrameClock(frameDurationMs),
    highPassFilter: createHighPassFilter(sampleRate),
    levelMeter: createLevelMeter(frameDurationMs),
    noiseGate: createNoiseGate(frameDurationMs),
    detector: createBeatDetector(frameDurationMs),
    tracker: createBeatTracker(sampleRate),
    scheduler: createBeatScheduler(onBeat),
  };
}

/**
 * Turns microphone frames into beats.
 * @param {(beat: {timeMs: number, periodMs: ?number}) => void} options.onBeat
 *   Called `leadMs` before a predicted beat that is audible at `timeMs`, or at
 *   once for a detected beat, whose `periodMs` is null.
 */
export function createBeatSource({onBeat}) {
  let settings = {
    sensitivity: SENSITIVITY.default,
    micGain: MIC_GAIN.default,
    leadMs: LATENCY_MS.default,
  };
  let pipeline = null;

  function predictConfidentBeat({hasSignal, hasIsolatedSounds}) {
    if (!hasSignal) {
      return null;
    }
    const {tracker, scheduler} = pipeline;
    const beat = tracker.predictBeat(
      scheduler.getSearchStartMs(settings.leadMs),
    );
    const minProbability = hasIsolatedSounds
      ? MIN_ISOLATED_SOUND_PROBABILITY
      : MIN_PROBABILITY;
    return beat?.probability >= minProbability ? beat : null;
  }

  /**
   * @returns {{level: number, loudness: number, hasSignal: boolean,
   *   tempoBpm: ?number}} `tempoBpm` is null while no beat is predicted.
   */
  function processFrame(frame) {
    if (pipeline?.sampleRate !== frame.sampleRate) {
      reset();
      pipeline = createPipeline(frame.sampleRate, onBeat);
    }
    const {clock, highPassFilter, levelMeter, noiseGate} = pipeline;
    const {detector, tracker, scheduler} = pipeline;

    const rms = settings.micGain * highPassFilter.measureRms(frame.samples);
    // One non-finite sample would stay in every running average.
    if (!Number.isFinite(rms)) {
      reset();
      return NO_SIGNAL;
    }
    const frameEndMs = clock.timestampFrame(frame);
    const gate = noiseGate.classifyFrame(rms);
    tracker.addSamples(frame.samples, frameEndMs);

    const predictedBeat = predictConfidentBeat(gate);
    if (predictedBeat) {
      scheduler.schedulePredictedBeat(predictedBeat, settings.leadMs);
    } else {
      scheduler.cancelPredictedBeat();
    }
    if (detector.detectBeat(rms, settings.sensitivity) && gate.hasSignal) {
      scheduler.handleDetectedBeat(frameEndMs);
    }
    return {
      ...levelMeter.measureFrame(rms),
      hasSignal: gate.hasSignal,
      tempoBpm: predictedBeat ? 60000 / predictedBeat.periodMs : null,
    };
  }

  /** @param {{sensitivity?: number, micGain?: number, leadMs?: number}} changes */
  function updateSettings(changes) {
    settings = {...settings, ...changes};
  }

  /** Cancels the pending beat and clears all history. Settings are kept. */
  function reset() {
    pipeline?.scheduler.cancelPredictedBeat();
    pipeline = null;
  }

  return {processFrame, updateSettings, reset};
}
