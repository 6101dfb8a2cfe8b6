import {
  createBeatProgram,
  createPresetProgram,
} from '../../../../dev/testing/engine/programs';
import {createLights} from '../../../../dev/testing/engine/testEngine';
import {startTestPlayer} from '../../../../dev/testing/engine/testPlayer';
import {
  advanceTime,
  resetClock,
  resetClockBeforeEach,
} from '../../../../dev/testing/engine/testSession';
import {listBrightnesses} from '../../../../dev/testing/engine/writeAnalysis';
import {createCommand} from './commands';

resetClockBeforeEach();

const RED = {brightness: 50, hue: 5, saturation: 80};

test.each([
  [{minBrightness: 21, brightnessCap: 60}, RED, {brightness: 40}],
  [{minBrightness: 21}, {brightness: 0}, {brightness: 21}],
  [{hueOffset: -20}, RED, {hue: 345}],
  [{saturationOffset: -30}, RED, {saturation: 50}],
  [{saturationOffset: 30}, RED, {saturation: 100}],
  [{saturationOffset: 30}, {...RED, saturation: 0}, {saturation: 0}],
])('the calibration %j turns %j into %j', (calibration, color, expected) => {
  expect(
    createCommand({brightnessCap: 100, ...calibration}, color),
  ).toMatchObject(expected);
});

test.each([createBeatProgram(), createPresetProgram('storm')])(
  'halves the peak of $modeId at a brightness of 50',
  async program => {
    async function measurePeak(brightness) {
      resetClock();
      const {playBeats, allWrites} = await startTestPlayer({
        program: {...program, brightness},
      });
      await playBeats(4);
      return Math.max(...listBrightnesses(allWrites));
    }

    expect((await measurePeak(50)) / (await measurePeak(100))).toBeCloseTo(
      0.5,
      1,
    );
  },
);

test.each([null, 'hue'])(
  'writes each hue of Aurora with its saturation, with bridgeId %s',
  async bridgeId => {
    const {allWrites} = await startTestPlayer({
      program: createPresetProgram('aurora'),
      lights: createLights(3, {
        bridgeId,
        behavior: {requiresHueWithSaturation: true},
      }),
    });

    await advanceTime(20000);

    const listWrites = name =>
      allWrites.filter(write => name in write.attributes);
    expect(listWrites('hue').length).toBeGreaterThan(20);
    expect(listWrites('hue')).toEqual(listWrites('saturation'));
  },
);
