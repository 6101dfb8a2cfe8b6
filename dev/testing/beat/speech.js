import Alea from 'alea';
import {interpolateLinear} from '../../../src/utils/math';
import {mixVoice} from '../../demoTrack';
import {sampleSawtooth} from './danceTrack';
import {createSteadySound} from './signals';

const PAUSE_PROBABILITY = 0.2;

/** Synthesizes a stand-in for talk: gliding vowels at irregular intervals. */
export function createSpeech(durationSeconds) {
  const random = new Alea('speech');
  const drawUniform = (min, max) => interpolateLinear(min, max, random());
  const signal = createSteadySound('pink noise', {
    durationSeconds,
    levelDbfs: -60,
  });
  let startSeconds = 0.2;
  while (startSeconds < durationSeconds) {
    const pitchHz = drawUniform(100, 180);
    const glidePerSecond = drawUniform(-0.6, 0.4);
    const syllable = {
      waveform: seconds =>
        sampleSawtooth(pitchHz * seconds * (1 + glidePerSecond * seconds)),
      gain: drawUniform(0.1, 0.7),
      attackSeconds: drawUniform(0.02, 0.07),
      decaySeconds: drawUniform(0.04, 0.09),
    };
    mixVoice(signal, syllable, startSeconds);
    const isPause = random() < PAUSE_PROBABILITY;
    startSeconds += isPause ? drawUniform(0.4, 1) : drawUniform(0.12, 0.35);
  }
  return signal;
}
