import {createRegisterLevels} from './sections/registerLevels';
import {createSectionTracker} from './sections/sectionTracker';
import {createBeatTracker} from './tracker/beatTracker';
import {createResampler, HOP_MS} from './tracker/resampler';
import {createSpectra} from './tracker/spectra';

/** Feeds the beat tracker and the section tracker from one stream of spectra. */
export function createMusicAnalyzer(sampleRate) {
  const {measureSpectra} = createSpectra();
  const beatTracker = createBeatTracker(handleStep);
  const registerLevels = createRegisterLevels();
  const sectionTracker = createSectionTracker();
  const resampler = createResampler(sampleRate, analyzeHop);
  let hopsSinceStep = 0;
  let hasNewStep = false;
  let samplesEndMs = 0;

  function analyzeHop(hop) {
    const spectra = measureSpectra(hop);
    hopsSinceStep += 1;
    registerLevels.addBands(spectra.bands);
    beatTracker.addSpectra(spectra);
  }

  function handleStep() {
    hasNewStep = true;
    hopsSinceStep = 0;
    sectionTracker.updateSection(
      registerLevels.getLevels(),
      samplesEndMs,
      beatTracker.isMusic(),
    );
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
    const pendingMs = hopsSinceStep * HOP_MS + resampler.getPendingMs();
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
