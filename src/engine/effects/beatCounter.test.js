import {createBeatCounter, createChangeTrigger} from './beatCounter';

test.each([
  ['skips to a multiple of 4 on a downbeat', [2, 3, 0, 1], [0, 1, 4, 5]],
  ['counts two bars of two beats as one', [0, 2, 0, 2], [0, 1, 2, 3]],
])('the counter %s', (title, barPositions, expectedIndices) => {
  const {countBeat} = createBeatCounter();

  const beats = barPositions.map(barPosition => countBeat({barPosition}));

  expect(beats.map(beat => beat.index)).toEqual(expectedIndices);
});

test.each([
  ['every maxBeatCount beats of one section', {full: 130}, [64, 128]],
  ['on the first bar of a new section', {full: 22, calm: 10}, [24]],
  ['at most every 16 beats', {full: 4, calm: 16, build: 16}, [16, 32]],
  ['at once on a drop', {build: 5, drop: 1, full: 36}, [5]],
])('a change is due %s', (title, beatCounts, expectedIndices) => {
  const {countBeat} = createBeatCounter();
  const {addBeat} = createChangeTrigger(64);
  const beats = Object.entries(beatCounts).flatMap(([section, count]) =>
    Array(count).fill({section}),
  );

  const dueBeats = beats.map(countBeat).filter(addBeat);

  expect(dueBeats.map(beat => beat.index)).toEqual(expectedIndices);
});
