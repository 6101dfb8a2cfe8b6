// Checks Beat Sync's use of `barPosition` and `section`.
import {createBeatProgram} from '../../../../dev/testing/engine/programs';
import {
  createLights,
  recordWrites,
} from '../../../../dev/testing/engine/testEngine';
import {startTestPlayer} from '../../../../dev/testing/engine/testPlayer';
import {resetClockBeforeEach} from '../../../../dev/testing/engine/testSession';
import {
  getMaxOffsetMs,
  listBrightnesses,
  listTimesMs,
} from '../../../../dev/testing/engine/writeAnalysis';

resetClockBeforeEach();

const startPlayer = (program, lights) =>
  startTestPlayer({program: createBeatProgram(program), lights});

const listPeaks = writes =>
  listBrightnesses(writes).filter((_, index) => index % 2 === 0);

describe('starting on the second beat of a bar', () => {
  async function playTwoBars(program, lights) {
    const context = await startPlayer(program, lights);
    await context.playBeats(7, {firstBarPosition: 1});
    const writes = recordWrites(context.lights);
    const beatTimesMs = await context.playBeats(8, {firstBarPosition: 0});
    return {writes, beatTimesMs};
  }

  test('accents the downbeat', async () => {
    const {writes} = await playTwoBars();

    expect(listPeaks(writes)).toEqual([100, 83, 83, 83, 100, 83, 83, 83]);
  });

  test('raises a fading light fully on the downbeat', async () => {
    const {writes} = await playTwoBars({}, createLights(1, {fadeMs: 400}));

    expect(listBrightnesses(writes)).toEqual([
      100, 15, 83, 15, 100, 15, 83, 15,
    ]);
  });

  test('keeps the downbeat at Half pace', async () => {
    const {writes} = await playTwoBars({pace: 'half'});

    expect(listPeaks(writes)).toEqual([100, 83, 100, 83]);
  });

  test.each(['pulse', 'chase', 'alternate', 'wave', 'sparkle'])(
    'changes the colors of %s only on the downbeat',
    async pattern => {
      const {writes, beatTimesMs} = await playTwoBars(
        {pattern},
        createLights(5),
      );

      const colorWrites = writes.filter(write => 'hue' in write.attributes);
      expect([...new Set(listTimesMs(colorWrites))]).toEqual([
        beatTimesMs[0],
        beatTimesMs[4],
      ]);
    },
  );
});

describe('Auto', () => {
  const AUTO = {pattern: 'auto'};

  test('pulses at a fifth of the depth on every beat of a calm section', async () => {
    const {playBeats, writes} = await startPlayer(AUTO);

    await playBeats(4, {section: 'calm', firstBarPosition: 0});

    expect(listBrightnesses(writes)).toEqual([32, 15, 28, 15, 28, 15, 28, 15]);
  });

  test('raises every light fully on a calm beat with isDropPossible', async () => {
    const {playBeats, lights} = await startPlayer(AUTO, createLights(5));
    await playBeats(8, {section: 'calm'});
    const writes = recordWrites(lights);

    await playBeats(1, {section: 'calm', isDropPossible: true});

    expect(
      listBrightnesses(writes).filter(brightness => brightness === 100),
    ).toHaveLength(5);
  });

  test('continues a build at its depth after a mispredicted drop', async () => {
    const {playBeats, writes} = await startPlayer(AUTO);
    await playBeats(32, {section: 'build'});
    await playBeats(1, {section: 'drop'});

    await playBeats(1, {section: 'build'});

    expect(listPeaks(writes).slice(-3)).toEqual([66, 100, 66]);
  });

  test('raises the peak brightness during a build', async () => {
    const {playBeats, writes} = await startPlayer(AUTO);

    await playBeats(32, {section: 'build'});

    const peaks = listPeaks(writes).filter((_, index) => index % 8 === 7);
    expect(peaks).toEqual([43, 55, 66, 66]);
  });

  test('lowers the peak of a build by 3 points for one calm beat', async () => {
    const {playBeats, writes} = await startPlayer(AUTO);
    await playBeats(32, {section: 'build'});

    await playBeats(1, {section: 'calm'});

    expect(listPeaks(writes).slice(-2)).toEqual([66, 63]);
  });

  describe.each([20, 21])('with a drop after %i beats', beatCount => {
    test.each([
      [5, 'instant', {}],
      [5, 'fading', {fadeMs: 400}],
      [2, 'bridged', {fadeMs: 400, bridgeId: 'hue'}],
    ])(
      'raises %i of 5 %s lights fully',
      async (expectedCount, name, overrides) => {
        const {playBeats, lights} = await startPlayer(
          AUTO,
          createLights(5, overrides),
        );
        await playBeats(beatCount, {section: 'build'});
        const writes = recordWrites(lights);

        await playBeats(1, {section: 'drop'});

        expect(
          listBrightnesses(writes).filter(brightness => brightness === 100),
        ).toHaveLength(expectedCount);
      },
    );

    test('raises a bridged light on every beat from the next bar', async () => {
      const {playBeats, rises} = await startPlayer(
        AUTO,
        createLights(5, {fadeMs: 400, bridgeId: 'hue'}),
      );
      await playBeats(beatCount, {section: 'build'});
      await playBeats(1, {section: 'drop'});
      await playBeats(3);

      const beatTimesMs = await playBeats(8);

      expect(getMaxOffsetMs(rises, beatTimesMs)).toBeLessThanOrEqual(70);
    });

    test('steps a fading light on every beat after it', async () => {
      const {playBeats, lights} = await startPlayer(
        AUTO,
        createLights(1, {fadeMs: 400}),
      );
      await playBeats(beatCount, {section: 'build'});
      const writes = recordWrites(lights);

      await playBeats(1, {section: 'drop'});
      await playBeats(7);

      expect(listBrightnesses(writes)).toHaveLength(8);
    });
  });
});

test('plays a chosen pattern at full depth in a calm section', async () => {
  const {playBeats, writes} = await startPlayer({pattern: 'pulse'});

  await playBeats(2, {section: 'calm'});

  expect(listPeaks(writes)).toEqual([100, 100]);
});
