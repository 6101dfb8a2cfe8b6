// The recordings of other sounds are of few kinds. These teach the music gate
// that sharp onsets with no rhythm are not music, whatever their timbre.
import {addScaled} from '../vectorSums';
import {countSamples, mixAtRms} from './filters';
import {renderCymbal, renderKick, renderSnare} from './instruments';
import {createSynthesizer} from './synthesizer';

const MAX_SOURCE_COUNT = 3;
const MEAN_INTERVAL_SECONDS = [0.1, 1.2];
const BACKGROUND_GAIN = [0.002, 0.2];

function createToneSource(sampler) {
  const centerHz = sampler.drawLogUniform(90, 1500);
  const getChord = createSynthesizer(sampler, {
    cutoffHz: sampler.drawLogUniform(500, 6000),
    attackSeconds: sampler.drawLogUniform(0.002, 0.08),
  });
  return () =>
    getChord(
      [centerHz * sampler.drawLogUniform(0.75, 1.33)],
      sampler.drawLogUniform(0.1, 0.6),
    );
}

/** Returns a function that renders one event of a random kind of sound. */
function drawSource(sampler) {
  const repeatNote = note => () => note;
  return sampler.drawItem([
    createToneSource(sampler),
    createToneSource(sampler),
    repeatNote(renderKick(sampler)),
    repeatNote(renderSnare(sampler)),
    repeatNote(renderCymbal(sampler, sampler.drawLogUniform(0.003, 0.1))),
  ]);
}

function renderEvents(durationSeconds, sampler) {
  const samples = new Float32Array(countSamples(durationSeconds));
  const renderEvent = drawSource(sampler);
  const meanSeconds = sampler.drawLogUniform(...MEAN_INTERVAL_SECONDS);
  const drawInterval = () => meanSeconds * sampler.drawLogUniform(0.33, 2.2);
  for (
    let seconds = drawInterval();
    seconds < durationSeconds;
    seconds += drawInterval()
  ) {
    addScaled(
      samples,
      renderEvent(),
      sampler.drawLogUniform(0.25, 1),
      countSamples(seconds),
    );
  }
  return samples;
}

export function renderIrregularSounds(durationSeconds, sampler) {
  const backgroundGain = sampler.drawLogUniform(...BACKGROUND_GAIN);
  const samples = new Float32Array(countSamples(durationSeconds)).map(
    () => backgroundGain * sampler.drawNoise(),
  );
  for (let index = sampler.drawIndex(MAX_SOURCE_COUNT); index >= 0; index--) {
    mixAtRms(samples, renderEvents(durationSeconds, sampler), 1);
  }
  return samples;
}
