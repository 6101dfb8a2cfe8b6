import {createPresetProgram} from '../../dev/testing/engine/programs';
import {
  createLights,
  createTestEngine,
} from '../../dev/testing/engine/testEngine';
import {
  advanceTime,
  getStoredLightIds,
  resetClockBeforeEach,
} from '../../dev/testing/engine/testSession';

resetClockBeforeEach();

/** Creates an engine with three lights, of which only light-0 is enabled. */
const createContext = () =>
  createTestEngine({
    lights: createLights(3).map((light, index) => ({
      ...light,
      enabled: index === 0,
    })),
  });

async function startOnLights({engine}, lightIds) {
  engine.startSession(createPresetProgram('campfire', {lightIds}));
  await advanceTime(2000);
}

test.each([
  [null, ['light-0']],
  [
    ['light-1', 'light-2'],
    ['light-1', 'light-2'],
  ],
  [['removed', 'light-2'], ['light-2']],
])('with lightIds %j, controls %j', async (lightIds, expectedIds) => {
  const context = createContext();

  await startOnLights(context, lightIds);

  expect(getStoredLightIds(context)).toEqual(expectedIds);
});

test('reads no enabled light during a switch between two other sets', async () => {
  const context = createContext();
  const readSpy = jest.spyOn(context.lights, 'read');

  await startOnLights(context, ['light-1']);
  await startOnLights(context, ['light-2']);

  const readIds = new Set(readSpy.mock.calls.map(([id]) => id));
  expect([...readIds]).toEqual(['light-1', 'light-2']);
});

test('restores the lights that leave on a switch of mode', async () => {
  const context = createContext();
  await startOnLights(context, null);

  await startOnLights(context, ['light-1']);

  expect(context.getLightStates()[0]).toEqual(context.originalStates[0]);
  expect(getStoredLightIds(context)).toEqual(['light-1']);
});

test('applies a change of lightIds to a running session', async () => {
  const context = createContext();
  await startOnLights(context, ['light-1']);

  context.engine.updateProgram({lightIds: ['light-2']});
  await advanceTime(2000);

  expect(getStoredLightIds(context)).toEqual(['light-2']);
});
