import {createFakeSnapshotStore} from '../../../dev/snapshotstore.fake';
import {createPresetProgram} from '../../../dev/testing/engine/programs';
import {recordWrites} from '../../../dev/testing/engine/testEngine';
import {connectTestLights} from '../../../dev/testing/engine/testPlayer';
import {
  advanceTime,
  getHeldResources,
  getStoredLightIds,
  NO_RESOURCES,
  resetClockBeforeEach,
  startTestSession,
} from '../../../dev/testing/engine/testSession';
import {
  getNullState,
  getOffState,
  getSnapshotState,
} from './restore/finalStates';

resetClockBeforeEach();

describe('release', () => {
  async function connectModifiedLight() {
    const context = await connectTestLights();
    context.enqueueForAll({brightness: 90, hue: 240, saturation: 100});
    await advanceTime(1000);
    return {...context, writes: recordWrites(context.lights)};
  }

  test.each([
    [
      'the snapshot',
      getSnapshotState,
      [{on: true, brightness: 40, colorTemperatureMireds: 370}],
    ],
    [
      'off',
      getOffState,
      [{brightness: 1}, {on: false, colorTemperatureMireds: 370}],
    ],
    [
      'derived from the snapshot',
      snapshot => ({...snapshot, brightness: 3}),
      [{on: true, brightness: 3, colorTemperatureMireds: 370}],
    ],
    ['null', getNullState, []],
  ])(
    'applies a final state that is %s',
    async (name, getFinalState, expectedWrites) => {
      const context = await connectModifiedLight();

      await context.controller.releaseLights(getFinalState);

      expect(context.writes.map(write => write.attributes)).toEqual(
        expectedWrites,
      );
      expect(getStoredLightIds(context)).toEqual([]);
    },
  );

  test('writes no second final state to a suspended light', async () => {
    const {controller, lights} = await connectModifiedLight();
    controller.suspendLights(getSnapshotState);

    await controller.releaseLights(getOffState);

    expect(lights.getState('light-0')).toMatchObject({
      on: true,
      brightness: 40,
    });
  });

  test('keeps the snapshot of a suspended light whose restore failed', async () => {
    const context = await connectModifiedLight();
    context.lights.setErrorCode('light-0', 'unreachable');
    context.controller.suspendLights(getSnapshotState);

    await context.controller.releaseLights(getNullState);

    expect(getStoredLightIds(context)).toEqual(['light-0']);
  });

  test.each([
    ['Stop', ({engine}) => engine.stopSession()],
    ['inactive', ({appLifecycle}) => appLifecycle.setState('inactive')],
  ])(
    'restores on %s during a preview with restoreOnExit off',
    async (name, endPreview) => {
      const context = await startTestSession({
        settings: {restoreOnExit: false},
      });
      context.engine.startPreview({type: 'palette', colors: ['#FF00FF']});
      await advanceTime(500);

      endPreview(context);
      await advanceTime(500);

      expect(context.getLightStates()).toEqual(context.originalStates);
    },
  );
});

describe('when snapshots cannot be persisted', () => {
  async function startWithFailingStorage(lightIds = ['light-0', 'light-1']) {
    const store = createFakeSnapshotStore();
    const failingLightIds = new Set(lightIds);
    async function saveSnapshots(snapshots) {
      await store.saveSnapshots(snapshots);
      if (failingLightIds.has(snapshots[0].lightId)) {
        throw Object.assign(new Error('Disk is full'), {
          code: 'storage_failed',
        });
      }
    }
    const context = await startTestSession({
      snapshotStore: {...store, saveSnapshots},
    });
    await advanceTime(30000);
    return {...context, failingLightIds};
  }

  test('pauses the session with pauseReason storage', async () => {
    const {engine} = await startWithFailingStorage();

    expect(engine.getStatus()).toMatchObject({
      state: 'paused',
      pauseReason: 'storage',
      unresponsiveLightIds: [],
    });
  });

  test('plays no sound', async () => {
    const {soundscape} = await startWithFailingStorage();

    expect(soundscape.getLoopKey()).toBeNull();
  });

  test('resumes once storage recovers', async () => {
    const context = await startWithFailingStorage();

    context.failingLightIds.clear();
    await advanceTime(9000);

    expect(context.engine.getStatus().state).toBe('running');
    expect(context.getLightStates()).not.toEqual(context.originalStates);
  });

  test('keeps running while another light is connected', async () => {
    const {engine} = await startWithFailingStorage(['light-0']);

    expect(engine.getStatus().state).toBe('running');
  });

  test('holds no resource after Stop', async () => {
    const context = await startWithFailingStorage();

    await context.engine.stopSession();

    expect(getHeldResources(context)).toEqual(NO_RESOURCES);
  });

  test('keeps no snapshot after Stop', async () => {
    const context = await startWithFailingStorage();

    await context.engine.stopSession();

    expect(getStoredLightIds(context)).toEqual([]);
  });
});

describe.each([-1, 1])('after the wall clock moves by %i hour', hourCount => {
  // Campfire changes each of two lights on most of its 10 frames a second.
  const MIN_WRITES_PER_SECOND = 15;

  async function startWithClockJump() {
    const context = await startTestSession();
    jest.setSystemTime(Date.now() + hourCount * 3600000);
    return context;
  }

  async function countWritesInOneSecond({lights}) {
    const writes = recordWrites(lights);
    await advanceTime(1000);
    return writes.length;
  }

  test('the session keeps its write rate', async () => {
    const context = await startWithClockJump();

    expect(await countWritesInOneSecond(context)).toBeGreaterThanOrEqual(
      MIN_WRITES_PER_SECOND,
    );
  });

  test('the next session has the same write rate', async () => {
    const context = await startWithClockJump();
    await context.engine.stopSession();

    context.engine.startSession(createPresetProgram('campfire'));

    expect(await countWritesInOneSecond(context)).toBeGreaterThanOrEqual(
      MIN_WRITES_PER_SECOND,
    );
  });
});

describe('logging', () => {
  const listLogEntries = ({logger}) =>
    logger.entries.map(({operation, error}) => `${operation} ${error.code}`);

  test('records the failed writes of a light, but not its probes', async () => {
    const context = await startTestSession();

    context.lights.setErrorCode('light-0', 'unreachable');
    await advanceTime(60000);

    expect(listLogEntries(context)).toEqual(
      Array(3).fill('lights.write unreachable'),
    );
  });

  test('records a failed restore', async () => {
    const context = await startTestSession();
    context.lights.setErrorCode('light-0', 'busy');

    await context.engine.stopSession();

    expect(listLogEntries(context)).toContain('lights.writeFinalState busy');
  });
});
