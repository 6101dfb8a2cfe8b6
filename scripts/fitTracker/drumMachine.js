// An augmentation for data with no electronic music. Without it the tracker
// takes a loud off-beat bass or hi-hat for the beat.
import {mixVoice} from '../../dev/demoTrack';
import {
  createHatNoise,
  sampleSawtooth,
} from '../../dev/testing/beat/danceTrack';
import {createWhiteNoise, scaleToLevel} from '../../dev/testing/beat/signals';
import {interpolateLinear} from '../../src/utils/math';
import {getLogUniform, getUniform} from '../generateSounds/dsp/randomSignals';

const STEPS_PER_BEAT = 4;
const MIX_LEVEL_DBFS = -23;
const TRACK_LEVEL_DBFS = {min: -55, max: -25};
const CLICK_DECAY_PER_SECOND = 200;
const PART_PROBABILITY = 0.7;
// Patterns are in sixteenth notes. The plain off-beat is the most common one.
const ACCOMPANIMENT_PATTERNS = [
  '..x.',
  '..x.',
  '..x.',
  '..xx',
  '.xxx',
  'x.x.',
  'xxxx',
  '...x..x.',
];

function createKick(context) {
  const endHz = getUniform(context, 42, 60);
  const sweepHz = getLogUniform(context, 70, 400);
  const sweepRate = getUniform(context, 25, 70);
  const clickGain = getLogUniform(context, 0.03, 0.6);
  const sampleNoise = createWhiteNoise();

  function sampleKick(seconds) {
    const sweepCycles =
      (sweepHz / sweepRate) * (1 - Math.exp(-sweepRate * seconds));
    const click =
      clickGain * Math.exp(-CLICK_DECAY_PER_SECOND * seconds) * sampleNoise();
    return Math.sin(2 * Math.PI * (endHz * seconds + sweepCycles)) + click;
  }

  return {
    pattern: 'x...',
    waveform: sampleKick,
    gain: 1,
    attackSeconds: 0.001,
    decaySeconds: getUniform(context, 0.04, 0.11),
  };
}

function listAccompaniment(context) {
  const createSawtooth = frequencyHz => seconds =>
    sampleSawtooth(frequencyHz * seconds);
  const createPart = (waveform, maxGain) => ({
    pattern:
      ACCOMPANIMENT_PATTERNS[
        Math.floor(context.random() * ACCOMPANIMENT_PATTERNS.length)
      ],
    waveform,
    gain: maxGain * getUniform(context, 0.2, 1),
    attackSeconds: getLogUniform(context, 0.001, 0.01),
    decaySeconds: getUniform(context, 0.02, 0.08),
  });
  // Clap, hi-hat, bass and lead.
  return [
    {...createPart(createWhiteNoise(), 0.5), pattern: '....x...'},
    createPart(createHatNoise(), 0.3),
    createPart(createSawtooth(getLogUniform(context, 40, 100)), 0.55),
    createPart(createSawtooth(getLogUniform(context, 150, 700)), 0.2),
  ].filter(() => context.random() < PART_PROBABILITY);
}

/** Returns `track` under a random four-on-the-floor pattern on its own beats. */
export function addDrumMachine(track, random) {
  const context = {random};
  const mix = scaleToLevel(
    track,
    getUniform(context, TRACK_LEVEL_DBFS.min, TRACK_LEVEL_DBFS.max),
  );
  const parts = [createKick(context), ...listAccompaniment(context)];
  const beatTimes = track.beatTimesSeconds;

  for (let step = 0; step < STEPS_PER_BEAT * (beatTimes.length - 1); step++) {
    const beatIndex = Math.floor(step / STEPS_PER_BEAT);
    const startSeconds = interpolateLinear(
      beatTimes[beatIndex],
      beatTimes[beatIndex + 1],
      step / STEPS_PER_BEAT - beatIndex,
    );
    parts
      .filter(({pattern}) => pattern[step % pattern.length] === 'x')
      .forEach(part => mixVoice(mix, part, startSeconds));
  }
  return scaleToLevel(mix, MIX_LEVEL_DBFS);
}
