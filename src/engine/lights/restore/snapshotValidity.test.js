import {createPresetProgram} from '../../../../dev/testing/engine/programs';
import {
  changeElsewhere,
  GREEN,
  relaunchEngine,
  startOnBulbs,
  stopAndWait,
} from '../../../../dev/testing/engine/realBulbs';
import {
  advanceTime,
  getStoredLightIds,
  resetClockBeforeEach,
} from '../../../../dev/testing/engine/testSession';

resetClockBeforeEach();

const WEEK_MS = 7 * 24 * 3600000;
const CHANGES = [
  [GREEN, WEEK_MS],
  [{on: false}, 0],
  [{brightness: 90, colorTemperatureMireds: 250}, 0],
];

async function relaunchAfterChange(command, delayMs) {
  const context = await startOnBulbs({
    kind: 'nonReporting',
    visibleLatencyMs: 0,
  });
  context.lights.setState('light-0', command);
  return relaunchEngine(context, {delayMs});
}

describe.each(CHANGES)('after a crash, %j and %i ms', (command, delayMs) => {
  test('the next session restores the new state', async () => {
    const context = await relaunchAfterChange(command, delayMs);
    context.engine.startSession(createPresetProgram('storm'));
    await advanceTime(2000);

    await stopAndWait(context);

    expect(context.lights.getState('light-0')).toMatchObject(command);
  });

  test('the snapshot is dropped at launch', async () => {
    const context = await relaunchAfterChange(command, delayMs);

    await context.engine.checkStoredSnapshots();

    expect(getStoredLightIds(context)).toEqual([]);
  });
});

test.each([true, false])(
  'a light with reachable: %s that a crash left is listed',
  async isReachable => {
    const {engine, lights} = relaunchEngine(await startOnBulbs());
    lights.setReachable('light-0', isReachable);

    await engine.checkStoredSnapshots();

    expect(engine.getStatus().unrestoredLightIds).toEqual(['light-0']);
  },
);

test('a listed light is dropped when someone changes it', async () => {
  const context = relaunchEngine(await startOnBulbs());
  await context.engine.checkStoredSnapshots();

  await changeElsewhere(context, GREEN);

  expect(context.engine.getStatus().unrestoredLightIds).toEqual([]);
});

test.each(['instant', 'midFadeReporting'])(
  'a kill while inactive leaves no %s bulb listed',
  async kind => {
    const context = await startOnBulbs({
      kind,
      state: {...GREEN, colorTemperatureMireds: null},
    });
    context.appLifecycle.setState('inactive');
    await advanceTime(300);
    const {engine} = relaunchEngine(context);

    await engine.checkStoredSnapshots();

    expect(engine.getStatus().unrestoredLightIds).toEqual([]);
  },
);
