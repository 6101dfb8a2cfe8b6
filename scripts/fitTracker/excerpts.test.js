import {findMaxIndex} from '../../src/engine/beat/tracker/vectors';
import {getSum} from '../../src/utils/statistics';
import {createBeatGrid} from './beatGrid';
import {createLabeler, drawMusicExcerpt} from './excerpts';
import {createSampler} from './sampling';
import {
  FRAME_LENGTH,
  HOP_SECONDS,
  RECORDED_FRAME_SECONDS,
} from './spectrograms';

const DURATION_SECONDS = 30;
const FRAME_COUNT = Math.round(DURATION_SECONDS / RECORDED_FRAME_SECONDS);

function createSteadyGrid(tempoBpm) {
  const indices = Array.from(
    {length: (tempoBpm * DURATION_SECONDS) / 60},
    (_, index) => index,
  );
  return createBeatGrid({
    beatTimesSeconds: indices.map(index => (60 * index) / tempoBpm),
    barPositions: indices.map(index => index % 4),
  });
}

/** Returns a recording at 120 BPM that is silent but for each downbeat's hop. */
function createDownbeatRecording() {
  const beatGrid = createSteadyGrid(120);
  const spectrogram = new Float32Array(FRAME_COUNT * FRAME_LENGTH);
  for (let frame = 0; frame < FRAME_COUNT; frame++) {
    const endSeconds = HOP_SECONDS + frame * RECORDED_FRAME_SECONDS;
    if (endSeconds % (4 * beatGrid.periodSeconds) < 2 * HOP_SECONDS) {
      spectrogram.fill(1, frame * FRAME_LENGTH, (frame + 1) * FRAME_LENGTH);
    }
  }
  return {spectrogram, beatGrid, weight: 1};
}

test('keeps the labels aligned with the sound through every augmentation', () => {
  const dataSet = {
    music: [createDownbeatRecording()],
    nonMusic: [],
    crowds: [],
    whiteNoise: {spectrogram: new Float32Array(FRAME_LENGTH).fill(1)},
  };
  const sampler = createSampler(1);

  const errorsBeats = Array.from({length: 20}, () => {
    const {spectra, getLabel} = drawMusicExcerpt(dataSet, sampler);
    const loudestHop = findMaxIndex(spectra.map(({bands}) => getSum(bands)));
    const {position} = getLabel(loudestHop);
    return Math.abs(position - 4 * Math.round(position / 4));
  });

  expect(Math.max(...errorsBeats)).toBeLessThan(0.15);
});

test.each([
  [120, {position: 6, periodSeconds: 0.5, cycleLength: 4}],
  [240, {position: 6, periodSeconds: 0.5, cycleLength: 2}],
])(
  'labels music at %i BPM at a tempo that is tracked',
  (tempoBpm, expected) => {
    const getLabel = createLabeler(
      createSteadyGrid(tempoBpm),
      hops => hops * HOP_SECONDS,
    );

    expect(getLabel(3 / HOP_SECONDS)).toEqual({
      position: expect.closeTo(expected.position),
      periodHops: expect.closeTo(expected.periodSeconds / HOP_SECONDS),
      cycleLength: expected.cycleLength,
    });
  },
);
