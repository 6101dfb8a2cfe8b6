import {
  createBeatProgram,
  createPresetProgram,
} from '../../../../dev/testing/engine/programs';
import {
  relaunchEngine,
  startOnBulbs,
  stopAndWait,
} from '../../../../dev/testing/engine/realBulbs';
import {recordWrites} from '../../../../dev/testing/engine/testEngine';
import {
  advanceTime,
  resetClockBeforeEach,
} from '../../../../dev/testing/engine/testSession';
import {listBrightnesses} from '../../../../dev/testing/engine/writeAnalysis';
import {PRESETS} from '../../../constants/presets';

resetClockBeforeEach();

describe('a bulb that powers off under 12%', () => {
  const PROGRAMS = [
    createBeatProgram(),
    ...PRESETS.map(({presetKey}) => createPresetProgram(presetKey)),
  ];

  describe.each([true, false])('with sendsReports: %s', sendsReports => {
    test.each(PROGRAMS)('is on in $modeId after 15 s', async program => {
      const context = await startOnBulbs({
        kind: 'offWhenDim',
        program,
        behavior: {sendsReports},
      });

      await advanceTime(9000);

      expect(context.lights.getState('light-0').on).toBe(true);
      expect(context.engine.getStatus().detachedLights).toEqual([]);
    });
  });

  test('gets no brightness under 12 after a relaunch', async () => {
    const context = await startOnBulbs({kind: 'offWhenDim'});
    await advanceTime(15000);
    await stopAndWait(context);
    const {engine, lights} = relaunchEngine(context, {kind: 'offWhenDim'});
    const writes = recordWrites(lights);

    engine.startSession(createPresetProgram('storm'));
    await advanceTime(10000);

    expect(Math.min(...listBrightnesses(writes))).toBe(12);
  });
});

describe.each([3, 10, 25])(
  'a bulb that powers off under %i%%',
  minOnBrightness => {
    test.each([
      'bridged',
      'homeKit',
      'cached',
      'midFadeReporting',
      'cloud',
      'noAttributesWhileOff',
    ])('is on after 30 s of Movie Night if it is also %s', async kind => {
      const {engine, lights} = await startOnBulbs({
        kind,
        state: {on: false},
        behavior: {minOnBrightness},
      });

      await advanceTime(30000);

      expect(engine.getStatus().detachedLights).toEqual([]);
      expect(lights.getState('light-0').on).toBe(true);
    });
  },
);
