import {createPresetProgram} from '../../../../dev/testing/engine/programs';
import {
  createLights,
  createTestEngine,
  recordEvents,
  recordWrites,
} from '../../../../dev/testing/engine/testEngine';
import {connectTestLights} from '../../../../dev/testing/engine/testPlayer';
import {
  advanceTime,
  getStoredLightIds,
  resetClockBeforeEach,
  startTestSession,
} from '../../../../dev/testing/engine/testSession';
import {
  listBrightnesses,
  listIntervalsMs,
  selectLight,
} from '../../../../dev/testing/engine/writeAnalysis';

resetClockBeforeEach();

const getUnresponsiveIds = ({engine}) =>
  engine.getStatus().unresponsiveLightIds;

/** Starts Campfire on four lights, of which `light-0` times out. */
function startWithTimeouts(options) {
  const context = createTestEngine({lights: createLights(4), ...options});
  context.lights.setErrorCode('light-0', 'timeout');
  context.engine.startSession(createPresetProgram('campfire'));
  return {...context, writes: recordWrites(context.lights)};
}

test('acceptance check 10: the session continues with one light in unresponsiveLightIds', async () => {
  const context = await startTestSession();
  const writes = recordWrites(context.lights);

  context.lights.setReachable('light-0', false);
  await advanceTime(2000);

  expect(context.engine.getStatus()).toMatchObject({
    state: 'running',
    unresponsiveLightIds: ['light-0'],
  });
  expect(selectLight(writes, 'light-1').length).toBeGreaterThan(10);
});

test('marks a light unresponsive after 3 consecutive failed writes', async () => {
  const context = await connectTestLights();
  context.lights.setErrorCode('light-0', 'unreachable');

  context.enqueueForAll({brightness: 45});
  await advanceTime(100);
  expect(context.getUnresponsiveLightIds()).toEqual([]);
  await advanceTime(100);

  expect(context.getUnresponsiveLightIds()).toEqual(['light-0']);
});

test('marks a light unresponsive when one request is pending for 6 s', async () => {
  const context = startWithTimeouts({timeoutMs: 60000});

  await advanceTime(6000);

  expect(getUnresponsiveIds(context)).toEqual(['light-0']);
});

test('writes to the other lights within 100 ms while one times out', async () => {
  const {writes} = startWithTimeouts();

  await advanceTime(100);

  expect(writes.map(write => write.lightId)).toEqual([
    'light-1',
    'light-2',
    'light-3',
  ]);
});

test('keeps the write rate of the other lights while one times out', async () => {
  const {writes} = startWithTimeouts();

  await advanceTime(60000);

  // Campfire changes a light on most of its 600 frames.
  expect(selectLight(writes, 'light-1').length).toBeGreaterThan(540);
});

test('connects a light with its snapshot after 60 s of timeouts', async () => {
  const context = startWithTimeouts();
  await advanceTime(60000);

  context.lights.setErrorCode('light-0', null);
  await advanceTime(12000);

  expect(getUnresponsiveIds(context)).toEqual([]);
  expect(selectLight(context.writes, 'light-0')).not.toEqual([]);
  expect(context.snapshotStore.getSnapshots()['light-0']).toMatchObject(
    context.originalStates[0],
  );
});

test('probes an unresponsive light every 10 s', async () => {
  const {lights} = await startTestSession({lights: createLights(1)});
  const read = jest.spyOn(lights, 'read');

  lights.setReachable('light-0', false);
  await advanceTime(30000);

  expect(read).toHaveBeenCalledTimes(3);
});

describe('a light whose reads succeed while its writes fail', () => {
  async function startWithRefusedWrites() {
    const context = await startTestSession({lights: createLights(1)});
    const write = jest
      .spyOn(context.lights, 'write')
      .mockRejectedValue({code: 'unreachable'});
    await advanceTime(2000);
    return {...context, write};
  }

  test('stays unresponsive after a successful probe', async () => {
    const context = await startWithRefusedWrites();
    const statuses = recordEvents(context.engine, 'status');

    await advanceTime(30000);

    expect(getUnresponsiveIds(context)).toEqual(['light-0']);
    expect(statuses).toEqual([]);
  });

  test('reconnects once a write succeeds', async () => {
    const context = await startWithRefusedWrites();

    context.write.mockRestore();
    await advanceTime(10000);

    expect(getUnresponsiveIds(context)).toEqual([]);
  });
});

test('keeps writing to a bridge while five of its lights time out on probes', async () => {
  const {lights} = await startTestSession({
    lights: createLights(6, {bridgeId: 'hue'}),
  });
  [1, 2, 3, 4, 5].forEach(index =>
    lights.setErrorCode(`light-${index}`, 'timeout'),
  );
  await advanceTime(12000);

  const writes = recordWrites(lights);
  await advanceTime(30000);

  expect(Math.max(...listIntervalsMs(writes))).toBeLessThan(1000);
  expect(writes.length).toBeGreaterThan(200);
});

test('reconnects within 100 ms when the platform reports a light as reachable', async () => {
  const context = await startTestSession({
    lights: createLights(1, {reachable: false}),
  });

  context.lights.setReachable('light-0', true);
  await advanceTime(100);

  expect(getUnresponsiveIds(context)).toEqual([]);
  expect(context.getLightStates()).not.toEqual(context.originalStates);
});

test('removes an unlisted light from unresponsiveLightIds', async () => {
  const context = await startTestSession();
  context.lights.setReachable('light-1', false);

  context.lights.setLights(createLights(1));

  expect(getUnresponsiveIds(context)).toEqual([]);
});

test('keeps the snapshots while the light list is empty for 1 s', async () => {
  const context = await startTestSession();

  context.lights.setLights([]);
  await advanceTime(1000);

  expect(getStoredLightIds(context)).toEqual(['light-0', 'light-1']);
});

test('ends a session without waiting for an unresponsive light', async () => {
  const context = startWithTimeouts({timeoutMs: 60000});
  await advanceTime(10000);

  await context.engine.stopSession();

  expect(context.engine.getStatus().state).toBe('ended');
});

test('restores a light that is deselected during a session', async () => {
  const context = await startTestSession();

  context.engine.updateLights(context.listEnabledLights().slice(1));
  await advanceTime(1000);

  expect(context.lights.getState('light-0')).toEqual(context.originalStates[0]);
  expect(getStoredLightIds(context)).toEqual(['light-1']);
});

test('applies a brightnessCap that changes during a session', async () => {
  const {engine, lights, listEnabledLights} = await startTestSession();
  const writes = recordWrites(lights);

  engine.updateLights(
    listEnabledLights().map(light => ({...light, brightnessCap: 10})),
  );
  await advanceTime(1000);

  expect(writes).not.toEqual([]);
  expect(Math.max(...listBrightnesses(writes))).toBeLessThanOrEqual(10);
});
