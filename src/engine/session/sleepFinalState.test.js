import {createFakeAppLifecycle} from '../../../dev/applifecycle.fake';
import {BULB_KINDS} from '../../../dev/lights/behaviors';
import {createPresetProgram} from '../../../dev/testing/engine/programs';
import {startOnBulbs} from '../../../dev/testing/engine/realBulbs';
import {createLights} from '../../../dev/testing/engine/testEngine';
import {
  advanceTime,
  resetClockBeforeEach,
  startTestSession,
} from '../../../dev/testing/engine/testSession';

resetClockBeforeEach();

// Above anything that Movie Night shows, and far below the original 100%.
const MAX_BRIGHTNESS = 30;

/** Returns an array that receives the brightness of each later lit state. */
function recordBrightnesses(lights) {
  const brightnesses = [0];
  lights.addStateListener((lightId, {on, brightness}) => {
    if (on) {
      brightnesses.push(brightness);
    }
  });
  return brightnesses;
}

describe.each(Object.keys(BULB_KINDS))('a %s bulb that was at 100%%', kind => {
  async function startDimSession(settings) {
    const context = await startTestSession({
      program: createPresetProgram('movie-night'),
      lights: createLights(1, {...BULB_KINDS[kind], state: {brightness: 100}}),
      settings: {endsEarlyOnLeave: true, ...settings},
    });
    await advanceTime(20000);
    context.engine.setSleepTimer(30000);
    return {...context, brightnesses: recordBrightnesses(context.lights)};
  }

  test.each([
    ['the fade', false, []],
    ['the fade to a night light', true, []],
    ['an early end', false, ['inactive', 'background']],
    ['an early night light', true, ['inactive', 'background']],
    ['a pause', false, ['inactive', 'active']],
  ])('stays dim through %s', async (_title, endsWithNightLight, appStates) => {
    const {appLifecycle, brightnesses, lights} = await startDimSession({
      endsWithNightLight,
    });

    for (const appState of appStates) {
      await advanceTime(5000);
      appLifecycle.setState(appState);
    }
    await advanceTime(80000);

    expect(Math.max(...brightnesses)).toBeLessThan(MAX_BRIGHTNESS);
    expect(lights.getState('light-0').on).toBe(endsWithNightLight);
  });
});

describe('an early end on a bridge that refuses writes after 1 s', () => {
  async function endEarly(lightCount, originalBrightness) {
    const context = await startOnBulbs({
      kind: 'bridged',
      lightCount,
      state: {brightness: originalBrightness},
      settings: {endsEarlyOnLeave: true},
      appLifecycle: createFakeAppLifecycle(),
      backgroundGraceMs: 1000,
    });
    context.engine.setSleepTimer(600000);
    await advanceTime(10000);
    context.appLifecycle.setState('background');
    await advanceTime(20000);
    return context;
  }

  describe.each([
    [12, 100],
    [8, 10],
  ])('with %i lights that were at %i%%', (lightCount, originalBrightness) => {
    test('powers off every light', async () => {
      const {getLightStates} = await endEarly(lightCount, originalBrightness);

      expect(getLightStates().filter(state => state.on)).toHaveLength(0);
    });

    test('keeps the original states for restoreStoredSnapshots', async () => {
      const context = await endEarly(lightCount, originalBrightness);
      const {appLifecycle, engine, lights} = context;
      appLifecycle.setState('active');
      await advanceTime(20000);
      lights.getLights().forEach(({id}) => lights.setState(id, {on: true}));
      await advanceTime(5000);

      engine.restoreStoredSnapshots();
      await advanceTime(20000);

      expect(context.getLightStates()).toEqual(context.originalStates);
    });
  });

  test('writes the original color to 5 lights', async () => {
    const {getLightStates} = await endEarly(5, 100);

    expect(getLightStates()).toMatchObject(
      Array(5).fill({on: false, colorTemperatureMireds: 370}),
    );
  });
});
