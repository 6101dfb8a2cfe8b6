import {BULB_KINDS} from '../../../dev/lights/behaviors';
import {createPresetProgram} from '../../../dev/testing/engine/programs';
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
