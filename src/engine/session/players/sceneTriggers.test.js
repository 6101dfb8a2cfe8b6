import {BULB_KINDS} from '../../../../dev/lights.fake';
import {recordChanges} from '../../../../dev/testing/engine/onBeatChange';
import {createPresetProgram} from '../../../../dev/testing/engine/programs';
import {
  createLights,
  recordEvents,
  recordWrites,
} from '../../../../dev/testing/engine/testEngine';
import {
  advanceTime,
  resetClockBeforeEach,
  startTestSession,
} from '../../../../dev/testing/engine/testSession';
import {
  getMaxFlashCount,
  listBrightnesses,
} from '../../../../dev/testing/engine/writeAnalysis';
import {SPEED} from '../../../constants/limits';

resetClockBeforeEach();

const PRESET_KEYS = ['storm', 'haunted-house', 'fireworks'];

/** Plays past the first timed event; the next is more than 4 s away. */
async function startBetweenEvents(presetKey, options) {
  const context = await startTestSession({
    program: createPresetProgram(presetKey, {speed: SPEED.min}),
    lights: createLights(3),
    settings: {latencyMs: 0},
    ...options,
  });
  await advanceTime(7000);
  return {
    ...context,
    events: recordEvents(context.engine, 'beat'),
    writes: recordWrites(context.lights),
  };
}

async function triggerRepeatedly(engine, intervalMs) {
  for (let timeMs = 0; timeMs < 4000; timeMs += intervalMs) {
    engine.triggerSceneEvent();
    await advanceTime(intervalMs);
  }
}

describe.each([
  ['storm', 'strike', 'near_thunder_1'],
  ['haunted-house', 'blackout', 'gust_1'],
  ['fireworks', 'launch', 'whistle_1'],
])('a trigger in %s', (presetKey, type, soundKey) => {
  test(`emits one ${type} immediately`, async () => {
    const {engine, events} = await startBetweenEvents(presetKey);

    engine.triggerSceneEvent();

    expect(events).toMatchObject([{type}]);
  });

  test(`plays ${soundKey} once`, async () => {
    const {engine, soundscape} = await startBetweenEvents(presetKey);
    const soundCount = soundscape.getOneShots().length;

    engine.triggerSceneEvent();
    await advanceTime(1000);

    const sounds = soundscape.getOneShots().slice(soundCount);
    expect(sounds.filter(sound => sound.soundKey === soundKey)).toHaveLength(1);
  });
});

test.each(['instant', 'fading', 'bridged', 'matter', 'cloud'])(
  'writes the peak of a triggered strike to %s bulbs',
  async kind => {
    const {engine, writes} = await startBetweenEvents('storm', {
      lights: createLights(5, BULB_KINDS[kind]),
    });
    // A new palette uses up each light's rate limit.
    engine.updateProgram({colors: ['#600000', '#FFFFFF']});
    await advanceTime(110);

    engine.triggerSceneEvent();
    await advanceTime(1100);

    expect(Math.max(...listBrightnesses(writes))).toBeGreaterThan(85);
  },
);

test('darkens every light in a blackout', async () => {
  const {engine, getLightStates} = await startBetweenEvents('haunted-house');

  engine.triggerSceneEvent();
  await advanceTime(1850);

  expect(
    Math.max(...getLightStates().map(state => state.brightness)),
  ).toBeLessThan(10);
});

test('emits a burst after a triggered launch', async () => {
  const {engine, events} = await startBetweenEvents('fireworks');

  engine.triggerSceneEvent();
  await advanceTime(2000);

  expect(events).toMatchObject([{type: 'launch'}, {type: 'burst'}]);
});

test('ignores a trigger within 400 ms of the previous one', async () => {
  const {engine, events} = await startBetweenEvents('storm');

  await triggerRepeatedly(engine, 50);

  expect(events).toHaveLength(10);
});

describe.each(PRESET_KEYS)('repeated triggers in %s', presetKey => {
  test.each([20, 410, 700])(
    'stay within the flash limit at intervals of %i ms',
    async intervalMs => {
      const {engine, lights, writes} = await startBetweenEvents(presetKey);
      const initialLights = lights
        .getLights()
        .map(({id}) => ({id, state: lights.getState(id)}));

      await triggerRepeatedly(engine, intervalMs);

      expect(getMaxFlashCount(writes, initialLights)).toBeLessThanOrEqual(3);
    },
  );

  test('swell with reduceFlashing', async () => {
    const {engine, lights, writes} = await startBetweenEvents(presetKey, {
      lights: createLights(1),
      settings: {reduceFlashing: true},
    });
    const changes = recordChanges(lights);

    await triggerRepeatedly(engine, 2000);

    const brightnesses = listBrightnesses(writes);
    const stepSizes = changes.map(change => Math.abs(change.brightnessDelta));
    expect(
      Math.max(...brightnesses) - Math.min(...brightnesses),
    ).toBeGreaterThan(20);
    expect(Math.max(...stepSizes)).toBeLessThan(10);
  });
});

test.each([
  ['during a call', ({audioSession}) => audioSession.setInterrupted(true)],
  ['while inactive', ({appLifecycle}) => appLifecycle.setState('inactive')],
  ['during the sleep fade', ({engine}) => engine.setSleepTimer(100)],
  ['after Stop', ({engine}) => engine.stopSession()],
])('ignores a trigger %s', async (_description, interruptSession) => {
  const context = await startBetweenEvents('storm');
  interruptSession(context);
  await advanceTime(1500);

  context.engine.triggerSceneEvent();
  await advanceTime(1000);

  expect(context.events).toEqual([]);
});

test('ignores a trigger in a preset that has none', async () => {
  const {engine, events} = await startBetweenEvents('campfire');

  engine.triggerSceneEvent();

  expect(events).toEqual([]);
});
