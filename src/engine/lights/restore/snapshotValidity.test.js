import {createPresetProgram} from '../../../../dev/testing/engine/programs';
import {
  simulateOutsideChange,
  GREEN,
  relaunchEngine,
  startOnBulbs,
  stopAndWait,
} from '../../../../dev/testing/engine/realBulbs';
import {
  createLights,
  createTestEngine,
} from '../../../../dev/testing/engine/testEngine';
import {
  advanceTime,
  getStoredLightIds,
  resetClockBeforeEach,
} from '../../../../dev/testing/engine/testSession';

resetClockBeforeEach();

const HOUR_MS = 3600000;
const WEEK_MS = 7 * 24 * HOUR_MS;
const CHANGES = [
  [GREEN, WEEK_MS],
  [{on: false}, 0],
  [{brightness: 90, colorTemperatureMireds: 250}, 0],
  [{brightness: 90, colorTemperatureMireds: 370}, 0],
];

async function relaunchAfterChange(attributes, delayMs) {
  const context = await startOnBulbs({
    kind: 'nonReporting',
    visibleLatencyMs: 0,
  });
  context.lights.setState('light-0', attributes);
  return relaunchEngine(context, {delayMs});
}

describe.each(CHANGES)('after a crash, %j and %i ms', (attributes, delayMs) => {
  test('the next session restores the new state', async () => {
    const context = await relaunchAfterChange(attributes, delayMs);
    context.engine.startSession(createPresetProgram('storm'));
    await advanceTime(2000);

    await stopAndWait(context);

    expect(context.lights.getState('light-0')).toMatchObject(attributes);
  });

  test('the snapshot is deleted at launch', async () => {
    const context = await relaunchAfterChange(attributes, delayMs);

    await context.engine.checkStoredSnapshots();

    expect(getStoredLightIds(context)).toEqual([]);
  });
});

test.each([
  [23, ['light-0']],
  [25, []],
])(
  '%i hours after a crash, the snapshots of %j are valid',
  async (hourCount, expectedIds) => {
    const context = relaunchEngine(await startOnBulbs(), {
      delayMs: hourCount * HOUR_MS,
    });

    await context.engine.checkStoredSnapshots();

    expect(getStoredLightIds(context)).toEqual(expectedIds);
  },
);

test.each([true, false])(
  'after a crash, a light with reachable: %s is in unrestoredLightIds',
  async isReachable => {
    const {engine, lights} = relaunchEngine(await startOnBulbs());
    lights.setReachable('light-0', isReachable);

    await engine.checkStoredSnapshots();

    expect(engine.getStatus().unrestoredLightIds).toEqual(['light-0']);
  },
);

test('an outside change removes a light from unrestoredLightIds', async () => {
  const context = relaunchEngine(await startOnBulbs());
  await context.engine.checkStoredSnapshots();

  await simulateOutsideChange(context, GREEN);

  expect(context.engine.getStatus().unrestoredLightIds).toEqual([]);
});

test('a light that is unplugged at Stop leaves unrestoredLightIds when it returns in its power-on state', async () => {
  const context = await startOnBulbs();
  const {engine, lights} = context;
  lights.setReachable('light-0', false);
  await stopAndWait(context);
  expect(engine.getStatus().unrestoredLightIds).toEqual(['light-0']);

  lights.setState('light-0', {brightness: 100, colorTemperatureMireds: 250});
  lights.setReachable('light-0', true);
  await advanceTime(3000);

  expect(engine.getStatus().unrestoredLightIds).toEqual([]);
});

test.each(['instant', 'midFadeReporting'])(
  'a crash while inactive leaves no %s bulb in unrestoredLightIds',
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

describe('after a crash during an effect that wrote no color', () => {
  async function relaunchDuringLatencyTest() {
    const context = createTestEngine({lights: createLights(1)});
    context.engine.startPreview({type: 'latencyTest'});
    await advanceTime(3000);
    return relaunchEngine(context);
  }

  test('a light in temperature mode is in unrestoredLightIds', async () => {
    const {engine} = await relaunchDuringLatencyTest();

    await engine.checkStoredSnapshots();

    expect(engine.getStatus().unrestoredLightIds).toEqual(['light-0']);
  });

  test('a new color temperature deletes the snapshot', async () => {
    const context = await relaunchDuringLatencyTest();
    context.lights.setState('light-0', {colorTemperatureMireds: 250});

    await context.engine.checkStoredSnapshots();

    expect(getStoredLightIds(context)).toEqual([]);
  });
});
