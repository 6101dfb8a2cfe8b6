import {createRegisterLevels} from './sections/registerLevels';
import {createSectionTracker} from './sections/sectionTracker';
import {createBeatTracker} from './tracker/beatTracker';
import {createResampler, HOP_MS, HOPS_PER_STEP} from './tracker/resampler';
import {createSpectra} from './tracker/spectra';

/** Feeds the beat tracker and the section tracker from one stream of spectra. */
export function createMusicAnalyzer(sampleRate) {
  const {measureSpectra} = createSpectra();
  const beatTracker = createBeatTracker();
  const registerLevels = createRegisterLevels();
  const sectionTracker = createSectionTracker();
  const resampler = createResampler(sampleRate, analyzeHop);
  let hopCount = 0;
  let hasNewStep = false;
  let samplesEndMs = 0;

  function analyzeHop(hop) {
    const spectra = measureSpectra(hop);
    beatTracker.addSpectra(spectra);
    registerLevels.addBands(spectra.bands);
    hopCount += 1;
    if (hopCount % HOPS_PER_STEP === 0) {
      hasNewStep = true;
      sectionTracker.updateSection(
        registerLevels.getLevels(),
        samplesEndMs,
        beatTracker.isMusic(),
      );
    }
  }

  /**
   * Analyzes the next consecutive `samples`, whose last one was at `endMs`.
   * Returns whether they completed a step, which changes the prediction.
   */
  function addSamples(samples, endMs) {
    samplesEndMs = endMs;
    hasNewStep = false;
    resampler.addSamples(samples);
    return hasNewStep;
  }

  function predictBeat(earliestMs) {
    const pendingMs =
      (hopCount % HOPS_PER_STEP) * HOP_MS + resampler.getPendingMs();
    return beatTracker.predictBeat(earliestMs, samplesEndMs - pendingMs);
  }

  return {
    addSamples,
    predictBeat,
    isMusic: beatTracker.isMusic,
    isDropPending: sectionTracker.isDropPending,
    labelBeat: sectionTracker.labelBeat,
  };
}
