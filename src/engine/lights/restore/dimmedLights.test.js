import {
  simulateOutsideChange,
  relaunchEngine,
  startOnBulbs,
  stopAndWait,
} from '../../../../dev/testing/engine/realBulbs';
import {recordEvents} from '../../../../dev/testing/engine/testEngine';
import {connectTestLights} from '../../../../dev/testing/engine/testPlayer';
import {
  advanceTime,
  resetClockBeforeEach,
} from '../../../../dev/testing/engine/testSession';
import {getNightLightState, getSnapshotState} from './finalStates';

resetClockBeforeEach();

const RELAUNCH_DELAY_MS = 9 * 3600000;
const ORIGINAL_STATE = {brightness: 40, colorTemperatureMireds: 370};
const KINDS = [
  'instant',
  'bridged',
  'matter',
  'cloud',
  'poweredOnByWrites',
  'noAttributesWhileOff',
  'quantizing',
  'colorLockout',
];

/** Returns a context 20 s into the 40 s of a sleep fade. */
async function startSleepFade(kind) {
  const context = await startOnBulbs({kind, presetKey: 'campfire'});
  context.engine.setSleepTimer(1000);
  await advanceTime(21000);
  return context;
}

async function finishSleepFade(kind) {
  const context = await startSleepFade(kind);
  await advanceTime(60000);
  return context;
}

test.each([...KINDS, 'offWhenDim'])(
  'the brightness of a %s bulb never rises at the end of a sleep fade',
  async kind => {
    const {lights} = await startSleepFade(kind);
    const levels = [];
    lights.addStateListener((_, {on, brightness}) =>
      levels.push(on ? brightness : 0),
    );

    await advanceTime(60000);

    expect(levels.at(-1)).toBe(0);
    expect(levels).toEqual([...levels].sort((first, second) => second - first));
  },
);

test.each(KINDS)(
  'a %s bulb has its original color after a sleep fade',
  async kind => {
    const {lights} = await finishSleepFade(kind);

    expect(lights.getState('light-0').colorTemperatureMireds).toBe(370);
  },
);

test('a light with canWriteWhileOff also has its original brightness', async () => {
  const context = await finishSleepFade('matter');

  await simulateOutsideChange(context, {on: true});

  expect(context.lights.getState('light-0')).toMatchObject(ORIGINAL_STATE);
  expect(context.engine.getStatus().dimmedLightIds).toEqual([]);
});

describe.each([...KINDS, 'offWhenDim'])(
  'a %s bulb 9 hours after a sleep fade',
  kind => {
    async function relaunchAfterSleepFade(on) {
      const context = relaunchEngine(await finishSleepFade(kind), {
        delayMs: RELAUNCH_DELAY_MS,
        kind,
      });
      await simulateOutsideChange(context, {on});
      context.engine.checkStoredSnapshots();
      await advanceTime(1000);
      return context;
    }

    test.each([true, false])(
      'gets its original state from restoreStoredSnapshots, with on: %s',
      async on => {
        const {engine, lights} = await relaunchAfterSleepFade(on);

        engine.restoreStoredSnapshots();
        await advanceTime(15000);

        expect(lights.getState('light-0')).toMatchObject({
          on,
          ...ORIGINAL_STATE,
        });
        expect(engine.getStatus().dimmedLightIds).toEqual([]);
      },
    );

    test.each([true, false])(
      'gets its original state after a preview, with on: %s',
      async on => {
        const context = await relaunchAfterSleepFade(on);
        context.engine.startPreview({type: 'palette', colors: ['#00FF00']});
        await advanceTime(5000);

        await stopAndWait(context);

        expect(context.lights.getState('light-0')).toMatchObject({
          on,
          ...ORIGINAL_STATE,
        });
      },
    );
  },
);

test.each([
  [{on: false}, []],
  [{on: true}, ['light-0']],
  [{on: true, brightness: 70}, []],
])('after %j, dimmedLightIds is %j', async (attributes, expectedIds) => {
  const context = await finishSleepFade();

  await simulateOutsideChange(context, attributes);

  expect(context.engine.getStatus().dimmedLightIds).toEqual(expectedIds);
});

test('a later session restores a night light that is on', async () => {
  const {controller, enabledLights, enqueueForAll, lights} =
    await connectTestLights();
  await controller.releaseLights(getNightLightState);
  controller.controlLights(enabledLights);
  await advanceTime(1000);
  enqueueForAll({brightness: 70});

  await controller.releaseLights(getSnapshotState);

  expect(lights.getState('light-0').brightness).toBe(5);
});

describe('a light that is unreachable at the end of the fade', () => {
  async function finishWithUnreachableLight() {
    const context = await startSleepFade();
    const statuses = recordEvents(context.engine, 'status');
    await advanceTime(15000);
    context.lights.setReachable('light-0', false);
    await advanceTime(120000);
    return {...context, statuses};
  }

  test('is powered off once it is reachable', async () => {
    const {lights} = await finishWithUnreachableLight();

    lights.setReachable('light-0', true);
    await advanceTime(1000);

    expect(lights.getState('light-0').on).toBe(false);
  });

  test('stays on at a launch 9 hours later', async () => {
    const {lights} = relaunchEngine(await finishWithUnreachableLight(), {
      delayMs: RELAUNCH_DELAY_MS,
    });

    lights.setReachable('light-0', true);
    await advanceTime(15000);

    expect(lights.getState('light-0').on).toBe(true);
  });

  test('stays on if it responds 9 hours later', async () => {
    const {lights} = await finishWithUnreachableLight();
    jest.setSystemTime(Date.now() + RELAUNCH_DELAY_MS);

    lights.setReachable('light-0', true);
    await advanceTime(15000);

    expect(lights.getState('light-0').on).toBe(true);
  });

  test.each([
    ['a retry', () => {}],
    ['its reconnection', lights => lights.setReachable('light-0', true)],
  ])('is listed as unrestored at %s 9 hours later', async (_, triggerEvent) => {
    const {engine, lights} = await finishWithUnreachableLight();
    jest.setSystemTime(Date.now() + RELAUNCH_DELAY_MS);

    triggerEvent(lights);
    await advanceTime(15000);

    expect(engine.getStatus()).toMatchObject({
      unrestoredLightIds: ['light-0'],
      dimmedLightIds: [],
    });
  });

  test('is powered off by the next launch', async () => {
    const {lights} = relaunchEngine(await finishWithUnreachableLight());

    lights.setReachable('light-0', true);
    await advanceTime(1000);

    expect(lights.getState('light-0').on).toBe(false);
  });

  test('is never listed as unrestored or dimmed', async () => {
    const {lights, statuses} = await finishWithUnreachableLight();

    lights.setReachable('light-0', true);
    await advanceTime(20000);

    expect(
      statuses.flatMap(status => [
        ...status.unrestoredLightIds,
        ...status.dimmedLightIds,
      ]),
    ).toEqual([]);
  });
});
