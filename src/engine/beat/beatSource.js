import {
  FRAME_SAMPLE_COUNT,
  LATENCY_MS,
  MIC_GAIN,
  SENSITIVITY,
} from '../../constants/limits';
import {createBeatDetector} from './beatDetector';
import {createFrameClock} from './frameClock';
import {createHighPassFilter} from './highPassFilter';
import {createLevelMeter} from './levelMeter';
import {createNoiseGate} from './noiseGate';

function createPipeline(sampleRate) {
  const frameDurationMs = (1000 * FRAME_SAMPLE_COUNT) / sampleRate;
  return {
    sampleRate,
    clock: createFrameClock(frameDurationMs),
    highPassFilter: createHighPassFilter(sampleRate),
    levelMeter: createLevelMeter(frameDurationMs),
    noiseGate: createNoiseGate(frameDurationMs),
    detector: createBeatDetector(frameDurationMs),
  };
}

/** Turns microphone frames into calls of `onBeat({timeMs, periodMs})`. */
export function createBeatSource({onBeat}) {
  let settings = {
    sensitivity: SENSITIVITY.default,
    micGain: MIC_GAIN.default,
    leadMs: LATENCY_MS.default,
  };
  let pipeline = null;

  function processFrame(frame) {
    if (pipeline?.sampleRate !== frame.sampleRate) {
      pipeline = createPipeline(frame.sampleRate);
    }
    const timeMs = pipeline.clock.timestampFrame(frame);
    const rms =
      settings.micGain * pipeline.highPassFilter.measureRms(frame.samples);
    const {hasSignal} = pipeline.noiseGate.classifyFrame(rms);
    if (pipeline.detector.detectBeat(rms, settings.sensitivity) && hasSignal) {
      onBeat({timeMs, periodMs: null});
    }
    return {
      ...pipeline.levelMeter.measureFrame(rms),
      hasSignal,
      tempoBpm: null,
    };
  }

  function updateSettings(changes) {
    settings = {...settings, ...changes};
  }

  function reset() {
    pipeline = null;
  }

  return {processFrame, updateSettings, reset};
}
