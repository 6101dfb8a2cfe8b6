import {createBandFeatures} from './bandFeatures';
import {createPitchFeatures} from './pitchFeatures';
import {createStandardizer} from './runningStatistics';

// These bring the inputs that are not z-scores to about the same range.
const scaleLevel = level => 2 * level;
const scaleFlux = flux => 6 * flux - 0.7;
const scaleEntry = entry => 4 * Math.sqrt(entry);

/**
 * Call the result once per hop, with its spectra. It returns the onset network's
 * `inputs`, and the music gate's `flux` and `levels`.
 */
export function createOnsetFeatures() {
  const measureBandChanges = createBandFeatures();
  const measurePitchChanges = createPitchFeatures();
  const standardizeFlux = createStandardizer();
  const standardizeChanges = createStandardizer();
  let pitchChanges = null;

  return function extractFeatures({bands, pitches}) {
    if (pitches) {
      pitchChanges = measurePitchChanges(pitches);
    }
    const changes = measureBandChanges(bands);
    const {falls, attacks, novelty, contrasts} = changes;
    const flux = standardizeFlux(changes.flux);
    const levels = changes.levels.map(scaleLevel);
    const inputs = flux.concat(
      standardizeChanges(
        falls.concat(attacks, novelty, contrasts, pitchChanges),
      ),
      levels,
      changes.narrowLevels.map(scaleLevel),
      changes.flux.map(scaleFlux),
      changes.entries.map(scaleEntry),
    );
    return {inputs, flux, levels};
  };
}
