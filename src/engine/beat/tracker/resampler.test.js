import {
  renderSignal,
  splitIntoFrames,
} from '../../../../dev/testing/beat/signals';
import {createResampler, HOP_MS} from './resampler';

test.each([8000, 44100, 48000, 96000])(
  'keeps hops aligned with time across frames at %i Hz',
  sampleRate => {
    const hopEndsMs = [];
    const {addSamples} = createResampler(sampleRate, hop =>
      hopEndsMs.push(hop.at(-1)),
    );
    const timeRamp = renderSignal(2, seconds => 1000 * seconds, sampleRate);

    splitIntoFrames(timeRamp).forEach(frame => addSamples(frame.samples));

    expect(hopEndsMs[79]).toBeCloseTo(80 * HOP_MS, 0);
  },
);
